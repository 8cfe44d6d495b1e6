import type { Matrix4, Vector3 } from './contract';

export type Vector4 = [number, number, number, number];

const MILLIMETRES_PER_METRE = 1000;

export const ORIGIN: Vector3 = [0, 0, 0];

function getElement(matrix: Matrix4, row: number, column: number): number {
  const element = matrix[column * 4 + row];
  if (element === undefined) {
    throw new RangeError(`matrix must have 16 elements, received ${matrix.length}`);
  }
  return element;
}

/** Returns `matrix` × `vector`. */
export function transformVector(matrix: Matrix4, [x, y, z, w]: Vector4): Vector4 {
  const multiplyRow = (row: number): number =>
    getElement(matrix, row, 0) * x +
    getElement(matrix, row, 1) * y +
    getElement(matrix, row, 2) * z +
    getElement(matrix, row, 3) * w;
  return [multiplyRow(0), multiplyRow(1), multiplyRow(2), multiplyRow(3)];
}

/** Requires an affine `transform`, such as a view matrix or the pose of a hit. */
export function transformPoint(transform: Matrix4, point: Vector3): Vector3 {
  const [x, y, z] = transformVector(transform, [...point, 1]);
  return [x, y, z];
}

export function calculateDistanceMm(start: Vector3, end: Vector3): number {
  const distanceM = Math.hypot(end[0] - start[0], end[1] - start[1], end[2] - start[2]);
  return distanceM * MILLIMETRES_PER_METRE;
}
