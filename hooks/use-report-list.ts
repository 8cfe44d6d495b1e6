import { useIsFocused } from 'expo-router';
import { useEffect, useSyncExternalStore } from 'react';

import type { ReportRepository } from '@/lib/reports/report-repository';
import type { ReportListState } from '@/lib/reports/storage/list-store';

import { useAppStores } from './use-app-stores';

function loadList(repository: ReportRepository): void {
  // A rejection is published as the `failed` status.
  repository.loadList().catch(() => undefined);
}

function skipSubscription(): () => void {
  return () => undefined;
}

/**
 * Loads the list on first use. An unfocused screen is not updated until it is focused again, so
 * that saving a pass does not regroup the hidden list.
 */
export function useReportList(): { list: ReportListState; retry(): void } {
  const { reportRepository } = useAppStores();
  const subscribe = useIsFocused() ? reportRepository.subscribe : skipSubscription;
  const list = useSyncExternalStore(subscribe, reportRepository.getListState);

  useEffect(() => loadList(reportRepository), [reportRepository]);

  return { list, retry: () => loadList(reportRepository) };
}
