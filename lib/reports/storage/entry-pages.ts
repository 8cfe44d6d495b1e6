import type { KeyValueStore } from '@/lib/services';
import type { StoredValue } from '@/lib/storage/stored-value';

import { reportEntriesSchema, type ReportEntry } from '../report-entry';
import { MAX_REPORT_COUNT } from '../schemas';
import { createUnqueuedValue, runRecoverableWrite } from './writes';

/** An entry takes at most 36 kB, and Android cannot read back a value over 1 MB. */
const PAGE_SIZE = 25;
const MAX_PAGE_COUNT = MAX_REPORT_COUNT / PAGE_SIZE;

interface Page {
  storedValue: StoredValue<ReportEntry[]>;
  entries: Map<string, ReportEntry>;
}

/** The keys `reports`, `reports:1`, ... Changes apply in memory, and `flush` writes them. */
export interface EntryPages {
  /** An unreadable page loads without entries, and is copied before it is overwritten. */
  load(expectedEntryCount: number): Promise<void>;
  getAll(): ReportEntry[];
  get(reportId: string): ReportEntry | undefined;
  set(entry: ReportEntry): void;
  remove(reportId: string): void;
  flush(): Promise<void>;
}

export function createEntryPages(keyValueStore: KeyValueStore): EntryPages {
  const pages: Page[] = [];
  const pagesById = new Map<string, Page>();
  const changedPages = new Set<Page>();

  function appendPage(): Page {
    const key = pages.length === 0 ? 'reports' : `reports:${pages.length}`;
    const storedValue = createUnqueuedValue(keyValueStore, key, reportEntriesSchema);
    const page = { storedValue, entries: new Map<string, ReportEntry>() };
    pages.push(page);
    return page;
  }

  function addEntry(page: Page, entry: ReportEntry): void {
    page.entries.set(entry.id, entry);
    pagesById.set(entry.id, page);
  }

  /** Resolves with whether the page's key exists. */
  async function loadNextPage(): Promise<boolean> {
    const page = appendPage();
    const result = await page.storedValue.load();
    for (const entry of result.status === 'valid' ? result.value : []) {
      // A failed page write can leave an entry on two pages.
      if (pagesById.has(entry.id)) changedPages.add(page);
      else addEntry(page, entry);
    }
    return result.status !== 'missing';
  }

  return {
    async load(expectedEntryCount) {
      const expectedPageCount = Math.ceil(expectedEntryCount / PAGE_SIZE);
      await Promise.all(Array.from({ length: expectedPageCount }, loadNextPage));
      // Deletions leave pages partly filled, so more can follow.
      let hasMorePages = true;
      while (hasMorePages && pages.length < MAX_PAGE_COUNT) hasMorePages = await loadNextPage();
    },
    getAll: () => pages.flatMap((page) => [...page.entries.values()]),
    get: (reportId) => pagesById.get(reportId)?.entries.get(reportId),
    set(entry) {
      const page =
        pagesById.get(entry.id) ??
        pages.find(({ entries }) => entries.size < PAGE_SIZE) ??
        appendPage();
      addEntry(page, entry);
      changedPages.add(page);
    },
    remove(reportId) {
      const page = pagesById.get(reportId);
      if (!page) return;
      page.entries.delete(reportId);
      pagesById.delete(reportId);
      changedPages.add(page);
    },
    async flush() {
      for (const { storedValue, entries } of changedPages) {
        await runRecoverableWrite(() => storedValue.save([...entries.values()]));
      }
      changedPages.clear();
    },
  };
}
