import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip } from '@/components/ui/chip';

export function RestoredCopyChip(): ReactElement {
  const { t } = useTranslation();
  return <Chip tone="neutral" icon="copy-outline" label={t('reports.restoredCopy')} />;
}
