import { useEffect, useState } from 'react';

import type { Services } from '@/lib/services';

import { useAppStateListener } from './use-app-state-listener';
import { useServices } from './use-services';

type ArSupport = 'checking' | 'supported' | 'unsupported' | 'unknown';

async function checkSupport({ arMeter, arCamera }: Services): Promise<ArSupport> {
  if (await arMeter.isSupported()) return 'supported';
  return (await arCamera.getAvailability()) === 'unsupported' ? 'unsupported' : 'unknown';
}

/** Checks on mount and, until AR is supported, on each return to the foreground. */
export function useArSupport(): ArSupport {
  const services = useServices();
  const [support, setSupport] = useState<ArSupport>('checking');

  useEffect(() => void checkSupport(services).then(setSupport), [services]);
  useAppStateListener('foreground', () => {
    if (support !== 'supported') void checkSupport(services).then(setSupport);
  });
  return support;
}
