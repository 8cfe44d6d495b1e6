import { randomUUID } from 'expo-crypto';
import { useNavigation, useRouter } from 'expo-router';

import { createDraftFromPass } from '@/lib/calculator/pass-conversion';
import { createNewPassDraft, type PassEdit } from '@/lib/calculator/pass-edit';
import { MAX_PASS_COUNT, type Pass } from '@/lib/reports/schemas';

import { useAppStores } from './use-app-stores';
import { useEditorSessions } from './use-editor-sessions';
import { useShowSaveFailure } from './use-show-save-failure';

interface PassEditorOpeners {
  /** `passes` are those that the report or its draft already has. */
  openNewPass(reportId: string, passes: Pass[], destination: PassEdit['destination']): void;
  /** Opens a pass of the report editor's draft. */
  editPass(reportId: string, pass: Pass, passNumber: number): void;
}

export function useOpenPassEditor(): PassEditorOpeners {
  const router = useRouter();
  const navigation = useNavigation();
  const sessions = useEditorSessions();
  const { calculatorDraft } = useAppStores();
  const showSaveFailure = useShowSaveFailure();

  function openEdit(edit: PassEdit): void {
    // The second tap of a double tap would close the session of the first.
    if (!navigation.isFocused()) return;
    if (edit.destination === 'report' && sessions.reopenUnsavedSessions()) return;
    // After a kill, the pass can only be restored together with the draft that it belongs to.
    if (edit.destination === 'editorDraft') void sessions.state.getState().report?.flush();
    sessions.startPass(edit);
    router.navigate('/report/pass');
  }

  return {
    openNewPass(reportId, passes, destination) {
      if (passes.length >= MAX_PASS_COUNT) {
        showSaveFailure({ status: 'limitReached', limit: 'passes' });
        return;
      }
      openEdit({
        reportId,
        destination,
        passId: randomUUID(),
        passNumber: passes.length + 1,
        initialDraft: createNewPassDraft(passes, calculatorDraft.getState()),
      });
    },
    editPass: (reportId, pass, passNumber) =>
      openEdit({
        reportId,
        destination: 'editorDraft',
        passId: pass.id,
        passNumber,
        recordedAt: pass.recordedAt,
        initialDraft: createDraftFromPass(pass),
      }),
  };
}
