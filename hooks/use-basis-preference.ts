import { setBasis } from '@/lib/calculator/draft-updates';
import { hasAnyTarget, resetDraftsToBasis, usesOtherBasis } from '@/lib/preferences/change-basis';
import type { HeatInputBasis } from '@/lib/welding/heat-input';

import { useAppStores } from './use-app-stores';
import { useSetPreferences } from './use-preferences';

/**
 * Returns a function to call whenever the user picks a basis in a sheet. The first choice becomes
 * the preference and the basis of every draft; later ones have no effect here.
 */
export function useRecordBasisChoice(): (basis: HeatInputBasis) => void {
  const { preferences, calculatorDraft, finderDraft } = useAppStores();
  const setPreferences = useSetPreferences();
  return (basis) => {
    if (preferences.getState().hasChosenBasis) return;
    setPreferences({ heatInputBasis: basis, hasChosenBasis: true });
    calculatorDraft.commit((draft) => setBasis(draft, basis));
    finderDraft.commit((draft) => ({ ...draft, heatInputBasis: basis }));
  };
}

/**
 * Returns a function that stores `basis` as the chosen preference. If the preference, a draft or a
 * target had the other basis, both drafts take `basis` and lose their targets. The function
 * returns whether a target was cleared.
 */
export function useChangeBasisPreference(): (basis: HeatInputBasis) => boolean {
  const { preferences, calculatorDraft, finderDraft } = useAppStores();
  const setPreferences = useSetPreferences();
  return (basis) => {
    const drafts = { calculator: calculatorDraft.getState(), finder: finderDraft.getState() };
    const isChange =
      basis !== preferences.getState().heatInputBasis || usesOtherBasis(drafts, basis);
    setPreferences({ heatInputBasis: basis, hasChosenBasis: true });
    if (!isChange) return false;

    const { calculator, finder } = resetDraftsToBasis(drafts, basis);
    calculatorDraft.commit(() => calculator);
    finderDraft.commit(() => finder);
    return hasAnyTarget(drafts);
  };
}
