import type { Scenario } from '@/dev/fakes/scenario';
import type { ArCamera } from '@/lib/services';

import type { PlatePoint } from './scene';
import { SimulatedCameraView, type CameraDisplay } from './simulated-camera-view';
import type { SimulatedWorld } from './simulated-session';

const DEFAULT_ASPECT_RATIO = 390 / 844;
const PROMPT_POLL_INTERVAL_MS = 100;

export interface SimulatedCamera extends ArCamera {
  /** Moves the camera so that `point` is at the centre of the view. */
  aimAt(point: PlatePoint): void;
}

/** Needs neither a DOM nor React Native. */
export function createSimulatedCamera(
  scenario: Scenario,
  display?: CameraDisplay,
): SimulatedCamera {
  const world: SimulatedWorld = {
    scenario,
    target: { x: 0.015, z: 0.06 },
    getAspectRatio: display?.getAspectRatio ?? (() => DEFAULT_ASPECT_RATIO),
  };

  return {
    View: (props) => <SimulatedCameraView {...props} world={world} display={display} />,
    aimAt: (point) => void Object.assign(world.target, point),
    isNoticeRequired: () => scenario.arNotice === true,
    async getAvailability() {
      if (scenario.arUnsupported) return 'unsupported';
      if (scenario.arAvailabilityUnknown) return 'unknown';
      return scenario.arInstallRequired ? 'installRequired' : 'ready';
    },
    async requestInstall() {
      if (scenario.arInstallFailure) return 'FAILED';
      scenario.arInstallRequired = false;
      return 'INSTALLED';
    },
    hasPermission: async () => !scenario.cameraDenied && !scenario.arPermissionPending,
    async requestPermission() {
      while (scenario.arPermissionPending) {
        await new Promise((resolve) => setTimeout(resolve, PROMPT_POLL_INTERVAL_MS));
      }
      return !scenario.cameraDenied;
    },
  };
}
