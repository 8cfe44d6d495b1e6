import { createInitialDraft } from '@/lib/calculator/draft';
import { setTarget } from '@/lib/calculator/draft-updates';
import { applyFinderSettings, getFinderSettings } from '@/lib/finder/send-to-calculator';
import { buildFinderDraft, evaluateTestDraft } from '@/tests/support/finder-builders';

const MAG_DRAFT = setTarget(createInitialDraft('withK'), { targetMax: 2 }, 'withK');

function sendDraft(options) {
  const draft = buildFinderDraft(options);
  const settings = getFinderSettings(draft, evaluateTestDraft(draft));
  return applyFinderSettings({ ...MAG_DRAFT, speedMode: 'energy' }, settings);
}

test('sends the process, k and the three values in speed mode', () => {
  expect(sendDraft({ kOverride: 0.5 })).toMatchObject({
    process: 'TIG',
    kOverride: 0.5,
    speedMode: 'speed',
    entries: { currentA: 333.3, voltageV: 12, speedMmMin: 100 },
  });
});

test('sends the basis', () => {
  expect(sendDraft({ heatInputBasis: 'withoutK' }).heatInputBasis).toBe('withoutK');
});

test('a range becomes the target of its process, under its basis', () => {
  const { targets } = sendDraft({ target: { min: 1, max: 1.4 }, heatInputBasis: 'withoutK' });

  expect(targets).toEqual({
    MAG: MAG_DRAFT.targets.MAG,
    TIG: { limits: { targetMin: 1, targetMax: 1.4 }, basis: 'withoutK' },
  });
});

test('a single value clears the target of its process', () => {
  expect(sendDraft({ process: 'MAG' }).targets).toEqual({});
});

test('there are no settings without an answer', () => {
  const draft = buildFinderDraft({ entries: { speedMmMin: 800 } });

  expect(getFinderSettings(draft, evaluateTestDraft(draft))).toBeUndefined();
});
