import type { ReactElement } from 'react';
import { TextInput } from 'react-native';

import type { DatePickerViewProps } from '@/lib/services';

/** A test selects a date by changing the text of `date-picker` to `YYYY-MM-DD`. */
export function FakeDatePickerView({ date, onSelect }: DatePickerViewProps): ReactElement {
  return <TextInput testID="date-picker" value={date} onChangeText={onSelect} />;
}
