import { compareToRange, isWithinRange, type Range } from '@/lib/units/range';
import { roundToDecimals } from '@/lib/units/rounding';
import { convertFromSi, UNIT_DEFINITIONS, type Unit } from '@/lib/units/units';

/** An interval in a displayed unit, with both ends rounded to `decimals`. */
export interface DisplayedSpan extends Range {
  decimals: number;
}

/** Enough for any valid value to pass `isWithinRange` against a span of zero width. */
const MAX_SPAN_DECIMALS = 12;

/**
 * Cuts `span` to `inputRange` (both in SI) and rounds its ends inward in `unit`. Digits are added
 * until a rounded value lies within it. Returns `undefined` if no valid input is within `span`.
 */
export function roundSpanInward(
  span: Partial<Range>,
  inputRange: Range,
  unit: Unit,
): DisplayedSpan | undefined {
  const exact = {
    min: convertFromSi(Math.max(span.min ?? 0, inputRange.min), unit),
    max: convertFromSi(Math.min(span.max ?? Infinity, inputRange.max), unit),
  };
  if (compareToRange(exact.min, { max: exact.max }) === 'above') return undefined;

  const { roundedDecimals } = UNIT_DEFINITIONS[unit];
  for (let decimals = roundedDecimals; decimals <= MAX_SPAN_DECIMALS; decimals += 1) {
    const min = roundToDecimals(exact.min, decimals, 'ceil');
    const max = roundToDecimals(exact.max, decimals, 'floor');
    if (min <= max) return { min, max, decimals };
    // Equal limits give a span of zero width, which only the comparison's tolerance can satisfy.
    const nearest = roundToDecimals(exact.min, decimals);
    if (isWithinRange(nearest, exact)) return { min: nearest, max: nearest, decimals };
  }
  return undefined;
}
