import type { FileStore } from '@/lib/services';
import { decodeVersionedJson, encodeVersionedJson } from '@/lib/storage/versioned-json';

import type { ReadResult } from '../report-results';
import { reportSchema, type Report } from '../schemas';
import {
  getSnapshotName,
  getSnapshotPath,
  parseSnapshotName,
  SNAPSHOTS_DIRECTORY,
} from '../snapshot-path';
import { createFileAtomically, runRecoverableWrite } from './writes';

const UNREADABLE_DIRECTORY = 'unreadable';

/** The file API has no fsync, so a power failure can damage the newest file. */
const RETAINED_REVISION_COUNT = 2;

export interface SnapshotStore {
  /** Lists the directory, and returns the report ids. The other methods rely on this listing. */
  loadIndex(): Promise<string[]>;
  /** Returns 0 if the report has no snapshot. */
  getHighestRevision(reportId: string): number;
  /** Returns the highest valid revision, unless a newer app version wrote a higher one. */
  readLatest(reportId: string): Promise<ReadResult>;
  write(report: Report): Promise<void>;
  removeAll(reportId: string): Promise<void>;
}

export function createSnapshotStore(fileStore: FileStore): SnapshotStore {
  const revisionsById = new Map<string, number[]>();
  const unreadablePaths = new Set<string>();

  /** Returns the revisions in ascending order. */
  function getRevisions(reportId: string): number[] {
    return revisionsById.get(reportId) ?? [];
  }

  function getHighestRevision(reportId: string): number {
    return getRevisions(reportId).at(-1) ?? 0;
  }

  function addRevision(reportId: string, revision: number): void {
    const revisions = [...getRevisions(reportId), revision].sort((first, second) => first - second);
    revisionsById.set(reportId, revisions);
  }

  /** Deletes the file, or moves it to `UNREADABLE_DIRECTORY` if it failed to read. */
  async function removeRevision(reportId: string, revision: number): Promise<void> {
    const path = getSnapshotPath(reportId, revision);
    if (unreadablePaths.has(path) && (await fileStore.exists(path))) {
      const name = `${Date.now()}.${getSnapshotName(reportId, revision)}`;
      await fileStore.move(path, `${UNREADABLE_DIRECTORY}/${name}`);
    } else {
      await fileStore.remove(path);
    }
    unreadablePaths.delete(path);
    const remainingRevisions = getRevisions(reportId).filter((other) => other !== revision);
    revisionsById.set(reportId, remainingRevisions);
  }

  async function removeRevisions(reportId: string, revisions: number[]): Promise<void> {
    for (const revision of revisions) await removeRevision(reportId, revision);
  }

  return {
    getHighestRevision,
    async loadIndex() {
      const names = await fileStore.list(SNAPSHOTS_DIRECTORY);
      revisionsById.clear();
      for (const name of names) {
        const snapshot = parseSnapshotName(name);
        if (snapshot) addRevision(snapshot.reportId, snapshot.revision);
      }
      return [...revisionsById.keys()];
    },
    async readLatest(reportId) {
      const revisions = getRevisions(reportId);
      for (const revision of [...revisions].reverse()) {
        const path = getSnapshotPath(reportId, revision);
        // iOS rejects the read of a file that is truncated inside a UTF-8 sequence.
        const text = await fileStore.readText(path).catch(() => '');
        const result = decodeVersionedJson(text, reportSchema);
        if (result.status === 'newerVersion') return result;

        const report = result.status === 'valid' ? result.value : undefined;
        if (report?.id === reportId && report.revision === revision) {
          unreadablePaths.delete(path);
          return { status: 'valid', report, isOlderRevision: revision !== revisions.at(-1) };
        }
        unreadablePaths.add(path);
      }
      return { status: revisions.length === 0 ? 'missing' : 'unreadable' };
    },
    async write(report) {
      const { id, revision } = report;
      const supersededRevisions = getRevisions(id).filter(
        (other) => other <= revision && unreadablePaths.has(getSnapshotPath(id, other)),
      );
      await removeRevisions(id, supersededRevisions);

      const path = getSnapshotPath(id, revision);
      await createFileAtomically(fileStore, path, encodeVersionedJson(report));
      addRevision(id, revision);

      const expiredRevisions = getRevisions(id)
        .filter((other) => other <= revision)
        .slice(0, -RETAINED_REVISION_COUNT);
      await runRecoverableWrite(() => removeRevisions(id, expiredRevisions));
    },
    // Oldest first, so that an interruption cannot bring an earlier revision back.
    removeAll: (reportId) => removeRevisions(reportId, getRevisions(reportId)),
  };
}
