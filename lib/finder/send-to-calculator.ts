import type { CalculatorDraft } from '@/lib/calculator/draft';
import { setTarget } from '@/lib/calculator/draft-updates';
import type { Target } from '@/lib/welding/target';

import type { FinderDraft } from './draft';
import type { ArcValues, FinderEvaluation } from './evaluate-draft';

/** Everything that the Calculator needs to reproduce an answer. */
export interface FinderSettings extends Pick<
  FinderDraft,
  'process' | 'kOverride' | 'heatInputBasis'
> {
  values: ArcValues;
  limits: Target;
}

/** Returns `undefined` if `evaluation` has no answer. */
export function getFinderSettings(
  { process, kOverride, heatInputBasis }: FinderDraft,
  evaluation: FinderEvaluation,
): FinderSettings | undefined {
  if (evaluation.status !== 'solved' || !evaluation.values) return undefined;
  const { values, limits } = evaluation;
  return { process, kOverride, heatInputBasis, values, limits };
}

/** The limits replace the target of the process; empty limits remove it. */
export function applyFinderSettings(
  draft: CalculatorDraft,
  { process, kOverride, heatInputBasis, values, limits }: FinderSettings,
): CalculatorDraft {
  const entries = { ...draft.entries, ...values };
  return setTarget(
    { ...draft, process, kOverride, speedMode: 'speed', entries },
    limits,
    heatInputBasis,
  );
}
