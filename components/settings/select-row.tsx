import type { ReactElement } from 'react';

import type { IconName } from '@/components/ui/icon';
import { RowContent } from '@/components/ui/list-row';
import { Select } from '@/components/ui/select';

interface SelectRowProps<Value> {
  icon: IconName;
  label: string;
  options: { value: Value; label: string }[];
  value: Value;
  onChange(value: Value): void;
}

export function SelectRow<Value extends string>({
  icon,
  ...selectProps
}: SelectRowProps<Value>): ReactElement {
  const { label, options, value } = selectProps;
  const selectedOption = options.find((option) => option.value === value);
  return (
    <Select {...selectProps}>
      <RowContent icon={icon} label={label} value={selectedOption?.label} />
    </Select>
  );
}
