import { getGuidanceCode } from '@/lib/ar/guidance';
import { buildHit } from '@/tests/support/ar-builders';

const TRACKING_FRAME = { trackingState: 'tracking', trackingReason: 'NONE', centerHits: [] };

test('is initializing before the first frame', () => {
  expect(getGuidanceCode(undefined)).toBe('initializing');
});

test('is searching while the centre ray hits nothing', () => {
  expect(getGuidanceCode(TRACKING_FRAME)).toBe('searching');
});

test('is ready when the centre ray hits a surface', () => {
  const frame = { ...TRACKING_FRAME, centerHits: [buildHit('plane', [0, 0, -1])] };

  expect(getGuidanceCode(frame)).toBe('ready');
});

test.each([
  ['unavailable', 'INITIALIZING', 'initializing'],
  ['limited', 'NONE', 'initializing'],
  ['limited', 'RELOCALIZING', 'relocalizing'],
  ['limited', 'EXCESSIVE_MOTION', 'excessiveMotion'],
  ['limited', 'INSUFFICIENT_LIGHT', 'insufficientLight'],
  ['limited', 'INSUFFICIENT_FEATURES', 'insufficientFeatures'],
  ['limited', 'CAMERA_UNAVAILABLE', 'cameraUnavailable'],
  ['limited', 'BAD_STATE', 'trackingLost'],
  ['limited', 'UNRECOGNIZED_REASON', 'trackingLost'],
])('maps %s tracking with reason %s to %s', (trackingState, trackingReason, expectedCode) => {
  expect(getGuidanceCode({ trackingState, trackingReason, centerHits: [] })).toBe(expectedCode);
});
