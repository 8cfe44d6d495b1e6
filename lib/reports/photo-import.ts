import type { Progress } from '@/lib/progress';
import type { JpegEncoder, PhotoPicker } from '@/lib/services';
import { DiskFullError } from '@/lib/storage/disk-full-error';

import type { ReportRepository } from './report-repository';
import { MAX_PHOTO_COUNT, type Photo } from './schemas';

const MAX_LONG_EDGE_PX = 2048;

interface PhotoImportDependencies {
  repository: ReportRepository;
  jpegEncoder: JpegEncoder;
  photoPicker: PhotoPicker;
  createId(): string;
}

interface PhotoImportRequest {
  reportId: string;
  /** The picker's temporary copies. All are discarded, whether imported or not. */
  uris: string[];
  /** The number of photos that the draft already has. */
  photoCount: number;
  /** Called once the file is stored. It must add `photo` to the draft and save the draft. */
  onPhotoImported(photo: Photo): void | Promise<void>;
  onProgress?(progress: Progress): void;
}

type ImportOutcome = 'imported' | 'failed' | 'diskFull' | 'overLimit';

/** The number of images with each outcome. */
export type PhotoImportSummary = Record<`${ImportOutcome}Count`, number>;

/** Imports one image at a time, because decoding a 50 MP image takes 200 MB. */
export async function importPhotos(
  { repository, jpegEncoder, photoPicker, createId }: PhotoImportDependencies,
  { reportId, uris, photoCount, onPhotoImported, onProgress }: PhotoImportRequest,
): Promise<PhotoImportSummary> {
  const summary = { importedCount: 0, failedCount: 0, diskFullCount: 0, overLimitCount: 0 };

  async function importPhoto(uri: string): Promise<ImportOutcome> {
    if (photoCount + summary.importedCount >= MAX_PHOTO_COUNT) return 'overLimit';
    let photo: Photo;
    try {
      const { bytes, width, height } = await jpegEncoder.encodeBytes(uri, MAX_LONG_EDGE_PX);
      photo = { id: createId(), width, height, takenAt: new Date().toISOString() };
      await repository.writePhoto(reportId, photo.id, bytes);
    } catch (error) {
      return error instanceof DiskFullError ? 'diskFull' : 'failed';
    }
    await onPhotoImported(photo);
    return 'imported';
  }

  try {
    onProgress?.({ completedCount: 0, totalCount: uris.length });
    for (const [index, uri] of uris.entries()) {
      const outcome = await importPhoto(uri);
      summary[`${outcome}Count`] += 1;
      onProgress?.({ completedCount: index + 1, totalCount: uris.length });
    }
  } finally {
    // A copy that cannot be deleted is in the cache directory, which the system clears.
    await Promise.allSettled(uris.map((uri) => photoPicker.discardPickedFile(uri)));
  }
  return summary;
}
