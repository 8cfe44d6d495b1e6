import { getHitPosition, selectHit } from '@/lib/ar/hit-selection';
import { buildHit, buildTranslationMatrix } from '@/tests/support/ar-builders';

// The camera is at z = 1 m, so the hit nearest to it is the farthest from the world origin.
const VIEW_MATRIX = buildTranslationMatrix([0, 0, -1]);

function buildHitAtDistance(kind, distanceMm) {
  return buildHit(kind, [0, 0, 1 - distanceMm / 1000]);
}

test('reads the position from the last column of the transform', () => {
  expect(getHitPosition(buildHit('plane', [1, 2, 3]))).toEqual([1, 2, 3]);
});

test('selects nothing from an empty list', () => {
  expect(selectHit([], VIEW_MATRIX)).toBeUndefined();
});

test.each([
  { kind: 'depth', distanceMm: 520, expectedKind: 'plane' },
  { kind: 'depth', distanceMm: 481, expectedKind: 'plane' },
  { kind: 'depth', distanceMm: 479, expectedKind: 'depth' },
  { kind: 'estimated', distanceMm: 450, expectedKind: 'estimated' },
])(
  'selects $expectedKind from $kind at $distanceMm mm and a plane at 500 mm',
  ({ kind, distanceMm, expectedKind }) => {
    const hits = [buildHitAtDistance(kind, distanceMm), buildHitAtDistance('plane', 500)];

    expect(selectHit(hits, VIEW_MATRIX).kind).toBe(expectedKind);
  },
);

test.each(['plane', 'depth'])('selects the nearer of two %s hits', (kind) => {
  const nearHit = buildHitAtDistance(kind, 495);

  expect(selectHit([buildHitAtDistance(kind, 500), nearHit], VIEW_MATRIX)).toBe(nearHit);
});
