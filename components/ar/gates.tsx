// Each gate renders its children once one precondition of the camera is met.

import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { InlineMessage } from '@/components/ui/inline-message';
import { Screen } from '@/components/ui/screen';
import { useArInstall } from '@/hooks/use-ar-install';
import { useCameraPermission } from '@/hooks/use-camera-permission';
import { usePreference, useSetPreferences } from '@/hooks/use-preferences';
import { useServices } from '@/hooks/use-services';

import { MessageScreen } from './message-screen';

interface GateProps {
  children: ReactNode;
}

function CheckingScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen kind="stack" title={t('ar.title')}>
      {null}
    </Screen>
  );
}

export function NoticeGate({ children }: GateProps): ReactNode {
  const { t } = useTranslation();
  const { arCamera } = useServices();
  const hasAccepted = usePreference('hasAcceptedArNotice');
  const setPreferences = useSetPreferences();

  if (hasAccepted || !arCamera.isNoticeRequired()) return children;
  return (
    <MessageScreen topic="notice">
      <Button
        label={t('ar.notice.accept')}
        onPress={() => setPreferences({ hasAcceptedArNotice: true })}
      />
    </MessageScreen>
  );
}

export function InstallGate({ children }: GateProps): ReactNode {
  const { t } = useTranslation();
  const { status, startInstall } = useArInstall();

  if (status === 'installed') return children;
  if (status === 'checking') return <CheckingScreen />;
  return (
    <MessageScreen topic="install">
      {status === 'failed' && <InlineMessage tone="error" message={t('ar.install.failed')} />}
      <Button
        label={t('ar.install.action')}
        isBusy={status === 'installing'}
        onPress={startInstall}
      />
    </MessageScreen>
  );
}

export function PermissionGate({ children }: GateProps): ReactNode {
  const { t } = useTranslation();
  const services = useServices();
  const status = useCameraPermission();

  if (status === 'granted') return children;
  if (status === 'checking') return <CheckingScreen />;
  if (status === 'requesting') return <MessageScreen topic="permission" />;
  return (
    <MessageScreen topic="denied">
      <Button label={t('common.openSettings')} onPress={() => void services.openSystemSettings()} />
    </MessageScreen>
  );
}
