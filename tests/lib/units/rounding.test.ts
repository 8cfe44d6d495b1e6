import { getRoundStep, roundToDecimals, roundToStep } from '@/lib/units/rounding';

test.each([
  [1.005, 2, 'halfUp', 1.01],
  [1.125, 2, 'halfUp', 1.13],
  [1.1249, 2, 'halfUp', 1.12],
  [-2.5, 0, 'halfUp', -3],
  [-0.001, 1, 'halfUp', 0],
  [1.2000000000000002, 2, 'ceil', 1.2],
  [0.29, 2, 'floor', 0.29],
  [1.201, 2, 'ceil', 1.21],
  [1.209, 2, 'floor', 1.2],
])('%d at %d decimals with %s is %d', (value, decimals, mode, expectedValue) => {
  expect(roundToDecimals(value, decimals, mode)).toBe(expectedValue);
});

test('a multiple of a step has no floating-point error', () => {
  expect(roundToStep(0.31, 0.1)).toBe(0.3);
});

test.each([
  [0.13, 0.2],
  [1, 1],
  [3.8, 5],
  [8.3, 10],
])('the round step for at least %d is %d', (minimumStep, expectedStep) => {
  expect(getRoundStep(minimumStep)).toBe(expectedStep);
});
