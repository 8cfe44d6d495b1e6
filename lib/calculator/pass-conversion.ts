import { TEXT_LIMITS, type Pass, type PassDetails } from '@/lib/reports/schemas';
import { getEntryError, getValidValue } from '@/lib/units/number-entry';
import type { Calculation } from '@/lib/welding/calculation';
import { INPUT_RANGES } from '@/lib/welding/parameters';
import { getReading, hasArLength } from '@/lib/welding/readings';

import { createInitialDraft, type CalculatorDraft } from './draft';
import { setTarget } from './draft-updates';

export type DraftDetails = CalculatorDraft['details'];

export function isNoteTooLong(note: string): boolean {
  return note.trim().length > TEXT_LIMITS.note;
}

/** Returns `undefined` if the temperature or the note is invalid. Empty fields are valid. */
export function parsePassDetails(details: DraftDetails): PassDetails | undefined {
  const { layer, interpassTemperatureC, note } = details;
  if (getEntryError(interpassTemperatureC, INPUT_RANGES.temperature)) return undefined;
  if (isNoteTooLong(note)) return undefined;
  return {
    layer: layer ?? undefined,
    interpassTemperatureC: getValidValue(interpassTemperatureC, INPUT_RANGES.temperature),
    note: note.trim() || undefined,
  };
}

/** An edited pass keeps its `id` and `recordedAt`, so the caller supplies both. */
export function createPass(
  calculation: Calculation,
  details: PassDetails,
  { id, recordedAt }: Pick<Pass, 'id' | 'recordedAt'>,
): Pass {
  return { ...calculation, ...details, id, recordedAt };
}

/** Returns a draft that evaluates to `pass`, whatever the current default k and basis are. */
export function createDraftFromPass(pass: Pass): CalculatorDraft {
  const { readings, heatInputBasis, targetMin, targetMax } = pass;
  const draft: CalculatorDraft = {
    ...createInitialDraft(heatInputBasis),
    process: pass.process,
    speedMode: readings.speedMode,
    entries: {
      currentA: getReading(readings, 'currentA') ?? null,
      voltageV: getReading(readings, 'voltageV') ?? null,
      speedMmMin: getReading(readings, 'speedMmMin') ?? null,
      lengthMm: getReading(readings, 'lengthMm') ?? null,
      timeS: getReading(readings, 'timeS') ?? null,
      energyKj: getReading(readings, 'energyKj') ?? null,
    },
    lengthSource: hasArLength(readings) ? 'ar' : 'manual',
    // Under `withoutK` the stored k is 1, which must not become the factor after a basis change.
    kOverride: heatInputBasis === 'withK' ? pass.k : null,
    details: {
      layer: pass.layer ?? null,
      interpassTemperatureC: pass.interpassTemperatureC ?? null,
      note: pass.note ?? '',
    },
  };
  return setTarget(draft, { targetMin, targetMax }, heatInputBasis);
}

/** Clears the values that belong to one pass only, so that none is logged twice. */
export function clearPerPassValues(draft: CalculatorDraft): CalculatorDraft {
  return {
    ...draft,
    entries: { ...draft.entries, timeS: null, energyKj: null },
    details: { ...draft.details, interpassTemperatureC: null, note: '' },
  };
}

/** Reverses `clearPerPassValues(savedDraft)`. A field that was filled again keeps its new value. */
export function restorePerPassValues(
  draft: CalculatorDraft,
  savedDraft: CalculatorDraft,
): CalculatorDraft {
  const { entries, details } = draft;
  return {
    ...draft,
    entries: {
      ...entries,
      timeS: entries.timeS ?? (draft.timer ? null : savedDraft.entries.timeS),
      energyKj: entries.energyKj ?? savedDraft.entries.energyKj,
    },
    details: {
      ...details,
      interpassTemperatureC:
        details.interpassTemperatureC ?? savedDraft.details.interpassTemperatureC,
      note: details.note || savedDraft.details.note,
    },
  };
}
