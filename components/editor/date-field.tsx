import { useImperativeHandle, useState, type ReactElement, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { FieldFrame } from '@/components/ui/field-frame';
import { InlineMessage } from '@/components/ui/inline-message';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { useFormatter } from '@/hooks/use-formatter';
import { useServices } from '@/hooks/use-services';
import { getLocalToday } from '@/lib/i18n/local-date';
import { SPACING } from '@/lib/theme/metrics';

interface DateFieldProps {
  label: string;
  /** A local `YYYY-MM-DD` date. */
  date: string;
  error?: string;
  onChange(date: string): void;
  /** Focusing the field opens its picker. */
  ref?: Ref<{ focus(): void }>;
}

/** Offers dates up to the local today. */
export function DateField({ label, date, error, onChange, ref }: DateFieldProps): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { datePicker } = useServices();
  const [isOpen, setIsOpen] = useState(false);
  const [today, setToday] = useState(getLocalToday);
  const isModal = datePicker.presentation === 'modal';
  const dateText = formatter.formatDate(date, 'short');
  // A stored date is in the future after the phone moves to an earlier time zone.
  const pickerDate = date < today ? date : today;

  function openPicker(): void {
    Keyboard.dismiss();
    setToday(getLocalToday());
    setIsOpen(true);
  }
  useImperativeHandle(ref, () => ({ focus: openPicker }));

  function closePicker(): void {
    setIsOpen(false);
  }

  function confirmDate(selectedDate: string): void {
    onChange(selectedDate);
    closePicker();
  }

  // The inline calendar also reports a change of month or year, so a selection does not close it.
  const picker = (
    <datePicker.View
      date={pickerDate}
      maximumDate={today}
      language={formatter.language}
      onSelect={isModal ? confirmDate : onChange}
      onCancel={closePicker}
    />
  );

  return (
    <View style={styles.field}>
      <Touchable label={label} aria-valuetext={dateText} onPress={openPicker}>
        <FieldFrame label={label} isFocused={isOpen}>
          <View style={styles.value}>
            <Text variant="value">{dateText}</Text>
          </View>
        </FieldFrame>
      </Touchable>
      <InlineMessage tone="error" message={error} />
      {isModal && isOpen && picker}
      {!isModal && (
        <Sheet title={label} subtitle={error} isOpen={isOpen} onClose={closePicker}>
          <Card>{picker}</Card>
          <Button label={t('common.done')} onPress={() => confirmDate(pickerDate)} />
        </Sheet>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACING.xs },
  value: { justifyContent: 'center', minHeight: 24 },
});
