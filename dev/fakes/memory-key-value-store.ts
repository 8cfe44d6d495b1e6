import type { KeyValueStore } from '@/lib/services';

const MEBIBYTE = 1024 * 1024;

interface MemoryKeyValueStoreOptions {
  /** The backing map. Clearing it simulates a store that the operating system wiped. */
  values?: Map<string, string>;
  /** Android accepts a larger value and then fails to read it. */
  maxReadableBytes?: number;
  /** Android's database size limit; 6 MiB unless the app's config plugin raises it. */
  maxTotalBytes?: number;
}

function getByteLength(text: string | undefined): number {
  return new TextEncoder().encode(text).length;
}

export function createMemoryKeyValueStore({
  values = new Map<string, string>(),
  maxReadableBytes = MEBIBYTE,
  maxTotalBytes = Infinity,
}: MemoryKeyValueStoreOptions = {}): KeyValueStore {
  function exceedsTotalLimit(key: string, value: string): boolean {
    if (maxTotalBytes === Infinity) return false;
    const contents = [...new Map(values).set(key, value).values()];
    return contents.reduce((sum, text) => sum + getByteLength(text), 0) > maxTotalBytes;
  }

  return {
    async getItem(key) {
      const value = values.get(key);
      if (getByteLength(value) > maxReadableBytes) {
        throw new Error(`Row too big to fit into CursorWindow: key=${key}`);
      }
      return value ?? null;
    },
    async setItem(key, value) {
      if (exceedsTotalLimit(key, value)) throw new Error('database or disk is full (SQLITE_FULL)');
      values.set(key, value);
    },
    async removeItem(key) {
      values.delete(key);
    },
  };
}
