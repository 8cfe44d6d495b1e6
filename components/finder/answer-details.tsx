import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Statistic, StatisticRow } from '@/components/ui/statistic';
import { KStatistic } from '@/components/welding/k-statistic';
import { useFinderDraft, useFinderK, useFinderResult } from '@/hooks/use-finder';
import { useFormatter } from '@/hooks/use-formatter';
import { calculatePaceS, getPaceLengthMm } from '@/lib/finder/pace';
import { PARAMETER_QUANTITIES } from '@/lib/welding/parameters';

const NO_VALUE = '–';

/** A single target value has no span, so the heat input of the selected row replaces it. */
function HeatInputStatistic(): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { solution } = useFinderResult();
  const heatInputKjMm = solution?.selectedRow.heatInputKjMm;
  return (
    <Statistic
      label={t('quantities.heatInput')}
      value={heatInputKjMm ? formatter.formatReading('heatInput', heatInputKjMm) : NO_VALUE}
      unit={formatter.getUnitLabel('heatInput')}
    />
  );
}

function SpanStatistic(): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { solution } = useFinderResult();
  const unknown = useFinderDraft((draft) => draft.unknown);

  function getTexts(): { label: string; value: string } {
    if (!solution?.span) return { label: t('finder.span.between'), value: NO_VALUE };
    const { span, exactSpan } = solution;
    const min = formatter.formatNumber({ value: span.min, decimals: span.decimals });
    const max = formatter.formatNumber({ value: span.max, decimals: span.decimals });
    if (exactSpan.max === undefined) return { label: t('finder.span.atLeast'), value: min };
    if (exactSpan.min === undefined) return { label: t('finder.span.atMost'), value: max };
    return { label: t('finder.span.between'), value: `${min}–${max}` };
  }

  const unit = formatter.getUnitLabel(PARAMETER_QUANTITIES[unknown]);
  return <Statistic {...getTexts()} unit={unit} testID="span-value" />;
}

function PaceStatistic(): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { solution } = useFinderResult();
  const lengthMm = getPaceLengthMm(formatter.units.length);
  const length = formatter.formatReadingWithUnit('length', lengthMm);
  const paceS =
    solution?.values &&
    calculatePaceS(lengthMm, solution.values.speedMmMin, solution.selectedRow.limit);
  return (
    <Statistic
      label={t('finder.pace', { length })}
      value={paceS ? formatter.formatReading('time', paceS) : NO_VALUE}
      unit={formatter.getUnitLabel('time')}
      testID="pace-value"
    />
  );
}

/** The permitted span, k and pace of the answer card. */
export function AnswerDetails({ onPressK }: { onPressK(): void }): ReactElement {
  const process = useFinderDraft((draft) => draft.process);
  const basis = useFinderDraft((draft) => draft.heatInputBasis);
  const isRange = useFinderDraft((draft) => draft.targetMode === 'range');
  const k = useFinderK();
  return (
    <StatisticRow>
      {isRange ? <SpanStatistic /> : <HeatInputStatistic />}
      <KStatistic process={process} k={k} basis={basis} onPress={onPressK} />
      <PaceStatistic />
    </StatisticRow>
  );
}
