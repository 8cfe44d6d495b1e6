import { createStore } from 'zustand/vanilla';

import type { ReportEntry } from '../report-entry';
import { compareByWeldDate } from '../report-list';

export interface ReportListState {
  status: 'loading' | 'failed' | 'loaded';
  /** Newest welding date first. Empty unless `status` is `loaded`. */
  entries: readonly ReportEntry[];
  /** Stored reports that are not in `entries`: damaged, or written by a newer app version. */
  unreadableCount: number;
}

export interface ListStore {
  getState(): ReportListState;
  subscribe(listener: () => void): () => void;
  setStatus(status: 'loading' | 'failed'): void;
  setLoaded(entries: ReportEntry[], unreadableCount: number): void;
  /** Adds or replaces the report's entry, or removes it if `entry` is `undefined`. */
  setEntry(reportId: string, entry: ReportEntry | undefined): void;
}

/** Returns the index of the first of `entries` that does not sort before `entry`. */
function findSortedIndex(entries: readonly ReportEntry[], entry: ReportEntry): number {
  let low = 0;
  let high = entries.length;
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    const other = entries[middle];
    if (other && other !== entry && compareByWeldDate(other, entry) < 0) low = middle + 1;
    else high = middle;
  }
  return low;
}

/** Keeps the entries sorted, so that a save never sorts the whole list. */
export function createListStore(): ListStore {
  const { getState, setState, subscribe } = createStore<ReportListState>(() => ({
    status: 'loading',
    entries: [],
    unreadableCount: 0,
  }));
  const entriesById = new Map<string, ReportEntry>();

  return {
    getState,
    subscribe,
    setStatus(status) {
      if (status !== getState().status) setState({ status });
    },
    setLoaded(entries, unreadableCount) {
      entries.forEach((entry) => entriesById.set(entry.id, entry));
      setState({
        status: 'loaded',
        entries: [...entries].sort(compareByWeldDate),
        unreadableCount,
      });
    },
    setEntry(reportId, entry) {
      const previousEntry = entriesById.get(reportId);
      if (previousEntry?.revision === entry?.revision) return;

      const entries = getState().entries.slice();
      if (previousEntry) entries.splice(findSortedIndex(entries, previousEntry), 1);
      if (entry) {
        entries.splice(findSortedIndex(entries, entry), 0, entry);
        entriesById.set(reportId, entry);
      } else {
        entriesById.delete(reportId);
      }
      setState({ entries });
    },
  };
}
