import * as fc from 'fast-check';

import { convertFromSi, convertToSi, HEAT_INPUT_UNITS } from '@/lib/units/units';
import { getTargetBand } from '@/lib/welding/target';
import { roundHeatInput, roundTargetLimits } from '@/lib/welding/verdict-precision';
import { assertProperty, generateDecimal } from '@/tests/support/assert-property';

const unitArbitrary = fc.constantFrom(...HEAT_INPUT_UNITS);

/** A target typed in any unit, and a heat input at or near one of its limits. */
const borderlineArbitrary = fc
  .record({
    typedUnit: unitArbitrary,
    typedMin: generateDecimal(0.3, 60, 4),
    typedWidth: fc.oneof(fc.constantFrom(0, 0.0001, 0.001), generateDecimal(0, 20, 2)),
    limitKeys: fc.subarray(['targetMin', 'targetMax'], { minLength: 1 }),
    isNearLastLimit: fc.boolean(),
    offsetDigit: fc.integer({ min: -9, max: 9 }),
    offsetExponent: fc.integer({ min: -12, max: -2 }),
  })
  .map(
    ({
      typedUnit,
      typedMin,
      typedWidth,
      limitKeys,
      isNearLastLimit,
      offsetDigit,
      offsetExponent,
    }) => {
      const typedLimits = { targetMin: typedMin, targetMax: typedMin + typedWidth };
      const target = Object.fromEntries(
        limitKeys.map((key) => [key, convertToSi(typedLimits[key], typedUnit)]),
      );
      const limit = target[limitKeys.at(isNearLastLimit ? -1 : 0)];
      return { target, heatInputKjMm: limit * (1 + offsetDigit * 10 ** offsetExponent) };
    },
  );

function readDigits(displayedNumber) {
  return displayedNumber && Number(displayedNumber.value.toFixed(displayedNumber.decimals));
}

test.each([
  [1.204, { targetMax: 1.2 }, 2, { value: 1.204, decimals: 3 }],
  [0.5996, { targetMin: 0.6 }, 2, { value: 0.5996, decimals: 4 }],
  [1.2000000000000002, { targetMax: 1.2 }, 2, { value: 1.2, decimals: 2 }],
  [1.25, { targetMax: 1.25 }, 1, { value: 1.25, decimals: 2 }],
  [0.004, {}, 2, { value: 0.004, decimals: 3 }],
])(
  '%d kJ/mm against %j at %d decimals is %j',
  (heatInputKjMm, target, decimals, expectedNumber) => {
    expect(roundHeatInput(heatInputKjMm, target, 'kJ/mm', decimals)).toEqual(expectedNumber);
  },
);

test('a value at a minimum typed in kJ/in is not displayed below that minimum in kJ/mm', () => {
  const targetMin = convertToSi(30, 'kJ/in');

  expect(roundHeatInput(targetMin, { targetMin }, 'kJ/mm', 2)).toEqual(
    roundTargetLimits({ targetMin }, 'kJ/mm').min,
  );
});

test('a displayed minimum is never above the displayed maximum', () => {
  assertProperty(borderlineArbitrary, unitArbitrary, ({ target }, unit) => {
    const { min, max } = roundTargetLimits(target, unit);
    expect(readDigits(min) ?? 0).toBeLessThanOrEqual(readDigits(max) ?? Infinity);
  });
});

test('a displayed heat input never contradicts its verdict against the displayed limits', () => {
  assertProperty(
    borderlineArbitrary,
    unitArbitrary,
    fc.integer({ min: 1, max: 3 }),
    ({ target, heatInputKjMm }, unit, decimals) => {
      const value = readDigits(roundHeatInput(heatInputKjMm, target, unit, decimals));
      const { min, max } = roundTargetLimits(target, unit);
      const band = getTargetBand(heatInputKjMm, target);
      expect([value < readDigits(min), value > readDigits(max)]).toEqual([
        band === 'below',
        band === 'above',
      ]);
    },
  );
});

test('a displayed heat input is within half of the last requested decimal of the exact value', () => {
  assertProperty(borderlineArbitrary, unitArbitrary, ({ target, heatInputKjMm }, unit) => {
    const { value } = roundHeatInput(heatInputKjMm, target, unit, 1);
    expect(Math.abs(value - convertFromSi(heatInputKjMm, unit))).toBeLessThan(0.05 + 1e-9);
  });
});
