import type { ArFrame } from './contract';

export type GuidanceCode =
  | 'initializing'
  | 'searching'
  | 'ready'
  | 'relocalizing'
  | 'excessiveMotion'
  | 'insufficientLight'
  | 'insufficientFeatures'
  | 'cameraUnavailable'
  | 'trackingLost';

/** `frame` is `undefined` until the camera delivers its first one. */
export function getGuidanceCode(frame: ArFrame | undefined): GuidanceCode {
  if (!frame) {
    return 'initializing';
  }
  if (frame.trackingState === 'tracking') {
    return frame.centerHits.length > 0 ? 'ready' : 'searching';
  }
  switch (frame.trackingReason) {
    // ARCore reports `NONE` while it initializes.
    case 'NONE':
    case 'INITIALIZING':
      return 'initializing';
    case 'RELOCALIZING':
      return 'relocalizing';
    case 'EXCESSIVE_MOTION':
      return 'excessiveMotion';
    case 'INSUFFICIENT_LIGHT':
      return 'insufficientLight';
    case 'INSUFFICIENT_FEATURES':
      return 'insufficientFeatures';
    case 'CAMERA_UNAVAILABLE':
      return 'cameraUnavailable';
    default:
      return 'trackingLost';
  }
}
