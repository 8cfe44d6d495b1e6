import { randomUUID } from 'expo-crypto';
import { useNavigation, useRouter } from 'expo-router';

import { getLocalToday } from '@/lib/i18n/local-date';
import {
  createDraftFromReport,
  createNewDraft,
  type EditorDraft,
} from '@/lib/reports/editor-draft';
import { MAX_REPORT_COUNT, type Report } from '@/lib/reports/schemas';

import { useAppStores } from './use-app-stores';
import { useEditorSessions } from './use-editor-sessions';
import { useOpenPassEditor } from './use-open-pass-editor';
import { useShowSaveFailure } from './use-show-save-failure';
import { useShowToast } from './use-toast';

interface EditorOpeners {
  openNewReport(): void;
  editReport(report: Report): void;
  /** Opens the pass editor, which saves straight to `report` and then goes back. */
  addPass(report: Report): void;
}

/** At the report or pass limit, a function shows a message instead of opening the editor. */
export function useOpenEditor(): EditorOpeners {
  const router = useRouter();
  const navigation = useNavigation();
  const sessions = useEditorSessions();
  const { reportRepository } = useAppStores();
  const { openNewPass } = useOpenPassEditor();
  const showSaveFailure = useShowSaveFailure();
  const showToast = useShowToast();

  function openDraft(draft: EditorDraft): void {
    // The second tap of a double tap would close the session of the first.
    if (!navigation.isFocused()) return;
    if (sessions.reopenUnsavedSessions()) return;
    // Undo changes the stored report only, so saving the draft would bring the pass back.
    showToast(undefined);
    sessions.startReport(draft);
    router.navigate('/report/edit');
  }

  return {
    openNewReport() {
      if (reportRepository.getListState().entries.length >= MAX_REPORT_COUNT) {
        showSaveFailure({ status: 'limitReached', limit: 'reports' });
        return;
      }
      openDraft(createNewDraft(randomUUID(), getLocalToday()));
    },
    editReport: (report) => openDraft(createDraftFromReport(report)),
    addPass: (report) => openNewPass(report.id, report.passes, 'report'),
  };
}
