import { createPassColumns } from '@/lib/export/pdf/pass-columns';
import { createTestFormatter } from '@/tests/support/create-test-formatter';
import { buildPassWithHeatInput, ENERGY_READINGS } from '@/tests/support/export-reports';
import { buildPass } from '@/tests/support/report-builders';

function getCellsByLabel(passes) {
  const columns = createPassColumns(passes, createTestFormatter());
  return Object.fromEntries(columns.map(({ label, cells }) => [label, cells]));
}

test('omits columns that are empty for every pass', () => {
  const pass = buildPass({ readings: ENERGY_READINGS, heatInputBasis: 'withoutK' });

  expect(Object.keys(getCellsByLabel([pass]))).toEqual([
    'No.',
    'Process',
    'Arc energy',
    'Heat input',
  ]);
});

test('keeps a column whose only value is zero', () => {
  expect(getCellsByLabel([{}, { interpassTemperatureC: 0 }].map(buildPass)).Interpass).toEqual([
    '',
    '0',
  ]);
});

test('marks a non-standard k, and shows none where it is not applied', () => {
  const passes = [{}, { k: 0.75 }, { heatInputBasis: 'withoutK' }].map(buildPass);

  expect(getCellsByLabel(passes).k).toEqual(['0.80', '*0.75', '']);
});

test('states each verdict with a symbol and a word', () => {
  const passes = [{ targetMin: 0.9 }, { targetMax: 0.8 }, { targetMax: 0.7 }, {}].map(buildPass);

  expect(getCellsByLabel(passes).Result).toEqual(['▼ Below', '✓ Within', '▲ Above', 'No target']);
});

test('a heat input has the digits that its verdict needs', () => {
  expect(
    getCellsByLabel([buildPassWithHeatInput(1.204, { targetMax: 1.2 })])['Heat input'],
  ).toEqual(['1.204']);
});
