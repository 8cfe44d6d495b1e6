import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { InlineMessage } from '@/components/ui/inline-message';
import { ResultPanel } from '@/components/ui/result-panel';
import { BasisControl } from '@/components/welding/basis-control';
import { FinderResultProvider, useFinderResult } from '@/hooks/use-finder';
import { useFormatter } from '@/hooks/use-formatter';
import { formatOutOfRange } from '@/lib/finder/guidance-text';
import { getFinderSettings, type FinderSettings } from '@/lib/finder/send-to-calculator';
import type { HeatInputBasis } from '@/lib/welding/heat-input';

import { AnswerReadout } from './answer-readout';

interface BasisFormProps {
  onSend(settings: FinderSettings): void;
}

interface BasisFieldsProps extends BasisFormProps {
  basis: HeatInputBasis | undefined;
  onChangeBasis(basis: HeatInputBasis): void;
}

function BasisFields({ basis, onChangeBasis, onSend }: BasisFieldsProps): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { draft, evaluation, solution } = useFinderResult();
  const settings = basis && getFinderSettings(draft, evaluation);

  return (
    <>
      {basis && (
        <ResultPanel>
          <AnswerReadout isCompact testID="sent-value" />
          <InlineMessage
            tone="error"
            message={solution && formatOutOfRange(solution, t, formatter)}
          />
        </ResultPanel>
      )}
      <Card>
        <BasisControl basis={basis} onChange={onChangeBasis} />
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

/** Asks for the basis, with none preselected, and shows the answer under it before sending. */
export function BasisForm({ onSend }: BasisFormProps): ReactElement {
  const [basis, setBasis] = useState<HeatInputBasis>();
  return (
    <FinderResultProvider basis={basis}>
      <BasisFields basis={basis} onChangeBasis={setBasis} onSend={onSend} />
    </FinderResultProvider>
  );
}
