import { createContext, useEffect, useEffectEvent, useState } from 'react';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { hasUnsavedChanges } from './draft-session';
import { createEditorSessions, type EditorSessions } from './editor-sessions';
import { restoreEditorSessions } from './restore-editor-sessions';
import { useAppStores } from './use-app-stores';
import { useRequiredContext } from './use-required-context';
import { useShowToast } from './use-toast';

const EditorSessionsContext = createContext<EditorSessions | undefined>(undefined);

/** Holds the drafts of the report editor and the pass editor, and restores them at start-up. */
export function EditorSessionsProvider({ children }: { children: ReactNode }): ReactElement {
  const { t } = useTranslation();
  const showToast = useShowToast();
  const appStores = useAppStores();
  const [sessions] = useState(() => createEditorSessions(appStores));

  const restoreSessions = useEffectEvent(async () => {
    const result = await restoreEditorSessions(sessions, appStores.reportRepository);
    const { report, pass } = sessions.state.getState();
    if (result.hasUnreadableDraft) {
      showToast({ tone: 'error', message: t('editor.draftUnreadable') });
    } else if (hasUnsavedChanges(report) || hasUnsavedChanges(pass)) {
      showToast({ tone: 'info', message: t('editor.restored') });
    }
  });

  useEffect(() => {
    restoreSessions().catch(() => appStores.persistence.onFailure('load'));
  }, [appStores]);

  return <EditorSessionsContext value={sessions}>{children}</EditorSessionsContext>;
}

export function useEditorSessions(): EditorSessions {
  return useRequiredContext(EditorSessionsContext, 'EditorSessionsProvider');
}
