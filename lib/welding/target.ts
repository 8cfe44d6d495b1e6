import { z } from 'zod/v3';

import { compareToRange, type Band } from '@/lib/units/range';

import { createQuantitySchema } from './readings';

export const targetSchema = z.object({
  targetMin: createQuantitySchema('heatInput').optional(),
  targetMax: createQuantitySchema('heatInput').optional(),
});

/** Inclusive heat input limits in kJ/mm. With neither limit there is no target. */
export type Target = z.infer<typeof targetSchema>;

/** A larger limit is more often a value in kJ/cm or kJ/in than a real one. */
export const PLAUSIBLE_LIMIT_MAX_KJ_MM = 10;

export function hasTarget({ targetMin, targetMax }: Target): boolean {
  return targetMin !== undefined || targetMax !== undefined;
}

/** Returns the verdict for an unrounded heat input, or `undefined` without a target. */
export function getTargetBand(heatInputKjMm: number, target: Target): Band | undefined {
  if (!hasTarget(target)) return undefined;
  return compareToRange(heatInputKjMm, { min: target.targetMin, max: target.targetMax });
}
