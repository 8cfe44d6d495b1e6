import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/card';
import { ListRow } from '@/components/ui/list-row';

export function DeleteReportCard({ onPress }: { onPress(): void }): ReactElement {
  const { t } = useTranslation();
  return (
    <Card content="rows">
      <ListRow
        label={t('deleteReport.action')}
        icon="trash-outline"
        kind="danger"
        onPress={onPress}
      />
    </Card>
  );
}
