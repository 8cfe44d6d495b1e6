import type { ArAnchor, Vector3 } from './contract';
import { calculateDistanceMm } from './geometry';

/**
 * Returns the positions of `anchorIds` in that order, or `undefined` if any anchor is missing or
 * untracked. Pass the `anchors` of one frame: tracking corrections move the world origin, so
 * positions from different frames are not comparable.
 */
export function getPathPoints(anchors: ArAnchor[], anchorIds: string[]): Vector3[] | undefined {
  const points = anchorIds.flatMap((anchorId) => {
    const anchor = anchors.find(({ id }) => id === anchorId);
    return anchor?.isTracked ? [anchor.position] : [];
  });
  return points.length === anchorIds.length ? points : undefined;
}

export function calculateSegmentLengthsMm(points: Vector3[]): number[] {
  return points.flatMap((point, index) => {
    const nextPoint = points[index + 1];
    return nextPoint ? [calculateDistanceMm(point, nextPoint)] : [];
  });
}

/** Returns the unrounded length, or `undefined` unless there are two or more points, all tracked. */
export function calculatePathLengthMm(
  anchors: ArAnchor[],
  anchorIds: string[],
): number | undefined {
  const points = getPathPoints(anchors, anchorIds);
  if (!points || points.length < 2) {
    return undefined;
  }
  return calculateSegmentLengthsMm(points).reduce((totalMm, lengthMm) => totalMm + lengthMm, 0);
}
