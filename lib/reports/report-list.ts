import type { ReportEntry } from './report-entry';

/** A FlashList item: `type` suits `getItemType`, and `key` suits `keyExtractor`. */
export type ReportListRow =
  | { type: 'month'; key: string; /** The month's first day, `YYYY-MM-DD`. */ date: string }
  | { type: 'report'; key: string; entry: ReportEntry };

/** Orders by welding date, then by creation time, newest first. ISO strings sort as text. */
export function compareByWeldDate(first: ReportEntry, second: ReportEntry): number {
  if (first.weldDate !== second.weldDate) return first.weldDate < second.weldDate ? 1 : -1;
  if (first.createdAt !== second.createdAt) return first.createdAt < second.createdAt ? 1 : -1;
  return first.id < second.id ? 1 : -1;
}

/** Returns a copy of `entries` with the most recently saved report first. */
export function sortByLastUse(entries: readonly ReportEntry[]): ReportEntry[] {
  return [...entries].sort((first, second) => {
    if (first.updatedAt === second.updatedAt) return 0;
    return first.updatedAt < second.updatedAt ? 1 : -1;
  });
}

/** Inserts a header row before each month. Requires `entries` in `compareByWeldDate` order. */
export function groupByMonth(entries: readonly ReportEntry[]): ReportListRow[] {
  const rows: ReportListRow[] = [];
  let monthStart: string | undefined;
  for (const entry of entries) {
    if (monthStart === undefined || entry.weldDate < monthStart) {
      monthStart = `${entry.weldDate.slice(0, 'YYYY-MM'.length)}-01`;
      rows.push({ type: 'month', key: monthStart, date: monthStart });
    }
    rows.push({ type: 'report', key: entry.id, entry });
  }
  return rows;
}
