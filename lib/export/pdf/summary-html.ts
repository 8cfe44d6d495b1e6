import { createPassChart, type ChartBar, type ChartLabel } from '@/lib/reports/pass-chart';
import type { PassStatistics } from '@/lib/reports/pass-statistics';
import type { Pass } from '@/lib/reports/schemas';
import { isOutsideBand } from '@/lib/units/range';

import { markup, type Markup } from './markup';
import type { ExportContext } from '../export-context';

const CHART_HEIGHT_PT = 104;
const CHART_FONT_SIZE_PT = 7.5;
const MARKER_SIZE_PT = 6;
const MARKER_GAP_PT = 2;

/** Renders nothing without a `value`. */
export function renderField(label: string, value: string | undefined): Markup {
  return value ? markup`<div><dt>${label}</dt><dd>${value}</dd></div>` : markup``;
}

/** A triangle over a bar that is outside its target, because color is lost in black and white. */
function renderMarker({ x, y, width, verdict }: ChartBar): Markup {
  const centerX = x + width / 2;
  const bottomY = y - MARKER_GAP_PT;
  const topY = bottomY - MARKER_SIZE_PT;
  const [tipY, baseY] = verdict === 'above' ? [topY, bottomY] : [bottomY, topY];
  const baseX = centerX - MARKER_SIZE_PT / 2;
  return markup`<path class="marker" d="M${centerX} ${tipY}L${baseX} ${baseY}h${MARKER_SIZE_PT}z"/>`;
}

function renderBar(bar: ChartBar): Markup {
  const { x, y, width, height, cornerRadius, verdict } = bar;
  return markup`<g class="${verdict}">
    <rect x="${x}" y="${y}" width="${width}" height="${height}" rx="${cornerRadius}"/>
    ${isOutsideBand(verdict) && renderMarker(bar)}
  </g>`;
}

function renderLabel({ x, y, text }: ChartLabel): Markup {
  return markup`<text x="${x}" y="${y}">${text}</text>`;
}

export function renderChart(passes: Pass[], widthPt: number, { formatter }: ExportContext): Markup {
  const layout = { width: widthPt, height: CHART_HEIGHT_PT, fontSize: CHART_FONT_SIZE_PT };
  const chart = createPassChart(passes, layout, formatter);
  const zones = chart.targetZones.map(
    ({ x, y, width, height }) =>
      markup`<rect class="zone" x="${x}" y="${y}" width="${width}" height="${height}"/>`,
  );
  const baselineY = Math.max(...chart.bars.map((bar) => bar.y + bar.height));
  return markup`<svg viewBox="0 0 ${layout.width} ${layout.height}" font-size="${layout.fontSize}">
    <path class="baseline" d="M0 ${baselineY}H${widthPt}"/>
    ${zones}
    ${chart.bars.map(renderBar)}
    ${chart.limitLabels.map(renderLabel)}
    <g text-anchor="middle">${chart.passLabels.map(renderLabel)}</g>
  </svg>`;
}

export function renderSummary(
  passes: Pass[],
  statistics: PassStatistics,
  { t, formatter }: ExportContext,
): Markup {
  const { minPass, maxPass, averageKjMm, sharedTarget, outsideCount, uncheckedCount } = statistics;
  const checkedCount = passes.length - uncheckedCount;

  function renderExtreme(key: 'min' | 'max', pass: Pass): Markup {
    const label = t(`pdf.summary.${key}`, { number: passes.indexOf(pass) + 1 });
    return renderField(label, formatter.formatHeatInput(pass.heatInputKjMm, pass));
  }

  const outsideText = t('pdf.summary.outsideValue', { outside: outsideCount, total: checkedCount });
  return markup`<h2>${t('pdf.summary.title', { unit: formatter.getUnitLabel('heatInput') })}</h2>
    <dl class="summary">
      ${renderExtreme('min', minPass)}
      ${renderField(t('pdf.summary.average'), formatter.formatHeatInput(averageKjMm, sharedTarget))}
      ${renderExtreme('max', maxPass)}
      ${checkedCount > 0 && renderField(t('pdf.summary.outside'), outsideText)}
      ${uncheckedCount > 0 && renderField(t('pdf.verdicts.none'), String(uncheckedCount))}
    </dl>`;
}
