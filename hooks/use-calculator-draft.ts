import { createContext } from 'react';
import { useStore } from 'zustand';

import type { CalculatorDraft } from '@/lib/calculator/draft';
import { evaluateDraft, type DraftEvaluation } from '@/lib/calculator/evaluate-draft';

import type { PersistedStore } from './persisted-store';
import { useDefaultK } from './use-preferences';
import { useRequiredContext } from './use-required-context';

/** The Calculator tab and the pass editor each provide their own store to the same components. */
export const CalculatorStoreContext = createContext<PersistedStore<CalculatorDraft> | undefined>(
  undefined,
);

export function useCalculatorStore(): PersistedStore<CalculatorDraft> {
  return useRequiredContext(CalculatorStoreContext, 'CalculatorStoreContext');
}

export function useCalculatorDraft<Selection>(
  select: (draft: CalculatorDraft) => Selection,
): Selection {
  return useStore(useCalculatorStore(), select);
}

/** Returns the k of the draft: the edited one, or else the default of its process. */
export function useDraftK(): number {
  const defaultK = useDefaultK(useCalculatorDraft((draft) => draft.process));
  return useCalculatorDraft((draft) => draft.kOverride) ?? defaultK;
}

export function useDraftEvaluation(): DraftEvaluation {
  return evaluateDraft(useStore(useCalculatorStore()), useDraftK());
}
