import { finderDraftSchema } from '@/lib/finder/draft';
import {
  setDiameter,
  setProcess,
  setTargetEntries,
  setTargetMode,
  setUnknown,
} from '@/lib/finder/draft-updates';
import { buildFinderDraft, evaluateTestDraft } from '@/tests/support/finder-builders';

test('a change of process resets k and keeps everything else', () => {
  const draft = buildFinderDraft({ kOverride: 0.7 });

  expect(setProcess(draft, 'MAG')).toEqual({ ...draft, process: 'MAG', kOverride: null });
});

test('a change of the unknown carries the answer over as a known value', () => {
  const draft = buildFinderDraft();

  const { entries } = setUnknown(draft, 'voltageV', evaluateTestDraft(draft).values);

  expect(entries.currentA).toBe(277.8);
});

test('a change of the unknown without an answer keeps the entries', () => {
  const draft = buildFinderDraft({ entries: { currentA: 150 } });

  expect(setUnknown(draft, 'voltageV', undefined).entries).toEqual(draft.entries);
});

test.each([
  ['value', (draft) => setTargetEntries(draft, { single: 2 })],
  ['mode', (draft) => setTargetMode(draft, 'range')],
])('a change of the target %s selects the default row', (_, update) => {
  expect(update(buildFinderDraft({ selectedRowIndex: 0 })).selectedRowIndex).toBeNull();
});

test('a diameter belongs to its process', () => {
  const draft = setDiameter(setProcess(setDiameter(buildFinderDraft(), 2.4), 'MAG'), 1.2);

  expect(draft.diametersMm).toEqual({ TIG: 2.4, MAG: 1.2 });
});

test('a draft whose diameter was removed is still valid', () => {
  const draft = setDiameter(buildFinderDraft({ diametersMm: { TIG: 2.4 } }), undefined);

  expect(finderDraftSchema.parse(draft).diametersMm).toEqual({});
});
