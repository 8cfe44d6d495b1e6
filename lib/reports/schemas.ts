import { z } from 'zod/v3';

import { calculationSchema } from '@/lib/welding/calculation';
import { createQuantitySchema } from '@/lib/welding/readings';

export const MAX_REPORT_COUNT = 10_000;
export const MAX_PASS_COUNT = 200;
export const MAX_PHOTO_COUNT = 30;

export const TEXT_LIMITS = {
  title: 80,
  description: 2000,
  reference: 60,
  initials: 10,
  note: 500,
  caption: 140,
} as const;

export const LAYERS = ['root', 'fill', 'cap'] as const;

export type Layer = (typeof LAYERS)[number];

/** Ids become file names and storage keys, so nothing but a UUID is accepted. */
export const idSchema = z.string().uuid();

const timestampSchema = z.string().datetime();

const passDetailsSchema = z.object({
  layer: z.enum(LAYERS).optional(),
  interpassTemperatureC: createQuantitySchema('temperature').optional(),
  note: z.string().max(TEXT_LIMITS.note).optional(),
});

/** What the user adds to a calculation when saving it. */
export type PassDetails = z.infer<typeof passDetailsSchema>;

export const passSchema = calculationSchema.extend({
  ...passDetailsSchema.shape,
  id: idSchema,
  recordedAt: timestampSchema,
});

/** A pass's number is its index in `Report.passes` plus one. */
export type Pass = z.infer<typeof passSchema>;

export const photoSchema = z.object({
  id: idSchema,
  caption: z.string().max(TEXT_LIMITS.caption).optional(),
  width: z.number().int().positive(),
  height: z.number().int().positive(),
  takenAt: timestampSchema,
});

export type Photo = z.infer<typeof photoSchema>;

export const reportFieldsSchema = z.object({
  title: z.string().min(1).max(TEXT_LIMITS.title),
  /** A local calendar date, `YYYY-MM-DD`. */
  weldDate: z.string().date(),
  description: z.string().max(TEXT_LIMITS.description),
  reference: z.string().max(TEXT_LIMITS.reference).optional(),
  initials: z.string().max(TEXT_LIMITS.initials).optional(),
});

export type ReportFields = z.infer<typeof reportFieldsSchema>;

export const reportSchema = reportFieldsSchema.extend({
  id: idSchema,
  /** Starts at 1 and increases with every save. */
  revision: z.number().int().positive(),
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
  /** Present on a copy that a restore made because the stored report differed from the backup. */
  restoredFrom: z.object({ id: idSchema, updatedAt: timestampSchema }).optional(),
  passes: z.array(passSchema).max(MAX_PASS_COUNT),
  photos: z.array(photoSchema).max(MAX_PHOTO_COUNT),
});

export type Report = z.infer<typeof reportSchema>;
