import type { z } from 'zod/v3';
import { createStore, type StoreApi } from 'zustand';

import { createStoredValue, type StorageContext } from '@/lib/storage/stored-value';

export interface PersistedStore<State> extends StoreApi<State> {
  /** Replaces the state without writing it; for changes during a gesture or typing. */
  update(getNextState: (state: State) => State): void;
  /** Writes the state if it changed since the last write. */
  persist(): void;
  /** `update`, then `persist`. */
  commit(getNextState: (state: State) => State): void;
}

export type StorageFailure = 'load' | 'save';

export interface PersistenceContext extends StorageContext {
  onFailure(failure: StorageFailure): void;
}

/** `save` resolves with false if the write failed; the next `persist` then tries again. */
export function createPersistedStore<State>(
  initialState: State,
  save: (state: State) => Promise<boolean>,
): PersistedStore<State> {
  const store = createStore<State>(() => initialState);
  let savedState: State | undefined = initialState;

  function update(getNextState: (state: State) => State): void {
    store.setState(getNextState(store.getState()), true);
  }

  function persist(): void {
    if (store.getState() === savedState) return;
    savedState = store.getState();
    void save(savedState).then((isSaved) => {
      if (!isSaved) savedState = undefined;
    });
  }

  return {
    ...store,
    update,
    persist,
    commit(getNextState) {
      update(getNextState);
      persist();
    },
  };
}

/** Loads `key` into a store. A missing or unreadable value gives `defaultState`. */
export async function loadPersistedStore<State>(
  context: PersistenceContext,
  key: string,
  schema: z.ZodType<State>,
  defaultState: State,
): Promise<PersistedStore<State>> {
  const storedValue = createStoredValue(context, key, schema);
  const result = await storedValue.load();
  if (result.status === 'unreadable') context.onFailure('load');

  return createPersistedStore(
    result.status === 'valid' ? result.value : defaultState,
    async (state) => {
      try {
        await storedValue.save(state);
        return true;
      } catch {
        context.onFailure('save');
        return false;
      }
    },
  );
}
