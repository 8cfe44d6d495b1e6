import type { FileStore } from '@/lib/services';

import { getPhotoDirectory, getPhotoPath, PHOTOS_DIRECTORY } from '../photo-path';
import type { ReadResult } from '../report-results';
import type { DraftStore } from './draft-store';
import { createFileAtomically, runRecoverableWrite } from './writes';

export interface PhotoStore {
  listDirectoryNames(): Promise<string[]>;
  /** Creates the file and reserves it, because no record names it yet. */
  write(reportId: string, photoId: string, bytes: Uint8Array): Promise<void>;
  release(reportId: string, photoIds: string[]): void;
  /**
   * The only deletion of photo files. A file goes if neither `latest`, the editor draft nor a
   * reservation names it. If the latest revision or the draft is unreadable, nothing goes.
   */
  removeUnreferenced(reportId: string, latest: ReadResult): Promise<void>;
}

export function createPhotoStore(fileStore: FileStore, draftStore: DraftStore): PhotoStore {
  const reservedPaths = new Set<string>();

  async function removeUnreferenced(reportId: string, latest: ReadResult): Promise<void> {
    const isLatestKnown =
      latest.status === 'valid' ? !latest.isOlderRevision : latest.status === 'missing';
    const draft = await draftStore.get();
    if (!isLatestKnown || draft.status === 'unreadable') return;

    const photos = [
      ...(latest.status === 'valid' ? latest.report.photos : []),
      ...(draft.status === 'valid' && draft.value.reportId === reportId ? draft.value.photos : []),
    ];
    const referencedPaths = new Set(photos.map((photo) => getPhotoPath(reportId, photo.id)));
    const directory = getPhotoDirectory(reportId);
    const paths = (await fileStore.list(directory)).map((name) => `${directory}/${name}`);
    const removablePaths = paths.filter(
      (path) => !referencedPaths.has(path) && !reservedPaths.has(path),
    );

    if (removablePaths.length === paths.length) return fileStore.remove(directory);
    for (const path of removablePaths) await fileStore.remove(path);
  }

  return {
    listDirectoryNames: () => fileStore.list(PHOTOS_DIRECTORY),
    async write(reportId, photoId, bytes) {
      const path = getPhotoPath(reportId, photoId);
      await createFileAtomically(fileStore, path, bytes);
      reservedPaths.add(path);
    },
    release(reportId, photoIds) {
      photoIds.forEach((photoId) => reservedPaths.delete(getPhotoPath(reportId, photoId)));
    },
    removeUnreferenced: (reportId, latest) =>
      runRecoverableWrite(() => removeUnreferenced(reportId, latest)),
  };
}
