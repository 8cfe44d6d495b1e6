import { createPersistedStore, type PersistedStore } from './persisted-store';

/** One visit to an editor, from opening it to saving or leaving. */
export interface DraftSession<Draft> {
  store: PersistedStore<Draft>;
  hasChanges(draft: Draft): boolean;
  isOpen(): boolean;
  /** Writes the draft even if it is unchanged. A failure is reported, and does not reject. */
  flush(): Promise<void>;
  /** Stops all writes, and removes the stored draft. */
  close(): void;
}

interface DraftSessionOptions<Draft> {
  draft: Draft;
  hasChanges(draft: Draft): boolean;
  write(draft: Draft): Promise<void>;
  clear(): Promise<void>;
  onClose(): void;
  /** Called for the first of consecutive failures only, because typing retries every second. */
  onFailure(): void;
}

export function createDraftSession<Draft>({
  draft,
  hasChanges,
  write,
  clear,
  onClose,
  onFailure,
}: DraftSessionOptions<Draft>): DraftSession<Draft> {
  let isOpen = true;
  let isFailing = false;

  async function runWrite(task: () => Promise<void>): Promise<boolean> {
    try {
      await task();
      isFailing = false;
    } catch {
      if (!isFailing) onFailure();
      isFailing = true;
    }
    return !isFailing;
  }

  async function saveDraft(state: Draft): Promise<boolean> {
    return isOpen && runWrite(() => write(state));
  }

  const store = createPersistedStore(draft, saveDraft);
  return {
    store,
    hasChanges,
    isOpen: () => isOpen,
    async flush() {
      await saveDraft(store.getState());
    },
    close() {
      if (!isOpen) return;
      isOpen = false;
      onClose();
      void runWrite(clear);
    },
  };
}

export function hasUnsavedChanges<Draft>(session: DraftSession<Draft> | undefined): boolean {
  return session !== undefined && session.hasChanges(session.store.getState());
}
