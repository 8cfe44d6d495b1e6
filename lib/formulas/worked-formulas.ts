import type { TFunction } from 'i18next';

import { createFormatter } from '@/lib/i18n/formatter';
import type { Language } from '@/lib/i18n/languages';
import { convertToSi, UNIT_SETS, type LengthUnit, type Quantity } from '@/lib/units/units';
import {
  calculateArcEnergyKjMm,
  calculateSpeedMmMin,
  JOULES_PER_KILOJOULE,
  SECONDS_PER_MINUTE,
} from '@/lib/welding/heat-input';
import { PROCESS_DEFINITIONS } from '@/lib/welding/processes';

export interface Expression {
  numerator: string;
  denominator?: string;
  result: string;
}

export interface WorkedFormula {
  words: Expression;
  example: Expression;
}

type FormulaName = 'arcEnergy' | 'heatInput' | 'pulsedArcEnergy' | 'speed';
type Terms = Record<Exclude<Quantity, 'temperature'> | 'arcEnergy', string>;

/** One MAG run. Its length, in the unit that is the key, gives round results. */
const EXAMPLE_LENGTHS: Record<LengthUnit, number> = { mm: 150, in: 6 };
const EXAMPLE_RUN = { currentA: 200, voltageV: 25, timeS: 30, energyKj: 150 };

function createExpressions(terms: Terms): Record<FormulaName, Expression> {
  return {
    arcEnergy: {
      numerator: `${terms.voltage} × ${terms.current} × ${SECONDS_PER_MINUTE}`,
      denominator: `${JOULES_PER_KILOJOULE} × ${terms.speed}`,
      result: terms.arcEnergy,
    },
    heatInput: { numerator: `${terms.k} × ${terms.arcEnergy}`, result: terms.heatInput },
    pulsedArcEnergy: {
      numerator: terms.energy,
      denominator: terms.length,
      result: terms.arcEnergy,
    },
    speed: {
      numerator: `${terms.length} × ${SECONDS_PER_MINUTE}`,
      denominator: terms.time,
      result: terms.speed,
    },
  };
}

/** Uses the unit set of `lengthUnit`: the constants 60 and 1000 do not hold for mixed units. */
function formatExampleTerms(t: TFunction, language: Language, lengthUnit: LengthUnit): Terms {
  const formatter = createFormatter(t, { ...UNIT_SETS[lengthUnit], language, decimals: 2 });
  const formatHeatInput = (valueKjMm: number): string =>
    formatter.appendUnit(formatter.formatHeatInput(valueKjMm), 'heatInput');

  const { currentA, voltageV, timeS, energyKj } = EXAMPLE_RUN;
  const k = PROCESS_DEFINITIONS.MAG.standardK;
  const lengthMm = convertToSi(EXAMPLE_LENGTHS[lengthUnit], lengthUnit);
  const speedMmMin = calculateSpeedMmMin(lengthMm, timeS);
  const arcEnergyKjMm = calculateArcEnergyKjMm({
    speedMode: 'speed',
    currentA,
    voltageV,
    speedMmMin,
  });
  return {
    current: formatter.formatReadingWithUnit('current', currentA),
    voltage: formatter.formatReadingWithUnit('voltage', voltageV),
    speed: formatter.formatReadingWithUnit('speed', speedMmMin),
    length: formatter.formatReadingWithUnit('length', lengthMm),
    time: formatter.formatReadingWithUnit('time', timeS),
    energy: formatter.formatReadingWithUnit('energy', energyKj),
    k: formatter.formatReadingWithUnit('k', k),
    arcEnergy: formatHeatInput(arcEnergyKjMm),
    heatInput: formatHeatInput(k * arcEnergyKjMm),
  };
}

/** Returns each formula twice: with the names of its quantities, and with the example's numbers. */
export function createWorkedFormulas(
  t: TFunction,
  language: Language,
  lengthUnit: LengthUnit,
): Record<FormulaName, WorkedFormula> {
  const words = createExpressions(t('quantities', { returnObjects: true }));
  const example = createExpressions(formatExampleTerms(t, language, lengthUnit));
  const getFormula = (name: FormulaName): WorkedFormula => ({
    words: words[name],
    example: example[name],
  });
  return {
    arcEnergy: getFormula('arcEnergy'),
    heatInput: getFormula('heatInput'),
    pulsedArcEnergy: getFormula('pulsedArcEnergy'),
    speed: getFormula('speed'),
  };
}
