import type { Range } from '@/lib/units/range';
import type { DisplayedNumber } from '@/lib/units/reading-precision';
import { getRoundStep, removeFloatError, roundToStep } from '@/lib/units/rounding';
import { convertFromSi, convertToSi, type Unit } from '@/lib/units/units';

export interface Tick {
  label: DisplayedNumber;
  position: number;
}

interface Axis {
  ticks: Tick[];
  getPosition(siValue: number): number;
  /** The SI values at the ends of the axis. */
  siRange: Range;
}

/** Extends `siRange` to round ticks in `unit`, and maps it to the positions `start` to `end`. */
export function createAxis(
  siRange: Range,
  unit: Unit,
  [start, end]: [number, number],
  maxIntervalCount: number,
): Axis {
  const [low, high] = [convertFromSi(siRange.min, unit), convertFromSi(siRange.max, unit)];
  // Rounding both ends outward adds at most one interval.
  const step = getRoundStep((high - low) / (maxIntervalCount - 1));
  const range = { min: roundToStep(low, step, 'floor'), max: roundToStep(high, step, 'ceil') };
  const intervalCount = Math.round((range.max - range.min) / step);
  const decimals = Math.max(0, -Math.floor(Math.log10(step)));
  const toPosition = (value: number): number =>
    start + ((value - range.min) / (range.max - range.min)) * (end - start);

  return {
    ticks: Array.from({ length: intervalCount + 1 }, (_, index) => {
      const value = removeFloatError(range.min + index * step);
      return { label: { value, decimals }, position: toPosition(value) };
    }),
    getPosition: (siValue) => toPosition(convertFromSi(siValue, unit)),
    siRange: { min: convertToSi(range.min, unit), max: convertToSi(range.max, unit) },
  };
}
