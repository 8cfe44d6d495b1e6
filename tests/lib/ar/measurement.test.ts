import { getAdvice, getDisplayedLengthMm, getInstruction } from '@/lib/ar/measurement';
import { buildAnchors, buildFrame } from '@/tests/support/ar-builders';

/** Returns a measurement whose points lie on a straight line at `offsetsMm`. */
function buildMeasurement(offsetsMm, frameOverrides = {}, problem = undefined) {
  const anchors = buildAnchors(offsetsMm.map((offsetMm) => [offsetMm / 1000, 0, -1]));
  return {
    frame: buildFrame({ anchors, ...frameOverrides }),
    anchorIds: anchors.map(({ id }) => id),
    problem,
  };
}

describe('getDisplayedLengthMm', () => {
  test.each([
    [312.4, 'mm', 312],
    [312.5, 'mm', 313],
    [300, 'in', 11.8 * 25.4],
  ])('rounds %f mm, displayed in %s, to %f mm', (lengthMm, unit, expectedMm) => {
    expect(getDisplayedLengthMm(buildMeasurement([0, lengthMm]), unit)).toBe(expectedMm);
  });

  test.each([
    ['two points coincide', buildMeasurement([0, 0.2])],
    ['tracking is limited', buildMeasurement([0, 300], { trackingState: 'limited' })],
    ['the frame is stale', { ...buildMeasurement([0, 300]), frame: undefined }],
  ])('is undefined if %s', (_cause, measurement) => {
    expect(getDisplayedLengthMm(measurement, 'mm')).toBeUndefined();
  });
});

test.each([
  ['initializing', { frame: undefined, anchorIds: [] }],
  ['searching', buildMeasurement([], { centerHits: [] })],
  ['addStart', buildMeasurement([])],
  ['addEnd', buildMeasurement([0], { centerHits: [] })],
  ['addCurve', buildMeasurement([0, 300])],
  ['pointLimit', buildMeasurement(Array.from({ length: 24 }, (_, index) => index * 60))],
  ['missed', buildMeasurement([0], {}, 'missed')],
  ['trackingLost', buildMeasurement([0, 300], { anchors: [] })],
  [
    'excessiveMotion',
    buildMeasurement(
      [],
      { trackingState: 'limited', trackingReason: 'EXCESSIVE_MOTION' },
      'missed',
    ),
  ],
])('getInstruction returns %s', (expectedInstruction, measurement) => {
  expect(getInstruction(measurement)).toBe(expectedInstruction);
});

test.each([
  [[0, 300], false, 'estimate'],
  [[0, 200], false, 'shortWeld'],
  [[0, 200], true, 'estimate'],
  [[0, 20, 400], false, 'closePoints'],
])(
  'getAdvice for points at %j mm with hasLidar=%s is %s',
  (offsetsMm, hasLidar, expectedAdvice) => {
    expect(getAdvice(buildMeasurement(offsetsMm, { hasLidar }))).toBe(expectedAdvice);
  },
);
