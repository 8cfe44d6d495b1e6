import { createStore, type StoreApi } from 'zustand';

import type { CalculatorDraft } from '@/lib/calculator/draft';
import {
  hasPassChanges,
  storedPassEditSchema,
  type PassEdit,
  type StoredPassEdit,
} from '@/lib/calculator/pass-edit';
import { hasDraftChanges, type EditorDraft } from '@/lib/reports/editor-draft';
import { createStoredValue, type StoredValue } from '@/lib/storage/stored-value';

import type { AppStores } from './app-stores';
import { createDraftSession, hasUnsavedChanges, type DraftSession } from './draft-session';

export interface ReportSession extends DraftSession<EditorDraft> {
  /** The stored report as a draft, or the empty draft of a new one. */
  original: EditorDraft;
  /** True if the draft is from an earlier run of the app. */
  isRestored: boolean;
}

export interface PassSession extends DraftSession<CalculatorDraft> {
  edit: PassEdit;
}

interface EditorState {
  /** The open sessions. A screen keeps its own reference, which outlasts the exit animation. */
  report?: ReportSession;
  pass?: PassSession;
  /** Set from the restoration of a draft until the navigator has presented its outcome. */
  pendingRestoration?: { hasUnreadableDraft: boolean };
}

export interface EditorSessions {
  state: StoreApi<EditorState>;
  storedPassEdit: StoredValue<StoredPassEdit>;
  /**
   * Call while no editor is on screen. A render error unmounts the editors and leaves their
   * sessions open. If one has unsaved changes, this requests their screens and returns true.
   */
  reopenUnsavedSessions(): boolean;
  /** Closes any open session. */
  startReport(original: EditorDraft, restoredDraft?: EditorDraft): void;
  /** Closes any open pass session. */
  startPass(edit: PassEdit, restoredDraft?: CalculatorDraft): void;
}

export function createEditorSessions({ persistence, reportRepository }: AppStores): EditorSessions {
  const state = createStore<EditorState>(() => ({}));
  const storedPassEdit = createStoredValue(persistence, 'passEditorDraft', storedPassEditSchema);
  const onFailure = (): void => persistence.onFailure('save');

  return {
    state,
    storedPassEdit,
    reopenUnsavedSessions() {
      const { report, pass } = state.getState();
      if (!hasUnsavedChanges(report) && !hasUnsavedChanges(pass)) return false;
      state.setState({ pendingRestoration: { hasUnreadableDraft: false } });
      return true;
    },
    startReport(original, restoredDraft) {
      state.getState().pass?.close();
      state.getState().report?.close();
      const session = createDraftSession({
        draft: restoredDraft ?? original,
        hasChanges: (draft) => hasDraftChanges(draft, original),
        write: reportRepository.saveDraft,
        clear: reportRepository.discardDraft,
        onClose: () => state.setState({ report: undefined }),
        onFailure,
      });
      state.setState({ report: { ...session, original, isRestored: restoredDraft !== undefined } });
    },
    startPass(edit, restoredDraft) {
      state.getState().pass?.close();
      const session = createDraftSession({
        draft: restoredDraft ?? edit.initialDraft,
        hasChanges: (draft) => hasPassChanges(draft, edit),
        write: (draft) => storedPassEdit.save({ edit, draft }),
        clear: () => storedPassEdit.save(null),
        onClose: () => state.setState({ pass: undefined }),
        onFailure,
      });
      state.setState({ pass: { ...session, edit } });
    },
  };
}
