import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { Button } from '@/components/ui/button';
import { Sheet } from '@/components/ui/sheet';
import { useCalculatorDraft, useCalculatorStore, useDraftK } from '@/hooks/use-calculator-draft';
import { evaluateDraft } from '@/lib/calculator/evaluate-draft';
import type { Calculation } from '@/lib/welding/calculation';

import { SavePassForm } from './save-pass-form';

export function SaveToReportButton(): ReactElement {
  const { t } = useTranslation();
  const store = useCalculatorStore();
  const k = useDraftK();
  const isValid = useCalculatorDraft((draft) => evaluateDraft(draft, k).status === 'valid');
  const [isOpen, setIsOpen] = useState(false);
  // A copy, because a save clears the time while the sheet is still fading out.
  const [request, setRequest] = useState<{ key: number; calculation: Calculation }>();

  function openSheet(): void {
    const evaluation = evaluateDraft(store.getState(), k);
    if (evaluation.status !== 'valid') return;
    Keyboard.dismiss();
    setRequest({ key: (request?.key ?? 0) + 1, calculation: evaluation.calculation });
    setIsOpen(true);
  }

  const closeSheet = (): void => setIsOpen(false);

  return (
    <>
      <Button
        label={t('calculator.saveToReport')}
        icon="add"
        grow={1}
        isDisabled={!isValid}
        onPress={openSheet}
      />
      <Sheet title={t('calculator.saveToReport')} isOpen={isOpen} onClose={closeSheet}>
        {request && (
          <SavePassForm key={request.key} calculation={request.calculation} onSaved={closeSheet} />
        )}
      </Sheet>
    </>
  );
}
