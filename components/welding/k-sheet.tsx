import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { InlineMessage } from '@/components/ui/inline-message';
import { NumberField } from '@/components/ui/number-field';
import { Section } from '@/components/ui/section';
import { Sheet } from '@/components/ui/sheet';
import { TextButton } from '@/components/ui/text-button';
import { useRecordBasisChoice } from '@/hooks/use-basis-preference';
import { useFormatter } from '@/hooks/use-formatter';
import { useDefaultK } from '@/hooks/use-preferences';
import { getValidValue, type NumberEntry } from '@/lib/units/number-entry';
import type { HeatInputBasis } from '@/lib/welding/heat-input';
import { INPUT_RANGES } from '@/lib/welding/parameters';
import { PROCESS_DEFINITIONS, type Process } from '@/lib/welding/processes';

import { BasisControl } from './basis-control';

interface KFormProps {
  process: Process;
  k: number;
  basis: HeatInputBasis;
  /** `kOverride` is `null` if k equals the default of the process. */
  onApply(kOverride: number | null, basis: HeatInputBasis): void;
}

function KForm({ process, k, basis, onApply }: KFormProps): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const recordBasisChoice = useRecordBasisChoice();
  const defaultK = useDefaultK(process);
  const [entry, setEntry] = useState<NumberEntry>(k);
  const [chosenBasis, setChosenBasis] = useState<HeatInputBasis>();
  const { standardK } = PROCESS_DEFINITIONS[process];
  const nextBasis = chosenBasis ?? basis;
  const nextK = nextBasis === 'withK' ? getValidValue(entry, INPUT_RANGES.k) : k;

  function applyFactor(): void {
    if (nextK === undefined) return;
    if (chosenBasis) recordBasisChoice(chosenBasis);
    onApply(nextK === defaultK ? null : nextK, nextBasis);
  }

  return (
    <>
      <Card>
        {nextBasis === 'withK' ? (
          <NumberField label={t('quantities.k')} quantity="k" entry={entry} onChange={setEntry} />
        ) : (
          <InlineMessage tone="hint" message={t('factor.notApplied')} />
        )}
        {nextBasis === 'withK' && entry !== standardK && (
          <TextButton
            label={t('factor.reset', { k: formatter.formatReading('k', standardK) })}
            icon="refresh"
            onPress={() => setEntry(standardK)}
          />
        )}
      </Card>
      <Section title={t('basis.title')}>
        <Card>
          <BasisControl basis={nextBasis} onChange={setChosenBasis} />
        </Card>
      </Section>
      <Button
        label={t('factor.apply')}
        icon="checkmark"
        isDisabled={nextK === undefined}
        onPress={applyFactor}
      />
    </>
  );
}

export function KSheet({
  isOpen,
  onClose,
  ...formProps
}: KFormProps & { isOpen: boolean; onClose(): void }): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { process, onApply } = formProps;
  const subtitle = t('factor.subtitle', {
    process: t(`processes.${process}.name`),
    k: formatter.formatReading('k', PROCESS_DEFINITIONS[process].standardK),
  });

  return (
    <Sheet title={t('factor.title')} subtitle={subtitle} isOpen={isOpen} onClose={onClose}>
      <KForm
        {...formProps}
        onApply={(kOverride, basis) => {
          onApply(kOverride, basis);
          onClose();
        }}
      />
    </Sheet>
  );
}
