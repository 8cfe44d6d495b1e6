import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { InlineMessage } from '@/components/ui/inline-message';
import { ResultPanel } from '@/components/ui/result-panel';
import { BasisControl } from '@/components/welding/basis-control';
import { useAppStores } from '@/hooks/use-app-stores';
import { useFinderEvaluation } from '@/hooks/use-finder';
import { useFormatter } from '@/hooks/use-formatter';
import { getSolution } from '@/lib/finder/evaluate-draft';
import { formatOutOfRange } from '@/lib/finder/guidance-text';
import { getFinderSettings, type FinderSettings } from '@/lib/finder/send-to-calculator';
import type { HeatInputBasis } from '@/lib/welding/heat-input';

import { AnswerReadout } from './answer-readout';

/** Asks for the basis, with none preselected, and shows the answer under it before sending. */
export function BasisForm({ onSend }: { onSend(settings: FinderSettings): void }): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const storedDraft = useStore(useAppStores().finderDraft);
  const [basis, setBasis] = useState<HeatInputBasis>();
  const draft = { ...storedDraft, heatInputBasis: basis ?? storedDraft.heatInputBasis };
  const evaluation = useFinderEvaluation(draft);
  const solution = getSolution(evaluation);
  const settings = basis && getFinderSettings(draft, evaluation);

  return (
    <>
      {basis && (
        <ResultPanel>
          <AnswerReadout draft={draft} evaluation={evaluation} isCompact testID="sent-value" />
          <InlineMessage
            tone="error"
            message={solution && formatOutOfRange(solution, t, formatter)}
          />
        </ResultPanel>
      )}
      <Card>
        <BasisControl basis={basis} onChange={setBasis} />
      </Card>
      <Button
        label={t('finder.send')}
        icon="arrow-forward"
        isDisabled={!settings}
        onPress={() => settings && onSend(settings)}
      />
    </>
  );
}
