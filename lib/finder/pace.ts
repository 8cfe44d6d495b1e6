import { roundToDecimals } from '@/lib/units/rounding';
import { convertToSi, type Unit } from '@/lib/units/units';
import { SECONDS_PER_MINUTE } from '@/lib/welding/heat-input';

import { getInwardRounding, type TargetRow } from './finder-target';

/** Returns the length in mm that the pace is given for: 6 in, or 100 mm. */
export function getPaceLengthMm(lengthUnit: Unit): number {
  return lengthUnit === 'in' ? convertToSi(6, 'in') : 100;
}

/** Returns the time to weld `lengthMm`, to 0.1 s. At a `limit`, following it stays on target. */
export function calculatePaceS(
  lengthMm: number,
  speedMmMin: number,
  limit: TargetRow['limit'],
): number {
  return roundToDecimals((lengthMm / speedMmMin) * SECONDS_PER_MINUTE, 1, getInwardRounding(limit));
}
