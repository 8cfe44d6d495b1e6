import { compareToRange, type Band } from '@/lib/units/range';
import { roundReading, type DisplayedNumber } from '@/lib/units/reading-precision';
import { roundToDecimals } from '@/lib/units/rounding';
import { convertFromSi, type Unit } from '@/lib/units/units';

import { getTargetBand, type Target } from './target';

/** Enough to resolve any difference that the target comparison does not tolerate. */
const MAX_RESULT_DECIMALS = 11;

interface DisplayedLimits {
  min?: DisplayedNumber;
  max?: DisplayedNumber;
}

/** Converts the limits for display. Rounding is inward, so a displayed limit is itself on target. */
export function roundTargetLimits({ targetMin, targetMax }: Target, unit: Unit): DisplayedLimits {
  const min = targetMin === undefined ? undefined : roundReading(targetMin, unit, 'ceil');
  const max = targetMax === undefined ? undefined : roundReading(targetMax, unit, 'floor');
  if (targetMin === undefined || !min || !max || min.value <= max.value) return { min, max };

  // The target is narrower than the displayed precision, so inward rounding reversed its limits.
  const limit = roundReading(targetMin, unit);
  return { min: limit, max: limit };
}

/** Returns the displayed number nearest to `exactValue` that has the verdict `band`. */
function clampToBand(
  exactValue: number,
  band: Band,
  { min, max }: DisplayedLimits,
): DisplayedNumber | undefined {
  if (band === 'within') return min && exactValue < min.value ? min : max;
  const limit = band === 'below' ? min : max;
  if (!limit) return undefined;
  const decimals = limit.decimals + 1;
  const offset = (band === 'below' ? -1 : 1) * 10 ** -decimals;
  return { value: roundToDecimals(limit.value + offset, decimals), decimals };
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
  // The value lies between a converted limit and its rounded form, where no digit count helps.
  return clampToBand(exactValue, band, limits) ?? roundReading(heatInputKjMm, unit);
}
