import type { TFunction } from 'i18next';

import type { Formatter } from '@/lib/i18n/formatter';
import { getLocalToday } from '@/lib/i18n/local-date';

import type { ReportEntry } from './report-entry';

/** Returns "Today" for the local today, and otherwise the date in `style`. */
export function formatWeldDate(
  weldDate: string,
  style: 'dayMonth' | 'short',
  t: TFunction,
  formatter: Formatter,
): string {
  return weldDate === getLocalToday() ? t('common.today') : formatter.formatDate(weldDate, style);
}

export type ReportCounts = Pick<ReportEntry, 'passCount' | 'outsideCount' | 'uncheckedCount'>;

/** Returns `undefined` if no pass is outside its target but not every pass was checked. */
export function formatReportVerdict(counts: ReportCounts, t: TFunction): string | undefined {
  if (counts.outsideCount > 0) return t('reports.outsideCount', { count: counts.outsideCount });
  return counts.passCount > 0 && counts.uncheckedCount === 0 ? t('reports.allWithin') : undefined;
}
