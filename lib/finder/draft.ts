import { z } from 'zod/v3';

import { numberEntrySchema } from '@/lib/units/number-entry';
import { HEAT_INPUT_BASES, type HeatInputBasis } from '@/lib/welding/heat-input';
import type { ArcParameter } from '@/lib/welding/parameters';
import { PROCESSES } from '@/lib/welding/processes';
import { createQuantitySchema } from '@/lib/welding/readings';

const ARC_PARAMETERS = ['currentA', 'voltageV', 'speedMmMin'] as const satisfies ArcParameter[];

export const TARGET_MODES = ['single', 'range'] as const;

export const ROW_COUNT = 5;

export const finderDraftSchema = z.object({
  process: z.enum(PROCESSES),
  /** The parameter to solve for. Its entry is ignored. */
  unknown: z.enum(ARC_PARAMETERS),
  entries: z.object({
    currentA: numberEntrySchema,
    voltageV: numberEntrySchema,
    speedMmMin: numberEntrySchema,
  }),
  targetMode: z.enum(TARGET_MODES),
  /** The fields of both modes, so that switching the mode loses nothing. */
  targetEntries: z.object({
    single: numberEntrySchema,
    min: numberEntrySchema,
    max: numberEntrySchema,
  }),
  /** `null` selects the default row of the target. */
  selectedRowIndex: z.number().int().min(0).lt(ROW_COUNT).nullable(),
  /** `null` uses the default k of the process. */
  kOverride: createQuantitySchema('k').nullable(),
  heatInputBasis: z.enum(HEAT_INPUT_BASES),
  /** The wire or electrode diameter of each process for which one was chosen. */
  diametersMm: z.record(z.enum(PROCESSES), z.number()),
});

export type FinderDraft = z.infer<typeof finderDraftSchema>;

export function createInitialFinderDraft(heatInputBasis: HeatInputBasis): FinderDraft {
  return {
    process: 'MAG',
    unknown: 'speedMmMin',
    entries: { currentA: 220, voltageV: 25, speedMmMin: null },
    targetMode: 'single',
    targetEntries: { single: 1, min: null, max: null },
    selectedRowIndex: null,
    kOverride: null,
    heatInputBasis,
    diametersMm: {},
  };
}

/** The two parameters that are entered when solving for each unknown, in display order. */
export const KNOWN_PARAMETERS: Record<ArcParameter, [ArcParameter, ArcParameter]> = {
  currentA: ['voltageV', 'speedMmMin'],
  voltageV: ['currentA', 'speedMmMin'],
  speedMmMin: ['currentA', 'voltageV'],
};
