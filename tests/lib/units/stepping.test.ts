import * as fc from 'fast-check';

import { isWithinRange } from '@/lib/units/range';
import { getSliderValue, stepValue } from '@/lib/units/stepping';
import { SPEED_UNITS } from '@/lib/units/units';
import { getSliderScale, INPUT_RANGES } from '@/lib/welding/parameters';
import { PROCESSES } from '@/lib/welding/processes';
import { assertProperty, generateDecimal } from '@/tests/support/assert-property';

test.each([
  [24.9, 1, 'V', 'voltage', 25],
  [302, 1, 'mm/min', 'speed', 305],
  [302, -1, 'mm/min', 'speed', 300],
  [254, 1, 'in/min', 'speed', 256.54],
  [2000, 1, 'A', 'current', 2000],
  [1, -1, 'A', 'current', 1],
])('stepping %d by %d in %s (%s) gives %d', (siValue, direction, unit, quantity, expectedValue) => {
  expect(stepValue(siValue, direction, unit, INPUT_RANGES[quantity])).toBeCloseTo(expectedValue, 9);
});

test.each(PROCESSES)('250 A is reachable on a 250 px slider for %s', (process) => {
  const scale = getSliderScale('currentA', process);

  const values = Array.from({ length: 251 }, (_, x) => getSliderValue(x / 250, scale, 'A'));

  expect(values).toContain(250);
});

test('a slider snaps to a round value in the displayed unit', () => {
  // Halfway from 100 to 1000 mm/min is 21.65 in/min; the nearest half is 21.5 in/min.
  expect(getSliderValue(0.5, { min: 100, max: 1000 }, 'in/min')).toBeCloseTo(546.1, 9);
});

test('snapping never leaves the slider scale', () => {
  assertProperty(
    generateDecimal(0, 1, 3),
    fc.constantFrom(...PROCESSES),
    fc.constantFrom(...SPEED_UNITS),
    (fraction, process, unit) => {
      const scale = getSliderScale('speedMmMin', process);
      return isWithinRange(getSliderValue(fraction, scale, unit), scale);
    },
  );
});
