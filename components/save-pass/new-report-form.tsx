import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { ButtonRow } from '@/components/ui/button-row';
import { Card } from '@/components/ui/card';
import { Section } from '@/components/ui/section';
import { TextField } from '@/components/ui/text-field';
import { reportFieldsSchema, TEXT_LIMITS } from '@/lib/reports/schemas';

interface NewReportFormProps {
  isSaving: boolean;
  onSubmit(title: string): void;
  onCancel(): void;
}

export function NewReportForm({ isSaving, onSubmit, onCancel }: NewReportFormProps): ReactElement {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const [isSubmitted, setIsSubmitted] = useState(false);
  const title = text.trim();
  const isValid = reportFieldsSchema.shape.title.safeParse(title).success;

  function getError(): string | undefined {
    if (isValid) return undefined;
    if (title !== '') return t('pass.textTooLong', { limit: TEXT_LIMITS.title });
    return isSubmitted ? t('savePass.titleRequired') : undefined;
  }

  function submitTitle(): void {
    setIsSubmitted(true);
    if (isValid) onSubmit(title);
  }

  return (
    <>
      <Section title={t('reports.new')}>
        <Card>
          <TextField
            label={t('reportFields.title')}
            value={text}
            error={getError()}
            lengthLimit={TEXT_LIMITS.title}
            autoFocus
            returnKeyType="done"
            onChangeText={setText}
            onSubmitEditing={submitTitle}
          />
        </Card>
      </Section>
      <ButtonRow>
        <Button label={t('common.cancel')} variant="secondary" grow={1} onPress={onCancel} />
        <Button label={t('savePass.create')} grow={3} isBusy={isSaving} onPress={submitTitle} />
      </ButtonRow>
    </>
  );
}
