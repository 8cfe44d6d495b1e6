import { randomUUID } from 'node:crypto';

import { getPhotoPath } from '@/lib/reports/photo-path';
import { DiskFullError } from '@/lib/storage/disk-full-error';
import {
  createTestStorage,
  JPEG_BYTES,
  loadListState,
  readAllReports,
  storeReport,
} from '@/tests/support/create-test-storage';
import { buildPass, buildPhoto, buildReport } from '@/tests/support/report-builders';

const FIELDS = { title: 'Flange F2', weldDate: '2026-03-02', description: '' };

let storage;
let repository;

beforeEach(() => {
  storage = createTestStorage();
  ({ repository } = storage.start());
});

describe('saving', () => {
  test('keeps a created report and an appended pass across a restart', async () => {
    const passes = [buildPass(), buildPass({ note: 'Second pass' })];
    const { report } = await repository.createReport(FIELDS, passes[0]);
    await repository.appendPass(report.id, passes[1]);

    expect(await readAllReports(storage.start().repository)).toMatchObject([{ ...FIELDS, passes }]);
  });

  test('keeps every pass of concurrent appends, in order', async () => {
    const { id } = await storeReport(repository);
    const passes = [buildPass(), buildPass(), buildPass()];

    await Promise.all(passes.map((pass) => repository.appendPass(id, pass)));

    expect((await repository.readReport(id)).report.passes).toEqual(passes);
  });

  test('stores a pass once when it is appended twice', async () => {
    const pass = buildPass();
    const { id } = await storeReport(repository, { passes: [pass] });

    expect((await repository.appendPass(id, pass)).report.passes).toEqual([pass]);
  });

  test('removes only the named pass', async () => {
    const passes = [buildPass(), buildPass()];
    const { id } = await storeReport(repository, { passes });

    expect((await repository.removePass(id, passes[0].id)).report.passes).toEqual([passes[1]]);
  });

  test('retains the two latest snapshots', async () => {
    const { id } = await storeReport(repository);
    await repository.appendPass(id, buildPass());
    await repository.appendPass(id, buildPass());

    expect(storage.listPaths('snapshots')).toEqual([
      `snapshots/${id}.2.json`,
      `snapshots/${id}.3.json`,
    ]);
  });

  test('rejects and leaves no file when the disk is full', async () => {
    storage.isDiskFull = true;

    await expect(repository.createReport(FIELDS)).rejects.toThrow(DiskFullError);
    expect(storage.files.size).toBe(0);
  });

  test('rejects a report that could not be read back', async () => {
    await expect(repository.createReport({ ...FIELDS, title: '' })).rejects.toThrow('title');
    expect(storage.files.size).toBe(0);
  });

  test('rejects the insertion of an id that is in use', async () => {
    const { id } = await storeReport(repository);

    await expect(repository.insertReport(buildReport({ id }))).rejects.toThrow('already exists');
  });

  test('returns missing when appending to a deleted report', async () => {
    expect(await repository.appendPass(randomUUID(), buildPass())).toEqual({ status: 'missing' });
  });
});

describe('limits', () => {
  test('accepts pass 200 and refuses pass 201', async () => {
    const { id } = await storeReport(repository, {
      passes: Array.from({ length: 199 }, () => buildPass()),
    });

    expect((await repository.appendPass(id, buildPass())).status).toBe('saved');
    expect(await repository.appendPass(id, buildPass())).toEqual({
      status: 'limitReached',
      limit: 'passes',
    });
  });

  test('refuses 31 photos', async () => {
    const report = buildReport({ photos: Array.from({ length: 31 }, () => buildPhoto()) });

    expect(await repository.insertReport(report)).toEqual({
      status: 'limitReached',
      limit: 'photos',
    });
  });

  test('accepts report 10,000 and refuses report 10,001', async () => {
    for (let count = 0; count < 9999; count += 1) await repository.createReport(FIELDS);

    expect((await repository.createReport(FIELDS)).status).toBe('saved');
    expect(await repository.createReport(FIELDS)).toEqual({
      status: 'limitReached',
      limit: 'reports',
    });
  });

  test('reads 1,000 reports with Japanese descriptions from their keys on Android', async () => {
    const description = '溶接部の外観検査を実施した。'.repeat(150).slice(0, 2000);
    for (let count = 0; count < 1000; count += 1)
      await repository.createReport({ ...FIELDS, description });
    const app = storage.start();
    const readText = jest.spyOn(app.fileStore, 'readText');

    const reports = await readAllReports(app.repository);

    expect(reports.filter((report) => report.description === description)).toHaveLength(1000);
    expect(readText).not.toHaveBeenCalled();
  });

  test('keeps every report when the key-value store reaches its total size limit', async () => {
    storage = createTestStorage({ maxTotalBytes: 3000 });
    ({ repository } = storage.start());
    for (let count = 0; count < 30; count += 1) await repository.createReport(FIELDS, buildPass());

    const reports = await readAllReports(storage.start().repository);

    expect(reports.map((report) => report.passes.length)).toEqual(Array(30).fill(1));
  });

  test.each([
    ['control characters', '\u0001'],
    ['a ligature of 18 letters', 'ﷺ'],
  ])('keeps every value under 1 MB with texts of %s', async (_name, character) => {
    const description = character.repeat(2000);
    for (let count = 0; count < 100; count += 1)
      await repository.createReport({ ...FIELDS, description });
    await storeReport(repository, {
      passes: Array.from({ length: 200 }, () => buildPass({ note: character.repeat(500) })),
    });

    const sizes = [...storage.values.values()].map((value) => Buffer.byteLength(value));

    expect(Math.max(...sizes)).toBeLessThan(1_000_000);
  });
});

describe('deleting', () => {
  test('removes the entry, the child keys, the snapshots and the photos', async () => {
    const { id } = await storeReport(repository, { passes: [buildPass()] });

    await repository.deleteReport(id);

    expect(repository.getListState().entries).toEqual([]);
    expect(JSON.stringify([...storage.values])).not.toContain(id);
    expect(storage.files.size).toBe(0);
  });

  test('works on a full disk', async () => {
    const { id } = await storeReport(repository);
    const app = storage.start();
    storage.isDiskFull = true;
    app.keyValueStore.setItem = () => Promise.reject(new Error('SQLITE_FULL'));

    await app.repository.deleteReport(id);

    expect(await loadListState(storage.start().repository)).toMatchObject({
      entries: [],
      unreadableCount: 0,
    });
  });
});

describe('reading', () => {
  test('derives no path from an id that is not a UUID', async () => {
    storage.files.set('photos/../other/file.jpg', JPEG_BYTES);

    expect(await repository.readReport('../other')).toEqual({ status: 'missing' });
    expect(storage.files.size).toBe(1);
  });

  test('resolves photos against the new document root after an app update', async () => {
    const { id, photos } = await storeReport(repository);
    const app = storage.start({ getUri: (path) => `file:///new-root/${path}` });

    const [entry] = (await loadListState(app.repository)).entries;

    expect(app.fileStore.getUri(getPhotoPath(entry.id, entry.firstPhotoId))).toBe(
      `file:///new-root/photos/${id}/${photos[0].id}.jpg`,
    );
    expect(JSON.stringify([...storage.values, ...storage.files])).not.toContain('file://');
  });
});
