import type { ArFrame, ArHit, Vector3 } from './contract';
import { transformPoint } from './geometry';
import { getHitPosition, selectHit } from './hit-selection';
import { getPathPoints } from './path-length';
import { clipSegment, projectPoint, type ScreenPoint, type Viewport } from './projection';

const RETICLE_VERTEX_COUNT = 40;
/** Radius divided by distance, which keeps the reticle's size on the screen constant. */
const RETICLE_RADIUS_RATIO = 0.05;

/** Paths are SVG path data, and empty if there is nothing to draw. */
interface OverlayShapes {
  points: ScreenPoint[];
  linePath: string;
  /** From the start point to the reticle, until there is an end point. */
  previewPath: string;
  /** A circle that lies in the surface at the centre of the view. */
  reticlePath: string;
}

function formatPolyline(vertices: ScreenPoint[]): string {
  return `M${vertices.map(({ x, y }) => `${x.toFixed(1)} ${y.toFixed(1)}`).join('L')}`;
}

function buildLinePath(points: Vector3[], frame: ArFrame, viewport: Viewport): string {
  return points
    .map((point, index) => {
      const nextPoint = points[index + 1];
      const segment = nextPoint && clipSegment(point, nextPoint, frame, viewport);
      return segment ? formatPolyline([segment.start, segment.end]) : '';
    })
    .join('');
}

function buildReticlePath(hit: ArHit, frame: ArFrame, viewport: Viewport): string {
  const viewPosition = transformPoint(frame.viewMatrix, getHitPosition(hit));
  const radiusM = Math.hypot(...viewPosition) * RETICLE_RADIUS_RATIO;
  const vertices = Array.from({ length: RETICLE_VERTEX_COUNT }, (_, index) => {
    const angle = (2 * Math.PI * index) / RETICLE_VERTEX_COUNT;
    const localPoint: Vector3 = [radiusM * Math.cos(angle), 0, radiusM * Math.sin(angle)];
    return projectPoint(transformPoint(hit.transform, localPoint), frame, viewport);
  });
  return `${formatPolyline(vertices.filter((vertex) => vertex !== undefined))}Z`;
}

export function buildOverlayShapes(
  frame: ArFrame,
  anchorIds: string[],
  viewport: Viewport,
): OverlayShapes {
  const points = getPathPoints(frame.anchors, anchorIds) ?? [];
  const hit = selectHit(frame.centerHits, frame.viewMatrix);
  const previewPoints = hit && points.length === 1 ? [...points, getHitPosition(hit)] : [];
  return {
    points: points.flatMap((point) => projectPoint(point, frame, viewport) ?? []),
    linePath: buildLinePath(points, frame, viewport),
    previewPath: buildLinePath(previewPoints, frame, viewport),
    reticlePath: hit ? buildReticlePath(hit, frame, viewport) : '',
  };
}
