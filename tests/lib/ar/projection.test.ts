import { clipSegment, projectPoint } from '@/lib/ar/projection';
import { buildTranslationMatrix } from '@/tests/support/ar-builders';

// A pinhole with a focal length of 400 units on both axes. For a view-space point at depth d = −z:
// screen x = 200 + 400 × x / d, and screen y = 400 − 400 × y / d.
const VIEWPORT = { width: 400, height: 800 };
const PROJECTION_MATRIX = [2, 0, 0, 0, 0, 1, 0, 0, 0, 0, -1.0002, -1, 0, 0, -0.020002, 0];

function buildCamera(viewMatrix = buildTranslationMatrix([0, 0, 0])) {
  return { viewMatrix, projectionMatrix: PROJECTION_MATRIX };
}

function matchPoint(x, y) {
  return { x: expect.closeTo(x, 6), y: expect.closeTo(y, 6) };
}

describe('projectPoint', () => {
  test.each([
    { point: [0, 0, -1], x: 200, y: 400 },
    { point: [0.25, 0, -1], x: 300, y: 400 },
    { point: [0, 0.5, -1], x: 200, y: 200 },
    { point: [0.25, 0.5, -2], x: 250, y: 300 },
    { point: [-1, -2, -1], x: -200, y: 1200 },
  ])('projects $point to ($x, $y)', ({ point, x, y }) => {
    expect(projectPoint(point, buildCamera(), VIEWPORT)).toEqual(matchPoint(x, y));
  });

  test('applies the rotation and translation of the view matrix', () => {
    // The camera is at (0.1, 0.5, 0) and faces down: view = (x − 0.1, −z, y − 0.5).
    const camera = buildCamera([1, 0, 0, 0, 0, 0, 1, 0, 0, -1, 0, 0, -0.1, 0, -0.5, 1]);

    expect(projectPoint([0.25, 0, -0.1], camera, VIEWPORT)).toEqual(matchPoint(320, 320));
  });

  test.each([0, 1])('hides a point at z = %d, which is not in front of the camera', (z) => {
    expect(projectPoint([0.1, 0, z], buildCamera(), VIEWPORT)).toBeUndefined();
  });

  test('rejects a matrix with missing elements', () => {
    expect(() => projectPoint([0, 0, -1], buildCamera([1, 0, 0]), VIEWPORT)).toThrow(
      'matrix must have 16 elements, received 3',
    );
  });
});

describe('clipSegment', () => {
  // The segment between these crosses the 0.01 m near plane at its midpoint, (0.1, −0.05, −0.01).
  const FRONT_POINT = [0.2, -0.1, -1];
  const REAR_POINT = [0, 0, 0.98];

  test('keeps a segment that is in front of the camera', () => {
    expect(clipSegment([0, 0, -1], FRONT_POINT, buildCamera(), VIEWPORT)).toEqual({
      start: matchPoint(200, 400),
      end: matchPoint(280, 440),
    });
  });

  test('clips a start that is behind the camera', () => {
    expect(clipSegment(REAR_POINT, FRONT_POINT, buildCamera(), VIEWPORT)).toEqual({
      start: matchPoint(4200, 2400),
      end: matchPoint(280, 440),
    });
  });

  test('clips an end that is behind the camera', () => {
    expect(clipSegment(FRONT_POINT, REAR_POINT, buildCamera(), VIEWPORT)).toEqual({
      start: matchPoint(280, 440),
      end: matchPoint(4200, 2400),
    });
  });

  test('hides a segment that is entirely nearer than the near plane', () => {
    expect(clipSegment(REAR_POINT, [0, 0, -0.005], buildCamera(), VIEWPORT)).toBeUndefined();
  });
});
