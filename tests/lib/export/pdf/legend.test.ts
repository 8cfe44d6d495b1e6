import { createLegendLines } from '@/lib/export/pdf/legend';
import { UNIT_SETS } from '@/lib/units/units';
import { createTestFormatter } from '@/tests/support/create-test-formatter';
import { ENERGY_READINGS, LENGTH_TIME_READINGS } from '@/tests/support/export-reports';
import { buildPass } from '@/tests/support/report-builders';

test('lists only the formulas and marks that the passes use', () => {
  expect(
    createLegendLines([buildPass({ heatInputBasis: 'withoutK' })], createTestFormatter()),
  ).toEqual([
    'Arc energy = voltage × current ÷ travel speed × 60 ÷ 1000',
    'No k (ASME / AWS): heat input = arc energy',
  ]);
});

test('explains the mark of a non-standard k', () => {
  expect(createLegendLines([buildPass({ k: 0.75 })], createTestFormatter())).toContain(
    '* Not the standard k for this process',
  );
});

test.each([
  [UNIT_SETS.mm, ' × 60', ' × 60 ÷ 1000', ''],
  [UNIT_SETS.in, ' × 60', ' × 60 ÷ 1000', ''],
  [{ speedUnit: 'mm/s' }, '', ' ÷ 1000', ''],
  [{ speedUnit: 'cm/min', heatInputUnit: 'kJ/cm' }, ' × 60 ÷ 10', ' × 60 ÷ 1000', ' × 10'],
  [{ heatInputUnit: 'kJ/in' }, ' × 60', ' × 60 × 25.4 ÷ 1000', ' × 25.4'],
  [{ ...UNIT_SETS.in, heatInputUnit: 'kJ/mm' }, ' × 60', ' × 60 ÷ 1000 ÷ 25.4', ' ÷ 25.4'],
])('the formulas hold in the units %j', (units, speedFactors, arcFactors, energyFactors) => {
  const passes = [LENGTH_TIME_READINGS, ENERGY_READINGS].map((readings) => buildPass({ readings }));

  expect(createLegendLines(passes, createTestFormatter(units)).slice(0, 3)).toEqual([
    `Travel speed = length ÷ time${speedFactors}`,
    `Arc energy = voltage × current ÷ travel speed${arcFactors}`,
    `Arc energy = energy ÷ length${energyFactors}`,
  ]);
});
