import { setBasis } from '@/lib/calculator/draft-updates';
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
