import { createMemoryDirectory } from '@/dev/fakes/memory-directory';
import { restoreReports } from '@/lib/export/backup/restore-reports';
import { getPhotoPath } from '@/lib/reports/photo-path';
// Users' phones and backups hold this format. Never regenerate or edit the fixture.
import fixture from '@/tests/fixtures/storage-version-1.json';
import { createTestStorage, readAllReports } from '@/tests/support/create-test-storage';

const EXPECTED_REPORTS = [
  {
    title: 'Duplex spool, joint 7',
    weldDate: '2026-03-02',
    description: 'Root TIG\n配管の溶接',
    reference: 'WPS-12',
    initials: 'ŁK',
    passes: [
      {
        readings: { speedMmMin: 300 },
        heatInputKjMm: 0.8,
        targetMin: 0.5,
        layer: 'root',
        interpassTemperatureC: -5,
        note: 'Purged',
      },
      { process: 'TIG', readings: { timeS: 60, lengthSource: 'ar' }, k: 0.6, targetMax: 0.4 },
      {
        readings: { energyKj: 300, lengthMm: 200 },
        heatInputBasis: 'withoutK',
        heatInputKjMm: 1.5,
      },
    ],
    photos: [{ caption: 'Root pass', width: 2048, height: 1536 }],
  },
  { title: 'Crane boom', restoredFrom: { updatedAt: '2026-03-02T09:30:00.000Z' }, passes: [] },
];

function toMap(contents) {
  return new Map(
    Object.entries(contents).map(([name, content]) => [
      name,
      content.base64 ? Buffer.from(content.base64, 'base64') : content,
    ]),
  );
}

test.each([
  ['keys and files', ['values', 'files']],
  ['keys alone', ['values']],
  ['files alone', ['files']],
])('opens the reports from version 1 %s', async (_name, parts) => {
  const storage = createTestStorage(
    Object.fromEntries(parts.map((part) => [part, toMap(fixture[part])])),
  );

  expect(await readAllReports(storage.start().repository)).toMatchObject(EXPECTED_REPORTS);
});

test('opens a version 1 editor draft with its photo files', async () => {
  const storage = createTestStorage({ values: toMap(fixture.values), files: toMap(fixture.files) });

  const { value: draft } = await storage.start().repository.loadDraft();

  expect(draft).toMatchObject({ baseRevision: 2, fields: { title: '', reference: 'WPS-12' } });
  expect(draft.photos.map(({ id }) => storage.files.has(getPhotoPath(draft.reportId, id)))).toEqual(
    [true, true],
  );
});

test('restores a version 1 backup', async () => {
  const app = createTestStorage().start();

  const { summary } = await restoreReports(
    app,
    createMemoryDirectory({ files: toMap(fixture.backupFiles) }),
  );

  expect(summary).toMatchObject({ missingPhotoCount: 0, isBackupComplete: true });
  expect(await readAllReports(app.repository)).toMatchObject(EXPECTED_REPORTS);
});
