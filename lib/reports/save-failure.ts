import type { TFunction } from 'i18next';

import { DiskFullError } from '@/lib/storage/disk-full-error';

import type { SaveResult } from './report-results';
import { MAX_PASS_COUNT, MAX_PHOTO_COUNT, MAX_REPORT_COUNT } from './schemas';

interface SaveError {
  status: 'error';
  error: unknown;
}

/** A refused save, or the error that the repository threw. */
export type SaveFailure = Exclude<SaveResult, { status: 'saved' }> | SaveError;

const LIMITS = { reports: MAX_REPORT_COUNT, passes: MAX_PASS_COUNT, photos: MAX_PHOTO_COUNT };

/** A rejection handler that gives a thrown `error` the shape of a refused save. */
export function createSaveError(error: unknown): SaveError {
  return { status: 'error', error };
}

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
