import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { Platform, useColorScheme } from 'react-native';

import { parseIsoDate, toLocalDate } from '@/lib/i18n/local-date';
import type { DatePicker, DatePickerViewProps } from '@/lib/services';
import { COLORS } from '@/lib/theme/colors';

function IosCalendar({ date, maximumDate, language, onSelect }: DatePickerViewProps): ReactElement {
  const colors = COLORS[useColorScheme() === 'dark' ? 'dark' : 'light'];
  return (
    <DateTimePicker
      mode="date"
      display="inline"
      value={parseIsoDate(date)}
      maximumDate={parseIsoDate(maximumDate)}
      locale={language}
      accentColor={colors.accentText}
      style={{ alignSelf: 'center' }}
      onValueChange={(_event, selectedDate) => onSelect(toLocalDate(selectedDate))}
    />
  );
}

/** The library's component reopens the dialog, and resets its date, whenever a callback changes. */
function AndroidDialog({ date, maximumDate, onSelect, onCancel }: DatePickerViewProps): null {
  const selectDate = useEffectEvent(onSelect);
  const cancelSelection = useEffectEvent(onCancel);
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode: 'date',
      value: parseIsoDate(date),
      maximumDate: parseIsoDate(maximumDate),
      onValueChange: (_event, selectedDate) => selectDate(toLocalDate(selectedDate)),
      onDismiss: () => cancelSelection(),
    }),
  );

  useEffect(() => {
    openDialog();
    return () => void DateTimePickerAndroid.dismiss('date');
  }, []);

  return null;
}

export const datePicker: DatePicker =
  Platform.OS === 'ios'
    ? { View: IosCalendar, presentation: 'inline' }
    : { View: AndroidDialog, presentation: 'modal' };
