import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip } from '@/components/ui/chip';
import { formatReportVerdict, type ReportCounts } from '@/lib/reports/report-text';

/** The verdict of a whole report, if it has one. */
export function VerdictChip({ counts }: { counts: ReportCounts }): ReactElement | null {
  const { t } = useTranslation();
  const label = formatReportVerdict(counts, t);
  if (!label) return null;
  // The count includes passes below target, so the upward arrow of the tone would mislead.
  return counts.outsideCount > 0 ? (
    <Chip tone="above" icon="alert-circle" label={label} />
  ) : (
    <Chip tone="within" label={label} />
  );
}
