import { z } from 'zod/v3';

import {
  calculateArcEnergyKjMm,
  calculateHeatInputKjMm,
  getAppliedK,
  HEAT_INPUT_BASES,
  type HeatInputBasis,
} from './heat-input';
import { isStandardK, PROCESSES, type Process } from './processes';
import { createQuantitySchema, readingsSchema, type Readings } from './readings';
import { targetSchema, type Target } from './target';

export const calculationSchema = targetSchema.extend({
  process: z.enum(PROCESSES),
  readings: readingsSchema,
  heatInputBasis: z.enum(HEAT_INPUT_BASES),
  /** The applied factor: always 1 under `withoutK`. */
  k: createQuantitySchema('k'),
  arcEnergyKjMm: z.number().positive(),
  heatInputKjMm: z.number().positive(),
});

/** A complete, valid calculation with everything needed to repeat it. It is also a `Target`. */
export type Calculation = z.infer<typeof calculationSchema>;

interface CalculationInputs extends Target {
  process: Process;
  readings: Readings;
  heatInputBasis: HeatInputBasis;
  k: number;
}

export function createCalculation(inputs: CalculationInputs): Calculation {
  const k = getAppliedK(inputs.k, inputs.heatInputBasis);
  return {
    ...inputs,
    k,
    arcEnergyKjMm: calculateArcEnergyKjMm(inputs.readings),
    heatInputKjMm: calculateHeatInputKjMm(inputs.readings, k),
  };
}

export function hasNonStandardK({ process, k, heatInputBasis }: Calculation): boolean {
  return heatInputBasis === 'withK' && !isStandardK(process, k);
}
