import type { NumberEntry } from '@/lib/units/number-entry';
import type { ArcParameter } from '@/lib/welding/parameters';
import type { Process } from '@/lib/welding/processes';

import type { FinderDraft } from './draft';
import type { ArcValues } from './evaluate-draft';

/** Selects the default k of `process`. The target and the known values are kept. */
export function setProcess(draft: FinderDraft, process: Process): FinderDraft {
  return process === draft.process ? draft : { ...draft, process, kOverride: null };
}

export function setEntry(
  draft: FinderDraft,
  parameter: ArcParameter,
  entry: NumberEntry,
): FinderDraft {
  return { ...draft, entries: { ...draft.entries, [parameter]: entry } };
}

/** The answer in `values` becomes a known value. Without an answer, the entries are unchanged. */
export function setUnknown(
  draft: FinderDraft,
  unknown: ArcParameter,
  values: ArcValues | undefined,
): FinderDraft {
  if (unknown === draft.unknown) return draft;
  return { ...draft, unknown, entries: values ?? draft.entries };
}

/** A different target has different rows, so its default row is selected. */
export function setTargetMode(
  draft: FinderDraft,
  targetMode: FinderDraft['targetMode'],
): FinderDraft {
  return targetMode === draft.targetMode ? draft : { ...draft, targetMode, selectedRowIndex: null };
}

/** Selects the default row, like `setTargetMode`. */
export function setTargetEntries(
  draft: FinderDraft,
  changes: Partial<FinderDraft['targetEntries']>,
): FinderDraft {
  const targetEntries = { ...draft.targetEntries, ...changes };
  return { ...draft, targetEntries, selectedRowIndex: null };
}

/** Sets the consumable diameter of the selected process. `undefined` removes it. */
export function setDiameter(draft: FinderDraft, diameterMm: number | undefined): FinderDraft {
  const diametersMm = { ...draft.diametersMm, [draft.process]: diameterMm };
  if (diameterMm === undefined) delete diametersMm[draft.process];
  return { ...draft, diametersMm };
}
