import type { ExportContext } from '../export-context';
import { formatArcEnergy, formatParameter, formatSpeed, formatTemperature } from '../pass-values';

import type { Pass } from '@/lib/reports/schemas';
import type { Band } from '@/lib/units/range';
import type { Quantity } from '@/lib/units/units';
import { hasNonStandardK } from '@/lib/welding/calculation';
import { PROCESS_DEFINITIONS } from '@/lib/welding/processes';
import { getTargetBand, hasTarget } from '@/lib/welding/target';

export interface PassColumn {
  label: string;
  unit?: string;
  className: 'text' | 'numeric' | 'heat-input' | 'verdict';
  /** One for each pass; empty where the pass has no such value. */
  cells: string[];
}

const VERDICT_SYMBOLS: Record<Band, string> = { below: '▼', within: '✓', above: '▲' };

/** Returns the columns of the pass table, without those that are empty for every pass. */
export function createPassColumns(passes: Pass[], { t, formatter }: ExportContext): PassColumn[] {
  // Whole groups are looked up once, because `t` is too slow to call for every cell.
  const labels = t('pdf.columns', { returnObjects: true });
  const verdicts = t('pdf.verdicts', { returnObjects: true });
  const quantities = t('quantities', { returnObjects: true });
  const processes = t('processes', { returnObjects: true });
  const layers = t('layers', { returnObjects: true });

  function createTextColumn(
    label: string,
    formatCell: (pass: Pass, index: number) => string,
  ): PassColumn {
    return { label, className: 'text', cells: passes.map(formatCell) };
  }

  function createNumberColumn(
    label: string,
    quantity: Quantity,
    formatCell: (pass: Pass) => string,
  ): PassColumn {
    const unit = formatter.getUnitLabel(quantity);
    return { label, unit, className: 'numeric', cells: passes.map(formatCell) };
  }

  function formatProcess({ process }: Pass): string {
    return `${processes[process].name} ${PROCESS_DEFINITIONS[process].isoNumber}`;
  }

  function formatK(pass: Pass): string {
    if (pass.heatInputBasis === 'withoutK') return '';
    return `${hasNonStandardK(pass) ? '*' : ''}${formatter.formatReading('k', pass.k)}`;
  }

  function formatVerdict(pass: Pass): string {
    const band = getTargetBand(pass.heatInputKjMm, pass);
    return band ? `${VERDICT_SYMBOLS[band]} ${verdicts[band]}` : verdicts.none;
  }

  const heatInputColumn = createNumberColumn(quantities.heatInput, 'heatInput', (pass) =>
    formatter.formatHeatInput(pass.heatInputKjMm, pass),
  );
  const verdictCells = passes.some(hasTarget) ? passes.map(formatVerdict) : [];
  const columns: PassColumn[] = [
    createTextColumn(labels.number, (_pass, index) => String(index + 1)),
    createTextColumn(layers.label, (pass) => (pass.layer ? layers[pass.layer] : '')),
    createTextColumn(processes.label, formatProcess),
    createNumberColumn(quantities.current, 'current', (pass) =>
      formatParameter(pass, 'currentA', formatter),
    ),
    createNumberColumn(quantities.voltage, 'voltage', (pass) =>
      formatParameter(pass, 'voltageV', formatter),
    ),
    createNumberColumn(labels.speed, 'speed', (pass) => formatSpeed(pass, formatter)),
    createNumberColumn(labels.temperature, 'temperature', (pass) =>
      formatTemperature(pass, formatter),
    ),
    createNumberColumn(quantities.arcEnergy, 'heatInput', (pass) =>
      formatArcEnergy(pass, formatter),
    ),
    createNumberColumn('k', 'k', formatK),
    { ...heatInputColumn, className: 'heat-input' },
    createNumberColumn(labels.target, 'heatInput', (pass) => formatter.formatTarget(pass)),
    { label: labels.result, className: 'verdict', cells: verdictCells },
  ];
  return columns.filter((column) => column.cells.some((cell) => cell !== ''));
}
