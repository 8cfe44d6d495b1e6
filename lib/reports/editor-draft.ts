import { z } from 'zod/v3';

import type { ReportContent } from './report-content';
import { idSchema, passSchema, photoSchema, type Report, type ReportFields } from './schemas';

const draftFieldsSchema = z.object({
  title: z.string(),
  weldDate: z.string(),
  description: z.string(),
  reference: z.string(),
  initials: z.string(),
});

/** The form's values as typed, valid or not. */
export type DraftFields = z.infer<typeof draftFieldsSchema>;

export const editorDraftSchema = z.object({
  reportId: idSchema,
  /** The revision that the editor opened; 0 for a new report. */
  baseRevision: z.number().int().nonnegative(),
  /** The passes of `baseRevision`. They tell a pass removed in the editor from one added since. */
  basePassIds: z.array(idSchema),
  fields: draftFieldsSchema,
  passes: z.array(passSchema),
  photos: z.array(photoSchema.extend({ caption: z.string().optional() })),
});

export type EditorDraft = z.infer<typeof editorDraftSchema>;

export function createNewDraft(reportId: string, weldDate: string): EditorDraft {
  return {
    reportId,
    baseRevision: 0,
    basePassIds: [],
    fields: { title: '', weldDate, description: '', reference: '', initials: '' },
    passes: [],
    photos: [],
  };
}

export function createDraftFromReport(report: Report): EditorDraft {
  const { title, weldDate, description, reference = '', initials = '', passes, photos } = report;
  return {
    reportId: report.id,
    baseRevision: report.revision,
    basePassIds: passes.map((pass) => pass.id),
    fields: { title, weldDate, description, reference, initials },
    passes,
    photos,
  };
}

function toReportFields(fields: DraftFields): ReportFields {
  return {
    title: fields.title.trim(),
    weldDate: fields.weldDate,
    description: fields.description.trim(),
    reference: fields.reference.trim() || undefined,
    initials: fields.initials.trim() || undefined,
  };
}

/** Returns the draft's content, followed by the passes that `latest` gained since it was opened. */
export function mergeDraft(draft: EditorDraft, latest: Report | undefined): ReportContent {
  const knownPassIds = new Set([...draft.basePassIds, ...draft.passes.map((pass) => pass.id)]);
  const appendedPasses = latest?.passes.filter((pass) => !knownPassIds.has(pass.id)) ?? [];
  return {
    ...toReportFields(draft.fields),
    passes: [...draft.passes, ...appendedPasses],
    photos: draft.photos.map((photo) => ({
      ...photo,
      caption: photo.caption?.trim() || undefined,
    })),
  };
}

function hasSameItems<Item>(first: Item[], second: Item[]): boolean {
  return (
    first.length === second.length &&
    first.every(
      (item, index) =>
        item === second[index] || JSON.stringify(item) === JSON.stringify(second[index]),
    )
  );
}

/** Runs for every keystroke, so it serializes only the items that are not identical. */
export function hasDraftChanges(draft: EditorDraft, original: EditorDraft): boolean {
  return !(
    hasSameItems(Object.values(draft.fields), Object.values(original.fields)) &&
    hasSameItems(draft.passes, original.passes) &&
    hasSameItems(draft.photos, original.photos)
  );
}
