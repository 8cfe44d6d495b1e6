import { randomUUID } from 'expo-crypto';
import { useTranslation } from 'react-i18next';

import { restoreReports } from '@/lib/export/backup/restore-reports';
import { describeRestore } from '@/lib/i18n/restore-notice';
import type { ReportEntry } from '@/lib/reports/report-entry';

import { useAppStores } from './use-app-stores';
import { useServices } from './use-services';
import { useTransfer, type Transfer } from './use-transfer';

/** Counts the added entries that are copies of a report in `previousEntries`. */
function countAddedCopies(
  previousEntries: readonly ReportEntry[],
  entries: readonly ReportEntry[],
): number {
  const previousIds = new Set(previousEntries.map(({ id }) => id));
  return entries.filter(
    ({ id, restoredFrom }) =>
      restoredFrom && previousIds.has(restoredFrom.id) && !previousIds.has(id),
  ).length;
}

export function useRestore(): Transfer {
  const { t } = useTranslation();
  const { fileStore } = useServices();
  const { reportRepository: repository } = useAppStores();

  return useTransfer({
    async transferReports(directory, options) {
      const previousEntries = repository.getListState().entries;
      const dependencies = { repository, fileStore, createId: randomUUID };
      const result = await restoreReports(dependencies, directory, options);
      const copiedCount = countAddedCopies(previousEntries, repository.getListState().entries);
      return describeRestore(result, copiedCount, t);
    },
    describeFailure: (failure) => describeRestore(failure, 0, t),
  });
}
