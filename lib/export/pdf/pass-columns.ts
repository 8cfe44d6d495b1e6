import { LAYERS, type Pass } from '@/lib/reports/schemas';
import type { Band } from '@/lib/units/range';
import type { Quantity } from '@/lib/units/units';
import { hasNonStandardK } from '@/lib/welding/calculation';
import { PROCESS_DEFINITIONS, PROCESSES } from '@/lib/welding/processes';
import { getTargetBand, hasTarget } from '@/lib/welding/target';

import type { ExportContext } from '../export-context';
import { formatParameter, formatSpeed, formatTemperature } from '../pass-values';

export interface PassColumn {
  label: string;
  unit?: string;
  className: 'text' | 'numeric' | 'heat-input' | 'verdict';
  /** One for each pass; empty where the pass has no such value. */
  cells: string[];
}

/** Returns the columns of the pass table, without those that are empty for every pass. */
export function createPassColumns(passes: Pass[], { t, formatter }: ExportContext): PassColumn[] {
  // Repeated texts are looked up once, because `t` is too slow to call for every cell.
  const layerTexts = new Map(LAYERS.map((layer) => [layer, t(`layers.${layer}`)]));
  const processNames = new Map(
    PROCESSES.map((process) => [process, t(`processes.${process}.name`)]),
  );
  const verdictTexts: Record<Band | 'none', string> = {
    below: `▼ ${t('pdf.verdicts.below')}`,
    within: `✓ ${t('pdf.verdicts.within')}`,
    above: `▲ ${t('pdf.verdicts.above')}`,
    none: t('pdf.verdicts.none'),
  };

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
    return `${processNames.get(process)} ${PROCESS_DEFINITIONS[process].isoNumber}`;
  }

  function formatK(pass: Pass): string {
    if (pass.heatInputBasis === 'withoutK') return '';
    return `${hasNonStandardK(pass) ? '*' : ''}${formatter.formatReading('k', pass.k)}`;
  }

  function formatVerdict(pass: Pass): string {
    return verdictTexts[getTargetBand(pass.heatInputKjMm, pass) ?? 'none'];
  }

  const heatInputColumn = createNumberColumn(t('pdf.columns.heatInput'), 'heatInput', (pass) =>
    formatter.formatHeatInput(pass.heatInputKjMm, pass),
  );
  const verdictCells = passes.some(hasTarget) ? passes.map(formatVerdict) : [];
  const columns: PassColumn[] = [
    createTextColumn(t('pdf.columns.number'), (_pass, index) => String(index + 1)),
    createTextColumn(t('layers.label'), ({ layer }) => (layer && layerTexts.get(layer)) ?? ''),
    createTextColumn(t('processes.label'), formatProcess),
    createNumberColumn(t('pdf.columns.current'), 'current', (pass) =>
      formatParameter(pass, 'currentA', formatter),
    ),
    createNumberColumn(t('pdf.columns.voltage'), 'voltage', (pass) =>
      formatParameter(pass, 'voltageV', formatter),
    ),
    createNumberColumn(t('pdf.columns.speed'), 'speed', (pass) => formatSpeed(pass, formatter)),
    createNumberColumn(t('pdf.columns.temperature'), 'temperature', (pass) =>
      formatTemperature(pass, formatter),
    ),
    createNumberColumn(t('pdf.columns.arcEnergy'), 'heatInput', (pass) =>
      formatter.formatArcEnergy(pass),
    ),
    createNumberColumn('k', 'k', formatK),
    { ...heatInputColumn, className: 'heat-input' },
    createNumberColumn(t('pdf.columns.target'), 'heatInput', (pass) =>
      formatter.formatTarget(pass),
    ),
    { label: t('pdf.columns.result'), className: 'verdict', cells: verdictCells },
  ];
  return columns.filter((column) => column.cells.some((cell) => cell !== ''));
}
