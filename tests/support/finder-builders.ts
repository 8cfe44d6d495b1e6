import { createInitialFinderDraft } from '@/lib/finder/draft';
import { evaluateFinderDraft } from '@/lib/finder/evaluate-draft';
import { UNIT_SETS } from '@/lib/units/units';
import { PROCESS_DEFINITIONS } from '@/lib/welding/processes';

import { createTestFormatter } from './create-test-formatter';

export const { t, formatter: METRIC_FORMATTER } = createTestFormatter();
export const { formatter: INCH_FORMATTER } = createTestFormatter(UNIT_SETS.in);

/**
 * Builds a TIG draft that solves for current at 12 V and 100 mm/min. `target` is a single heat
 * input, or `{ min, max }` with either or both.
 */
export function buildFinderDraft({ target = 1.2, entries, ...fields } = {}) {
  const isRange = typeof target === 'object' && target !== null;
  return {
    ...createInitialFinderDraft('withK'),
    process: 'TIG',
    unknown: 'currentA',
    entries: { currentA: null, voltageV: 12, speedMmMin: 100, ...entries },
    targetMode: isRange ? 'range' : 'single',
    targetEntries: {
      single: null,
      min: null,
      max: null,
      ...(isRange ? target : { single: target }),
    },
    ...fields,
  };
}

export function evaluateTestDraft(draft, formatter = METRIC_FORMATTER) {
  const k = draft.kOverride ?? PROCESS_DEFINITIONS[draft.process].standardK;
  return evaluateFinderDraft(draft, k, formatter);
}

/** Evaluates the draft that `buildFinderDraft` builds from `options`. */
export function solveTestDraft(options, formatter) {
  return evaluateTestDraft(buildFinderDraft(options), formatter);
}
