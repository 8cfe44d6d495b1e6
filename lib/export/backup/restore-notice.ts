import type { TFunction } from 'i18next';

import { MAX_REPORT_COUNT } from '@/lib/reports/schemas';

import type { RestoreResult, RestoreSummary } from './restore-reports';
import {
  omitZeroCounts,
  type IoFailure,
  type TransferCount,
  type TransferNotice,
} from './transfer-notice';

function listCounts(summary: RestoreSummary, t: TFunction): TransferCount[] {
  const problemCounts = [
    {
      label: t('transfer.unreadable'),
      hint: t('restore.hints.unreadable'),
      count: summary.unreadableCount,
    },
    {
      label: t('restore.counts.oversized'),
      hint: t('restore.hints.oversized'),
      count: summary.oversizedCount,
    },
    {
      label: t('restore.counts.newerVersion'),
      hint: t('restore.hints.newerVersion'),
      count: summary.newerVersionCount,
    },
    {
      label: t('transfer.missingPhotos'),
      hint: t('restore.hints.missingPhotos'),
      count: summary.missingPhotoCount,
    },
  ];
  return omitZeroCounts([
    { label: t('restore.counts.restored'), count: summary.restoredCount },
    {
      label: t('restore.counts.copied'),
      hint: t('restore.hints.copied'),
      count: summary.copiedCount,
    },
    { label: t('restore.counts.alreadyPresent'), count: summary.alreadyPresentCount },
    ...problemCounts.map((count) => ({ ...count, isProblem: true })),
  ]);
}

export function describeRestore(outcome: RestoreResult | IoFailure, t: TFunction): TransferNotice {
  const summary = 'summary' in outcome ? outcome.summary : undefined;
  const counts = summary ? listCounts(summary, t) : [];
  const warning = summary?.isBackupComplete === false ? t('restore.incompleteBackup') : undefined;

  switch (outcome.status) {
    case 'completed': {
      const hasProblems = warning !== undefined || counts.some(({ isProblem }) => isProblem);
      const hasAddedReports = outcome.summary.restoredCount + outcome.summary.copiedCount > 0;
      return {
        tone: hasProblems ? 'warning' : 'success',
        title: t(hasProblems ? 'restore.completedWithProblems' : 'restore.completed'),
        message: t(hasAddedReports ? 'restore.findInReports' : 'restore.nothingAdded'),
        warning,
        counts,
      };
    }
    case 'cancelled':
      return {
        tone: 'neutral',
        title: t('restore.cancelled.title'),
        message: t('restore.cancelled.message'),
        warning,
        counts,
      };
    case 'failed':
      return {
        tone: 'error',
        title: t('restore.failed'),
        message:
          outcome.cause === 'reportList'
            ? t('transfer.reportListFailure')
            : t(`restore.failures.${outcome.cause}`, { limit: MAX_REPORT_COUNT }),
        warning,
        counts,
      };
  }
}
