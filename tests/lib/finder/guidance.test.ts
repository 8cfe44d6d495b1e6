import { getConsumableBand, getStartingVoltageV } from '@/lib/finder/guidance';
import {
  formatConsumableSize,
  formatOutOfRange,
  formatUnusualValues,
} from '@/lib/finder/guidance-text';
import { findConsumableSize } from '@/lib/welding/consumables';
import {
  buildFinderDraft,
  evaluateTestDraft,
  INCH_FORMATTER,
  METRIC_FORMATTER,
  solveTestDraft,
  t,
} from '@/tests/support/finder-builders';

test.each([
  [{ diametersMm: { TIG: 2.4 } }, 'above'],
  [{ diametersMm: { TIG: 4 } }, 'within'],
  [{ diametersMm: { TIG: 2.4 }, unknown: 'voltageV', entries: { currentA: 60 } }, 'below'],
  [{ diametersMm: { MIG: 2.4 } }, undefined],
])('the current of %j is %s for the consumable', (options, expected) => {
  const draft = buildFinderDraft(options);

  expect(getConsumableBand(draft, evaluateTestDraft(draft).values)).toBe(expected);
});

test.each([
  ['MMA', 120, 24.8],
  ['MAG', 200, 24],
  ['MIG', 215, 24.8],
  ['TIG', 100, 14],
  ['MAG', 2000, 44],
  ['SAW', 500, undefined],
  ['MAG', null, undefined],
])('the starting voltage of %s at %s A is %s', (process, currentA, expected) => {
  const entries = { currentA, voltageV: null };

  expect(getStartingVoltageV(buildFinderDraft({ process, unknown: 'speedMmMin', entries }))).toBe(
    expected,
  );
});

test.each([
  ['a voltage is entered', 'speedMmMin', 12],
  ['solving for current', 'currentA', null],
])('no starting voltage is offered when %s', (_, unknown, voltageV) => {
  const draft = buildFinderDraft({ unknown, entries: { currentA: 100, voltageV } });

  expect(getStartingVoltageV(draft)).toBeUndefined();
});

test.each([
  [
    { entries: { speedMmMin: 800 } },
    'This target needs more than 2000\u00a0A. Lower the travel speed or raise the voltage.',
  ],
  [
    { unknown: 'speedMmMin', entries: { currentA: 1 } },
    'This target needs less than 1\u00a0mm/min. Raise the current or the voltage.',
  ],
  [{}, undefined],
])('the out-of-range message of %j is %j', (options, expected) => {
  expect(formatOutOfRange(solveTestDraft(options), t, METRIC_FORMATTER)).toBe(expected);
});

test.each([
  [200, 'The answer, 555.6\u00a0A, is unusual for TIG. Check the target and the known values.'],
  [500, '500\u00a0mm/min is unusual for TIG. Check the value and its unit.'],
  [100, undefined],
])('the hint at %s mm/min is %j', (speedMmMin, expected) => {
  const draft = buildFinderDraft({ entries: { speedMmMin } });

  expect(formatUnusualValues(draft, evaluateTestDraft(draft), t, METRIC_FORMATTER)).toBe(expected);
});

test.each([
  ['2.4\u00a0mm', METRIC_FORMATTER],
  ['3/32\u00a0in', INCH_FORMATTER],
])('a 2.4 mm tungsten is named %s', (expected, formatter) => {
  expect(formatConsumableSize(findConsumableSize('TIG', 2.4), formatter)).toBe(expected);
});
