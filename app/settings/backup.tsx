import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { TransferScreen } from '@/components/settings/transfer-screen';
import { Card } from '@/components/ui/card';
import { RowContent } from '@/components/ui/list-row';
import { useBackup } from '@/hooks/use-backup';
import { useFormatter } from '@/hooks/use-formatter';
import { usePreference } from '@/hooks/use-preferences';

export default function BackupRoute(): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const lastBackupAt = usePreference('lastBackupAt');
  const transfer = useBackup();
  return (
    <TransferScreen kind="backup" transfer={transfer}>
      {lastBackupAt && (
        <Card content="rows">
          <RowContent
            kind="action"
            label={t('backup.lastComplete')}
            value={formatter.formatDate(lastBackupAt, 'dateTime')}
          />
        </Card>
      )}
    </TransferScreen>
  );
}
