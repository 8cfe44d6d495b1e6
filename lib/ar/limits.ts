import type { Vector3 } from './contract';
import { calculateSegmentLengthsMm } from './path-length';

const MAX_POINT_COUNT = 24;
const MIN_POINT_SPACING_MM = 50;

// Both thresholds are estimates; docs/ar.md gives their basis.
const TAPE_THRESHOLD_MM = 300;
const LIDAR_TAPE_THRESHOLD_MM = 100;

export function canAddPoint(pointCount: number): boolean {
  return pointCount < MAX_POINT_COUNT;
}

// The comparisons below use whole millimetres, so that a displayed 300 mm is not treated as less.

/** Position noise lengthens a path more as its points get closer. */
export function hasShortSegment(points: Vector3[]): boolean {
  return calculateSegmentLengthsMm(points).some(
    (lengthMm) => Math.round(lengthMm) < MIN_POINT_SPACING_MM,
  );
}

export function shouldAdviseTape(lengthMm: number, hasLidar: boolean): boolean {
  return Math.round(lengthMm) < (hasLidar ? LIDAR_TAPE_THRESHOLD_MM : TAPE_THRESHOLD_MM);
}
