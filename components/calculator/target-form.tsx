import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { ButtonRow } from '@/components/ui/button-row';
import { Card } from '@/components/ui/card';
import { InlineMessage } from '@/components/ui/inline-message';
import { Section } from '@/components/ui/section';
import { BasisControl } from '@/components/welding/basis-control';
import { TargetFields } from '@/components/welding/target-fields';
import { useRecordBasisChoice } from '@/hooks/use-basis-preference';
import { useCalculatorDraft, useCalculatorStore } from '@/hooks/use-calculator-draft';
import { usePreference } from '@/hooks/use-preferences';
import { getDraftTarget } from '@/lib/calculator/draft';
import { setTarget } from '@/lib/calculator/draft-updates';
import type { HeatInputBasis } from '@/lib/welding/heat-input';
import { hasTarget } from '@/lib/welding/target';
import { evaluateTargetEntries, type TargetEntries } from '@/lib/welding/target-entry';

export function TargetForm({ onDone }: { onDone(): void }): ReactElement {
  const { t } = useTranslation();
  const store = useCalculatorStore();
  const recordBasisChoice = useRecordBasisChoice();
  const target = useCalculatorDraft(getDraftTarget);
  const draftBasis = useCalculatorDraft((draft) => draft.heatInputBasis);
  const hasChosenBasis = usePreference('hasChosenBasis');

  const [entries, setEntries] = useState<TargetEntries>({
    min: target.targetMin ?? null,
    max: target.targetMax ?? null,
  });
  // A preselected basis would let a US limit be judged with k, which passes a failing weld.
  const preselectedBasis = hasChosenBasis || hasTarget(target) ? draftBasis : undefined;
  const [chosenBasis, setChosenBasis] = useState<HeatInputBasis>();
  const basis = chosenBasis ?? preselectedBasis;
  const [isSubmitted, setIsSubmitted] = useState(false);
  const evaluation = evaluateTargetEntries(entries);

  function submitTarget(): void {
    setIsSubmitted(true);
    if (evaluation.status !== 'valid' || !basis) return;
    if (chosenBasis) recordBasisChoice(chosenBasis);
    store.commit((draft) => setTarget(draft, evaluation.target, basis));
    onDone();
  }

  function removeTarget(): void {
    store.commit((draft) => setTarget(draft, {}, draft.heatInputBasis));
    onDone();
  }

  return (
    <>
      <Card>
        <TargetFields entries={entries} onChange={setEntries} />
        {isSubmitted && evaluation.status === 'empty' && (
          <InlineMessage tone="error" message={t('target.empty')} />
        )}
      </Card>
      <Section title={t('basis.title')}>
        <Card>
          <BasisControl basis={basis} onChange={setChosenBasis} />
          {isSubmitted && !basis && <InlineMessage tone="error" message={t('basis.required')} />}
        </Card>
      </Section>
      <ButtonRow>
        {hasTarget(target) && (
          <Button label={t('common.remove')} variant="secondary" grow={1} onPress={removeTarget} />
        )}
        <Button label={t('target.set')} icon="checkmark" grow={1} onPress={submitTarget} />
      </ButtonRow>
    </>
  );
}
