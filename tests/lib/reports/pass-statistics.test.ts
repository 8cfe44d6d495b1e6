import { calculatePassStatistics, countVerdicts } from '@/lib/reports/pass-statistics';
import { buildPassWithHeatInput } from '@/tests/support/export-reports';
import { buildPass } from '@/tests/support/report-builders';

test('no passes have no statistics', () => {
  expect(calculatePassStatistics([])).toBeUndefined();
});

test('the average is the arithmetic mean', () => {
  const passes = [0.6, 0.8, 1.6].map((value) => buildPassWithHeatInput(value));

  expect(calculatePassStatistics(passes).averageKjMm).toBeCloseTo(1, 9);
});

test('the first of equal passes is the minimum or the maximum', () => {
  const passes = [0.8, 1.2, 0.6, 1.2, 0.6].map((value) => buildPassWithHeatInput(value));

  expect(calculatePassStatistics(passes)).toMatchObject({ minPass: passes[2], maxPass: passes[1] });
});

test.each([
  [['withoutK', 'withoutK'], 'withoutK'],
  [['withK', 'withoutK'], 'mixed'],
])('the basis of %j is %s', (bases, expectedBasis) => {
  const passes = bases.map((heatInputBasis) => buildPass({ heatInputBasis }));

  expect(calculatePassStatistics(passes).basis).toBe(expectedBasis);
});

test('each pass is counted against its own target', () => {
  const passes = [{ targetMin: 0.9 }, { targetMax: 0.7 }, { targetMax: 0.8 }, {}].map(buildPass);

  expect(countVerdicts(passes)).toEqual({ outsideCount: 2, uncheckedCount: 1 });
});

test.each([
  [[{ targetMax: 1 }, { targetMax: 1 }], { targetMax: 1 }],
  [[{ targetMax: 1 }, { targetMax: 2 }], {}],
  [[{ targetMin: 1 }, {}], {}],
])('the shared target of %j is %j', (targets, expectedTarget) => {
  expect(calculatePassStatistics(targets.map(buildPass)).sharedTarget).toEqual(expectedTarget);
});
