import { formatFormula } from '@/lib/formulas/formula-text';
import { UNIT_SETS } from '@/lib/units/units';
import { createTestFormatter } from '@/tests/support/create-test-formatter';
import { buildPass } from '@/tests/support/report-builders';

const TIMED_READINGS = {
  speedMode: 'lengthTime',
  currentA: 280,
  voltageV: 28,
  lengthMm: 304.8,
  timeS: 80,
};

test.each([
  [{}, {}, '0.80 × 25.0 V × 200 A × 60 ÷ (1000 × 300 mm/min)'],
  [{}, { speedUnit: 'mm/s' }, '0.80 × 25.0 V × 200 A ÷ (1000 × 5.0 mm/s)'],
  [{}, { speedUnit: 'cm/min' }, '0.80 × 25.0 V × 200 A × 60 ÷ (1000 × 30 cm/min) = 8.00 kJ/cm'],
  [
    {
      readings: { speedMode: 'speed', currentA: 301, voltageV: 25, speedMmMin: 300 },
      targetMax: 1.2,
    },
    { heatInputUnit: 'kJ/cm' },
    '0.80 × 25.0 V × 301 A × 60 ÷ (1000 × 300 mm/min) = 1.204 kJ/mm',
  ],
  [
    { readings: TIMED_READINGS, heatInputBasis: 'withoutK' },
    UNIT_SETS.in,
    '28.0 V × 280 A × 80.0 s ÷ (1000 × 12 in)',
  ],
  [
    { readings: { speedMode: 'energy', energyKj: 180, lengthMm: 150 } },
    {},
    '0.80 × 180 kJ ÷ 150 mm',
  ],
])('formula %#', (pass, preferences, expected) => {
  const { t, formatter } = createTestFormatter(preferences);

  expect(formatFormula(buildPass(pass), t, formatter).replaceAll('\u00a0', ' ')).toBe(expected);
});
