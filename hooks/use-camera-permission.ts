import { useEffect, useState } from 'react';

import { useAppStateListener } from './use-app-state-listener';
import { useServices } from './use-services';

type PermissionStatus = 'checking' | 'requesting' | 'granted' | 'denied';

/** A rejected `request` counts as a denial. */
function resolveStatus(request: Promise<boolean>): Promise<PermissionStatus> {
  return request.then(
    (isGranted) => (isGranted ? 'granted' : 'denied'),
    () => 'denied',
  );
}

/** Prompts for the AR camera's permission on mount, unless it is granted. */
export function useCameraPermission(): PermissionStatus {
  const { arCamera, arMeter } = useServices();
  const [status, setStatus] = useState<PermissionStatus>('checking');

  useEffect(() => {
    async function obtainPermission(): Promise<boolean> {
      if (await arCamera.hasPermission()) return true;
      setStatus('requesting');
      return arMeter.requestPermission();
    }
    void resolveStatus(obtainPermission()).then(setStatus);
  }, [arCamera, arMeter]);

  // This must not prompt: closing Android's prompt is itself a return to the foreground.
  useAppStateListener('foreground', () => {
    if (status !== 'denied') return;
    void resolveStatus(arCamera.hasPermission()).then(setStatus);
  });
  return status;
}
