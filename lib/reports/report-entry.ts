import { z } from 'zod/v3';

import { countVerdicts, type VerdictCounts } from './pass-statistics';
import { createSearchText } from './report-search';
import type { Report } from './schemas';

/** A report without its passes and photos, plus the summary that lists show. */
export interface ReportEntry extends Omit<Report, 'passes' | 'photos'>, VerdictCounts {
  passCount: number;
  firstPhotoId?: string;
  searchText: string;
}

const DATE_PATTERN = /^\d{4}-(?:0[1-9]|1[0-2])-(?:0[1-9]|[12]\d|3[01])$/;

function hasListProperties(entry: Partial<ReportEntry> | null): boolean {
  return (
    typeof entry?.id === 'string' &&
    typeof entry.title === 'string' &&
    typeof entry.searchText === 'string' &&
    typeof entry.createdAt === 'string' &&
    typeof entry.updatedAt === 'string' &&
    typeof entry.weldDate === 'string' &&
    DATE_PATTERN.test(entry.weldDate) &&
    Number.isInteger(entry.revision) &&
    Number.isInteger(entry.passCount) &&
    Number.isInteger(entry.outsideCount) &&
    Number.isInteger(entry.uncheckedCount) &&
    (entry.firstPhotoId === undefined || typeof entry.firstPhotoId === 'string')
  );
}

/**
 * Checks only what lists use, because a schema for each entry more than doubles the first load's
 * time on an interpreter. Opening a report validates its entry against the full report schema.
 */
export const reportEntriesSchema = z.custom<ReportEntry[]>(
  (value) => Array.isArray(value) && value.every(hasListProperties),
);

export function createReportEntry({ passes, photos, ...header }: Report): ReportEntry {
  return {
    ...header,
    ...countVerdicts(passes),
    passCount: passes.length,
    firstPhotoId: photos[0]?.id,
    searchText: createSearchText(header),
  };
}
