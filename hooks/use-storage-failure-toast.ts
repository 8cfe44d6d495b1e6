import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppStores } from './use-app-stores';
import { useShowToast } from './use-toast';

/** Tells the user when a setting or draft could not be loaded or saved. */
export function useStorageFailureToast(): void {
  const { t } = useTranslation();
  const { storageStatus } = useAppStores();
  const showToast = useShowToast();

  const showFailure = useEffectEvent(() => {
    const { failure } = storageStatus.getState();
    if (failure) showToast({ tone: 'error', message: t(`storageFailures.${failure}`) });
  });

  useEffect(() => {
    showFailure();
    return storageStatus.subscribe(() => showFailure());
  }, [storageStatus]);
}
