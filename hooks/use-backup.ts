import { useTranslation } from 'react-i18next';

import { backUpReports } from '@/lib/export/backup/back-up-reports';
import { describeBackup } from '@/lib/export/backup/backup-notice';

import { useAppStores } from './use-app-stores';
import { useSetPreferences } from './use-preferences';
import { useServices } from './use-services';
import { useTransfer, type Transfer } from './use-transfer';

export function useBackup(): Transfer {
  const { t } = useTranslation();
  const { fileStore } = useServices();
  const { reportRepository: repository } = useAppStores();
  const setPreferences = useSetPreferences();

  return useTransfer({
    // An empty backup would be the newest in its directory, and hide the earlier ones from restore.
    checkPrecondition() {
      const { entries, unreadableCount } = repository.getListState();
      if (entries.length > 0) return undefined;
      return describeBackup({ status: 'noReports', unreadableCount }, t);
    },
    async transferReports(directory, options) {
      const result = await backUpReports({ repository, fileStore }, directory, options);
      if (result.status === 'completed') setPreferences({ lastBackupAt: result.summary.createdAt });
      return describeBackup(result, t);
    },
    describeFailure: (failure) => describeBackup(failure, t),
  });
}
