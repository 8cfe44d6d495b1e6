import { calculatePathLengthMm } from '@/lib/ar/path-length';

const ANCHORS = [
  { id: 'c', position: [0.1, 0.2, 0.6], isTracked: true },
  { id: 'a', position: [0, 0, 0], isTracked: true },
  { id: 'b', position: [0.1, 0.2, 0.2], isTracked: true },
  { id: 'untracked', position: [1, 1, 1], isTracked: false },
];

test('measures two points in three dimensions', () => {
  // √(100² + 200² + 200²) = 300
  expect(calculatePathLengthMm(ANCHORS, ['a', 'b'])).toBeCloseTo(300, 6);
});

test('sums the segments in the order of anchorIds', () => {
  expect(calculatePathLengthMm(ANCHORS, ['a', 'b', 'c'])).toBeCloseTo(300 + 400, 6);
});

test.each([
  { condition: 'no points', anchorIds: [] },
  { condition: 'one point', anchorIds: ['a'] },
  { condition: 'an untracked anchor', anchorIds: ['a', 'untracked', 'b'] },
  { condition: 'an anchor that the frame lacks', anchorIds: ['a', 'b', 'missing'] },
])('has no length with $condition', ({ anchorIds }) => {
  expect(calculatePathLengthMm(ANCHORS, anchorIds)).toBeUndefined();
});
