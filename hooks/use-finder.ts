import { useStore } from 'zustand';

import type { FinderDraft } from '@/lib/finder/draft';
import { evaluateFinderDraft, type FinderEvaluation } from '@/lib/finder/evaluate-draft';

import { useAppStores } from './use-app-stores';
import { useFormatter } from './use-formatter';
import { useDefaultK } from './use-preferences';

export function useFinderDraft<Selection>(select: (draft: FinderDraft) => Selection): Selection {
  return useStore(useAppStores().finderDraft, select);
}

/** Returns the k of the Finder: the edited one, or else the default of its process. */
export function useFinderK(): number {
  const defaultK = useDefaultK(useFinderDraft((draft) => draft.process));
  return useFinderDraft((draft) => draft.kOverride) ?? defaultK;
}

export function useFinderEvaluation(draft: FinderDraft): FinderEvaluation {
  return evaluateFinderDraft(draft, useFinderK(), useFormatter());
}
