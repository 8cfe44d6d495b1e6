.preview-page {
  --surface: light-dark(#ffffff, #1e242b);
  --border: light-dark(#d5d3cc, #2f3741);
  --muted: light-dark(#59606a, #9ca5b0);
  --accent: #ff8a24;

  display: flex;
  flex: 1;
  gap: 56px;
  align-items: safe center;
  justify-content: center;
  padding: 16px;
  overflow: auto;
  background:
    radial-gradient(640px at 40% 50%, #ff8a2422, transparent), light-dark(#e7e5e0, #12151a);
  color: light-dark(#15181c, #f3f4f6);
  font:
    14px/1.45 Inter,
    system-ui,
    sans-serif;
}

.phone {
  flex: none;
  padding: 11px;
  border-radius: 58px;
  background: #050607;
  box-shadow:
    0 0 0 2px #454c56,
    0 28px 64px #00000059;
}

.phone iframe {
  display: block;
  width: 390px;
  height: clamp(568px, 100vh - 54px, 844px);
  border: 0;
  border-radius: 47px;
  background: light-dark(#f2f1ee, #0b0d10);
}

.dev-panel {
  width: 340px;
  max-height: min(868px, 100vh);
  overflow-y: auto;
  scrollbar-width: thin;
}

.dev-panel h1 {
  margin: 0;
  font-size: 28px;
  letter-spacing: -0.6px;
}

.dev-panel p {
  margin: 4px 0 0;
  color: var(--muted);
}

.dev-panel h2 {
  margin: 20px 0 8px;
  color: var(--muted);
  font-size: 13px;
  font-weight: 600;
}

.dev-panel button {
  padding: 8px;
  border: 1px solid var(--border);
  border-radius: 10px;
  background: var(--surface);
  color: inherit;
  font: inherit;
  font-size: 13px;
  font-weight: 500;
  cursor: pointer;
}

.dev-panel button:hover {
  border-color: var(--accent);
}

.dev-panel button:active,
.dev-panel button[aria-pressed='true'] {
  border-color: var(--accent);
  background: var(--accent);
  color: #1d0f02;
}

.segments,
.commands {
  display: grid;
  gap: 6px;
  grid-template-columns: 1fr 1fr;
}

.segments {
  grid-template-columns: repeat(3, 1fr);
}

.segments button {
  text-transform: capitalize;
}

.flags {
  border: 1px solid var(--border);
  border-radius: 12px;
  background: var(--surface);
}

.flags label {
  display: flex;
  align-items: center;
  justify-content: space-between;
  padding: 6px 12px;
  font-size: 13px;
  cursor: pointer;
}

.flags label + label {
  border-top: 1px solid var(--border);
}

.flags.two-columns {
  display: grid;
  grid-template-columns: 1fr 1fr;
}

.flags.two-columns label:nth-child(2) {
  border-top: 0;
}

.flags input {
  accent-color: var(--accent);
}
