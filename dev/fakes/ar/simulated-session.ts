import type { Scenario, ScenarioFlag } from '@/dev/fakes/scenario';
import type { ArCameraViewHandle, ArFrame, ArHit, Vector3 } from '@/lib/ar/contract';

import { getCameraMatrices, raycastPlate, type PlatePoint } from './scene';

/** As on a phone, a new anchor is absent from the first frames. */
const ANCHOR_DELAY_FRAME_COUNT = 2;

const TRACKING_REASONS: [ScenarioFlag, string][] = [
  ['arInitializing', 'INITIALIZING'],
  ['arInsufficientLight', 'INSUFFICIENT_LIGHT'],
  ['arExcessiveMotion', 'EXCESSIVE_MOTION'],
  ['arInsufficientFeatures', 'INSUFFICIENT_FEATURES'],
  ['arRelocalizing', 'RELOCALIZING'],
  ['arCameraUnavailable', 'CAMERA_UNAVAILABLE'],
  ['arTrackingLost', 'BAD_STATE'],
];

export interface SimulatedWorld {
  scenario: Scenario;
  /** The point at the centre of the view. Assign to its properties to move the camera. */
  target: PlatePoint;
  getAspectRatio(): number;
}

interface SimulatedSession extends ArCameraViewHandle {
  captureFrame(): ArFrame;
}

export function createSimulatedSession({
  scenario,
  target,
  getAspectRatio,
}: SimulatedWorld): SimulatedSession {
  const anchors = new Map<string, { position: Vector3; frameIndex: number }>();
  let frameIndex = 0;

  const getFailureReason = (): string | undefined =>
    TRACKING_REASONS.find(([flag]) => scenario[flag])?.[1];

  function findHits(normalizedX: number, normalizedY: number): ArHit[] {
    if (getFailureReason() || scenario.arNoSurface) return [];
    return raycastPlate(target, getAspectRatio(), normalizedX, normalizedY);
  }

  return {
    raycast: async (normalizedX, normalizedY) => findHits(normalizedX, normalizedY),
    async addAnchor(anchorId, x, y, z) {
      if (getFailureReason()) throw new Error(`Not tracking: anchorId=${anchorId}`);
      anchors.set(anchorId, { position: [x, y, z], frameIndex });
    },
    async removeAnchor(anchorId) {
      anchors.delete(anchorId);
    },
    captureFrame() {
      frameIndex += 1;
      const failureReason = getFailureReason();
      return {
        ...getCameraMatrices(target, getAspectRatio()),
        timestampMs: performance.now(),
        trackingState: failureReason ? 'limited' : 'tracking',
        trackingReason: failureReason ?? 'NONE',
        centerHits: findHits(0.5, 0.5),
        anchors: [...anchors]
          .filter(([, anchor]) => frameIndex - anchor.frameIndex > ANCHOR_DELAY_FRAME_COUNT)
          .map(([id, { position }]) => ({ id, position, isTracked: !failureReason })),
        hasLidar: false,
        hasTorch: true,
      };
    },
  };
}
