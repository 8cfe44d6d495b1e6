import { useTranslation } from 'react-i18next';

import { formatSaveFailure, type SaveFailure } from '@/lib/reports/save-failure';

import { useShowToast } from './use-toast';

export function useShowSaveFailure(): (failure: SaveFailure) => void {
  const { t } = useTranslation();
  const showToast = useShowToast();
  return (failure) => showToast({ tone: 'error', message: formatSaveFailure(failure, t) });
}
