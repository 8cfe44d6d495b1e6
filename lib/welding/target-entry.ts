import { getEntryError, getValidValue, type NumberEntry } from '@/lib/units/number-entry';
import { compareToRange } from '@/lib/units/range';

import { INPUT_RANGES } from './parameters';
import type { Target } from './target';

export interface TargetEntries {
  min: NumberEntry;
  max: NumberEntry;
}

export type TargetEvaluation =
  { status: 'valid'; target: Target } | { status: 'empty' | 'invalidLimit' | 'minAboveMax' };

export function evaluateTargetEntries({ min, max }: TargetEntries): TargetEvaluation {
  const range = INPUT_RANGES.heatInput;
  if (min === null && max === null) return { status: 'empty' };
  if (getEntryError(min, range) || getEntryError(max, range)) return { status: 'invalidLimit' };

  const targetMin = getValidValue(min, range);
  const targetMax = getValidValue(max, range);
  if (targetMin !== undefined && compareToRange(targetMin, { max: targetMax }) === 'above') {
    return { status: 'minAboveMax' };
  }
  return { status: 'valid', target: { targetMin, targetMax } };
}
