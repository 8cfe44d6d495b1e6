import type { ArFrame, Vector3 } from './contract';
import { transformVector, type Vector4 } from './geometry';

/** Equals the near plane that the native views pass to the projection matrix. */
const NEAR_PLANE_M = 0.01;

export type CameraMatrices = Pick<ArFrame, 'viewMatrix' | 'projectionMatrix'>;

export interface Viewport {
  width: number;
  height: number;
}

/** In the units of `Viewport`, from its top left. It can lie outside the viewport. */
export interface ScreenPoint {
  x: number;
  y: number;
}

/** The result's w component is the depth in front of the camera, in metres. */
function convertToClipSpace(point: Vector3, camera: CameraMatrices): Vector4 {
  const viewPoint = transformVector(camera.viewMatrix, [...point, 1]);
  return transformVector(camera.projectionMatrix, viewPoint);
}

function convertToScreenPoint([x, y, , w]: Vector4, { width, height }: Viewport): ScreenPoint {
  return { x: ((x / w + 1) / 2) * width, y: ((1 - y / w) / 2) * height };
}

/** Moves `endpoint` towards `otherEndpoint` until it is no nearer than the near plane. */
function clipEndpoint(endpoint: Vector4, otherEndpoint: Vector4): Vector4 {
  if (endpoint[3] >= NEAR_PLANE_M) {
    return endpoint;
  }
  const fraction = (NEAR_PLANE_M - endpoint[3]) / (otherEndpoint[3] - endpoint[3]);
  const interpolateAxis = (axis: 0 | 1 | 2): number =>
    endpoint[axis] + (otherEndpoint[axis] - endpoint[axis]) * fraction;
  return [interpolateAxis(0), interpolateAxis(1), interpolateAxis(2), NEAR_PLANE_M];
}

/** Returns `undefined` if `point` is not in front of the camera. */
export function projectPoint(
  point: Vector3,
  camera: CameraMatrices,
  viewport: Viewport,
): ScreenPoint | undefined {
  const clipPoint = convertToClipSpace(point, camera);
  return clipPoint[3] > 0 ? convertToScreenPoint(clipPoint, viewport) : undefined;
}

/**
 * Projects the part of a segment that lies beyond the near plane, because the start of a long weld
 * passes behind the camera. Returns `undefined` if no part does.
 */
export function clipSegment(
  start: Vector3,
  end: Vector3,
  camera: CameraMatrices,
  viewport: Viewport,
): { start: ScreenPoint; end: ScreenPoint } | undefined {
  const clipStart = convertToClipSpace(start, camera);
  const clipEnd = convertToClipSpace(end, camera);
  if (clipStart[3] < NEAR_PLANE_M && clipEnd[3] < NEAR_PLANE_M) {
    return undefined;
  }
  return {
    start: convertToScreenPoint(clipEndpoint(clipStart, clipEnd), viewport),
    end: convertToScreenPoint(clipEndpoint(clipEnd, clipStart), viewport),
  };
}
