import { useRouter } from 'expo-router';
import { useEffect } from 'react';
import { useStore } from 'zustand';

import { useEditorSessions } from './use-editor-sessions';

/** Rebuilds the screen stack that was open when the app was killed with a draft. */
export function useReopenEditor(): void {
  const router = useRouter();
  const { state } = useEditorSessions();
  const isReopenPending = useStore(state, (current) => current.isReopenPending);

  useEffect(() => {
    if (!isReopenPending) return;
    state.setState({ isReopenPending: false });
    const { report, pass } = state.getState();

    router.navigate('/reports');
    if (report) router.push('/report/edit');
    if (pass?.edit.destination === 'report') router.push(`/report/${pass.edit.reportId}`);
    if (pass) router.push('/report/pass');
  }, [isReopenPending, router, state]);
}
