import { useEffect, useState } from 'react';

import { useOnForeground } from './use-on-foreground';
import { useServices } from './use-services';

type PermissionStatus = 'checking' | 'requesting' | 'granted' | 'denied';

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
    obtainPermission().then(
      (isGranted) => setStatus(isGranted ? 'granted' : 'denied'),
      () => setStatus('denied'),
    );
  }, [arCamera, arMeter]);

  // This must not prompt: closing Android's prompt is itself a return to the foreground.
  useOnForeground(() => {
    if (status !== 'denied') return;
    arCamera.hasPermission().then(
      (isGranted) => setStatus(isGranted ? 'granted' : 'denied'),
      () => setStatus('denied'),
    );
  });
  return status;
}
