import { buildOverlayShapes } from '@/lib/ar/overlay-shapes';
import { buildAnchors, buildFrame } from '@/tests/support/ar-builders';

// At a distance of 1 m, 1 mm is 0.5 px.
const VIEWPORT = { width: 1000, height: 1000 };
const LEFT_POINT = [-0.2, 0, -1];
const UPPER_POINT = [0, 0.4, -1];

function buildShapes(positions, frameOverrides) {
  const anchors = buildAnchors(positions);
  const anchorIds = anchors.map(({ id }) => id);
  return buildOverlayShapes(buildFrame({ anchors, ...frameOverrides }), anchorIds, VIEWPORT);
}

test('joins the projected points', () => {
  expect(buildShapes([LEFT_POINT, UPPER_POINT]).linePath).toBe('M400.0 500.0L500.0 300.0');
});

test('previews the line from a single point to the reticle', () => {
  expect(buildShapes([LEFT_POINT]).previewPath).toBe('M400.0 500.0L500.0 500.0');
});

test('omits a point behind the camera', () => {
  expect(buildShapes([[0, 0, 1], LEFT_POINT]).points).toEqual([{ x: 400, y: 500 }]);
});

test('draws no reticle without a surface', () => {
  expect(buildShapes([], { centerHits: [] }).reticlePath).toBe('');
});

test.each([
  [0, 50],
  [60, 25],
])('on a surface tilted by %i°, the reticle is %i px high', (tiltDegrees, expectedHeight) => {
  const tiltRad = (tiltDegrees * Math.PI) / 180;
  const [sin, cos] = [Math.sin(tiltRad), Math.cos(tiltRad)];
  const transform = [1, 0, 0, 0, 0, sin, cos, 0, 0, -cos, sin, 0, 0, 0, -1, 1];

  const { reticlePath } = buildShapes([], { centerHits: [{ kind: 'plane', transform }] });

  const yCoordinates = reticlePath.match(/ [\d.]+/g).map(Number);
  expect(Math.max(...yCoordinates) - Math.min(...yCoordinates)).toBeCloseTo(expectedHeight, 0);
});
