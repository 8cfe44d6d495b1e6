import { lightFormat } from 'date-fns/lightFormat';
import { unparse } from 'papaparse';

import { parseIsoDate } from '@/lib/i18n/local-date';
import type { Pass, Report } from '@/lib/reports/schemas';
import type { Quantity } from '@/lib/units/units';
import { hasNonStandardK } from '@/lib/welding/calculation';
import { PARAMETER_QUANTITIES, type Parameter } from '@/lib/welding/parameters';
import { PROCESS_DEFINITIONS } from '@/lib/welding/processes';
import { hasArLength } from '@/lib/welding/readings';
import { getTargetBand } from '@/lib/welding/target';
import { roundTargetLimits } from '@/lib/welding/verdict-precision';

import type { ExportContext } from './export-context';
import { formatParameter, formatSpeed, formatTemperature } from './pass-values';

type Column = [header: string, formatCell: (pass: Pass, index: number) => string];

/** Without it, Excel decodes the file with the system's legacy code page. */
const BYTE_ORDER_MARK = '\ufeff';
/** Japanese and Chinese Excel also start a formula with the full-width signs. */
const FORMULA_START_PATTERN = /^\s*[=+\-@＝＋－＠]/;

/** Papa Parse's `escapeFormulae` is not used, because it would also turn "-5,5" °C into text. */
function escapeFormula(userText = ''): string {
  return FORMULA_START_PATTERN.test(userText) ? `'${userText}` : userText;
}

function createColumns(report: Report, { t, formatter }: ExportContext): Column[] {
  function formatHeader(quantity: Quantity, label: string = t(`quantities.${quantity}`)): string {
    return `${label} (${formatter.getUnitLabel(quantity)})`;
  }

  function createParameterColumn(parameter: Parameter): Column {
    const header = formatHeader(PARAMETER_QUANTITIES[parameter]);
    return [header, (pass) => formatParameter(pass, parameter, formatter)];
  }

  function formatFlag(isSet: boolean): string {
    return t(isSet ? 'csv.yes' : 'csv.no');
  }

  function formatLimit(pass: Pass, side: 'min' | 'max'): string {
    const limit = roundTargetLimits(pass, formatter.units.heatInput)[side];
    return limit ? formatter.formatNumber(limit) : '';
  }

  function formatVerdict(pass: Pass): string {
    const band = getTargetBand(pass.heatInputKjMm, pass);
    return band ? t(`bands.${band}`) : '';
  }

  return [
    [t('reportFields.title'), () => escapeFormula(report.title)],
    [t('reportFields.weldDate'), () => report.weldDate],
    [t('reportFields.reference'), () => escapeFormula(report.reference)],
    [t('reportFields.initials'), () => escapeFormula(report.initials)],
    [t('csv.pass'), (_pass, index) => String(index + 1)],
    [t('layers.label'), (pass) => (pass.layer ? t(`layers.${pass.layer}`) : '')],
    [t('processes.label'), (pass) => t(`processes.${pass.process}.name`)],
    ['ISO 4063', (pass) => String(PROCESS_DEFINITIONS[pass.process].isoNumber)],
    createParameterColumn('currentA'),
    createParameterColumn('voltageV'),
    [formatHeader('speed'), (pass) => formatSpeed(pass, formatter)],
    createParameterColumn('lengthMm'),
    [t('csv.arLength'), (pass) => formatFlag(hasArLength(pass.readings))],
    createParameterColumn('timeS'),
    createParameterColumn('energyKj'),
    [formatHeader('temperature'), (pass) => formatTemperature(pass, formatter)],
    [
      formatHeader('heatInput', t('quantities.arcEnergy')),
      (pass) => formatter.formatArcEnergy(pass),
    ],
    [t('csv.basis'), (pass) => t(`pdf.bases.${pass.heatInputBasis}`)],
    [t('quantities.k'), (pass) => formatter.formatReading('k', pass.k)],
    [t('csv.nonStandardK'), (pass) => formatFlag(hasNonStandardK(pass))],
    [formatHeader('heatInput'), (pass) => formatter.formatHeatInput(pass.heatInputKjMm, pass)],
    [formatHeader('heatInput', t('csv.targetMin')), (pass) => formatLimit(pass, 'min')],
    [formatHeader('heatInput', t('csv.targetMax')), (pass) => formatLimit(pass, 'max')],
    [t('pdf.columns.result'), formatVerdict],
    [t('reportFields.note'), (pass) => escapeFormula(pass.note)],
    [
      t('csv.recordedAt'),
      (pass) => lightFormat(parseIsoDate(pass.recordedAt), 'yyyy-MM-dd HH:mm:ss'),
    ],
  ];
}

/** Returns a header row and one row for each pass. Every report has the same columns. */
export function buildReportCsv(report: Report, context: ExportContext): string {
  const columns = createColumns(report, context);
  const headerRow = columns.map(([header]) => header);
  const passRows = report.passes.map((pass, index) =>
    columns.map(([, formatCell]) => formatCell(pass, index)),
  );
  const delimiter = context.formatter.decimalSeparator === ',' ? ';' : ',';
  return BYTE_ORDER_MARK + unparse([headerRow, ...passRows], { delimiter });
}
