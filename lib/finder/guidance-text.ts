import type { TFunction } from 'i18next';

import type { Formatter } from '@/lib/i18n/formatter';
import { compareToRange } from '@/lib/units/range';
import type { ConsumableSize } from '@/lib/welding/consumables';
import { getInputRange, PARAMETER_QUANTITIES } from '@/lib/welding/parameters';

import type { FinderDraft } from './draft';
import type { FinderSolution } from './evaluate-draft';
import { findUnusualKnownValue, isUnusualAnswer } from './guidance';

/** Says which input limit the answer exceeds, if any, and which known values to change. */
export function formatOutOfRange(
  { unknown, selectedRow }: FinderSolution,
  t: TFunction,
  formatter: Formatter,
): string | undefined {
  const range = getInputRange(unknown);
  const band = compareToRange(selectedRow.exactSiValue, range);
  if (band === 'within') return undefined;

  const quantity = PARAMETER_QUANTITIES[unknown];
  const limit =
    band === 'above'
      ? formatter.formatReading(quantity, range.max, 'floor')
      : formatter.formatReading(quantity, range.min, 'ceil');
  return t(`finder.outOfRange.${quantity}.${band}`, {
    limit: formatter.appendUnit(limit, quantity),
  });
}

/** Names an unusual known value first, because it is the likely cause of an unusual answer. */
export function formatUnusualValues(
  draft: FinderDraft,
  solution: FinderSolution | undefined,
  t: TFunction,
  formatter: Formatter,
): string | undefined {
  const process = t(`processes.${draft.process}.name`);
  const knownValue = findUnusualKnownValue(draft);
  if (knownValue) {
    const quantity = PARAMETER_QUANTITIES[knownValue.parameter];
    const value = formatter.formatReadingWithUnit(quantity, knownValue.siValue);
    return t('finder.unusualValue', { value, process });
  }

  const answer = solution?.selectedRow.value;
  if (!answer || !isUnusualAnswer(draft, solution.values)) return undefined;
  const text = formatter.formatNumber(answer.displayed);
  const value = formatter.appendUnit(text, PARAMETER_QUANTITIES[draft.unknown]);
  return t('finder.unusualAnswer', { value, process });
}

/** Formats a size as the trade names it: "2.4 mm" or "3/32 in". */
export function formatConsumableSize(size: ConsumableSize, formatter: Formatter): string {
  const text =
    formatter.units.length === 'in'
      ? size.inchName.replace('.', formatter.decimalSeparator)
      : formatter.formatComputedValue('length', size.diameterMm);
  return formatter.appendUnit(text, 'length');
}
