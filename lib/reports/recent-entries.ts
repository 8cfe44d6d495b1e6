import type { ReportEntry } from './report-entry';
import { sortByLastUse } from './report-list';

/** Returns the `maxCount` most recently saved entries, in one pass and without sorting them all. */
export function selectRecentEntries(
  entries: readonly ReportEntry[],
  maxCount: number,
): ReportEntry[] {
  let recentEntries: ReportEntry[] = [];
  let threshold = '';
  for (const entry of entries) {
    if (entry.updatedAt <= threshold) continue;
    recentEntries = sortByLastUse([...recentEntries, entry]).slice(0, maxCount);
    threshold = recentEntries[maxCount - 1]?.updatedAt ?? '';
  }
  return recentEntries;
}
