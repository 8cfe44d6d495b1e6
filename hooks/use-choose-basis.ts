import { useTranslation } from 'react-i18next';

import { hasAnyTarget, resetDraftsToBasis, usesOtherBasis } from '@/lib/preferences/change-basis';
import type { HeatInputBasis } from '@/lib/welding/heat-input';

import { useAppStores } from './use-app-stores';
import { useSetPreferences } from './use-preferences';
import { useShowToast } from './use-toast';

/**
 * Returns a function that stores a `basis` chosen in Settings, and reports the effect in a toast.
 * If the preference, a draft or a target had the other basis, both drafts take `basis` and lose
 * their targets.
 */
export function useChooseBasis(): (basis: HeatInputBasis) => void {
  const { t } = useTranslation();
  const { preferences, calculatorDraft, finderDraft } = useAppStores();
  const setPreferences = useSetPreferences();
  const showToast = useShowToast();
  return (basis) => {
    const drafts = { calculator: calculatorDraft.getState(), finder: finderDraft.getState() };
    const isChange =
      basis !== preferences.getState().heatInputBasis || usesOtherBasis(drafts, basis);
    setPreferences({ heatInputBasis: basis, hasChosenBasis: true });
    if (isChange) {
      const { calculator, finder } = resetDraftsToBasis(drafts, basis);
      calculatorDraft.commit(() => calculator);
      finderDraft.commit(() => finder);
    }
    const key = isChange && hasAnyTarget(drafts) ? 'basisChangedAndCleared' : 'basisChanged';
    showToast({ tone: 'info', message: t(`settings.${key}.${basis}`) });
  };
}
