import { useNavigation } from 'expo-router';
import { usePreventRemove, type NavigationAction } from 'expo-router/react-navigation';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { useStore } from 'zustand';

import { ConfirmDialog } from '@/components/ui/confirm-dialog';
import type { DraftSession } from '@/hooks/draft-session';

interface LeaveGuardProps<Draft> {
  session: DraftSession<Draft>;
  /** True while changes are on their way into the draft. */
  isBusy?: boolean;
}

/** Closes `session` when the user leaves the screen in any way, and asks first if it has changes. */
export function LeaveGuard<Draft>({
  session,
  isBusy = false,
}: LeaveGuardProps<Draft>): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const needsConfirmation = useStore(session.store, session.hasChanges) || isBusy;
  const [isAsking, setIsAsking] = useState(false);
  const blockedAction = useRef<NavigationAction>(undefined);

  usePreventRemove(needsConfirmation, ({ data }) => {
    // Saving closes the session before it navigates.
    if (!session.isOpen()) return navigation.dispatch(data.action);
    blockedAction.current = data.action;
    Keyboard.dismiss();
    setIsAsking(true);
  });

  useEffect(() => {
    if (!needsConfirmation) return navigation.addListener('beforeRemove', session.close);
  }, [navigation, needsConfirmation, session]);

  function discardAndLeave(): void {
    session.close();
    if (blockedAction.current) navigation.dispatch(blockedAction.current);
  }

  return (
    <ConfirmDialog
      title={t('editor.discardTitle')}
      message={t('editor.discardMessage')}
      confirmLabel={t('editor.discard')}
      cancelLabel={t('editor.keepEditing')}
      isOpen={isAsking}
      onClose={() => setIsAsking(false)}
      onConfirm={discardAndLeave}
    />
  );
}
