import { useEffect, useEffectEvent } from 'react';
import { AppState } from 'react-native';

/**
 * Calls `listener` whenever the app enters `state`. `background` includes iOS's `inactive`, after
 * which the app can be killed without notice.
 */
export function useAppStateListener(
  state: 'foreground' | 'background',
  listener: () => void,
): void {
  const callListener = useEffectEvent(listener);
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (status) => {
      const nextState = status === 'active' ? 'foreground' : 'background';
      if (nextState === state) callListener();
    });
    return () => subscription.remove();
  }, [state]);
}
