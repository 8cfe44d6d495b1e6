import { useEffect } from 'react';
import { AppState } from 'react-native';

/** Writes `store` when the app leaves the foreground, after which it can be killed without notice. */
export function usePersistOnBackground(store: { persist(): void }): void {
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state !== 'active') store.persist();
    });
    return () => subscription.remove();
  }, [store]);
}
