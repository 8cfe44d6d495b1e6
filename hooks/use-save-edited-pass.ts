import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { createPass, parsePassDetails } from '@/lib/calculator/pass-conversion';
import { playSuccessHaptic } from '@/lib/haptics';
import { upsertPass } from '@/lib/reports/editor-draft-updates';
import { createSaveError } from '@/lib/reports/save-failure';
import type { Pass } from '@/lib/reports/schemas';
import type { Calculation } from '@/lib/welding/calculation';

import type { PassSession } from './editor-sessions';
import { useAppStores } from './use-app-stores';
import { useEditorSessions } from './use-editor-sessions';
import { useGoBack } from './use-go-back';
import { useShowSaveFailure } from './use-show-save-failure';
import { useShowToast } from './use-toast';

interface EditedPassSaver {
  isSaving: boolean;
  /** Saves `calculation` with the details of the draft, and leaves the pass editor. */
  savePass(calculation: Calculation): void;
}

export function useSaveEditedPass(session: PassSession): EditedPassSaver {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const showToast = useShowToast();
  const showSaveFailure = useShowSaveFailure();
  const sessions = useEditorSessions();
  const { reportRepository } = useAppStores();
  const [isSaving, setIsSaving] = useState(false);
  const { edit, store } = session;

  function leaveEditor(): void {
    session.close();
    goBack();
  }

  async function appendToReport(pass: Pass): Promise<void> {
    const result = await reportRepository.appendPass(edit.reportId, pass).catch(createSaveError);
    if (result.status !== 'saved') {
      setIsSaving(false);
      return showSaveFailure(result);
    }
    playSuccessHaptic();
    const number = result.report.passes.length;
    showToast({ tone: 'success', message: t('passEditor.saved', { number }) });
    leaveEditor();
  }

  function savePass(calculation: Calculation): void {
    const draft = store.getState();
    const details = parsePassDetails(draft.details);
    if (!details) return showToast({ tone: 'error', message: t('savePass.invalidDetails') });

    setIsSaving(true);
    // An untouched pass keeps its stored results, and is not calculated again.
    if (edit.recordedAt && !session.hasChanges(draft)) return leaveEditor();

    const recordedAt = edit.recordedAt ?? new Date().toISOString();
    const pass = createPass(calculation, details, { id: edit.passId, recordedAt });
    if (edit.destination === 'report') return void appendToReport(pass);

    sessions.state.getState().report?.store.commit((report) => upsertPass(report, pass));
    leaveEditor();
  }

  return { isSaving, savePass };
}
