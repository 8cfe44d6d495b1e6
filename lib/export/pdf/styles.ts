import { COLORS } from '@/lib/theme/colors';

import { quoteCssString, type Markup } from './markup';

const colors = COLORS.light;

/** The print WebView cannot load the app's bundled fonts. */
const FONT_FAMILY = "-apple-system, Roboto, 'Helvetica Neue', Arial, sans-serif";
const MARGIN_BOX_STYLE = `font: 7pt ${FONT_FAMILY}; color: ${colors.textMuted};`;

const DOCUMENT_RULES = `
* { box-sizing: border-box; margin: 0; padding: 0; }
html { -webkit-print-color-adjust: exact; print-color-adjust: exact; -webkit-text-size-adjust: none; }
body { font: 9.5pt/1.35 ${FONT_FAMILY}; color: ${colors.text}; overflow-wrap: anywhere; line-break: strict; }
h1 { font-size: 20pt; line-height: 1.15; letter-spacing: -0.3pt; }
h2 { font-size: 10.5pt; padding: 13pt 0 5pt; }
dt, .label { font-size: 8pt; color: ${colors.textMuted}; }
.block { break-inside: avoid; page-break-inside: avoid; }
.multiline { white-space: pre-wrap; }

header { display: flex; align-items: flex-end; justify-content: space-between; gap: 24pt;
  padding-bottom: 9pt; border-bottom: 2.5pt solid ${colors.accent}; }
.brand { flex: none; font-size: 12pt; font-weight: 700; }
.fields { display: flex; flex-wrap: wrap; gap: 6pt 44pt; margin-top: 10pt; }
.fields dd { font-size: 10pt; font-weight: 600; }
.description { margin-top: 7pt; }

.summary { display: flex; justify-content: space-between; gap: 16pt; padding: 8pt 15pt;
  border-radius: 8pt; background: ${colors.background}; }
.summary dd { font-size: 17pt; line-height: 1.2; font-weight: 700; }
.empty { padding: 18pt; border-radius: 8pt; background: ${colors.background};
  color: ${colors.textMuted}; text-align: center; }

svg { display: block; width: 100%; margin-top: 6pt; overflow: visible; fill: ${colors.textMuted}; }
svg .zone { fill: ${colors.withinBackground}; stroke: ${colors.targetZone}; stroke-width: 0.4; }
svg .baseline { stroke: ${colors.gaugeTrack}; stroke-width: 0.5; }
svg .above { fill: ${colors.aboveText}; }
svg .below { fill: ${colors.belowText}; }

table { width: 100%; table-layout: fixed; border-collapse: collapse; margin-bottom: 7pt;
  line-height: 1.2; font-variant-numeric: tabular-nums; }
th, td { padding: 2.4pt 0.35em; text-align: left; }
th { font-size: 0.88em; font-weight: 600; color: ${colors.textMuted}; vertical-align: bottom;
  border-bottom: 1pt solid ${colors.textMuted}; -webkit-hyphens: auto; hyphens: auto; }
td { white-space: nowrap; }
tbody { border-bottom: 0.5pt solid ${colors.gaugeTrack}; }
.numeric, .heat-input { text-align: right; }
td.heat-input { font-weight: 700; }
.verdict { padding-left: 0.9em; }
.readings td { padding-top: 0; font-size: 0.9em; color: ${colors.textMuted}; white-space: normal; }
tbody.above { background: ${colors.aboveBackground}; }
tbody.below { background: ${colors.belowBackground}; }
.above .verdict { font-weight: 700; color: ${colors.aboveText}; }
.below .verdict { font-weight: 700; color: ${colors.belowText}; }

.note { display: flex; gap: 8pt; padding: 2pt 0; font-size: 9pt; }
.note b { flex: none; min-width: 56pt; }
.pair { display: flex; gap: 15pt; }
.pair > * { width: calc(50% - 7.5pt); }
.signatures { padding-top: 52pt; }
.signatures p { padding-top: 4pt; border-top: 0.8pt solid ${colors.text}; }
figure { padding-bottom: 10pt; }
figcaption { padding-top: 4pt; font-size: 8.5pt; }
.frame { display: flex; align-items: center; justify-content: center; height: 186pt;
  background: ${colors.background}; }
.frame img { width: 100%; height: 186pt; object-fit: contain; }
`;

/**
 * Sets no page size or margin: `DocumentExporter` applies them. iOS ignores the margin boxes, so
 * they hold nothing that the body lacks, apart from the page number.
 */
export function renderStyles(footerText: string): Markup {
  const pageRule = `@page {
  @bottom-left { content: ${quoteCssString(footerText)}; width: 88%; ${MARGIN_BOX_STYLE} }
  @bottom-right { content: counter(page) " / " counter(pages); ${MARGIN_BOX_STYLE} }
}`;
  return { html: `<style>${pageRule}${DOCUMENT_RULES}</style>` };
}
