import type { Range } from '@/lib/units/range';
import type { RoundingMode } from '@/lib/units/rounding';
import type { Target } from '@/lib/welding/target';
import { evaluateTargetEntries } from '@/lib/welding/target-entry';

import { ROW_COUNT, type FinderDraft } from './draft';

export interface FinderTarget {
  /** Empty for a single value, which is an aim and not a limit. */
  limits: Target;
  /** The heat input of the first and the last table row, in kJ/mm. */
  tableRange: Range;
  defaultRowIndex: number;
}

type FinderTargetEvaluation =
  { status: 'valid'; target: FinderTarget } | { status: 'missing' | 'invalid' };

/** The width of the table as a fraction of a single value, or of the only limit. */
const TABLE_WIDTH_RATIO = 0.4;
const LAST_ROW_INDEX = ROW_COUNT - 1;
export const MIDDLE_ROW_INDEX = LAST_ROW_INDEX / 2;

function createSingleTarget(heatInputKjMm: number): FinderTarget {
  const margin = (heatInputKjMm * TABLE_WIDTH_RATIO) / 2;
  const tableRange = { min: heatInputKjMm - margin, max: heatInputKjMm + margin };
  return { limits: {}, tableRange, defaultRowIndex: MIDDLE_ROW_INDEX };
}

/** `limit` is either of the limits that `limits` has. */
function createRangeTarget(limits: Target, limit: number): FinderTarget {
  const { targetMin, targetMax } = limits;
  const tableRange = {
    min: targetMin ?? limit * (1 - TABLE_WIDTH_RATIO),
    max: targetMax ?? limit * (1 + TABLE_WIDTH_RATIO),
  };
  if (targetMin === undefined) return { limits, tableRange, defaultRowIndex: LAST_ROW_INDEX };
  return { limits, tableRange, defaultRowIndex: targetMax === undefined ? 0 : MIDDLE_ROW_INDEX };
}

export function evaluateFinderTarget({
  targetMode,
  targetEntries,
}: FinderDraft): FinderTargetEvaluation {
  const isSingle = targetMode === 'single';
  const evaluation = evaluateTargetEntries(
    isSingle ? { min: targetEntries.single, max: null } : targetEntries,
  );
  const limits = evaluation.status === 'valid' ? evaluation.target : {};
  const value = limits.targetMin ?? limits.targetMax;
  if (value === undefined) return { status: evaluation.status === 'empty' ? 'missing' : 'invalid' };

  return {
    status: 'valid',
    target: isSingle ? createSingleTarget(value) : createRangeTarget(limits, value),
  };
}

export interface TargetRow {
  heatInputKjMm: number;
  /** Set if the row lies on this limit of the target. */
  limit?: 'min' | 'max';
}

/** Returns evenly spaced rows, from the lowest heat input to the highest. */
export function listTargetRows({ limits, tableRange }: FinderTarget): TargetRow[] {
  const step = (tableRange.max - tableRange.min) / LAST_ROW_INDEX;
  return Array.from({ length: ROW_COUNT }, (_, index) => {
    const heatInputKjMm = tableRange.min + index * step;
    if (index === 0 && limits.targetMin !== undefined) return { heatInputKjMm, limit: 'min' };
    if (index === LAST_ROW_INDEX && limits.targetMax !== undefined) {
      return { heatInputKjMm, limit: 'max' };
    }
    return { heatInputKjMm };
  });
}

/** Returns the rounding that keeps a heat input, or a time, on the permitted side of `limit`. */
export function getInwardRounding(limit: TargetRow['limit']): RoundingMode {
  if (!limit) return 'halfUp';
  return limit === 'min' ? 'ceil' : 'floor';
}
