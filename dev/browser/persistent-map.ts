import { createStore, entries, promisifyRequest, type UseStore } from 'idb-keyval';

/** A map that writes its changes to IndexedDB, batched into one transaction per task. */
export class PersistentMap<Value> extends Map<string, Value> {
  private readonly changedKeys = new Set<string>();

  private constructor(
    private readonly store: UseStore,
    storedEntries: [string, Value][],
  ) {
    super();
    storedEntries.forEach(([key, value]) => super.set(key, value));
  }

  static async open<Value>(name: string): Promise<PersistentMap<Value>> {
    const store = createStore(`arcjoule-${name}`, name);
    return new PersistentMap(store, await entries<string, Value>(store));
  }

  override set(key: string, value: Value): this {
    this.markChanged(key);
    return super.set(key, value);
  }

  override delete(key: string): boolean {
    this.markChanged(key);
    return super.delete(key);
  }

  override clear(): void {
    [...this.keys()].forEach((key) => this.delete(key));
  }

  /** Resolves when every change so far is stored. */
  flush(): Promise<void> {
    return this.store('readwrite', (objectStore) => {
      for (const key of this.changedKeys) {
        if (this.has(key)) objectStore.put(this.get(key), key);
        else objectStore.delete(key);
      }
      this.changedKeys.clear();
      return promisifyRequest<undefined>(objectStore.transaction);
    });
  }

  private markChanged(key: string): void {
    if (this.changedKeys.size === 0) setTimeout(() => void this.flush());
    this.changedKeys.add(key);
  }
}
