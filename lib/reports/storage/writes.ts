import type { z } from 'zod/v3';

import type { FileStore, KeyValueStore } from '@/lib/services';
import { createStoredValue, type StoredValue } from '@/lib/storage/stored-value';

/** One name suffices, because all writes go through one queue. */
export const TEMPORARY_FILE_PATH = 'pending.tmp';

/**
 * Runs a write that no report depends on: a key that recovery rebuilds, or a clean-up that a later
 * one repeats. Rejecting here would report a committed save as failed, and invite a duplicate.
 */
export async function runRecoverableWrite(write: () => Promise<void>): Promise<void> {
  await write().catch(() => undefined);
}

/** Creates the file at `path` completely or not at all. Rejects if it exists. */
export async function createFileAtomically(
  fileStore: FileStore,
  path: string,
  content: string | Uint8Array,
): Promise<void> {
  try {
    await fileStore.write(TEMPORARY_FILE_PATH, content);
    await fileStore.move(TEMPORARY_FILE_PATH, path);
  } catch (error) {
    await runRecoverableWrite(() => fileStore.remove(TEMPORARY_FILE_PATH));
    throw error;
  }
}

/** Returns a `StoredValue` for a task that is already in the queue, and so cannot enqueue another. */
export function createUnqueuedValue<Value>(
  keyValueStore: KeyValueStore,
  key: string,
  schema: z.ZodType<Value>,
): StoredValue<Value> {
  return createStoredValue({ keyValueStore, enqueue: (task) => task() }, key, schema);
}
