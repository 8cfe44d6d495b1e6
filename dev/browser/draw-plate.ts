import { PLATE_SIZE_M, WELD_END, WELD_START } from '@/dev/fakes/ar/scene';
import { createRandom } from '@/dev/sample-data/random';

import { shadeSurface } from './shade-surface';
import { createWeldSurface, type SurfacePoint } from './weld-surface';

export const PLATE_PX_PER_M = 1500;
export const PLATE_SIZE_PX = {
  width: Math.round(PLATE_SIZE_M.x * PLATE_PX_PER_M),
  height: Math.round(PLATE_SIZE_M.z * PLATE_PX_PER_M),
};

// The weld surface has its own unit, in which a bead is about 200 wide.
const UNITS_PER_M = 7200;
const BEAD_HALF_WIDTH = 85;
/** Beyond this distance from the weld's centre line the plate has no heat tint. */
const TINT_RADIUS = 260;
const BARE_PLATE_OFFSET = 10_000;

/** Draws the simulated camera's plate from above. The bead ends at `WELD_START` and `WELD_END`. */
export function drawPlate(): ImageData {
  const getWeldPoint = createWeldSurface(4, BEAD_HALF_WIDTH);
  const unitsPerPx = UNITS_PER_M / PLATE_PX_PER_M;
  const [deltaX, deltaZ] = [WELD_END.x - WELD_START.x, WELD_END.z - WELD_START.z];
  const lengthM = Math.hypot(deltaX, deltaZ);
  const straightHalfLength = (lengthM / 2) * UNITS_PER_M - BEAD_HALF_WIDTH;

  function getPlatePoint(x: number, y: number): SurfacePoint {
    const along = ((x * deltaX + y * deltaZ) / lengthM) * unitsPerPx;
    const across = ((y * deltaX - x * deltaZ) / lengthM) * unitsPerPx;
    // Measuring from the straight part of the centre line rounds both ends of the bead.
    const distance = Math.hypot(Math.max(0, Math.abs(along) - straightHalfLength), across);
    const point =
      distance < TINT_RADIUS
        ? getWeldPoint(along, across < 0 ? -distance : distance)
        : getWeldPoint(along, across + BARE_PLATE_OFFSET);
    return { ...point, height: point.height / unitsPerPx };
  }

  return shadeSurface(getPlatePoint, PLATE_SIZE_PX, createRandom(0));
}
