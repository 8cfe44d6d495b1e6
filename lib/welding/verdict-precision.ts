import { getTargetBand, type Target } from './target';

import { compareToRange } from '@/lib/units/range';
import { roundReading, type DisplayedNumber } from '@/lib/units/reading-precision';
import { roundToDecimals } from '@/lib/units/rounding';
import { convertFromSi, type Unit } from '@/lib/units/units';

/** Enough to resolve any difference that the target comparison does not tolerate. */
const MAX_RESULT_DECIMALS = 11;

interface DisplayedLimits {
  min?: DisplayedNumber;
  max?: DisplayedNumber;
}

/** Converts the limits for display. Rounding is inward, so a displayed limit is itself on target. */
export function roundTargetLimits({ targetMin, targetMax }: Target, unit: Unit): DisplayedLimits {
  const [minMode, maxMode] = targetMin === targetMax ? [] : (['ceil', 'floor'] as const);
  return {
    min: targetMin === undefined ? undefined : roundReading(targetMin, unit, minMode),
    max: targetMax === undefined ? undefined : roundReading(targetMax, unit, maxMode),
  };
}

/**
 * Converts a result for display with at least `minDecimals`. Digits are added while the rounded
 * value is zero or contradicts its verdict: 1.204 against a maximum of 1.20 is not shown as 1.20.
 */
export function roundHeatInput(
  heatInputKjMm: number,
  target: Target,
  unit: Unit,
  minDecimals: number,
): DisplayedNumber {
  const exactValue = convertFromSi(heatInputKjMm, unit);
  const band = getTargetBand(heatInputKjMm, target) ?? 'within';
  const limits = roundTargetLimits(target, unit);
  const displayedRange = { min: limits.min?.value, max: limits.max?.value };

  for (let decimals = minDecimals; decimals <= MAX_RESULT_DECIMALS; decimals += 1) {
    const value = roundToDecimals(exactValue, decimals);
    if (value !== 0 && compareToRange(value, displayedRange) === band) return { value, decimals };
  }
  // The value lies between a converted limit and its rounded form, so it is displayed like one.
  return roundReading(heatInputKjMm, unit);
}
