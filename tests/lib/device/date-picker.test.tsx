import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { render } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { datePicker } from '@/lib/device/date-picker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

const PROPS = { date: '2027-01-05', maximumDate: '2027-01-11', language: 'en' };

function getNativeOptions() {
  return (Platform.OS === 'ios' ? DateTimePicker : DateTimePickerAndroid.open).mock.lastCall[0];
}

beforeEach(() => jest.clearAllMocks());

test('passes the dates as local midnight', () => {
  render(<datePicker.View {...PROPS} />);

  expect(getNativeOptions()).toMatchObject({
    value: new Date(2027, 0, 5),
    maximumDate: new Date(2027, 0, 11),
  });
});

test('reports the local date to the latest callback', () => {
  const onSelect = jest.fn();
  const { rerender } = render(<datePicker.View {...PROPS} onSelect={jest.fn()} />);
  rerender(<datePicker.View {...PROPS} onSelect={onSelect} />);

  getNativeOptions().onValueChange({}, new Date(2027, 0, 8, 23, 30));

  expect(onSelect).toHaveBeenCalledWith('2027-01-08');
});

test('opens a dialog only on Android, and not again on a re-render', () => {
  const { rerender } = render(<datePicker.View {...PROPS} onCancel={jest.fn()} />);

  rerender(<datePicker.View {...PROPS} onCancel={jest.fn()} />);

  expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(Platform.OS === 'android' ? 1 : 0);
});
