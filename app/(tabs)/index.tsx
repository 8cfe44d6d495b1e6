import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CalculatorScreen } from '@/components/calculator/calculator-screen';
import { SaveToReportButton } from '@/components/save-pass/save-to-report-button';
import { useAppStores } from '@/hooks/use-app-stores';

export default function CalculatorRoute(): ReactElement {
  const { t } = useTranslation();
  const { calculatorDraft } = useAppStores();
  return (
    <CalculatorScreen
      kind="tab"
      title={t('tabs.calculator')}
      store={calculatorDraft}
      action={<SaveToReportButton />}
    />
  );
}
