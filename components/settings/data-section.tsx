import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/card';
import { Divider } from '@/components/ui/divider';
import { ListRow } from '@/components/ui/list-row';
import { Section } from '@/components/ui/section';
import { useFormatter } from '@/hooks/use-formatter';
import { usePreference } from '@/hooks/use-preferences';

export function DataSection(): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const formatter = useFormatter();
  const lastBackupAt = usePreference('lastBackupAt');
  const lastBackupText = lastBackupAt
    ? t('backup.last', { date: formatter.formatDate(lastBackupAt, 'short') })
    : t('backup.never');

  return (
    <Section title={t('settings.yourData')}>
      <Card content="rows">
        <ListRow
          icon="archive-outline"
          label={t('backup.title')}
          value={lastBackupText}
          onPress={() => router.navigate('/settings/backup')}
        />
        <Divider />
        <ListRow
          icon="refresh-outline"
          label={t('restore.title')}
          onPress={() => router.navigate('/settings/restore')}
        />
      </Card>
    </Section>
  );
}
