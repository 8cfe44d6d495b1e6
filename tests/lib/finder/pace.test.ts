import { calculatePaceS, getPaceLengthMm } from '@/lib/finder/pace';

test.each([
  ['mm', 100, 60],
  ['in', 254, 36],
])('the pace in %s at %s mm/min is %s s', (lengthUnit, speedMmMin, expected) => {
  expect(calculatePaceS(getPaceLengthMm(lengthUnit), speedMmMin, undefined)).toBe(expected);
});

test('at the maximum heat input, 38.26 s is rounded down', () => {
  expect(calculatePaceS(getPaceLengthMm('in'), 9.41 * 25.4, 'max')).toBe(38.2);
});

test('at the minimum heat input, 22.73 s is rounded up', () => {
  expect(calculatePaceS(100, 264, 'min')).toBe(22.8);
});
