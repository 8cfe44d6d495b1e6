import type { ReactElement } from 'react';

import type { DatePickerViewProps } from '@/lib/services';

export function HtmlDatePickerView({
  date,
  maximumDate,
  language,
  onSelect,
}: DatePickerViewProps): ReactElement {
  return (
    <input
      type="date"
      className="date-picker"
      data-testid="date-picker"
      required
      lang={language}
      defaultValue={date}
      min="1900-01-01"
      max={maximumDate}
      onChange={({ target }) => {
        if (target.validity.valid) onSelect(target.value);
      }}
    />
  );
}
