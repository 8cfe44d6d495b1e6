import type { z } from 'zod/v3';

import type { KeyValueStore } from '@/lib/services';

import type { TaskQueue } from './task-queue';
import { decodeVersionedJson, encodeVersionedJson } from './versioned-json';

export interface StorageContext {
  keyValueStore: KeyValueStore;
  enqueue: TaskQueue;
}

export type LoadResult<Value> =
  { status: 'valid'; value: Value } | { status: 'missing' } | { status: 'unreadable' };

/** One validated, versioned value under one key. */
export interface StoredValue<Value> {
  load(): Promise<LoadResult<Value>>;
  save(value: Value): Promise<void>;
}

/** A value that did not load is copied to `unreadable:<key>:<time>` before it is overwritten. */
export function createStoredValue<Value>(
  { keyValueStore, enqueue }: StorageContext,
  key: string,
  schema: z.ZodType<Value>,
): StoredValue<Value> {
  let needsCopy = false;

  async function readValue(): Promise<LoadResult<Value>> {
    const text = await keyValueStore.getItem(key);
    if (text === null) return { status: 'missing' };
    const result = decodeVersionedJson(text, schema);
    return result.status === 'valid' ? result : { status: 'unreadable' };
  }

  async function copyUnreadableValue(): Promise<void> {
    const text = await keyValueStore.getItem(key);
    if (text !== null) await keyValueStore.setItem(`unreadable:${key}:${Date.now()}`, text);
    needsCopy = false;
  }

  return {
    async load() {
      const result = await readValue().catch(() => ({ status: 'unreadable' as const }));
      needsCopy = result.status === 'unreadable';
      return result;
    },
    save: (value) =>
      enqueue(async () => {
        if (needsCopy) await copyUnreadableValue();
        await keyValueStore.setItem(key, encodeVersionedJson(value));
      }),
  };
}
