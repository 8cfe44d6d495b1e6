import type { TFunction } from 'i18next';

import type { SaveResult } from '@/lib/reports/report-results';
import { MAX_PASS_COUNT, MAX_PHOTO_COUNT, MAX_REPORT_COUNT } from '@/lib/reports/schemas';
import { DiskFullError } from '@/lib/storage/disk-full-error';

/** A refused save, or the error that the repository threw. */
export type SaveFailure =
  Exclude<SaveResult, { status: 'saved' }> | { status: 'error'; error: unknown };

const LIMITS = { reports: MAX_REPORT_COUNT, passes: MAX_PASS_COUNT, photos: MAX_PHOTO_COUNT };

export function formatSaveFailure(failure: SaveFailure, t: TFunction): string {
  switch (failure.status) {
    case 'limitReached':
      return t(`saveFailures.limits.${failure.limit}`, { limit: LIMITS[failure.limit] });
    case 'error':
      return t(`saveFailures.${failure.error instanceof DiskFullError ? 'diskFull' : 'error'}`);
    default:
      return t(`readFailures.${failure.status}`);
  }
}
