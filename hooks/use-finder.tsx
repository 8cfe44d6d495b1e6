import { createContext, type ReactElement, type ReactNode } from 'react';
import { useStore } from 'zustand';

import type { FinderDraft } from '@/lib/finder/draft';
import {
  evaluateFinderDraft,
  getSolution,
  type FinderEvaluation,
  type FinderSolution,
} from '@/lib/finder/evaluate-draft';
import type { HeatInputBasis } from '@/lib/welding/heat-input';

import { useAppStores } from './use-app-stores';
import { useFormatter } from './use-formatter';
import { useDefaultK } from './use-preferences';
import { useRequiredContext } from './use-required-context';

export function useFinderDraft<Selection>(select: (draft: FinderDraft) => Selection): Selection {
  return useStore(useAppStores().finderDraft, select);
}

/** Returns the k of the Finder: the edited one, or else the default of its process. */
export function useFinderK(): number {
  const defaultK = useDefaultK(useFinderDraft((draft) => draft.process));
  return useFinderDraft((draft) => draft.kOverride) ?? defaultK;
}

interface FinderResult {
  draft: FinderDraft;
  evaluation: FinderEvaluation;
  /** `undefined` while an input is missing or invalid. */
  solution: FinderSolution | undefined;
}

const FinderResultContext = createContext<FinderResult | undefined>(undefined);

interface FinderResultProviderProps {
  /** Replaces the basis of the draft, to preview the answer under it. */
  basis?: HeatInputBasis;
  children: ReactNode;
}

/** Evaluates the draft once per change; of `children`, only the consumers render again. */
export function FinderResultProvider({ basis, children }: FinderResultProviderProps): ReactElement {
  const storedDraft = useStore(useAppStores().finderDraft);
  const draft = basis ? { ...storedDraft, heatInputBasis: basis } : storedDraft;
  const evaluation = evaluateFinderDraft(draft, useFinderK(), useFormatter());
  return (
    <FinderResultContext value={{ draft, evaluation, solution: getSolution(evaluation) }}>
      {children}
    </FinderResultContext>
  );
}

export function useFinderResult(): FinderResult {
  return useRequiredContext(FinderResultContext, 'FinderResultProvider');
}
