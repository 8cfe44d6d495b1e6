import * as fc from 'fast-check';

import { roundReading } from '@/lib/units/reading-precision';
import {
  convertFromSi,
  convertToSi,
  getDisplayUnits,
  UNIT_DEFINITIONS,
  UNIT_SETS,
} from '@/lib/units/units';
import { assertProperty, generateDecimal } from '@/tests/support/assert-property';

const unitArbitrary = fc.constantFrom(...Object.keys(UNIT_DEFINITIONS));

test.each([
  [12, 'in', 304.8],
  [30, 'cm/min', 300],
  [5, 'mm/s', 300],
  [10, 'in/min', 254],
  [12, 'kJ/cm', 1.2],
  [25.4, 'kJ/in', 1],
  [212, 'fahrenheit', 100],
  [-40, 'fahrenheit', -40],
])('%d %s is %d in SI', (value, unit, expectedSiValue) => {
  expect(convertToSi(value, unit)).toBeCloseTo(expectedSiValue, 9);
});

test.each([
  ['mm', 'celsius'],
  ['in', 'fahrenheit'],
])('the length unit %s selects %s', (lengthUnit, expectedUnit) => {
  expect(getDisplayUnits(UNIT_SETS[lengthUnit]).temperature).toBe(expectedUnit);
});

test('converting to a unit and back restores the SI value', () => {
  assertProperty(generateDecimal(-50, 100_000, 4), unitArbitrary, (siValue, unit) => {
    expect(convertToSi(convertFromSi(siValue, unit), unit)).toBeCloseTo(siValue, 8);
  });
});

test('a typed value is displayed as typed after its conversion to SI', () => {
  assertProperty(generateDecimal(0, 5000, 4), unitArbitrary, (typedValue, unit) => {
    expect(roundReading(convertToSi(typedValue, unit), unit).value).toBe(typedValue);
  });
});
