:root {
  color-scheme: light dark;
}

/* A phone draws no focus outline around a text field, and no permanent scroll bar. */
input:not([type='checkbox'], [type='radio']):focus,
textarea:focus {
  outline: none;
}

* {
  scrollbar-width: none;
}

/* A page cannot set env(safe-area-inset-*), so this pads the element that measures them. */
body:has(.system-bars) > div[style*='safe-area-inset-top'] {
  padding: 47px 0 34px !important;
}

.system-bars {
  position: fixed;
  inset: 0;
  z-index: 100000;
  color: light-dark(#15181c, #f3f4f6);
  font:
    600 16px Inter_600SemiBold,
    system-ui,
    sans-serif;
  font-synthesis: none;
  pointer-events: none;
}

body:has(.camera-display) .system-bars {
  color: #f3f4f6;
}

.status-bar {
  display: flex;
  align-items: center;
  justify-content: space-between;
  height: 47px;
  padding: 2px 28px 0 36px;
}

.home-indicator {
  position: absolute;
  bottom: 8px;
  left: calc(50% - 67px);
  width: 134px;
  height: 5px;
  border-radius: 3px;
  background: currentColor;
}

.date-picker {
  padding: 16px;
  border: 0;
  border-radius: 12px;
  background: light-dark(#eceae5, #252b32);
  font:
    17px Inter_500Medium,
    system-ui,
    sans-serif;
}

.camera-display {
  position: absolute;
  inset: 0;
  overflow: hidden;
  background: linear-gradient(#191b1e, #34373b);
}

.camera-display * {
  position: absolute;
  transform-origin: 0 0;
}

.camera-display canvas {
  translate: -50% -50%;
}

/* A hidden toast lies below the screen; a phone cannot scroll to it. */
#root {
  overflow: clip;
}

/* The numeric font has no Cyrillic. A phone falls back to its system font, a browser to a serif. */
@font-face {
  font-family: BarlowSemiCondensed_600SemiBold;
  src: local('Roboto Medium'), local('Arial Bold'), local('Liberation Sans Bold');
  unicode-range: U+400-4FF;
}
