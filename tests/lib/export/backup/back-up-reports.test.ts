import { createMemoryDirectory } from '@/dev/fakes/memory-directory';
import { backUpReports } from '@/lib/export/backup/back-up-reports';
import { createTestStorage, storeReport } from '@/tests/support/create-test-storage';
import { buildPass, buildPhoto } from '@/tests/support/report-builders';

const DIRECTORY_NAME = 'arcjoule-backup-2026-03-02-1405';

let storage;
let files;
let report;

beforeEach(async () => {
  jest.useFakeTimers({ now: new Date(2026, 2, 2, 14, 5) });
  storage = createTestStorage();
  files = new Map();
  report = await storeReport(storage.start().repository, { photos: [buildPhoto(), buildPhoto()] });
});

function backUp(options = {}, directoryOptions = {}) {
  return backUpReports(
    storage.start(),
    createMemoryDirectory({ files, ...directoryOptions }),
    options,
  );
}

test('writes the photos, the latest snapshot and then the manifest into a dated directory', async () => {
  await storage.start().repository.appendPass(report.id, buildPass());

  await backUp();

  expect([...files.keys()]).toEqual([
    ...report.photos.map((photo) => `${DIRECTORY_NAME}/photos/${report.id}/${photo.id}.jpg`),
    `${DIRECTORY_NAME}/snapshots/${report.id}.2.json`,
    `${DIRECTORY_NAME}/arcjoule-backup.json`,
  ]);
});

test('uses a new directory for a second backup in the same minute', async () => {
  await backUp();

  expect((await backUp()).summary.directoryName).toBe(`${DIRECTORY_NAME}-2`);
});

test('reports progress by report', async () => {
  const onProgress = jest.fn();

  await backUp({ onProgress });

  expect(onProgress.mock.calls.flat()).toEqual([
    { completedCount: 0, totalCount: 1 },
    { completedCount: 1, totalCount: 1 },
  ]);
});

test('stops after the current file when cancelled, without a manifest', async () => {
  const controller = new AbortController();
  const abortOnWrite = () => {
    controller.abort();
    return false;
  };

  expect(await backUp({ signal: controller.signal }, { isDiskFull: abortOnWrite })).toEqual({
    status: 'cancelled',
  });
  expect([...files.keys()]).toEqual([expect.stringMatching(/\.jpg$/)]);
});

test('names a full destination as the cause', async () => {
  expect(await backUp({}, { isDiskFull: () => true })).toEqual({
    status: 'failed',
    cause: 'diskFull',
  });
});

test('counts a missing photo file', async () => {
  storage.files.delete(storage.listPaths('photos')[0]);

  expect((await backUp()).summary).toMatchObject({ reportCount: 1, missingPhotoCount: 1 });
});

test('counts an unreadable report and backs up the others', async () => {
  await storeReport(storage.start().repository);
  storage.files.set(`snapshots/${report.id}.1.json`, 'corrupt');
  storage.values.set(`passes:${report.id}`, 'corrupt');

  expect((await backUp()).summary).toMatchObject({ reportCount: 1, unreadableCount: 1 });
});

test('counts a report whose latest save is unreadable', async () => {
  await storage.start().repository.appendPass(report.id, buildPass());
  storage.files.set(`snapshots/${report.id}.2.json`, '{"version":1');
  storage.values.clear();

  expect((await backUp()).summary).toMatchObject({ reportCount: 1, olderRevisionCount: 1 });
});
