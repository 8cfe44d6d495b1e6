import { z } from 'zod/v3';

import { LANGUAGES } from '@/lib/i18n/languages';
import { HEAT_INPUT_UNITS, LENGTH_UNITS, SPEED_UNITS, UNIT_SETS } from '@/lib/units/units';
import { HEAT_INPUT_BASES } from '@/lib/welding/heat-input';
import { PROCESS_DEFINITIONS, PROCESSES, type Process } from '@/lib/welding/processes';
import { createQuantitySchema } from '@/lib/welding/readings';

export const preferencesSchema = z.object({
  language: z.enum(['system', ...LANGUAGES]),
  lengthUnit: z.enum(LENGTH_UNITS),
  speedUnit: z.enum(SPEED_UNITS),
  heatInputUnit: z.enum(HEAT_INPUT_UNITS),
  /** Applies to results only, never to limits, k or readings. */
  decimals: z.number().int().min(1).max(3),
  heatInputBasis: z.enum(HEAT_INPUT_BASES),
  /** Until the user has chosen a basis, no target can be set. */
  hasChosenBasis: z.boolean(),
  lastBackupAt: z.string().datetime().optional(),
  hasAcceptedArNotice: z.boolean(),
});

export type Preferences = z.infer<typeof preferencesSchema>;

export const INITIAL_PREFERENCES: Preferences = {
  language: 'system',
  ...UNIT_SETS.mm,
  decimals: 2,
  heatInputBasis: 'withK',
  hasChosenBasis: false,
  hasAcceptedArNotice: false,
};

export const processDefaultsSchema = z.record(z.enum(PROCESSES), createQuantitySchema('k'));

/** The user's default k by process. A process without an entry uses its standard value. */
export type ProcessDefaults = z.infer<typeof processDefaultsSchema>;

export function getDefaultK(defaults: ProcessDefaults, process: Process): number {
  return defaults[process] ?? PROCESS_DEFINITIONS[process].standardK;
}
