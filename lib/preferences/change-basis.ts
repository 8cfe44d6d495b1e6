import type { CalculatorDraft } from '@/lib/calculator/draft';
import { createInitialFinderDraft, type FinderDraft } from '@/lib/finder/draft';
import type { HeatInputBasis } from '@/lib/welding/heat-input';

interface Drafts {
  calculator: CalculatorDraft;
  finder: FinderDraft;
}

/** Returns whether a draft, or a Calculator target of any process, has a basis other than `basis`. */
export function usesOtherBasis({ calculator, finder }: Drafts, basis: HeatInputBasis): boolean {
  const targetBases = Object.values(calculator.targets).map((target) => target.basis);
  return [calculator.heatInputBasis, finder.heatInputBasis, ...targetBases].some(
    (usedBasis) => usedBasis !== basis,
  );
}

/** The target of an untouched Finder is an example, which the user did not enter for any basis. */
function isExampleDraft(finder: FinderDraft): boolean {
  return JSON.stringify(finder) === JSON.stringify(createInitialFinderDraft(finder.heatInputBasis));
}

function clearFinderTarget(finder: FinderDraft): FinderDraft {
  if (isExampleDraft(finder)) return finder;
  return {
    ...finder,
    targetEntries: { single: null, min: null, max: null },
    selectedRowIndex: null,
  };
}

export function hasAnyTarget({ calculator, finder }: Drafts): boolean {
  return (
    Object.keys(calculator.targets).length > 0 ||
    (!isExampleDraft(finder) && Object.values(finder.targetEntries).some((entry) => entry !== null))
  );
}

/** Applies `heatInputBasis` and clears all targets, whose limits were entered for another basis. */
export function resetDraftsToBasis(drafts: Drafts, heatInputBasis: HeatInputBasis): Drafts {
  return {
    calculator: { ...drafts.calculator, heatInputBasis, targets: {} },
    finder: { ...clearFinderTarget(drafts.finder), heatInputBasis },
  };
}
