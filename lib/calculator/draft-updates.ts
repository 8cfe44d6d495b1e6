import type { NumberEntry } from '@/lib/units/number-entry';
import { createRunningTimer, getElapsedS, togglePause } from '@/lib/welding/arc-timer';
import type { HeatInputBasis } from '@/lib/welding/heat-input';
import type { Parameter } from '@/lib/welding/parameters';
import type { Process } from '@/lib/welding/processes';
import type { LengthSource } from '@/lib/welding/readings';
import { hasTarget, type Target } from '@/lib/welding/target';

import { getDraftTarget, type CalculatorDraft } from './draft';

/** Any edit of the length makes it a manual one. */
export function setEntry(
  draft: CalculatorDraft,
  parameter: Parameter,
  entry: NumberEntry,
): CalculatorDraft {
  return {
    ...draft,
    entries: { ...draft.entries, [parameter]: entry },
    lengthSource: parameter === 'lengthMm' ? 'manual' : draft.lengthSource,
  };
}

export function setLength(
  draft: CalculatorDraft,
  lengthMm: number,
  lengthSource: LengthSource,
): CalculatorDraft {
  return { ...setEntry(draft, 'lengthMm', lengthMm), lengthSource };
}

/** Selects the default k of `process`, and the basis that its target was entered for. */
export function setProcess(draft: CalculatorDraft, process: Process): CalculatorDraft {
  if (process === draft.process) return draft;
  const heatInputBasis = draft.targets[process]?.basis ?? draft.heatInputBasis;
  return { ...draft, process, kOverride: null, heatInputBasis };
}

/** Sets the target of the selected process. Empty `limits` remove it. */
export function setTarget(
  draft: CalculatorDraft,
  limits: Target,
  basis: HeatInputBasis,
): CalculatorDraft {
  const targets = { ...draft.targets, [draft.process]: { limits, basis } };
  if (!hasTarget(limits)) delete targets[draft.process];
  return { ...draft, heatInputBasis: basis, targets };
}

/** Changes the basis of the selected process. Targets of other processes keep theirs. */
export function setBasis(draft: CalculatorDraft, basis: HeatInputBasis): CalculatorDraft {
  return setTarget(draft, getDraftTarget(draft), basis);
}

export function startTimer(draft: CalculatorDraft, nowMs: number): CalculatorDraft {
  return { ...setEntry(draft, 'timeS', null), timer: createRunningTimer(nowMs) };
}

export function toggleTimerPause(draft: CalculatorDraft, nowMs: number): CalculatorDraft {
  return { ...draft, timer: draft.timer && togglePause(draft.timer, nowMs) };
}

export function stopTimer(draft: CalculatorDraft, nowMs: number): CalculatorDraft {
  if (!draft.timer) return draft;
  const timeS = getElapsedS(draft.timer, nowMs);
  return { ...setEntry(draft, 'timeS', timeS), speedMode: 'lengthTime', timer: null };
}
