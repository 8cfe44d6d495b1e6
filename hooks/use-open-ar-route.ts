import { router } from 'expo-router';
import { useEffect } from 'react';

import { useServices } from './use-services';

/** Opens the AR route on each `ArMeter.measure` call. */
export function useOpenArRoute(): void {
  const { requests } = useServices().arMeter;
  // Unlike `push`, `navigate` opens no second screen after a double tap.
  useEffect(() => requests.subscribe(() => router.navigate('/measure')), [requests]);
}
