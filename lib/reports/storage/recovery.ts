import { createReportEntry } from '../report-entry';
import type { ReadResult } from '../report-results';
import { idSchema, type Report } from '../schemas';
import type { ChildKeys } from './child-keys';
import type { EntryPages } from './entry-pages';
import type { PhotoStore } from './photo-store';
import type { SnapshotStore } from './snapshot-store';
import { runRecoverableWrite } from './writes';

/** The locations that together hold a report. */
export interface ReportLocations {
  snapshots: SnapshotStore;
  childKeys: ChildKeys;
  pages: EntryPages;
  photoStore: PhotoStore;
}

/** Writes the child keys and updates the entry. The caller flushes `pages`. */
export async function writeKeys(
  { childKeys, pages }: ReportLocations,
  report: Report,
): Promise<void> {
  await runRecoverableWrite(() => childKeys.write(report));
  pages.set(createReportEntry(report));
}

/** Returns the latest valid snapshot, which it first rewrites from the keys if they are newer. */
export async function readLatestRevision(
  { snapshots, childKeys, pages }: ReportLocations,
  reportId: string,
): Promise<ReadResult> {
  const snapshot = await snapshots.readLatest(reportId);
  const entry = pages.get(reportId);
  if (snapshot.status === 'newerVersion') return snapshot;
  if (snapshot.status === 'valid' && snapshot.report.revision >= (entry?.revision ?? 0)) {
    return snapshot;
  }

  const keys = await childKeys.read(reportId, entry);
  if (keys.status === 'valid') {
    const report = keys.value;
    await runRecoverableWrite(() => snapshots.write(report));
    const isOlderRevision = report.revision < snapshots.getHighestRevision(reportId);
    return { status: 'valid', report, isOlderRevision };
  }
  if (snapshot.status === 'valid') return { ...snapshot, isOlderRevision: true };
  return snapshot.status === 'missing' ? keys : snapshot;
}

/** Rewrites a report's keys from its latest revision. The caller flushes `pages`. */
export async function repairReport(
  locations: ReportLocations,
  reportId: string,
): Promise<ReadResult> {
  const latest = await readLatestRevision(locations, reportId);
  if (latest.status === 'valid') await writeKeys(locations, latest.report);
  if (latest.status === 'missing') {
    // An interrupted deletion, import or restore leaves an entry or photos without a report.
    locations.pages.remove(reportId);
    await locations.photoStore.removeUnreferenced(reportId, latest);
  }
  return latest;
}

/**
 * Loads the pages, and repairs each report whose entry and snapshots disagree. It opens no other
 * snapshot. Resolves with the number of stored reports that are left without an entry.
 */
export async function recoverReports(locations: ReportLocations): Promise<number> {
  const { snapshots, pages, photoStore } = locations;
  const snapshotIds = await snapshots.loadIndex();
  const photoDirectoryNames = await photoStore.listDirectoryNames();
  await pages.load(snapshotIds.length);

  const entryIds = pages.getAll().map((entry) => entry.id);
  const inconsistentIds = [...new Set([...snapshotIds, ...entryIds, ...photoDirectoryNames])]
    .filter((id) => pages.get(id)?.revision !== snapshots.getHighestRevision(id))
    .filter((id) => idSchema.safeParse(id).success);

  let unreadableCount = 0;
  for (const reportId of inconsistentIds) {
    const { status } = await repairReport(locations, reportId);
    if (status !== 'missing' && !pages.get(reportId)) unreadableCount += 1;
  }
  await pages.flush();
  return unreadableCount;
}
