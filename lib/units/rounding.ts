export type RoundingMode = 'halfUp' | 'floor' | 'ceil';

const ROUNDING_FUNCTIONS: Record<RoundingMode, (value: number) => number> = {
  halfUp: (value) => Math.sign(value) * Math.round(Math.abs(value)),
  floor: Math.floor,
  ceil: Math.ceil,
};

/** Digits that are kept before rounding; the remaining digits of a double are arithmetic noise. */
const SIGNIFICANT_DIGIT_COUNT = 12;

/** Removes binary floating-point error: 1.2000000000000002 becomes 1.2. */
export function removeFloatError(value: number): number {
  return Number(value.toPrecision(SIGNIFICANT_DIGIT_COUNT));
}

/**
 * Rounds `value` as a decimal number: 1.005 is 1.01 at two decimals. `toFixed` and `Intl` are not
 * used for this, because their handling of ties differs between iOS and Android.
 */
export function roundToDecimals(
  value: number,
  decimals: number,
  mode: RoundingMode = 'halfUp',
): number {
  const factor = 10 ** decimals;
  // Adding 0 turns -0 into 0.
  return ROUNDING_FUNCTIONS[mode](removeFloatError(value * factor)) / factor + 0;
}

/** Rounds `value` to a multiple of `step`. */
export function roundToStep(value: number, step: number, mode: RoundingMode = 'halfUp'): number {
  return removeFloatError(roundToDecimals(value / step, 0, mode) * step);
}

/** Returns the smallest number of the form 1, 2 or 5 × 10ⁿ that is at least `minimumStep` (> 0). */
export function getRoundStep(minimumStep: number): number {
  const magnitude = 10 ** Math.floor(Math.log10(minimumStep));
  const multiplier = [1, 2, 5].find((candidate) => candidate * magnitude >= minimumStep) ?? 10;
  return removeFloatError(multiplier * magnitude);
}
