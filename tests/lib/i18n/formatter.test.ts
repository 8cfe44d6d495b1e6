import { createI18n } from '@/lib/i18n/create-i18n';
import { createFormatter } from '@/lib/i18n/formatter';
import { INITIAL_PREFERENCES } from '@/lib/preferences/schemas';
import { UNIT_SETS } from '@/lib/units/units';
import { createTestFormatter } from '@/tests/support/create-test-formatter';

test.each([
  ['current', 200, {}, '200'],
  ['voltage', 25, {}, '25.0'],
  ['voltage', 24.5, { language: 'de' }, '24,5'],
  ['length', 12_000, {}, '12000'],
  ['length', 288.925, UNIT_SETS.in, '11.375'],
  ['speed', 300, UNIT_SETS.in, '11.81'],
  ['temperature', -5, {}, '-5'],
  ['k', 0.85, { decimals: 1 }, '0.85'],
])('the %s reading %d with %j is "%s"', (quantity, siValue, preferences, expectedText) => {
  expect(createTestFormatter(preferences).formatter.formatReading(quantity, siValue)).toBe(
    expectedText,
  );
});

test.each([
  [0.8, {}, '0.80'],
  [1.125, {}, '1.13'],
  [0.8, { decimals: 3 }, '0.800'],
  [0.8, { heatInputUnit: 'kJ/cm' }, '8.00'],
  [0.8, { heatInputUnit: 'kJ/in', language: 'fr' }, '20,32'],
])('the heat input %d kJ/mm with %j is "%s"', (valueKjMm, preferences, expectedText) => {
  expect(createTestFormatter(preferences).formatter.formatHeatInput(valueKjMm)).toBe(expectedText);
});

test('a heat input just outside its target gets more digits', () => {
  expect(createTestFormatter().formatter.formatHeatInput(1.204, { targetMax: 1.2 })).toBe('1.204');
});

test.each([
  [{ targetMin: 0.65, targetMax: 1 }, '0.65–1.00'],
  [{ targetMin: 0.65 }, '≥ 0.65'],
  [{ targetMax: 1.25 }, '≤ 1.25'],
  [{}, ''],
])('the target %j is "%s" whatever the decimals setting', (target, expectedText) => {
  expect(createTestFormatter({ decimals: 1 }).formatter.formatTarget(target)).toBe(expectedText);
});

test('a computed value has the fixed precision of its unit', () => {
  expect(createTestFormatter().formatter.formatComputedValue('length', 168.3 * Math.PI)).toBe(
    '528.7',
  );
});

test.each([
  ['speed', '5\u00a0mm/min'],
  ['k', '5'],
])('appends the unit of %s', (quantity, expectedText) => {
  expect(createTestFormatter().formatter.appendUnit('5', quantity)).toBe(expectedText);
});

test('a unit without a translation falls back to English', () => {
  const i18n = createI18n('en');
  i18n.addResourceBundle('uk', 'translation', { units: { V: 'В' } });

  const formatter = createFormatter(i18n.getFixedT('uk'), {
    ...INITIAL_PREFERENCES,
    language: 'en',
  });

  expect(['voltage', 'time'].map(formatter.getUnitLabel)).toEqual(['В', 's']);
});

test.each([
  ['dayMonth', '11 Jan'],
  ['short', '11 Jan 2027'],
  ['long', '11 January 2027'],
  ['monthYear', 'January 2027'],
  ['dateTime', '11 Jan 2027, 00:00'],
])('a local date in the %s style is "%s"', (style, expectedText) => {
  expect(createTestFormatter().formatter.formatDate('2027-01-11', style)).toBe(expectedText);
});
