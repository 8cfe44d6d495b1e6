import type { ComponentProps, ReactElement } from 'react';
import { Controller, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/card';
import { FieldPair } from '@/components/ui/field-frame';
import { TextField } from '@/components/ui/text-field';
import type { DraftFields } from '@/lib/reports/editor-draft';
import { TEXT_LIMITS } from '@/lib/reports/schemas';

import { DateField } from './date-field';

interface ReportTextFieldProps extends Pick<
  ComponentProps<typeof TextField>,
  'autoCapitalize' | 'multiline'
> {
  control: Control<DraftFields>;
  name: Exclude<keyof DraftFields, 'weldDate'>;
}

function ReportTextField({ control, name, ...inputProps }: ReportTextFieldProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Controller
      control={control}
      name={name}
      render={({ field, fieldState }) => (
        <TextField
          {...inputProps}
          ref={field.ref}
          label={t(`reportFields.${name}`)}
          value={field.value}
          error={fieldState.error?.message}
          lengthLimit={TEXT_LIMITS[name]}
          returnKeyType={inputProps.multiline ? 'default' : 'done'}
          onChangeText={field.onChange}
          onBlur={field.onBlur}
        />
      )}
    />
  );
}

export function ReportFields({ control }: { control: Control<DraftFields> }): ReactElement {
  const { t } = useTranslation();
  return (
    <Card>
      <ReportTextField control={control} name="title" />
      <FieldPair>
        <Controller
          control={control}
          name="weldDate"
          render={({ field, fieldState }) => (
            <DateField
              ref={field.ref}
              label={t('reportFields.weldDate')}
              date={field.value}
              error={fieldState.error?.message}
              onChange={field.onChange}
            />
          )}
        />
        <ReportTextField control={control} name="initials" autoCapitalize="characters" />
      </FieldPair>
      <ReportTextField control={control} name="reference" autoCapitalize="characters" />
      <ReportTextField control={control} name="description" multiline />
    </Card>
  );
}
