import { z } from 'zod/v3';

import { idSchema, passSchema, type Pass } from '@/lib/reports/schemas';

import { calculatorDraftSchema, type CalculatorDraft } from './draft';
import { clearPerPassValues, createDraftFromPass } from './pass-conversion';

const passEditSchema = z.object({
  reportId: idSchema,
  /** Where Save puts the pass: into the report editor's draft, or into the stored report. */
  destination: z.enum(['editorDraft', 'report']),
  passId: idSchema,
  passNumber: z.number().int().positive(),
  /** Absent for a new pass, which is recorded when it is saved. */
  recordedAt: passSchema.shape.recordedAt.optional(),
  initialDraft: calculatorDraftSchema,
});

/** What the pass editor was opened for. It is constant while the editor is open. */
export type PassEdit = z.infer<typeof passEditSchema>;

/** The value of the key `passEditorDraft`, which is `null` when no pass editor is open. */
export const storedPassEditSchema = z
  .object({ edit: passEditSchema, draft: calculatorDraftSchema })
  .nullable();

export type StoredPassEdit = z.infer<typeof storedPassEditSchema>;

/**
 * Continues from the last of `passes`, or else from the Calculator tab. The timer and the per-pass
 * values stay in the tab only, where they can still be saved.
 */
export function createNewPassDraft(passes: Pass[], tabDraft: CalculatorDraft): CalculatorDraft {
  const lastPass = passes.at(-1);
  return clearPerPassValues(
    lastPass ? createDraftFromPass(lastPass) : { ...tabDraft, timer: null },
  );
}

export function hasPassChanges(draft: CalculatorDraft, { initialDraft }: PassEdit): boolean {
  return JSON.stringify(draft) !== JSON.stringify(initialDraft);
}
