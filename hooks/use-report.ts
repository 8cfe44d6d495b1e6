import { useEffect, useState, useSyncExternalStore } from 'react';

import type { ReadResult } from '@/lib/reports/report-results';

import { useAppStores } from './use-app-stores';

type ReportState = ReadResult | { status: 'loading' } | { status: 'failed' };

/** Reads the report, and reads it again after every change. The old state stays until then. */
export function useReport(reportId: string): { state: ReportState; retry(): void } {
  const { reportRepository } = useAppStores();
  const [state, setState] = useState<ReportState>({ status: 'loading' });
  const [retryCount, setRetryCount] = useState(0);
  const revision = useSyncExternalStore(
    reportRepository.subscribe,
    () => reportRepository.getListState().entries.find(({ id }) => id === reportId)?.revision,
  );

  // Reads go through one queue, so their results arrive in order.
  useEffect(() => {
    reportRepository.readReport(reportId).then(setState, () => setState({ status: 'failed' }));
  }, [reportRepository, reportId, revision, retryCount]);

  function retry(): void {
    setState({ status: 'loading' });
    setRetryCount(retryCount + 1);
  }

  return { state, retry };
}
