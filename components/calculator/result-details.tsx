import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Statistic, StatisticRow } from '@/components/ui/statistic';
import { KStatistic } from '@/components/welding/k-statistic';
import { useCalculatorDraft, useDraftEvaluation, useDraftK } from '@/hooks/use-calculator-draft';
import { useFormatter } from '@/hooks/use-formatter';
import { getDraftTarget } from '@/lib/calculator/draft';
import { hasTarget } from '@/lib/welding/target';

import type { CalculatorSheet } from './calculator-sheets';
import { Gauge } from './gauge';

/** The gauge, arc energy, k and target of the result card. */
export function ResultDetails({
  onOpenSheet,
}: {
  onOpenSheet(sheet: CalculatorSheet): void;
}): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const process = useCalculatorDraft((draft) => draft.process);
  const basis = useCalculatorDraft((draft) => draft.heatInputBasis);
  const target = useCalculatorDraft(getDraftTarget);
  const k = useDraftK();
  const evaluation = useDraftEvaluation();
  const calculation = evaluation.status === 'valid' ? evaluation.calculation : undefined;

  const arcEnergy = calculation && formatter.formatArcEnergy(calculation);

  return (
    <>
      <Gauge heatInputKjMm={calculation?.heatInputKjMm} target={target} />
      <StatisticRow>
        <Statistic
          label={t('quantities.arcEnergy')}
          value={arcEnergy ?? '–'}
          unit={formatter.getUnitLabel('heatInput')}
          testID="arc-energy-value"
        />
        <KStatistic process={process} k={k} basis={basis} onPress={() => onOpenSheet('k')} />
        <Statistic
          label={t('target.label')}
          value={hasTarget(target) ? formatter.formatTarget(target) : t('target.none')}
          onPress={() => onOpenSheet('target')}
        />
      </StatisticRow>
    </>
  );
}
