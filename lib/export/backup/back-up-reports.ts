import { lightFormat } from 'date-fns/lightFormat';

import { getPhotoPath, PHOTOS_DIRECTORY } from '@/lib/reports/photo-path';
import type { ReportRepository } from '@/lib/reports/report-repository';
import type { Report } from '@/lib/reports/schemas';
import { getSnapshotName, SNAPSHOTS_DIRECTORY } from '@/lib/reports/snapshot-path';
import type { ExternalDirectory, FileStore } from '@/lib/services';
import { DiskFullError } from '@/lib/storage/disk-full-error';
import { encodeVersionedJson } from '@/lib/storage/versioned-json';

import { listChildren, MANIFEST_NAME, type Manifest, type TransferOptions } from './backup-format';

const JSON_MIME_TYPE = 'application/json';

interface BackupDependencies {
  repository: ReportRepository;
  fileStore: FileStore;
}

export interface BackupSummary {
  directoryName: string;
  /** The timestamp to store as `lastBackupAt`. */
  createdAt: string;
  reportCount: number;
  /** Stored reports that could not be read, and are not in the backup. */
  unreadableCount: number;
  /** Reports in the backup that lack their latest save, because it could not be read. */
  olderRevisionCount: number;
  missingPhotoCount: number;
}

/** A backup that is not `completed` leaves a directory without a manifest. */
export type BackupResult =
  | { status: 'completed'; summary: BackupSummary }
  | { status: 'cancelled' }
  | { status: 'failed'; cause: 'diskFull' };

async function chooseDirectoryName(parent: ExternalDirectory, date: Date): Promise<string> {
  const siblings = await listChildren(parent);
  const baseName = `arcjoule-backup-${lightFormat(date, 'yyyy-MM-dd-HHmm')}`;
  let name = baseName;
  for (let suffix = 2; siblings.has(name); suffix += 1) name = `${baseName}-${suffix}`;
  return name;
}

/** Resolves with the number of photos whose file is missing. */
async function copyPhotos(
  fileStore: FileStore,
  report: Report,
  photosDirectory: ExternalDirectory,
  signal: AbortSignal | undefined,
): Promise<number> {
  if (report.photos.length === 0) return 0;
  const directory = await photosDirectory.createDirectory(report.id);
  let missingCount = 0;
  for (const photo of report.photos) {
    if (signal?.aborted) break;
    const path = getPhotoPath(report.id, photo.id);
    if (await fileStore.exists(path)) {
      await directory.writeFile(`${photo.id}.jpg`, 'image/jpeg', await fileStore.readBytes(path));
    } else {
      missingCount += 1;
    }
  }
  return missingCount;
}

async function writeBackup(
  { repository, fileStore }: BackupDependencies,
  parent: ExternalDirectory,
  { onProgress, signal }: TransferOptions,
): Promise<BackupResult> {
  await repository.loadList();
  const { entries, unreadableCount } = repository.getListState();
  const date = new Date();
  const directoryName = await chooseDirectoryName(parent, date);
  const directory = await parent.createDirectory(directoryName);
  const snapshotsDirectory = await directory.createDirectory(SNAPSHOTS_DIRECTORY);
  const photosDirectory = await directory.createDirectory(PHOTOS_DIRECTORY);

  const manifest: Manifest = { createdAt: date.toISOString(), reportIds: [] };
  const counts = { reportCount: 0, unreadableCount, olderRevisionCount: 0, missingPhotoCount: 0 };
  onProgress?.({ completedCount: 0, totalCount: entries.length });
  for (const [index, { id }] of entries.entries()) {
    const result = await repository.readReport(id);
    if (result.status === 'valid') {
      const { report } = result;
      counts.missingPhotoCount += await copyPhotos(fileStore, report, photosDirectory, signal);
      if (signal?.aborted) return { status: 'cancelled' };
      const name = getSnapshotName(id, report.revision);
      await snapshotsDirectory.writeFile(name, JSON_MIME_TYPE, encodeVersionedJson(report));
      manifest.reportIds.push(id);
      counts.reportCount += 1;
      if (result.isOlderRevision) counts.olderRevisionCount += 1;
    } else if (result.status !== 'missing') {
      counts.unreadableCount += 1;
    }
    onProgress?.({ completedCount: index + 1, totalCount: entries.length });
  }

  await directory.writeFile(MANIFEST_NAME, JSON_MIME_TYPE, encodeVersionedJson(manifest));
  const summary = { ...counts, directoryName, createdAt: manifest.createdAt };
  return { status: 'completed', summary };
}

/** Copies every report into a new dated directory inside `parent`, one file at a time. */
export async function backUpReports(
  dependencies: BackupDependencies,
  parent: ExternalDirectory,
  options: TransferOptions = {},
): Promise<BackupResult> {
  try {
    return await writeBackup(dependencies, parent, options);
  } catch (error) {
    if (error instanceof DiskFullError) return { status: 'failed', cause: 'diskFull' };
    throw error;
  }
}
