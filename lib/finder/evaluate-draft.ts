import type { Formatter } from '@/lib/i18n/formatter';
import { getValidValue } from '@/lib/units/number-entry';
import type { Range } from '@/lib/units/range';
import { getAppliedK } from '@/lib/welding/heat-input';
import { getInputRange, PARAMETER_QUANTITIES, type ArcParameter } from '@/lib/welding/parameters';
import { solveSpan } from '@/lib/welding/solver';
import type { Target } from '@/lib/welding/target';

import { roundSpanInward, type DisplayedSpan } from './displayed-span';
import { KNOWN_PARAMETERS, type FinderDraft } from './draft';
import { evaluateFinderTarget, listTargetRows } from './finder-target';
import { solveRow, type SolvedRow } from './solve-row';

export type ArcValues = Record<ArcParameter, number>;

export interface FinderSolution {
  status: 'solved';
  unknown: ArcParameter;
  /** Empty for a single target value. */
  limits: Target;
  /** The unrounded SI values of the unknown that are on target. An absent end is unbounded. */
  exactSpan: Partial<Range>;
  /** The part of `exactSpan` that is valid input, if there is one. */
  span: DisplayedSpan | undefined;
  rows: SolvedRow[];
  selectedRow: SolvedRow;
  /** The known values and the answer; `undefined` if the answer is outside its input range. */
  values: ArcValues | undefined;
}

export type FinderEvaluation =
  FinderSolution | { status: 'missing' | 'invalid'; field: ArcParameter | 'target' };

/** `k` is the process factor; it is not applied if the draft's basis is `withoutK`. */
export function evaluateFinderDraft(
  draft: FinderDraft,
  k: number,
  formatter: Formatter,
): FinderEvaluation {
  const { unknown, entries } = draft;
  const targetEvaluation = evaluateFinderTarget(draft);
  if (targetEvaluation.status !== 'valid') {
    return { status: targetEvaluation.status, field: 'target' };
  }

  // The solver ignores the value of the unknown, and the loop replaces the other two.
  const knownValues: ArcValues = { currentA: 1, voltageV: 1, speedMmMin: 1 };
  for (const field of KNOWN_PARAMETERS[unknown]) {
    const value = getValidValue(entries[field], getInputRange(field));
    if (value === undefined) {
      return { status: entries[field] === null ? 'missing' : 'invalid', field };
    }
    knownValues[field] = value;
  }

  const { target } = targetEvaluation;
  const equation = {
    readings: { speedMode: 'speed' as const, ...knownValues },
    parameter: unknown,
    appliedK: getAppliedK(k, draft.heatInputBasis),
  };
  const exactSpan = solveSpan(equation, target.limits);
  const unit = formatter.units[PARAMETER_QUANTITIES[unknown]];
  const span = roundSpanInward(exactSpan, getInputRange(unknown), unit);
  const rows = listTargetRows(target).map((row) => solveRow(row, { equation, span, formatter }));

  const selectedRowIndex = draft.selectedRowIndex ?? target.defaultRowIndex;
  const selectedRow = rows[selectedRowIndex];
  if (!selectedRow) throw new RangeError(`No table row at selectedRowIndex=${selectedRowIndex}`);

  const values = selectedRow.value && { ...knownValues, [unknown]: selectedRow.value.siValue };
  const { limits } = target;
  return { status: 'solved', unknown, limits, exactSpan, span, rows, selectedRow, values };
}

/** Returns the solution of `evaluation`, or `undefined` if an input is missing or invalid. */
export function getSolution(evaluation: FinderEvaluation): FinderSolution | undefined {
  return evaluation.status === 'solved' ? evaluation : undefined;
}
