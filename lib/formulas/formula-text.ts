import type { TFunction } from 'i18next';

import type { Formatter } from '@/lib/i18n/formatter';
import type { HeatInputUnit, Unit } from '@/lib/units/units';
import type { Calculation } from '@/lib/welding/calculation';
import { PARAMETER_QUANTITIES, type Parameter } from '@/lib/welding/parameters';
import type { Readings } from '@/lib/welding/readings';
import { roundHeatInput } from '@/lib/welding/verdict-precision';

const RESULT_DECIMALS = 2;

/** Returns the heat input unit that results from dividing by a value in `divisorUnit`. */
function getQuotientUnit(divisorUnit: Unit): HeatInputUnit {
  if (divisorUnit === 'in' || divisorUnit === 'in/min') return 'kJ/in';
  return divisorUnit === 'cm/min' ? 'kJ/cm' : 'kJ/mm';
}

function formatArcEnergyFormula(readings: Readings, formatter: Formatter): string {
  function formatTerm(parameter: Parameter, siValue: number): string {
    return formatter.formatReadingWithUnit(PARAMETER_QUANTITIES[parameter], siValue);
  }

  if (readings.speedMode === 'energy') {
    return `${formatTerm('energyKj', readings.energyKj)} ÷ ${formatTerm('lengthMm', readings.lengthMm)}`;
  }
  const power = `${formatTerm('voltageV', readings.voltageV)} × ${formatTerm('currentA', readings.currentA)}`;
  if (readings.speedMode === 'lengthTime') {
    return `${power} × ${formatTerm('timeS', readings.timeS)} ÷ (1000 × ${formatTerm('lengthMm', readings.lengthMm)})`;
  }
  const minuteFactor = formatter.units.speed === 'mm/s' ? '' : ' × 60';
  return `${power}${minuteFactor} ÷ (1000 × ${formatTerm('speedMmMin', readings.speedMmMin)})`;
}

/**
 * Returns the formula with the user's numbers in it. If its result has another unit than the
 * displayed heat input (cm/min with kJ/mm), that result is appended so that the line stays true.
 */
export function formatFormula(
  calculation: Calculation,
  t: TFunction,
  formatter: Formatter,
): string {
  const { readings, heatInputBasis, k, heatInputKjMm } = calculation;
  const factor = heatInputBasis === 'withK' ? `${formatter.formatReading('k', k)} × ` : '';
  const formula = factor + formatArcEnergyFormula(readings, formatter);

  const unit = getQuotientUnit(
    formatter.units[readings.speedMode === 'speed' ? 'speed' : 'length'],
  );
  if (unit === formatter.units.heatInput) return formula;
  const result = formatter.formatNumber(
    roundHeatInput(heatInputKjMm, calculation, unit, RESULT_DECIMALS),
  );
  return `${formula} = ${result}\u00a0${t(`units.${unit}`)}`;
}
