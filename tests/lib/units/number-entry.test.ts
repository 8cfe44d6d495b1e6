import { getEntryError, getValidValue, parseEntry } from '@/lib/units/number-entry';
import { INPUT_RANGES } from '@/lib/welding/parameters';

test('converts typed text to SI', () => {
  expect(parseEntry('11 3/8', 'in', '.')).toBeCloseTo(288.925, 9);
});

test('an empty field has no error', () => {
  expect(getEntryError(parseEntry('', 'A', '.'), INPUT_RANGES.current)).toBeUndefined();
});

test.each(['', 'abc', '1,200', '-200', '0'])('"%s" A has no valid value', (text) => {
  expect(getValidValue(parseEntry(text, 'A', '.'), INPUT_RANGES.current)).toBeUndefined();
});

test('the error for malformed text keeps that text', () => {
  const error = getEntryError(parseEntry('2OO', 'A', '.'), INPUT_RANGES.current);

  expect(error).toEqual({ status: 'malformed', text: '2OO' });
});

describe.each([
  ['current', 1, 2000],
  ['voltage', 1, 100],
  ['speed', 1, 5000],
  ['length', 1, 100_000],
  ['time', 0.1, 36_000],
  ['energy', 0.1, 100_000],
  ['heatInput', 0.01, 100],
  ['k', 0.1, 1],
])('the %s range of %d to %d', (quantity, min, max) => {
  test.each([min, max])('includes %d', (value) => {
    expect(getValidValue(value, INPUT_RANGES[quantity])).toBe(value);
  });

  test.each([-min, min - 0.001, max + 0.001])('excludes %d', (value) => {
    expect(getEntryError(value, INPUT_RANGES[quantity])).toEqual({
      status: 'outOfRange',
      range: { min, max },
    });
  });
});
