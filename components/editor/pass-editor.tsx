import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CalculatorScreen } from '@/components/calculator/calculator-screen';
import { PassDetailsFields } from '@/components/save-pass/pass-details-fields';
import { Button } from '@/components/ui/button';
import type { PassSession } from '@/hooks/editor-sessions';
import { useAutosave } from '@/hooks/use-autosave';
import { useDraftEvaluation } from '@/hooks/use-calculator-draft';
import { useSaveEditedPass } from '@/hooks/use-save-edited-pass';

import { LeaveGuard } from './leave-guard';

function SavePassButton({ session }: { session: PassSession }): ReactElement {
  const { t } = useTranslation();
  const evaluation = useDraftEvaluation();
  const { isSaving, savePass } = useSaveEditedPass(session);
  return (
    <Button
      label={t('passEditor.save')}
      icon="checkmark"
      grow={1}
      isDisabled={evaluation.status !== 'valid'}
      isBusy={isSaving}
      onPress={() => evaluation.status === 'valid' && savePass(evaluation.calculation)}
    />
  );
}

export function PassEditor({ session }: { session: PassSession }): ReactElement {
  const { t } = useTranslation();
  useAutosave(session.store);
  return (
    <>
      <CalculatorScreen
        kind="stack"
        title={t('pdf.passNumber', { number: session.edit.passNumber })}
        store={session.store}
        action={<SavePassButton session={session} />}
      >
        <PassDetailsFields />
      </CalculatorScreen>
      <LeaveGuard session={session} />
    </>
  );
}
