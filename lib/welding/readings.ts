import { z } from 'zod/v3';

import { isWithinRange } from '@/lib/units/range';
import type { Quantity } from '@/lib/units/units';

import { INPUT_RANGES, type Parameter } from './parameters';

export const SPEED_MODES = ['speed', 'lengthTime', 'energy'] as const;

export type SpeedMode = (typeof SPEED_MODES)[number];

/** The inputs of each mode, in display order. */
export const MODE_PARAMETERS: Record<SpeedMode, Parameter[]> = {
  speed: ['currentA', 'voltageV', 'speedMmMin'],
  lengthTime: ['currentA', 'voltageV', 'lengthMm', 'timeS'],
  energy: ['energyKj', 'lengthMm'],
};

/** Returns the schema of an SI value within the input range of `quantity`. */
export function createQuantitySchema(quantity: Quantity): z.ZodType<number> {
  return z.number().refine((value) => isWithinRange(value, INPUT_RANGES[quantity]));
}

export const lengthSourceSchema = z.enum(['manual', 'ar']);

export type LengthSource = z.infer<typeof lengthSourceSchema>;

const electricalShape = {
  currentA: createQuantitySchema('current'),
  voltageV: createQuantitySchema('voltage'),
};

const lengthShape = { lengthMm: createQuantitySchema('length'), lengthSource: lengthSourceSchema };

export const readingsSchema = z.discriminatedUnion('speedMode', [
  z.object({
    speedMode: z.literal('speed'),
    ...electricalShape,
    speedMmMin: createQuantitySchema('speed'),
  }),
  z.object({
    speedMode: z.literal('lengthTime'),
    ...electricalShape,
    ...lengthShape,
    timeS: createQuantitySchema('time'),
  }),
  z.object({
    speedMode: z.literal('energy'),
    ...lengthShape,
    energyKj: createQuantitySchema('energy'),
  }),
]);

/** The raw inputs of one pass. Each mode holds only its own. */
export type Readings = z.infer<typeof readingsSchema>;

/** Returns the value of `parameter`, or `undefined` if the mode of `readings` does not have it. */
export function getReading(
  readings: Readings & Partial<Record<Parameter, number>>,
  parameter: Parameter,
): number | undefined {
  return readings[parameter];
}

export function hasArLength(readings: Readings): boolean {
  return readings.speedMode !== 'speed' && readings.lengthSource === 'ar';
}
