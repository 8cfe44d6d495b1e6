import type { LoadResult } from '@/lib/storage/stored-value';

import { mergeDraft, type EditorDraft } from '../editor-draft';
import { hasSameContent } from '../report-content';
import type { SaveResult } from '../report-results';
import type { DraftStore } from './draft-store';
import type { PhotoStore } from './photo-store';
import type { ReportStore } from './report-store';
import { runRecoverableWrite } from './writes';

interface DraftLifecycleDependencies {
  draftStore: DraftStore;
  photoStore: PhotoStore;
  reportStore: ReportStore;
}

/** Every method must run inside the write queue; `commit` also after recovery. */
interface DraftLifecycle {
  load(): Promise<LoadResult<EditorDraft>>;
  save(draft: EditorDraft): Promise<void>;
  commit(draft: EditorDraft): Promise<SaveResult>;
  discard(): Promise<void>;
}

export function createDraftLifecycle({
  draftStore,
  photoStore,
  reportStore,
}: DraftLifecycleDependencies): DraftLifecycle {
  async function saveDraft(draft: EditorDraft): Promise<void> {
    const photoIds = draft.photos.map((photo) => photo.id);
    // From here on the draft protects these files.
    photoStore.release(draft.reportId, photoIds);
    await draftStore.set(draft);
  }

  async function discardDraft(): Promise<void> {
    const draft = await draftStore.get();
    await draftStore.clear();
    if (draft.status !== 'valid') return;
    await runRecoverableWrite(async () => {
      await reportStore.recoverOnce();
      await reportStore.removeUnreferencedPhotos(draft.value.reportId);
    });
  }

  /** A higher revision alone proves nothing: a pass saved from the Calculator also raises it. */
  async function isCommitted(draft: EditorDraft): Promise<boolean> {
    await reportStore.recoverOnce();
    const latest = await reportStore.readLatest(draft.reportId);
    return (
      latest.status === 'valid' &&
      latest.report.revision > draft.baseRevision &&
      hasSameContent(mergeDraft(draft, latest.report), latest.report)
    );
  }

  return {
    save: saveDraft,
    discard: discardDraft,
    async load() {
      const draft = await draftStore.get();
      if (draft.status !== 'valid' || !(await isCommitted(draft.value))) return draft;
      await runRecoverableWrite(discardDraft);
      return { status: 'missing' };
    },
    async commit(draft) {
      // After a crash, `isCommitted` must compare this draft and not an earlier one.
      await runRecoverableWrite(() => saveDraft(draft));

      const latest = await reportStore.readLatest(draft.reportId);
      if (latest.status === 'unreadable' || latest.status === 'newerVersion') return latest;
      // A report that was deleted during the edit is created again.
      const report = latest.status === 'valid' ? latest.report : undefined;
      const result = await reportStore.save(draft.reportId, mergeDraft(draft, report), report);
      if (result.status === 'saved') await runRecoverableWrite(discardDraft);
      return result;
    },
  };
}
