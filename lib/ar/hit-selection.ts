import type { ArHit, Matrix4, Vector3 } from './contract';
import { calculateDistanceMm, ORIGIN, transformPoint } from './geometry';

const PLANE_PREFERENCE_MM = 20;

export function getHitPosition(hit: ArHit): Vector3 {
  return transformPoint(hit.transform, ORIGIN);
}

/**
 * Selects the nearest `plane` hit, which is the most stable kind, unless another hit is more than
 * `PLANE_PREFERENCE_MM` nearer. The plane is then probably the bench under the workpiece: 50 mm
 * below a workpiece that is 500 mm away, it would inflate the length by 10 %.
 */
export function selectHit(hits: ArHit[], viewMatrix: Matrix4): ArHit | undefined {
  const calculateRankMm = (hit: ArHit): number => {
    const distanceMm = calculateDistanceMm(ORIGIN, transformPoint(viewMatrix, getHitPosition(hit)));
    return hit.kind === 'plane' ? distanceMm - PLANE_PREFERENCE_MM : distanceMm;
  };
  return [...hits].sort((first, second) => calculateRankMm(first) - calculateRankMm(second))[0];
}
