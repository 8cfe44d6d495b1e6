import type { PassEdit } from '@/lib/calculator/pass-edit';
import { getLocalToday } from '@/lib/i18n/local-date';
import {
  createDraftFromReport,
  createNewDraft,
  type EditorDraft,
} from '@/lib/reports/editor-draft';
import type { ReportRepository } from '@/lib/reports/report-repository';

import type { EditorSessions } from './editor-sessions';

async function readOriginal(
  repository: ReportRepository,
  { reportId }: EditorDraft,
): Promise<EditorDraft> {
  const result = await repository.readReport(reportId);
  return result.status === 'valid'
    ? createDraftFromReport(result.report)
    : createNewDraft(reportId, getLocalToday());
}

/** False if the pass was saved just before the app was killed, or if its draft is gone. */
async function isPassEditPending(
  repository: ReportRepository,
  { reportId, destination, passId }: PassEdit,
  reportDraft: EditorDraft | undefined,
): Promise<boolean> {
  if (destination === 'editorDraft') return reportDraft?.reportId === reportId;
  const result = await repository.readReport(reportId);
  return result.status !== 'valid' || !result.report.passes.some(({ id }) => id === passId);
}

/**
 * Starts a session for each stored draft. Without one, it reads two keys and no report data.
 * An unreadable draft is set aside, so that it is reported once. Rejects if storage fails.
 */
async function startStoredSessions(
  sessions: EditorSessions,
  repository: ReportRepository,
): Promise<void> {
  const [reportResult, passResult] = await Promise.all([
    repository.loadDraft(),
    sessions.storedPassEdit.load(),
  ]);
  const reportDraft = reportResult.status === 'valid' ? reportResult.value : undefined;
  const storedPass = passResult.status === 'valid' ? passResult.value : null;
  const isPassPending =
    storedPass !== null && (await isPassEditPending(repository, storedPass.edit, reportDraft));

  if (reportDraft) sessions.startReport(await readOriginal(repository, reportDraft), reportDraft);
  if (isPassPending) sessions.startPass(storedPass.edit, storedPass.draft);

  if (reportResult.status === 'unreadable') await repository.discardDraft();
  if (passResult.status === 'unreadable') await sessions.storedPassEdit.save(null);

  const hasUnreadableDraft = [reportResult.status, passResult.status].includes('unreadable');
  if (reportDraft || isPassPending || hasUnreadableDraft) {
    sessions.state.setState({ pendingRestoration: { hasUnreadableDraft } });
  }
  if (storedPass && !isPassPending) await sessions.storedPassEdit.save(null);
}

function waitUntilListLoaded(repository: ReportRepository): Promise<void> {
  return new Promise((resolve) => {
    const unsubscribe = repository.subscribe(() => {
      if (repository.getListState().status !== 'loaded') return;
      unsubscribe();
      resolve();
    });
  });
}

/**
 * Restores the stored drafts. If the reports fail to load, it tries again once they have loaded,
 * because the next editor would overwrite a draft that has no session.
 */
export async function restoreEditorSessions(
  sessions: EditorSessions,
  repository: ReportRepository,
): Promise<void> {
  try {
    await startStoredSessions(sessions, repository);
  } catch (error) {
    if (repository.getListState().status !== 'failed') throw error;
    await waitUntilListLoaded(repository);
    await startStoredSessions(sessions, repository);
  }
}
