import { createContext, useEffect, useState, type ReactElement, type ReactNode } from 'react';

import { createEditorSessions, type EditorSessions } from './editor-sessions';
import { restoreEditorSessions } from './restore-editor-sessions';
import { useAppStores } from './use-app-stores';
import { useRequiredContext } from './use-required-context';

const EditorSessionsContext = createContext<EditorSessions | undefined>(undefined);

/** Holds the drafts of the report editor and the pass editor, and restores them at start-up. */
export function EditorSessionsProvider({ children }: { children: ReactNode }): ReactElement {
  const appStores = useAppStores();
  const [sessions] = useState(() => createEditorSessions(appStores));

  useEffect(() => {
    restoreEditorSessions(sessions, appStores.reportRepository).catch(() =>
      appStores.persistence.onFailure('load'),
    );
  }, [sessions, appStores]);

  return <EditorSessionsContext value={sessions}>{children}</EditorSessionsContext>;
}

export function useEditorSessions(): EditorSessions {
  return useRequiredContext(EditorSessionsContext, 'EditorSessionsProvider');
}
