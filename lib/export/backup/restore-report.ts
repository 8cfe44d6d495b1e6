import { getPhotoPath } from '@/lib/reports/photo-path';
import { hasSameContent } from '@/lib/reports/report-content';
import type { ReportRepository } from '@/lib/reports/report-repository';
import { reportSchema, type Report } from '@/lib/reports/schemas';
import type { FileStore } from '@/lib/services';

import { listChildren, type DirectoryListing } from './backup-format';

/** The app's own photos are at most 2048 px, or about 4 MB. A file is read into memory whole. */
const MAX_PHOTO_BYTES = 20 * 1024 * 1024;

/** Leaves room to increment the revision, which becomes part of a file name. */
const MAX_REVISION = 1_000_000_000;

function hasUniqueIds(records: { id: string }[]): boolean {
  return new Set(records.map((record) => record.id)).size === records.length;
}

export const backupReportSchema = reportSchema.refine(
  ({ revision, passes, photos }) =>
    revision <= MAX_REVISION && hasUniqueIds(passes) && hasUniqueIds(photos),
);

export interface RestoreDependencies {
  repository: ReportRepository;
  fileStore: FileStore;
  createId(): string;
}

interface ReportRestoreResult {
  outcome: 'restored' | 'copied' | 'alreadyPresent' | 'reportLimit';
  missingPhotoCount: number;
}

function getOriginKey({ id, updatedAt }: Pick<Report, 'id' | 'updatedAt'>): string {
  return `${id} ${updatedAt}`;
}

/** Restores one validated report at a time. Requires that the repository's list is loaded. */
export function createReportRestorer(
  { repository, fileStore, createId }: RestoreDependencies,
  photoDirectories: DirectoryListing,
): (report: Report) => Promise<ReportRestoreResult> {
  const copyIdsByOrigin = new Map<string, string>();

  function registerCopy({ id, restoredFrom }: Pick<Report, 'id' | 'restoredFrom'>): void {
    if (restoredFrom) copyIdsByOrigin.set(getOriginKey(restoredFrom), id);
  }

  /** Returns the report that stands for `source` on this phone, and whether it must be added. */
  async function findDestination(source: Report): Promise<{ report: Report; isNew: boolean }> {
    const stored = await repository.readReport(source.id);
    if (stored.status === 'missing') return { report: source, isNew: true };
    if (stored.status === 'valid' && hasSameContent(stored.report, source)) {
      return { report: source, isNew: false };
    }
    const copyId = copyIdsByOrigin.get(getOriginKey(source));
    const restoredFrom = { id: source.id, updatedAt: source.updatedAt };
    return { report: { ...source, id: copyId ?? createId(), restoredFrom }, isNew: !copyId };
  }

  /** Copies the photos that `destinationId` lacks, and resolves with the number still missing. */
  async function copyPhotos(source: Report, destinationId: string): Promise<number> {
    const files = await listChildren(photoDirectories.get(source.id));
    let missingCount = 0;
    for (const { id } of source.photos) {
      if (await fileStore.exists(getPhotoPath(destinationId, id))) continue;
      const file = files.get(`${id}.jpg`);
      const isUsable = file?.kind === 'file' && file.getSizeBytes() <= MAX_PHOTO_BYTES;
      const bytes = isUsable ? await file.readBytes().catch(() => undefined) : undefined;
      if (bytes?.length) await repository.writePhoto(destinationId, id, bytes);
      else missingCount += 1;
    }
    return missingCount;
  }

  repository.getListState().entries.forEach(registerCopy);

  return async (source) => {
    const { report, isNew } = await findDestination(source);
    try {
      const missingPhotoCount = await copyPhotos(source, report.id);
      if (!isNew) return { outcome: 'alreadyPresent', missingPhotoCount };

      const { status } = await repository.insertReport(report);
      if (status !== 'saved') return { outcome: 'reportLimit', missingPhotoCount };
      registerCopy(report);
      return { outcome: report.id === source.id ? 'restored' : 'copied', missingPhotoCount };
    } finally {
      // If the report was not saved, this removes the photos that were copied for it.
      const photoIds = report.photos.map((photo) => photo.id);
      if (photoIds.length > 0) await repository.releasePhotos(report.id, photoIds);
    }
  };
}
