import type { TFunction } from 'i18next';

import type { Formatter } from '@/lib/i18n/formatter';
import { joinFacts } from '@/lib/i18n/join-facts';
import { hasNonStandardK, type Calculation } from '@/lib/welding/calculation';
import { PARAMETER_QUANTITIES } from '@/lib/welding/parameters';
import { getReading, hasArLength, MODE_PARAMETERS, type Readings } from '@/lib/welding/readings';

/** Returns the raw readings with their units, such as "200 A · 25.0 V · 300 mm/min". */
export function formatReadings(readings: Readings, formatter: Formatter): string {
  return joinFacts(
    MODE_PARAMETERS[readings.speedMode].map((parameter) => {
      const quantity = PARAMETER_QUANTITIES[parameter];
      const value = getReading(readings, parameter);
      return value !== undefined && formatter.formatReadingWithUnit(quantity, value);
    }),
  );
}

/** Returns the heat input without its unit. A value from an AR length is marked as approximate. */
export function formatResult(calculation: Calculation, formatter: Formatter): string {
  const value = formatter.formatHeatInput(calculation.heatInputKjMm, calculation);
  return hasArLength(calculation.readings) ? `≈${value}` : value;
}

/** Returns `undefined` for the standard k of the process, unless `isAlwaysShown`. */
export function formatFactor(
  calculation: Calculation,
  isAlwaysShown: boolean,
  t: TFunction,
  formatter: Formatter,
): string | undefined {
  if (calculation.heatInputBasis === 'withoutK') return t('pass.withoutK');
  if (!isAlwaysShown && !hasNonStandardK(calculation)) return undefined;
  return `k\u00a0${formatter.formatReading('k', calculation.k)}`;
}
