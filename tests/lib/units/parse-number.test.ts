import * as fc from 'fast-check';

import { parseNumber } from '@/lib/units/parse-number';
import { assertProperty, generateDecimal } from '@/tests/support/assert-property';

const separatorArbitrary = fc.constantFrom('.', ',');

describe.each(['.', ','])('in a language with the decimal separator "%s"', (separator) => {
  test.each([
    ['24,5', 'V', 24.5],
    ['24.5', 'V', 24.5],
    ['  24.5\u00a0', 'V', 24.5],
    ['.5', 'V', 0.5],
    [',5', 'V', 0.5],
    ['25.', 'V', 25],
    ['２４．５', 'V', 24.5],
    ['２４。５', 'V', 24.5],
    ['0,800', 'ratio', 0.8],
    ['0.800', 'ratio', 0.8],
    ['1 200', 'mm', 1200],
    ['−5', 'celsius', -5],
    ['9.9', 's', 9.9],
    ['1:30', 's', 90],
    ['1:30,5', 's', 90.5],
    ['1:02:03', 's', 3723],
    ['11 3/8', 'in', 11.375],
    ['11-3/8', 'in', 11.375],
    ['11⅜', 'in', 11.375],
    ['3/8', 'in', 0.375],
  ])('parses "%s" %s as %d', (text, unit, value) => {
    expect(parseNumber(text, unit, separator)).toEqual({ status: 'number', value });
  });

  test.each([
    ['abc', 'A'],
    ['2OO', 'A'],
    ['1e3', 'A'],
    ['0x10', 'A'],
    ['Infinity', 'A'],
    ['2²', 'A'],
    ['.', 'A'],
    ['-', 'A'],
    ['2 5', 'V'],
    ['1.2.3', 'V'],
    ['1,200.5', 'mm'],
    ['1:30', 'mm'],
    ['1:75', 's'],
    ['11 3/8', 'mm'],
    ['113/8', 'in'],
    ['1/0', 'in'],
  ])('rejects "%s" %s', (text, unit) => {
    expect(parseNumber(text, unit, separator)).toEqual({ status: 'malformed' });
  });

  test.each(['', '   '])('treats "%s" as empty', (text) => {
    expect(parseNumber(text, 'A', separator)).toEqual({ status: 'empty' });
  });
});

test.each([
  ['1,200', '.'],
  ['1.200', ','],
])('"%s" is ambiguous where the decimal separator is "%s"', (text, separator) => {
  expect(parseNumber(text, 'mm', separator)).toEqual({
    status: 'ambiguous',
    groupedValue: 1200,
    decimalValue: 1.2,
  });
});

test("a number with the language's own separator parses to its value", () => {
  assertProperty(generateDecimal(0, 100_000, 3), separatorArbitrary, (value, separator) => {
    const text = value.toFixed(3).replace('.', separator);
    expect(parseNumber(text, 'mm', separator)).toEqual({ status: 'number', value });
  });
});

test('a number with two decimals parses to its value with either separator', () => {
  assertProperty(
    generateDecimal(0, 100_000, 2),
    separatorArbitrary,
    separatorArbitrary,
    (value, typedSeparator, languageSeparator) => {
      const text = value.toFixed(2).replace('.', typedSeparator);
      expect(parseNumber(text, 'mm', languageSeparator)).toEqual({ status: 'number', value });
    },
  );
});

test('no text parses to a number that is not finite', () => {
  const textArbitrary = fc.string({ unit: fc.constantFrom(...'0019.,:/- ½e'), maxLength: 6 });
  assertProperty(textArbitrary, fc.constantFrom('s', 'in', 'A'), (text, unit) => {
    const parsed = parseNumber(text, unit, '.');
    return parsed.status !== 'number' || Number.isFinite(parsed.value);
  });
});
