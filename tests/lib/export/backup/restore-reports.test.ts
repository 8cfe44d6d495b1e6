import { createMemoryDirectory } from '@/dev/fakes/memory-directory';
import { backUpReports } from '@/lib/export/backup/back-up-reports';
import { restoreReports } from '@/lib/export/backup/restore-reports';
import { getPhotoPath } from '@/lib/reports/photo-path';
import { createTestBackup } from '@/tests/support/create-test-backup';
import {
  createTestStorage,
  injectFault,
  JPEG_BYTES,
  readAllReports,
} from '@/tests/support/create-test-storage';
import { buildPass, buildPhoto } from '@/tests/support/report-builders';

let backup;
let storage;

beforeEach(async () => {
  backup = await createTestBackup(
    {
      title: '配管 Łódź',
      weldDate: '2026-03-03',
      revision: 7,
      passes: [buildPass({ note: 'Two\nlines' })],
    },
    { photos: [buildPhoto({ caption: 'Cap' }), buildPhoto()] },
  );
  storage = createTestStorage();
});

function restore(options = {}, app = storage.start()) {
  return restoreReports(app, createMemoryDirectory({ files: backup.files }), options);
}

test('reproduces every record and photo byte on a fresh install', async () => {
  backup.storage.listPaths('photos').forEach((path, index) => {
    backup.storage.files.set(
      path,
      Uint8Array.from({ length: 256 }, (_, offset) => offset + index),
    );
  });
  const parent = createMemoryDirectory();
  await backUpReports(backup.storage.start(), parent);

  await restoreReports(storage.start(), parent);

  expect(storage.files).toEqual(backup.storage.files);
  expect(await readAllReports(storage.start().repository)).toEqual(backup.reports);
});

test('changes nothing the second time', async () => {
  await restore();
  const expectedFiles = new Map(storage.files);

  expect((await restore()).summary).toMatchObject({ restoredCount: 0, alreadyPresentCount: 2 });
  expect(storage.files).toEqual(expectedFiles);
});

describe('when a stored report differs', () => {
  let editedReport;

  beforeEach(async () => {
    storage = backup.storage;
    ({ report: editedReport } = await storage
      .start()
      .repository.appendPass(backup.reports[0].id, buildPass()));
    await restore();
  });

  test('keeps both, and labels the copy', async () => {
    const { id, updatedAt } = backup.reports[0];

    const reports = await readAllReports(storage.start().repository);

    expect(reports).toContainEqual(editedReport);
    expect(reports).toContainEqual({
      ...backup.reports[0],
      id: expect.not.stringContaining(id),
      restoredFrom: { id, updatedAt },
    });
  });

  test('gives the copy its own photo files', async () => {
    const { repository } = storage.start();
    await repository.deleteReport(editedReport.id);

    const copy = (await readAllReports(repository)).find((report) => report.restoredFrom);

    expect(storage.files.get(getPhotoPath(copy.id, copy.photos[0].id))).toEqual(JPEG_BYTES);
  });

  test('adds no second copy', async () => {
    expect((await restore()).summary).toMatchObject({ restoredCount: 0, alreadyPresentCount: 2 });
  });
});

test('completes on a second run after a crash at each write', async () => {
  let hasCrashed = true;
  for (let successCount = 0; hasCrashed; successCount += 1) {
    storage = createTestStorage();
    const app = storage.start();
    const fault = injectFault(app, 'crash', successCount);
    await Promise.allSettled([restore({}, app)]);
    hasCrashed = fault.hasOccurred;

    await restore();

    expect(storage.files).toEqual(backup.storage.files);
  }
});

test('stops after the current report when cancelled', async () => {
  const controller = new AbortController();
  const onProgress = ({ completedCount }) => completedCount === 1 && controller.abort();

  expect(await restore({ signal: controller.signal, onProgress })).toMatchObject({
    status: 'cancelled',
    summary: { restoredCount: 1 },
  });
});

test('names a full disk as the cause, and removes the photos copied for the unsaved report', async () => {
  const app = storage.start();
  const { writePhoto } = app.repository;
  app.repository.writePhoto = async (...parameters) => {
    await writePhoto(...parameters);
    storage.isDiskFull = true;
  };

  expect(await restore({}, app)).toMatchObject({ status: 'failed', cause: 'diskFull' });
  expect(storage.files.size).toBe(0);
});

test('names the report limit as the cause', async () => {
  const app = storage.start();
  const fields = { title: 'Filler', weldDate: '2026-03-02', description: '' };
  for (let count = 0; count < 9999; count += 1) await app.repository.createReport(fields);

  expect(await restore({}, app)).toMatchObject({
    status: 'failed',
    cause: 'reportLimit',
    summary: { restoredCount: 1 },
  });
});

test('restores a report whose photo is missing, and adds the photo on a later run', async () => {
  const path = getPhotoPath(backup.reports[0].id, backup.reports[0].photos[0].id);
  backup.files.delete(path);
  expect((await restore()).summary).toMatchObject({ restoredCount: 2, missingPhotoCount: 1 });

  backup.files.set(path, JPEG_BYTES);
  await restore();
  expect(storage.files.get(path)).toEqual(JPEG_BYTES);
});
