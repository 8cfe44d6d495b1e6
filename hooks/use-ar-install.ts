import { useEffect, useState } from 'react';

import type { ArInstallResult } from '@/lib/ar/contract';

import { useAppStateListener } from './use-app-state-listener';
import { useServices } from './use-services';

type InstallStatus = 'checking' | 'required' | 'installing' | 'failed' | 'installed';

const RESULT_STATUSES: Record<ArInstallResult, InstallStatus> = {
  INSTALLED: 'installed',
  INSTALL_REQUESTED: 'installing',
  DECLINED: 'required',
  FAILED: 'failed',
};

/** Tracks the installation of Google Play Services for AR. iOS always reports `installed`. */
export function useArInstall(): { status: InstallStatus; startInstall(): void } {
  const { arCamera } = useServices();
  const [status, setStatus] = useState<InstallStatus>('checking');

  function requestInstall(userRequested: boolean): void {
    arCamera.requestInstall(userRequested).then(
      (result) => setStatus(RESULT_STATUSES[result]),
      () => setStatus('failed'),
    );
  }

  useEffect(() => {
    void arCamera
      .getAvailability()
      .then((availability) => setStatus(availability === 'ready' ? 'installed' : 'required'));
  }, [arCamera]);

  // The installer is another activity. ARCore reports its outcome on the next request.
  useAppStateListener('foreground', () => {
    if (status === 'installing') requestInstall(false);
  });

  return { status, startInstall: () => requestInstall(true) };
}
