// A plate in the plane y = 0 with a weld across its centre, and a pinhole camera above it.

import type { ArHit } from '@/lib/ar/contract';
import type { CameraMatrices } from '@/lib/ar/projection';

/** A position on the plate, in metres from its centre. +x is right and +z is towards the user. */
export interface PlatePoint {
  x: number;
  z: number;
}

export const PLATE_SIZE_M = { x: 0.5, z: 1.1 };
/** The ends are 300 mm apart: 180² + 240² = 300². */
export const WELD_START: PlatePoint = { x: -0.09, z: 0.12 };
export const WELD_END: PlatePoint = { x: 0.09, z: -0.12 };

const CAMERA_DISTANCE_M = 0.55;
const PITCH_RAD = (60 * Math.PI) / 180;
const [SIN_PITCH, COS_PITCH] = [Math.sin(PITCH_RAD), Math.cos(PITCH_RAD)];
/** 1 / tan(half of the 60° vertical field of view). */
const FOCAL_LENGTH = Math.sqrt(3);
const [NEAR_M, FAR_M] = [0.01, 100];

/** `target` is the point at the centre of the view. `aspectRatio` is width / height. */
export function getCameraMatrices(target: PlatePoint, aspectRatio: number): CameraMatrices {
  return {
    viewMatrix: [
      [1, 0, 0, 0],
      [0, COS_PITCH, SIN_PITCH, 0],
      [0, -SIN_PITCH, COS_PITCH, 0],
      [-target.x, target.z * SIN_PITCH, -target.z * COS_PITCH - CAMERA_DISTANCE_M, 1],
    ].flat(),
    projectionMatrix: [
      [FOCAL_LENGTH / aspectRatio, 0, 0, 0],
      [0, FOCAL_LENGTH, 0, 0],
      [0, 0, (FAR_M + NEAR_M) / (NEAR_M - FAR_M), -1],
      [0, 0, (2 * FAR_M * NEAR_M) / (NEAR_M - FAR_M), 0],
    ].flat(),
  };
}

/** Intersects a view ray with the plate. It uses no matrix, and so cross-checks the projection. */
export function raycastPlate(
  target: PlatePoint,
  aspectRatio: number,
  normalizedX: number,
  normalizedY: number,
): ArHit[] {
  const rightSlope = ((2 * normalizedX - 1) * aspectRatio) / FOCAL_LENGTH;
  const upSlope = (1 - 2 * normalizedY) / FOCAL_LENGTH;
  const depthM = (CAMERA_DISTANCE_M * SIN_PITCH) / (SIN_PITCH - upSlope * COS_PITCH);
  const x = target.x + depthM * rightSlope;
  const z = target.z + CAMERA_DISTANCE_M * COS_PITCH - depthM * (COS_PITCH + upSlope * SIN_PITCH);
  if (Math.abs(x) > PLATE_SIZE_M.x / 2 || Math.abs(z) > PLATE_SIZE_M.z / 2) return [];
  return [{ kind: 'plane', transform: [1, 0, 0, 0, 0, 1, 0, 0, 0, 0, 1, 0, x, 0, z, 1] }];
}
