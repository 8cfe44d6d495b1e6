import { Redirect } from 'expo-router';
import { useState, type ReactElement } from 'react';

import { PassEditor } from '@/components/editor/pass-editor';
import { useEditorSessions } from '@/hooks/use-editor-sessions';

/** `useOpenPassEditor` starts the session; a link to this route has none. */
export default function PassEditorRoute(): ReactElement {
  const { state } = useEditorSessions();
  const [session] = useState(state.getState().pass);
  return session ? <PassEditor session={session} /> : <Redirect href="/reports" />;
}
