import type { TFunction } from 'i18next';

import type { EntryError } from '@/lib/units/number-entry';
import type { Range } from '@/lib/units/range';
import { roundReading } from '@/lib/units/reading-precision';
import type { Quantity } from '@/lib/units/units';

import type { Formatter } from './formatter';

function formatShortest(value: number, { decimalSeparator }: Formatter): string {
  return String(value).replace('.', decimalSeparator);
}

/** Formats `range` for "from {{min}} to {{max}}". It is rounded inward, so both ends are valid. */
export function formatLimits(
  range: Range,
  quantity: Quantity,
  formatter: Formatter,
): Record<keyof Range, string> {
  const unit = formatter.units[quantity];
  const min = formatShortest(roundReading(range.min, unit, 'ceil').value, formatter);
  const max = formatShortest(roundReading(range.max, unit, 'floor').value, formatter);
  return { min, max: formatter.appendUnit(max, quantity) };
}

export function formatEntryError(
  error: EntryError,
  quantity: Quantity,
  t: TFunction,
  formatter: Formatter,
): string {
  switch (error.status) {
    case 'malformed':
      return t('entryErrors.malformed');
    case 'ambiguous':
      return t('entryErrors.ambiguous', {
        text: error.text.trim(),
        grouped: formatShortest(error.groupedValue, formatter),
        decimal: formatShortest(error.decimalValue, formatter),
      });
    case 'outOfRange':
      return t(`entryErrors.range.${quantity}`, formatLimits(error.range, quantity, formatter));
  }
}
