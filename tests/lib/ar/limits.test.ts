import { canAddPoint, hasShortSegment, shouldAdviseTape } from '@/lib/ar/limits';

test.each([
  [23, true],
  [24, false],
])('canAddPoint with %d points is %s', (pointCount, expected) => {
  expect(canAddPoint(pointCount)).toBe(expected);
});

test.each([
  [49, true],
  [50, false],
])('hasShortSegment with a last segment of %d mm is %s', (lengthMm, expected) => {
  const points = [0, 300, 300 + lengthMm].map((xMm) => [xMm / 1000, 0, 0]);

  expect(hasShortSegment(points)).toBe(expected);
});

test.each([
  [299, false, true],
  [299.9, false, false],
  [300, false, false],
  [99, true, true],
  [100, true, false],
])('shouldAdviseTape for %d mm with hasLidar %s is %s', (lengthMm, hasLidar, expected) => {
  expect(shouldAdviseTape(lengthMm, hasLidar)).toBe(expected);
});
