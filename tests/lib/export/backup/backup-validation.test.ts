import { createMemoryDirectory } from '@/dev/fakes/memory-directory';
import { restoreReports } from '@/lib/export/backup/restore-reports';
import { encodeVersionedJson } from '@/lib/storage/versioned-json';
import { createTestBackup } from '@/tests/support/create-test-backup';
import { createTestStorage, readAllReports } from '@/tests/support/create-test-storage';
import { buildPass, buildPhoto } from '@/tests/support/report-builders';

const MANIFEST_PATH = 'arcjoule-backup.json';
const NEWER_TEXT = '{"version":2,"data":{}}';

let storage;
let files;
let reports;
let snapshotPath;

beforeEach(async () => {
  storage = createTestStorage();
  ({ files, reports } = await createTestBackup(
    { weldDate: '2026-03-03', description: 'Two\nlines' },
    {},
  ));
  snapshotPath = `snapshots/${reports[0].id}.1.json`;
});

function restore(directoryFiles = files) {
  return restoreReports(storage.start(), createMemoryDirectory({ files: new Map(directoryFiles) }));
}

function nestFiles(directoryName, directoryFiles) {
  return [...directoryFiles].map(([path, content]) => [`${directoryName}/${path}`, content]);
}

describe('finding the backup', () => {
  test('takes the newest backup of a parent by its manifest, whatever its name', async () => {
    const older = await createTestBackup({});
    older.files.set(
      MANIFEST_PATH,
      encodeVersionedJson({ createdAt: '2020-01-01T00:00:00.000Z', reportIds: [] }),
    );

    await restore([...nestFiles('A renamed (1)', files), ...nestFiles('Z', older.files)]);

    expect(await readAllReports(storage.start().repository)).toEqual(reports);
  });

  test('prefers a complete backup to a later interrupted one', async () => {
    const interrupted = await createTestBackup({});
    interrupted.files.delete(MANIFEST_PATH);

    await restore([...nestFiles('backup-1', files), ...nestFiles('backup-2', interrupted.files)]);

    expect(await readAllReports(storage.start().repository)).toEqual(reports);
  });

  test('restores what an interrupted backup holds, and marks it incomplete', async () => {
    files.delete(MANIFEST_PATH);

    expect((await restore()).summary).toMatchObject({ restoredCount: 2, isBackupComplete: false });
  });

  test('refuses a directory that is not a backup', async () => {
    const result = await restore([
      ['manifest.json', '{"version":3}'],
      ['snapshots/cat.json', '{}'],
    ]);

    expect(result).toEqual({ status: 'failed', cause: 'notBackup' });
  });

  test('refuses a backup in a newer format', async () => {
    files.set(MANIFEST_PATH, NEWER_TEXT);

    expect(await restore(nestFiles('backup', files))).toEqual({
      status: 'failed',
      cause: 'newerVersion',
    });
  });

  test('ignores stray files', async () => {
    for (const path of ['.DS_Store', 'snapshots/Thumbs.db', `snapshots/._${reports[0].id}.1.json`])
      files.set(path, 'stray');

    expect((await restore()).summary).toMatchObject({ restoredCount: 2, unreadableCount: 0 });
  });
});

describe('validating snapshots', () => {
  const pass = buildPass();

  test('accepts files that an editor saved with a byte order mark and CRLF', async () => {
    for (const path of [snapshotPath, MANIFEST_PATH]) {
      const indentedText = JSON.stringify(JSON.parse(files.get(path)), null, 2);
      files.set(path, `\uFEFF${indentedText.replaceAll('\n', '\r\n')}\r\n`);
    }

    expect((await restore()).summary.isBackupComplete).toBe(true);
    expect(await readAllReports(storage.start().repository)).toEqual(reports);
  });

  test.each([
    ['a report id that is a path', { id: '../../prefs' }],
    ['a report id that is a key', { id: 'reports:1' }],
    ['a photo id that is a path', { photos: [buildPhoto({ id: '../../snapshots/file' })] }],
    ['a revision that is no file name', { revision: 1e21 }],
    ['duplicate pass ids', { passes: [pass, pass] }],
    ['201 passes', { passes: Array.from({ length: 201 }, () => buildPass()) }],
  ])('skips a snapshot with %s', async (_name, overrides) => {
    files.set(snapshotPath, encodeVersionedJson({ ...reports[0], ...overrides }));

    expect((await restore()).summary).toMatchObject({ restoredCount: 1, unreadableCount: 1 });
    expect([...storage.files.keys()].filter((path) => !path.includes(reports[1].id))).toEqual([]);
  });

  test.each([
    ['unreadableCount', '{"version":1,"da'],
    ['newerVersionCount', NEWER_TEXT],
    ['oversizedCount', ' '.repeat(2 * 1024 * 1024 + 1)],
  ])('names the cause of a skipped snapshot in %s', async (countName, text) => {
    files.set(snapshotPath, text);

    expect((await restore()).summary).toMatchObject({ restoredCount: 1, [countName]: 1 });
  });

  test('counts a snapshot that the manifest names and the directory lacks', async () => {
    files.delete(snapshotPath);

    expect((await restore()).summary).toMatchObject({ restoredCount: 1, unreadableCount: 1 });
  });
});
