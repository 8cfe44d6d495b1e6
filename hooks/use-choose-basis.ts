import { useTranslation } from 'react-i18next';

import type { HeatInputBasis } from '@/lib/welding/heat-input';

import { useChangeBasisPreference } from './use-basis-preference';
import { useShowToast } from './use-toast';

/** Returns a function that applies a basis chosen in Settings, and reports the effect in a toast. */
export function useChooseBasis(): (basis: HeatInputBasis) => void {
  const { t } = useTranslation();
  const changeBasisPreference = useChangeBasisPreference();
  const showToast = useShowToast();

  return (basis) => {
    const key = changeBasisPreference(basis) ? 'basisChangedAndCleared' : 'basisChanged';
    showToast({ tone: 'info', message: t(`settings.${key}.${basis}`) });
  };
}
