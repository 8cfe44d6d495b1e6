import { getRangeFraction } from '@/lib/units/range';

test.each([
  [50, 0],
  [150, 0.25],
  [400, 1],
])('%d is at fraction %d of the range 100 to 300', (value, expectedFraction) => {
  expect(getRangeFraction(value, { min: 100, max: 300 })).toBe(expectedFraction);
});
