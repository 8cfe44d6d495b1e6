import type { FileStore, KeyValueStore } from '@/lib/services';
import type { LoadResult } from '@/lib/storage/stored-value';
import type { TaskQueue } from '@/lib/storage/task-queue';

import type { EditorDraft } from './editor-draft';
import type { ReadResult, SaveResult } from './report-results';
import type { Pass, Report, ReportFields } from './schemas';
import { createDraftLifecycle } from './storage/draft-lifecycle';
import { createDraftStore } from './storage/draft-store';
import { createListStore, type ReportListState } from './storage/list-store';
import { createPhotoStore } from './storage/photo-store';
import { createReportStore } from './storage/report-store';

interface ReportRepositoryDependencies {
  keyValueStore: KeyValueStore;
  fileStore: FileStore;
  enqueue: TaskQueue;
  createId(): string;
}

/** A method that rejects (with `DiskFullError`, for example) has not changed any report. */
export interface ReportRepository {
  /** Loads the list once. After a rejection the state is `failed`, and another call retries. */
  loadList(): Promise<void>;
  /** Returns the same immutable object until the list changes. */
  getListState(): ReportListState;
  subscribe(listener: () => void): () => void;
  readReport(reportId: string): Promise<ReadResult>;
  createReport(fields: ReportFields, firstPass?: Pass): Promise<SaveResult>;
  /** Appending a pass whose id the report already has changes nothing. */
  appendPass(reportId: string, pass: Pass): Promise<SaveResult>;
  removePass(reportId: string, passId: string): Promise<SaveResult>;
  /** Stores `report` with its own id, revision and timestamps. Rejects if the id is in use. */
  insertReport(report: Report): Promise<SaveResult>;
  /** Keeps the photos that the editor draft names. */
  deleteReport(reportId: string): Promise<void>;
  /** Reads no report data unless a draft exists. A draft whose save committed is `missing`. */
  loadDraft(): Promise<LoadResult<EditorDraft>>;
  saveDraft(draft: EditorDraft): Promise<void>;
  /** Saves the draft as its report, and ends it. Rejects if its fields are invalid. */
  commitDraft(draft: EditorDraft): Promise<SaveResult>;
  discardDraft(): Promise<void>;
  /** Stores a new file, safe from clean-up until a draft names it or `releasePhotos` is called. */
  writePhoto(reportId: string, photoId: string, bytes: Uint8Array): Promise<void>;
  /** Ends the protection of `writePhoto`, and removes the report's unreferenced photo files. */
  releasePhotos(reportId: string, photoIds: string[]): Promise<void>;
}

/** Reads nothing until a method is called. docs/storage.md describes the format and recovery. */
export function createReportRepository({
  keyValueStore,
  fileStore,
  enqueue,
  createId,
}: ReportRepositoryDependencies): ReportRepository {
  const listStore = createListStore();
  const draftStore = createDraftStore(keyValueStore);
  const photoStore = createPhotoStore(fileStore, draftStore);
  const reportStore = createReportStore({ keyValueStore, fileStore, listStore, photoStore });
  const drafts = createDraftLifecycle({ draftStore, photoStore, reportStore });

  function enqueueAfterRecovery<Result>(task: () => Promise<Result>): Promise<Result> {
    return enqueue(async () => {
      await reportStore.recoverOnce();
      return task();
    });
  }

  function updatePasses(reportId: string, update: (passes: Pass[]) => Pass[]): Promise<SaveResult> {
    return enqueueAfterRecovery(async () => {
      const latest = await reportStore.readLatest(reportId);
      if (latest.status !== 'valid') return latest;
      const { report } = latest;
      return reportStore.save(reportId, { ...report, passes: update(report.passes) }, report);
    });
  }

  return {
    getListState: listStore.getState,
    subscribe: listStore.subscribe,
    loadList: () => enqueue(reportStore.recoverOnce),
    readReport: (reportId) => enqueueAfterRecovery(() => reportStore.read(reportId)),
    createReport(fields, firstPass) {
      const content = { ...fields, passes: firstPass ? [firstPass] : [], photos: [] };
      return enqueueAfterRecovery(() => reportStore.save(createId(), content, undefined));
    },
    appendPass: (reportId, pass) =>
      updatePasses(reportId, (passes) =>
        passes.some(({ id }) => id === pass.id) ? passes : [...passes, pass],
      ),
    removePass: (reportId, passId) =>
      updatePasses(reportId, (passes) => passes.filter(({ id }) => id !== passId)),
    insertReport: (report) => enqueueAfterRecovery(() => reportStore.insert(report)),
    deleteReport: (reportId) => enqueueAfterRecovery(() => reportStore.remove(reportId)),
    loadDraft: () => enqueue(drafts.load),
    saveDraft: (draft) => enqueue(() => drafts.save(draft)),
    commitDraft: (draft) => enqueueAfterRecovery(() => drafts.commit(draft)),
    discardDraft: () => enqueue(drafts.discard),
    writePhoto: (reportId, photoId, bytes) =>
      enqueue(() => photoStore.write(reportId, photoId, bytes)),
    releasePhotos: (reportId, photoIds) =>
      enqueueAfterRecovery(() => {
        photoStore.release(reportId, photoIds);
        return reportStore.removeUnreferencedPhotos(reportId);
      }),
  };
}
