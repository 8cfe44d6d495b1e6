import { Redirect } from 'expo-router';
import { useState, type ReactElement } from 'react';

import { ReportEditor } from '@/components/editor/report-editor';
import { useEditorSessions } from '@/hooks/use-editor-sessions';

/** `useOpenEditor` starts the session; a link to this route has none. */
export default function ReportEditorRoute(): ReactElement {
  const { state } = useEditorSessions();
  const [session] = useState(state.getState().report);
  return session ? <ReportEditor session={session} /> : <Redirect href="/reports" />;
}
