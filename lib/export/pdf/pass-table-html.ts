import type { Pass } from '@/lib/reports/schemas';
import { PARAMETER_QUANTITIES } from '@/lib/welding/parameters';
import { hasArLength } from '@/lib/welding/readings';
import { getTargetBand } from '@/lib/welding/target';

import type { ExportContext } from '../export-context';
import { formatParameter } from '../pass-values';
import { createLegendLines } from './legend';
import { markup, splitIntoBlocks, type Markup } from './markup';
import { createPassColumns, type PassColumn } from './pass-columns';
import { fitTable } from './table-layout';

/** Two blocks fill a page, and one fits under the chart. */
const ONE_LINE_ROWS_PER_BLOCK = 20;
const TWO_LINE_ROWS_PER_BLOCK = 11;

const RAW_PARAMETERS = ['energyKj', 'lengthMm', 'timeS'] as const;

/** Returns the second line of each row: the readings that have no column, or an empty string. */
function formatRawReadings(passes: Pass[], { t, formatter }: ExportContext): string[] {
  const labels = {
    energyKj: t('quantities.energy'),
    lengthMm: t('quantities.length'),
    timeS: t('quantities.time'),
  };
  const arMark = t('pdf.arMark');
  return passes.map((pass) =>
    RAW_PARAMETERS.flatMap((parameter) => {
      const value = formatParameter(pass, parameter, formatter);
      if (value === '') return [];
      const quantity = PARAMETER_QUANTITIES[parameter];
      const text = `${labels[parameter]} ${formatter.appendUnit(value, quantity)}`;
      return parameter === 'lengthMm' && hasArLength(pass.readings) ? `${text} (${arMark})` : text;
    }).join(' · '),
  );
}

function renderHeaderCell({ label, unit, className }: PassColumn, percentage?: number): Markup {
  return markup`<th class="${className}" style="width: ${percentage}%">${label}${!!unit && markup`<br>${unit}`}</th>`;
}

/** iOS does not repeat a table's header, so each block of rows is a table with its own. */
export function renderPassTable(passes: Pass[], widthPt: number, context: ExportContext): Markup {
  const columns = createPassColumns(passes, context);
  const { fontSizePt, columnPercentages } = fitTable(columns, widthPt);
  const rawReadings = formatRawReadings(passes, context);

  const rows = passes.map((pass, index) => {
    const cells = columns.map(
      (column) => markup`<td class="${column.className}">${column.cells[index] || '–'}</td>`,
    );
    const readingsRow =
      !!rawReadings[index] &&
      markup`<tr class="readings"><td></td><td colspan="${columns.length - 1}">${rawReadings[index]}</td></tr>`;
    const band = getTargetBand(pass.heatInputKjMm, pass);
    return markup`<tbody class="${band}"><tr>${cells}</tr>${readingsRow}</tbody>`;
  });

  const header = columns.map((column, index) => renderHeaderCell(column, columnPercentages[index]));
  const legend = createLegendLines(passes, context).map(
    (line) => markup`<p class="label">${line}</p>`,
  );
  const blockSize = rawReadings.some(Boolean) ? TWO_LINE_ROWS_PER_BLOCK : ONE_LINE_ROWS_PER_BLOCK;
  const blocks = splitIntoBlocks(rows, blockSize).map(
    (blockRows, index) => markup`<section class="block">
      ${index === 0 && markup`<h2>${context.t('pdf.passes')}</h2>`}
      <table style="font-size: ${fontSizePt}pt"><thead><tr>${header}</tr></thead>${blockRows}</table>
    </section>`,
  );
  return markup`${blocks}<section class="block">${legend}</section>`;
}
