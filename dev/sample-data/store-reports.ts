import { createReportRepository } from '@/lib/reports/report-repository';
import type { Report } from '@/lib/reports/schemas';
import { getSnapshotPath } from '@/lib/reports/snapshot-path';
import type { Services } from '@/lib/services';
import { createTaskQueue } from '@/lib/storage/task-queue';
import { encodeVersionedJson } from '@/lib/storage/versioned-json';

import { createUuid } from './random';

/**
 * Writes each report's snapshot, and lets recovery build the keys. Call it before the app starts.
 * It writes no photo files.
 */
export async function storeReports(
  { keyValueStore, fileStore }: Pick<Services, 'keyValueStore' | 'fileStore'>,
  reports: Report[],
): Promise<void> {
  for (const report of reports) {
    await fileStore.write(getSnapshotPath(report.id, report.revision), encodeVersionedJson(report));
  }
  await createReportRepository({
    keyValueStore,
    fileStore,
    enqueue: createTaskQueue(),
    createId: () => createUuid(Math.random),
  }).loadList();
}
