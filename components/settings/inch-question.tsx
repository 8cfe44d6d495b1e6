import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { Dialog } from '@/components/ui/dialog';
import { useChooseBasis } from '@/hooks/use-choose-basis';
import type { HeatInputBasis } from '@/lib/welding/heat-input';

interface InchQuestionProps {
  isOpen: boolean;
  onClose(): void;
}

/** A WPS in inches usually follows a US code, which uses no k. Closing it keeps the basis. */
export function InchQuestion({ isOpen, onClose }: InchQuestionProps): ReactElement {
  const { t } = useTranslation();
  const chooseBasis = useChooseBasis();

  function submitAnswer(basis: HeatInputBasis): void {
    chooseBasis(basis);
    onClose();
  }

  return (
    <Dialog
      title={t('settings.inchQuestion.title')}
      message={t('settings.inchQuestion.message')}
      isOpen={isOpen}
      onClose={onClose}
    >
      <Button
        label={t('settings.inchQuestion.withoutK')}
        onPress={() => submitAnswer('withoutK')}
      />
      <Button
        variant="secondary"
        label={t('settings.inchQuestion.withK')}
        onPress={() => submitAnswer('withK')}
      />
    </Dialog>
  );
}
