import { randomUUID } from 'expo-crypto';
import { useTranslation } from 'react-i18next';

import { describeRestore } from '@/lib/export/backup/restore-notice';
import { restoreReports } from '@/lib/export/backup/restore-reports';

import { useAppStores } from './use-app-stores';
import { useServices } from './use-services';
import { useTransfer, type Transfer } from './use-transfer';

export function useRestore(): Transfer {
  const { t } = useTranslation();
  const { fileStore } = useServices();
  const { reportRepository: repository } = useAppStores();

  return useTransfer({
    async transferReports(directory, options) {
      const dependencies = { repository, fileStore, createId: randomUUID };
      const result = await restoreReports(dependencies, directory, options);
      return describeRestore(result, t);
    },
    describeFailure: (failure) => describeRestore(failure, t),
  });
}
