import { createMemoryDirectory } from '@/dev/fakes/memory-directory';
import { backUpReports } from '@/lib/export/backup/back-up-reports';

import { createTestStorage, storeReport } from './create-test-storage';

/** Backs up a phone that has one report for each of `overrides`, and returns the backup's files. */
export async function createTestBackup(...overrides) {
  const storage = createTestStorage();
  const app = storage.start();
  const reports = [];
  for (const override of overrides) reports.push(await storeReport(app.repository, override));

  const parentFiles = new Map();
  const { summary } = await backUpReports(app, createMemoryDirectory({ files: parentFiles }));
  const prefixLength = `${summary.directoryName}/`.length;
  const files = new Map(
    [...parentFiles].map(([path, content]) => [path.slice(prefixLength), content]),
  );
  return { storage, reports, files };
}
