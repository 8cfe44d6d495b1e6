import { PHOTOS_DIRECTORY } from '@/lib/reports/photo-path';
import type { ExternalDirectory } from '@/lib/services';
import { DiskFullError } from '@/lib/storage/disk-full-error';

import { listChildren, readJsonFile, type TransferOptions } from './backup-format';
import { findBackup, listSnapshotFiles, type Backup } from './find-backup';
import {
  backupReportSchema,
  createReportRestorer,
  type RestoreDependencies,
} from './restore-report';

/** Each report of the backup is in one count; `missingPhotoCount` counts photos. */
export interface RestoreSummary {
  restoredCount: number;
  /** Reports that were added under a new id, because the stored ones differ. */
  copiedCount: number;
  alreadyPresentCount: number;
  /** Snapshots that are damaged, or that the manifest names and the directory lacks. */
  unreadableCount: number;
  /** Snapshots over 2 MB. */
  oversizedCount: number;
  newerVersionCount: number;
  missingPhotoCount: number;
  /** False without a valid manifest: the backup was interrupted, and may lack reports. */
  isBackupComplete: boolean;
}

export type RestoreResult =
  | { status: 'completed' | 'cancelled'; summary: RestoreSummary }
  | { status: 'failed'; cause: 'diskFull' | 'reportLimit'; summary: RestoreSummary }
  | { status: 'failed'; cause: 'notBackup' | 'newerVersion' };

const SKIPPED_COUNT_NAMES = {
  invalid: 'unreadableCount',
  oversized: 'oversizedCount',
  newerVersion: 'newerVersionCount',
} as const;

async function restoreBackup(
  dependencies: RestoreDependencies,
  { children, manifest }: Backup,
  { onProgress, signal }: TransferOptions,
): Promise<RestoreResult> {
  await dependencies.repository.loadList();
  const photoDirectories = await listChildren(children.get(PHOTOS_DIRECTORY));
  const restoreReport = createReportRestorer(dependencies, photoDirectories);
  const snapshotFiles = await listSnapshotFiles(children);
  const namedIds = new Set(snapshotFiles.map(({ namedId }) => namedId));
  const summary: RestoreSummary = {
    restoredCount: 0,
    copiedCount: 0,
    alreadyPresentCount: 0,
    unreadableCount: manifest?.reportIds.filter((id) => !namedIds.has(id)).length ?? 0,
    oversizedCount: 0,
    newerVersionCount: 0,
    missingPhotoCount: 0,
    isBackupComplete: manifest !== undefined,
  };

  try {
    onProgress?.({ completedCount: 0, totalCount: snapshotFiles.length });
    for (const [index, { file }] of snapshotFiles.entries()) {
      if (signal?.aborted) return { status: 'cancelled', summary };
      const snapshot = await readJsonFile(file, backupReportSchema);
      if (snapshot.status === 'valid') {
        const { outcome, missingPhotoCount } = await restoreReport(snapshot.value);
        if (outcome === 'reportLimit') return { status: 'failed', cause: outcome, summary };
        summary[`${outcome}Count`] += 1;
        summary.missingPhotoCount += missingPhotoCount;
      } else {
        summary[SKIPPED_COUNT_NAMES[snapshot.status]] += 1;
      }
      onProgress?.({ completedCount: index + 1, totalCount: snapshotFiles.length });
    }
  } catch (error) {
    if (error instanceof DiskFullError) return { status: 'failed', cause: 'diskFull', summary };
    throw error;
  }
  return { status: 'completed', summary };
}

/**
 * Adds the reports of the backup in `directory`, or of the newest backup inside it. It never
 * deletes or overwrites, and a second run adds only what the first did not.
 */
export async function restoreReports(
  dependencies: RestoreDependencies,
  directory: ExternalDirectory,
  options: TransferOptions = {},
): Promise<RestoreResult> {
  const result = await findBackup(directory);
  if (result.status !== 'found') return { status: 'failed', cause: result.status };
  return restoreBackup(dependencies, result.backup, options);
}
