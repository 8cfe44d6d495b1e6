import type { TFunction } from 'i18next';

import type { BackupResult, BackupSummary } from './back-up-reports';
import {
  omitZeroCounts,
  type IoFailure,
  type TransferCount,
  type TransferNotice,
} from './transfer-notice';

type BackupOutcome = BackupResult | IoFailure | { status: 'noReports'; unreadableCount: number };

function listCounts(
  {
    reportCount = 0,
    unreadableCount = 0,
    olderRevisionCount = 0,
    missingPhotoCount = 0,
  }: Partial<BackupSummary>,
  t: TFunction,
): TransferCount[] {
  return omitZeroCounts([
    { label: t('backup.reportCount'), count: reportCount },
    {
      label: t('transfer.unreadable'),
      hint: t('backup.unreadableHint'),
      count: unreadableCount,
      isProblem: true,
    },
    { label: t('backup.olderRevision'), count: olderRevisionCount, isProblem: true },
    {
      label: t('transfer.missingPhotos'),
      hint: t('backup.missingPhotosHint'),
      count: missingPhotoCount,
      isProblem: true,
    },
  ]);
}

export function describeBackup(outcome: BackupOutcome, t: TFunction): TransferNotice {
  switch (outcome.status) {
    case 'completed': {
      const counts = listCounts(outcome.summary, t);
      const hasProblems = counts.some(({ isProblem }) => isProblem);
      return {
        tone: hasProblems ? 'warning' : 'success',
        title: t(hasProblems ? 'backup.completedWithProblems' : 'backup.completed'),
        message: t('backup.savedIn', { name: outcome.summary.directoryName }),
        counts,
      };
    }
    case 'noReports':
    case 'cancelled':
      return {
        tone: 'neutral',
        title: t(`backup.${outcome.status}.title`),
        message: t(`backup.${outcome.status}.message`),
        counts: outcome.status === 'noReports' ? listCounts(outcome, t) : [],
      };
    case 'failed':
      return {
        tone: 'error',
        title: t('backup.failed'),
        message:
          outcome.cause === 'reportList'
            ? t('transfer.reportListFailure')
            : t(`backup.failures.${outcome.cause}`),
        counts: [],
      };
  }
}
