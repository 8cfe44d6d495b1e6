import { clampOffset, getSwipeStep, NO_ZOOM, scaleAroundPoint } from '@/lib/photos/zoom';

test('the part of the photo under the focus stays there', () => {
  expect(scaleAroundPoint(NO_ZOOM, 2, { x: 100, y: -50 })).toEqual({ scale: 2, x: -100, y: 50 });
});

test.each([
  [0.5, 1],
  [100, 6],
])('a factor of %d gives the scale %d', (factor, expectedScale) => {
  expect(scaleAroundPoint(NO_ZOOM, factor, { x: 0, y: 0 }).scale).toBe(expectedScale);
});

test('a photo moves only as far as it overflows the viewport', () => {
  // At scale 2 the photo is 800 × 600 in a viewport of 400 × 700.
  const zoom = clampOffset(
    { scale: 2, x: 999, y: 999 },
    { width: 2048, height: 1536 },
    { width: 400, height: 700 },
  );

  expect(zoom).toEqual({ scale: 2, x: 200, y: 0 });
});

test.each([
  [-99, 0, 0],
  [-100, 0, 1],
  [100, 0, -1],
  [-20, -1000, 1],
  [-150, 800, 0],
])('a swipe of %i at velocity %i steps by %i', (translationX, velocityX, expectedStep) => {
  expect(getSwipeStep(translationX, velocityX, 400)).toBe(expectedStep);
});
