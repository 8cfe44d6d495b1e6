import type { Report } from './schemas';

type ReadFailure = { status: 'missing' } | { status: 'unreadable' } | { status: 'newerVersion' };

export type ReadResult =
  | {
      status: 'valid';
      report: Report;
      /** True if a later save exists but is unreadable, so `report` lacks its changes. */
      isOlderRevision: boolean;
    }
  | ReadFailure;

/** Any status but `saved` means that nothing changed. */
export type SaveResult =
  | { status: 'saved'; report: Report }
  | { status: 'limitReached'; limit: 'reports' | 'passes' | 'photos' }
  | ReadFailure;
