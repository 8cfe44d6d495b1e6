import { useRouter } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { hasUnsavedChanges } from './draft-session';
import { useEditorSessions } from './use-editor-sessions';
import { useShowToast } from './use-toast';

/**
 * Rebuilds the screen stack that was open when the app was killed or crashed with a draft, and
 * tells the user. The provider cannot: it mounts before the navigator and the toast host.
 */
export function useReopenEditor(): void {
  const { t } = useTranslation();
  const router = useRouter();
  const showToast = useShowToast();
  const { state } = useEditorSessions();
  const pendingRestoration = useStore(state, (current) => current.pendingRestoration);

  function showReportList(): void {
    if (router.canDismiss()) router.dismissAll();
    router.navigate('/reports');
  }

  const presentRestoration = useEffectEvent((hasUnreadableDraft: boolean) => {
    state.setState({ pendingRestoration: undefined });
    const { report, pass } = state.getState();

    if (report || pass) showReportList();
    if (report) router.push('/report/edit');
    if (pass?.edit.destination === 'report') router.push(`/report/${pass.edit.reportId}`);
    if (pass) router.push('/report/pass');

    if (hasUnreadableDraft) {
      showToast({ tone: 'error', message: t('editor.draftUnreadable') });
    } else if (hasUnsavedChanges(report) || hasUnsavedChanges(pass)) {
      showToast({ tone: 'info', message: t('editor.restored') });
    }
  });

  useEffect(() => {
    if (pendingRestoration) presentRestoration(pendingRestoration.hasUnreadableDraft);
  }, [pendingRestoration]);
}
