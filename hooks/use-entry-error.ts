import { useTranslation } from 'react-i18next';

import { formatEntryError } from '@/lib/i18n/entry-error-text';
import { getEntryError, type NumberEntry } from '@/lib/units/number-entry';
import type { Quantity } from '@/lib/units/units';
import { INPUT_RANGES } from '@/lib/welding/parameters';

import { useFormatter } from './use-formatter';

/** Returns the inline error message of `entry`, if it has one. */
export function useEntryError(quantity: Quantity, entry: NumberEntry): string | undefined {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const error = getEntryError(entry, INPUT_RANGES[quantity]);
  return error && formatEntryError(error, quantity, t, formatter);
}
