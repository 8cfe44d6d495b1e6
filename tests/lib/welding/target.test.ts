import * as fc from 'fast-check';

import { getTargetBand } from '@/lib/welding/target';
import { assertProperty, generateDecimal } from '@/tests/support/assert-property';

test.each([
  [0.6, { targetMin: 0.6, targetMax: 1 }, 'within'],
  [1, { targetMin: 0.6, targetMax: 1 }, 'within'],
  [0.5999, { targetMin: 0.6, targetMax: 1 }, 'below'],
  [1.204, { targetMax: 1.2 }, 'above'],
  [0.01, { targetMax: 1.2 }, 'within'],
  [99, { targetMin: 0.6 }, 'within'],
  [1, {}, undefined],
])('%d kJ/mm against %j is %s', (heatInputKjMm, target, expectedBand) => {
  expect(getTargetBand(heatInputKjMm, target)).toBe(expectedBand);
});

test('the band of a value with floating-point error equals that of exact integer arithmetic', () => {
  const hundredthsArbitrary = fc.integer({ min: 1, max: 40 });
  assertProperty(
    hundredthsArbitrary,
    hundredthsArbitrary,
    hundredthsArbitrary,
    (value, min, span) => {
      const band = getTargetBand(value * 0.1 * 0.1, {
        targetMin: min / 100,
        targetMax: (min + span) / 100,
      });
      expect([band === 'below', band === 'above']).toEqual([value < min, value > min + span]);
    },
  );
});

test('a value one millionth beyond a limit is outside', () => {
  assertProperty(generateDecimal(0.01, 100, 3), (limit) => {
    const target = { targetMin: limit, targetMax: limit };
    expect([limit - 1e-6, limit + 1e-6].map((value) => getTargetBand(value, target))).toEqual([
      'below',
      'above',
    ]);
  });
});
