import { roundComputedValue } from '@/lib/units/reading-precision';
import { convertToSi, type Unit } from '@/lib/units/units';

export const PIPE_TURNS = ['full', 'half', 'quarter'] as const;

export type PipeTurn = (typeof PIPE_TURNS)[number];

const TURN_FRACTIONS: Record<PipeTurn, number> = { full: 1, half: 0.5, quarter: 0.25 };

/**
 * Returns the length in mm of a pass around a pipe: π × diameter × fraction of a turn. It is
 * rounded as `lengthUnit` displays it, so that a saved pass can be recomputed from its readings.
 */
export function calculatePipeLengthMm(
  diameterMm: number,
  turn: PipeTurn,
  lengthUnit: Unit,
): number {
  const { value } = roundComputedValue(Math.PI * diameterMm * TURN_FRACTIONS[turn], lengthUnit);
  return convertToSi(value, lengthUnit);
}
