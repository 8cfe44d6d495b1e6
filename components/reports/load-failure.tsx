import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';

export function LoadFailure({ title, onRetry }: { title: string; onRetry(): void }): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState picture="warning-outline" title={title} message={t('reports.loadFailed.message')}>
      <Button label={t('common.retry')} icon="refresh" onPress={onRetry} />
    </EmptyState>
  );
}
