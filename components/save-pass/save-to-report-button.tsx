import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { useDraftEvaluation } from '@/hooks/use-calculator-draft';

export function SaveToReportButton(): ReactElement {
  const { t } = useTranslation();
  const isValid = useDraftEvaluation().status === 'valid';
  return (
    <Button
      label={t('calculator.saveToReport')}
      icon="add"
      grow={1}
      isDisabled={!isValid}
      onPress={() => undefined}
    />
  );
}
