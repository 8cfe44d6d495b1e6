import { createInitialDraft } from '@/lib/calculator/draft';
import { setEntry, startTimer } from '@/lib/calculator/draft-updates';
import { evaluateDraft } from '@/lib/calculator/evaluate-draft';
import {
  clearPerPassValues,
  createDraftFromPass,
  createPass,
  parsePassDetails,
  restorePerPassValues,
} from '@/lib/calculator/pass-conversion';
import { buildPass } from '@/tests/support/report-builders';

const EMPTY_DETAILS = createInitialDraft('withK').details;
const OTHER_DEFAULT_K = 0.5;

test.each([
  ['a custom k and a target', { k: 0.75, targetMin: 0.6, targetMax: 1 }],
  ['no k', { heatInputBasis: 'withoutK', targetMax: 2 }],
  ['details', { layer: 'cap', interpassTemperatureC: 0, note: 'Side A' }],
  [
    'an AR length',
    { readings: { speedMode: 'energy', energyKj: 90, lengthMm: 100, lengthSource: 'ar' } },
  ],
])('a pass with %s is unchanged by a round trip through a draft', (_name, overrides) => {
  const pass = buildPass(overrides);

  const draft = createDraftFromPass(pass);
  const { calculation } = evaluateDraft(draft, draft.kOverride ?? OTHER_DEFAULT_K);

  expect(createPass(calculation, parsePassDetails(draft.details), pass)).toEqual(pass);
});

test('does not take the applied k of 1 from a pass without k', () => {
  expect(createDraftFromPass(buildPass({ heatInputBasis: 'withoutK' })).kOverride).toBeNull();
});

test.each([
  ['a temperature of -51', { interpassTemperatureC: -51 }],
  ['a malformed temperature', { interpassTemperatureC: { status: 'malformed', text: 'hot' } }],
  ['a note of 501 characters', { note: 'x'.repeat(501) }],
])('rejects %s', (_name, details) => {
  expect(parsePassDetails({ ...EMPTY_DETAILS, ...details })).toBeUndefined();
});

test('omits a blank note', () => {
  expect(parsePassDetails({ ...EMPTY_DETAILS, note: ' ' })).toEqual({});
});

describe('per-pass values', () => {
  const initialDraft = createInitialDraft('withK');
  const savedDraft = {
    ...initialDraft,
    entries: { ...initialDraft.entries, timeS: 60, energyKj: 300 },
    details: { layer: 'fill', interpassTemperatureC: 140, note: 'Side A' },
  };
  const clearedDraft = clearPerPassValues(savedDraft);

  test('clearing leaves everything but the time, energy, temperature and note', () => {
    expect(clearedDraft).toEqual({ ...initialDraft, details: { ...EMPTY_DETAILS, layer: 'fill' } });
  });

  test('restoring reverses clearing', () => {
    expect(restorePerPassValues(clearedDraft, savedDraft)).toEqual(savedDraft);
  });

  test('restoring keeps a time that was entered since', () => {
    const draft = setEntry(clearedDraft, 'timeS', 45);

    expect(restorePerPassValues(draft, savedDraft).entries.timeS).toBe(45);
  });

  test('restoring leaves the time empty while the next pass is timed', () => {
    expect(restorePerPassValues(startTimer(clearedDraft, 0), savedDraft).entries.timeS).toBeNull();
  });
});
