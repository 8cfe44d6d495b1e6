import { roundToDecimals, type RoundingMode } from './rounding';
import { convertFromSi, UNIT_DEFINITIONS, type Unit } from './units';

/** A value in its displayed unit, rounded to `decimals`. */
export interface DisplayedNumber {
  value: number;
  decimals: number;
}

/** A typed value with at most this many decimals is displayed exactly; 1/16 in needs four. */
const MAX_EXACT_DECIMALS = 4;
/** Later decimals are conversion error, which near 0 °F is large relative to the value. */
const MAX_RELIABLE_DECIMALS = 10;

/**
 * Converts `siValue` for display. A value that has a short exact form in `unit`, as typed values
 * do, keeps every digit. Any other value is rounded with `mode` to the unit's `roundedDecimals`.
 */
export function roundReading(siValue: number, unit: Unit, mode?: RoundingMode): DisplayedNumber {
  const { minDecimals } = UNIT_DEFINITIONS[unit];
  const value = roundToDecimals(convertFromSi(siValue, unit), MAX_RELIABLE_DECIMALS);
  for (let decimals = minDecimals; decimals <= MAX_EXACT_DECIMALS; decimals += 1) {
    if (roundToDecimals(value, decimals) === value) return { value, decimals };
  }
  return roundComputedValue(siValue, unit, mode);
}

/** Converts a computed `siValue` for display, always at the unit's `roundedDecimals`. */
export function roundComputedValue(
  siValue: number,
  unit: Unit,
  mode?: RoundingMode,
): DisplayedNumber {
  const decimals = UNIT_DEFINITIONS[unit].roundedDecimals;
  return { value: roundToDecimals(convertFromSi(siValue, unit), decimals, mode), decimals };
}
