import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip } from '@/components/ui/chip';
import { Readout } from '@/components/ui/readout';
import { ResultPanel } from '@/components/ui/result-panel';
import { useCalculatorDraft, useDraftEvaluation } from '@/hooks/use-calculator-draft';
import { useFormatter } from '@/hooks/use-formatter';
import { useIsCardCollapsed } from '@/hooks/use-layout';
import { useVerdictFeedback } from '@/hooks/use-verdict-feedback';
import { formatResult } from '@/lib/reports/pass-text';
import { PARAMETER_QUANTITIES } from '@/lib/welding/parameters';
import { hasArLength } from '@/lib/welding/readings';
import { getTargetBand } from '@/lib/welding/target';

/** `details` are hidden while the card is collapsed to one line. */
export function ResultCard({ details }: { details: ReactNode }): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const basis = useCalculatorDraft((draft) => draft.heatInputBasis);
  const evaluation = useDraftEvaluation();
  const isCollapsed = useIsCardCollapsed();

  const calculation = evaluation.status === 'valid' ? evaluation.calculation : undefined;
  const band = calculation && getTargetBand(calculation.heatInputKjMm, calculation);
  const isEstimate = calculation !== undefined && hasArLength(calculation.readings);
  useVerdictFeedback(band);

  function renderStatus(): ReactElement | undefined {
    if (evaluation.status === 'speedOutOfRange') {
      return <Chip tone="neutral" label={t('calculator.invalid.speed')} />;
    }
    if (evaluation.status !== 'valid') {
      const quantity = PARAMETER_QUANTITIES[evaluation.parameter];
      return <Chip tone="neutral" label={t(`calculator.${evaluation.status}.${quantity}`)} />;
    }
    if (!band)
      return isEstimate ? <Chip tone="neutral" label={t('calculator.estimate')} /> : undefined;
    return (
      <Chip
        tone={band}
        label={t(isEstimate ? `calculator.estimatedBands.${band}` : `bands.${band}`)}
        testID="target-band"
      />
    );
  }

  return (
    <ResultPanel>
      <Readout
        label={t(`calculator.resultLabel.${basis}`)}
        value={calculation && formatResult(calculation, formatter)}
        unit={formatter.getUnitLabel('heatInput')}
        status={renderStatus()}
        isCompact={isCollapsed}
        testID="heat-input-value"
      />
      {!isCollapsed && details}
    </ResultPanel>
  );
}
