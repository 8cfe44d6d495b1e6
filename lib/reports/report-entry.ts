import { z } from 'zod/v3';

import { countVerdicts } from './pass-statistics';
import { createSearchText } from './report-search';
import { idSchema, reportSchema, type Report } from './schemas';

const countSchema = z.number().int().nonnegative();

/** `z.string().datetime()` compiles its pattern on every call, which slows the list's first load. */
const timestampSchema = z.string().regex(z.datetimeRegex({}));

export const reportEntrySchema = reportSchema.omit({ passes: true, photos: true }).extend({
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
  passCount: countSchema,
  outsideCount: countSchema,
  uncheckedCount: countSchema,
  firstPhotoId: idSchema.optional(),
  searchText: z.string(),
});

/** A report without its passes and photos, plus the summary that lists show. */
export type ReportEntry = z.infer<typeof reportEntrySchema>;

export function createReportEntry({ passes, photos, ...header }: Report): ReportEntry {
  return {
    ...header,
    ...countVerdicts(passes),
    passCount: passes.length,
    firstPhotoId: photos[0]?.id,
    searchText: createSearchText(header),
  };
}
