import type { FileStore, KeyValueStore } from '@/lib/services';

import type { ReportContent } from '../report-content';
import type { ReadResult, SaveResult } from '../report-results';
import {
  idSchema,
  MAX_PASS_COUNT,
  MAX_PHOTO_COUNT,
  MAX_REPORT_COUNT,
  reportSchema,
  type Report,
} from '../schemas';
import { createChildKeys } from './child-keys';
import { createEntryPages } from './entry-pages';
import type { ListStore } from './list-store';
import type { PhotoStore } from './photo-store';
import { readLatestRevision, recoverReports, repairReport, writeKeys } from './recovery';
import { createSnapshotStore } from './snapshot-store';
import { runRecoverableWrite, TEMPORARY_FILE_PATH } from './writes';

interface ReportStoreDependencies {
  keyValueStore: KeyValueStore;
  fileStore: FileStore;
  listStore: ListStore;
  photoStore: PhotoStore;
}

/** Every method must run inside the write queue, and after `recoverOnce`. */
export interface ReportStore {
  recoverOnce(): Promise<void>;
  /** Reads the keys, and repairs them if they are unreadable or outdated. */
  read(reportId: string): Promise<ReadResult>;
  /** Reads the snapshot. Every change starts from this result. */
  readLatest(reportId: string): Promise<ReadResult>;
  /** Commits `content` as the revision after `latest`, or as a new report without `latest`. */
  save(reportId: string, content: ReportContent, latest: Report | undefined): Promise<SaveResult>;
  insert(report: Report): Promise<SaveResult>;
  remove(reportId: string): Promise<void>;
  removeUnreferencedPhotos(reportId: string): Promise<void>;
}

export function createReportStore({
  keyValueStore,
  fileStore,
  listStore,
  photoStore,
}: ReportStoreDependencies): ReportStore {
  const snapshots = createSnapshotStore(fileStore);
  const childKeys = createChildKeys(keyValueStore);
  const pages = createEntryPages(keyValueStore);
  const locations = { snapshots, childKeys, pages, photoStore };

  async function publishEntry(reportId: string): Promise<void> {
    await pages.flush();
    listStore.setEntry(reportId, pages.get(reportId));
  }

  async function commitReport(unvalidatedReport: Report): Promise<SaveResult> {
    const { passes, photos } = unvalidatedReport;
    if (passes.length > MAX_PASS_COUNT) return { status: 'limitReached', limit: 'passes' };
    if (photos.length > MAX_PHOTO_COUNT) return { status: 'limitReached', limit: 'photos' };

    // An invalid snapshot would commit and then never load.
    const report = reportSchema.parse(unvalidatedReport);
    await snapshots.write(report); // The commit point: nothing below can fail the save.
    await writeKeys(locations, report);
    await publishEntry(report.id);
    return { status: 'saved', report };
  }

  async function insertReport(report: Report): Promise<SaveResult> {
    if (pages.get(report.id) || snapshots.getHighestRevision(report.id) > 0) {
      throw new Error(`Report already exists: reportId=${report.id}`);
    }
    const { entries, unreadableCount } = listStore.getState();
    if (entries.length + unreadableCount >= MAX_REPORT_COUNT) {
      return { status: 'limitReached', limit: 'reports' };
    }
    return commitReport(report);
  }

  return {
    insert: insertReport,
    readLatest: (reportId) => readLatestRevision(locations, reportId),
    async recoverOnce() {
      if (listStore.getState().status === 'loaded') return;
      listStore.setStatus('loading');
      try {
        await runRecoverableWrite(() => fileStore.remove(TEMPORARY_FILE_PATH));
        const unreadableCount = await recoverReports(locations);
        listStore.setLoaded(pages.getAll(), unreadableCount);
      } catch (error) {
        listStore.setStatus('failed');
        throw error;
      }
    },
    async read(reportId) {
      const keys = await childKeys.read(reportId, pages.get(reportId));
      if (
        keys.status === 'valid' &&
        keys.value.revision === snapshots.getHighestRevision(reportId)
      ) {
        return { status: 'valid', report: keys.value, isOlderRevision: false };
      }
      // A route parameter can be any text, and a repair derives paths from it.
      if (!idSchema.safeParse(reportId).success) return { status: 'missing' };
      const result = await repairReport(locations, reportId);
      await publishEntry(reportId);
      return result;
    },
    save(id, content, latest) {
      const now = new Date().toISOString();
      if (!latest) {
        return insertReport({ ...content, id, revision: 1, createdAt: now, updatedAt: now });
      }
      const revision = Math.max(latest.revision, snapshots.getHighestRevision(id)) + 1;
      return commitReport({ ...latest, ...content, revision, updatedAt: now });
    },
    async remove(reportId) {
      idSchema.parse(reportId);
      pages.remove(reportId);
      await pages.flush();
      await childKeys.remove(reportId);
      await snapshots.removeAll(reportId);
      listStore.setEntry(reportId, undefined);
      await photoStore.removeUnreferenced(reportId, { status: 'missing' });
    },
    async removeUnreferencedPhotos(reportId) {
      await photoStore.removeUnreferenced(reportId, await readLatestRevision(locations, reportId));
    },
  };
}
