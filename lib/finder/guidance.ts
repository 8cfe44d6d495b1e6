import { getValidValue } from '@/lib/units/number-entry';
import { compareToRange, type Band } from '@/lib/units/range';
import { findConsumableSize } from '@/lib/welding/consumables';
import { getLoadLineVoltageV } from '@/lib/welding/load-line';
import {
  getInputRange,
  INPUT_RANGES,
  isUnusualValue,
  type ArcParameter,
} from '@/lib/welding/parameters';

import { KNOWN_PARAMETERS, type FinderDraft } from './draft';
import type { ArcValues } from './evaluate-draft';

/** Returns the entered or solved current. `values` is `undefined` while there is no answer. */
export function getCurrentA(draft: FinderDraft, values: ArcValues | undefined): number | undefined {
  return draft.unknown === 'currentA'
    ? values?.currentA
    : getValidValue(draft.entries.currentA, INPUT_RANGES.current);
}

/** Compares the current with the usual range of the chosen wire or electrode size, if any. */
export function getConsumableBand(
  draft: FinderDraft,
  values: ArcValues | undefined,
): Band | undefined {
  const size = findConsumableSize(draft.process, draft.diametersMm[draft.process]);
  const currentA = getCurrentA(draft, values);
  return size && currentA !== undefined ? compareToRange(currentA, size.usualCurrentA) : undefined;
}

/** Returns the load-line voltage while solving for speed with an empty voltage field. */
export function getStartingVoltageV(draft: FinderDraft): number | undefined {
  const currentA = getValidValue(draft.entries.currentA, INPUT_RANGES.current);
  const isOffered = draft.unknown === 'speedMmMin' && draft.entries.voltageV === null;
  return isOffered && currentA !== undefined
    ? getLoadLineVoltageV(draft.process, currentA)
    : undefined;
}

export function isUnusualAnswer(draft: FinderDraft, values: ArcValues | undefined): boolean {
  return (
    values !== undefined && isUnusualValue(values[draft.unknown], draft.unknown, draft.process)
  );
}

/** Returns the first valid known value that is outside the slider scale of the process. */
export function findUnusualKnownValue({
  unknown,
  entries,
  process,
}: FinderDraft): { parameter: ArcParameter; siValue: number } | undefined {
  for (const parameter of KNOWN_PARAMETERS[unknown]) {
    const siValue = getValidValue(entries[parameter], getInputRange(parameter));
    if (siValue !== undefined && isUnusualValue(siValue, parameter, process)) {
      return { parameter, siValue };
    }
  }
  return undefined;
}
