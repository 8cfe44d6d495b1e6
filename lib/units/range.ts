/** An inclusive interval. */
export interface Range {
  min: number;
  max: number;
}

export type Band = 'below' | 'within' | 'above';

/** Absorbs floating-point error at a limit; far smaller than the resolution of any reading. */
const RELATIVE_TOLERANCE = 1e-9;

/** Compares `value` with inclusive limits. An absent limit is unbounded. */
export function compareToRange(value: number, { min, max }: Partial<Range>): Band {
  if (min !== undefined && value < min - Math.abs(min) * RELATIVE_TOLERANCE) return 'below';
  if (max !== undefined && value > max + Math.abs(max) * RELATIVE_TOLERANCE) return 'above';
  return 'within';
}

export function isWithinRange(value: number, range: Partial<Range>): boolean {
  return compareToRange(value, range) === 'within';
}

export function isOutsideBand(band: Band | undefined): boolean {
  return band === 'below' || band === 'above';
}

export function clampToRange(value: number, { min, max }: Range): number {
  return Math.min(max, Math.max(min, value));
}

/** Returns the position of `value` in `range`, clamped to 0..1. */
export function getRangeFraction(value: number, range: Range): number {
  return (clampToRange(value, range) - range.min) / (range.max - range.min);
}
