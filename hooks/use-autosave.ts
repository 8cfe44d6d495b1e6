import { useEffect } from 'react';

import type { PersistedStore } from './persisted-store';

const AUTOSAVE_DELAY_MS = 1000;

/** Writes `store` shortly after a change. Further changes do not postpone the write. */
export function useAutosave<State>(store: PersistedStore<State>): void {
  useEffect(() => {
    let timeout: ReturnType<typeof setTimeout> | undefined;
    const unsubscribe = store.subscribe(() => {
      if (timeout !== undefined) return;
      timeout = setTimeout(() => {
        timeout = undefined;
        store.persist();
      }, AUTOSAVE_DELAY_MS);
    });
    return () => {
      unsubscribe();
      clearTimeout(timeout);
    };
  }, [store]);
}
