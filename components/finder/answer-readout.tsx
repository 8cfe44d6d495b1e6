import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip } from '@/components/ui/chip';
import { Readout } from '@/components/ui/readout';
import { useFinderResult } from '@/hooks/use-finder';
import { useFormatter } from '@/hooks/use-formatter';
import { getConsumableBand, isUnusualAnswer } from '@/lib/finder/guidance';
import { PARAMETER_QUANTITIES } from '@/lib/welding/parameters';

interface AnswerReadoutProps {
  isCompact: boolean;
  testID: string;
}

/** The answer of the selected row, or a chip that says why there is none. */
export function AnswerReadout({ isCompact, testID }: AnswerReadoutProps): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { draft, evaluation, solution } = useFinderResult();
  const quantity = PARAMETER_QUANTITIES[draft.unknown];
  const answer = solution?.selectedRow.value;

  function renderStatus(): ReactElement | undefined {
    if (evaluation.status !== 'solved') {
      const { status, field } = evaluation;
      const label =
        field === 'target'
          ? t(`finder.status.${status}`)
          : t(`calculator.${status}.${PARAMETER_QUANTITIES[field]}`);
      return <Chip tone="neutral" label={label} />;
    }
    const { values } = evaluation;
    if (!values) return <Chip tone="neutral" label={t('finder.status.outOfRange')} />;

    const consumableBand = getConsumableBand(draft, values) ?? 'within';
    if (consumableBand === 'within' && !isUnusualAnswer(draft, values)) return undefined;
    return <Chip tone="neutral" icon="warning" label={t('finder.status.unusual')} />;
  }

  return (
    <Readout
      label={t(`finder.resultLabel.${quantity}.${draft.heatInputBasis}`)}
      value={answer && formatter.formatNumber(answer.displayed)}
      unit={formatter.getUnitLabel(quantity)}
      status={renderStatus()}
      isCompact={isCompact}
      testID={testID}
    />
  );
}
