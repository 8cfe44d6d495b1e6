import { z } from 'zod/v3';

import { LAYERS } from '@/lib/reports/schemas';
import { numberEntrySchema } from '@/lib/units/number-entry';
import { arcTimerSchema } from '@/lib/welding/arc-timer';
import { HEAT_INPUT_BASES, type HeatInputBasis } from '@/lib/welding/heat-input';
import { PROCESSES } from '@/lib/welding/processes';
import { createQuantitySchema, lengthSourceSchema, SPEED_MODES } from '@/lib/welding/readings';
import { targetSchema, type Target } from '@/lib/welding/target';

const basisSchema = z.enum(HEAT_INPUT_BASES);

export const calculatorDraftSchema = z.object({
  process: z.enum(PROCESSES),
  speedMode: z.enum(SPEED_MODES),
  /** The fields of all modes, so that switching the mode loses nothing. */
  entries: z.object({
    currentA: numberEntrySchema,
    voltageV: numberEntrySchema,
    speedMmMin: numberEntrySchema,
    lengthMm: numberEntrySchema,
    timeS: numberEntrySchema,
    energyKj: numberEntrySchema,
  }),
  lengthSource: lengthSourceSchema,
  /** `null` uses the default k of the process. */
  kOverride: createQuantitySchema('k').nullable(),
  heatInputBasis: basisSchema,
  /** Limits only have a meaning together with the basis that they were entered for. */
  targets: z.record(z.enum(PROCESSES), z.object({ limits: targetSchema, basis: basisSchema })),
  timer: arcTimerSchema.nullable(),
  details: z.object({
    layer: z.enum(LAYERS).nullable(),
    interpassTemperatureC: numberEntrySchema,
    note: z.string(),
  }),
});

export type CalculatorDraft = z.infer<typeof calculatorDraftSchema>;

const NO_TARGET: Target = {};

export function createInitialDraft(heatInputBasis: HeatInputBasis): CalculatorDraft {
  return {
    process: 'MAG',
    speedMode: 'speed',
    entries: {
      currentA: 210,
      voltageV: 23,
      speedMmMin: 500,
      lengthMm: null,
      timeS: null,
      energyKj: null,
    },
    lengthSource: 'manual',
    kOverride: null,
    heatInputBasis,
    targets: {},
    timer: null,
    details: { layer: null, interpassTemperatureC: null, note: '' },
  };
}

/** Returns the limits of the selected process. */
export function getDraftTarget(draft: CalculatorDraft): Target {
  return draft.targets[draft.process]?.limits ?? NO_TARGET;
}
