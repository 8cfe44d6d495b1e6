import { createDraftFromReport } from '@/lib/reports/editor-draft';
import {
  createTestStorage,
  loadListState,
  readAllReports,
  storeReport,
} from '@/tests/support/create-test-storage';
import { buildPass } from '@/tests/support/report-builders';

const CORRUPT_TEXT = '{"version":1,"data":{"ti';
const NEWER_TEXT = '{"version":2,"data":{}}';

let storage;
let neighbor;
/** At revision 2, with one pass; revision 1 has none. */
let report;

beforeEach(async () => {
  storage = createTestStorage();
  const { repository } = storage.start();
  neighbor = await storeReport(repository, { weldDate: '2026-03-03' });
  const { id } = await storeReport(repository);
  ({ report } = await repository.appendPass(id, buildPass()));
});

function replaceSnapshot(revision, text) {
  storage.files.set(`snapshots/${report.id}.${revision}.json`, text);
}

describe('damaged keys', () => {
  test('rebuilds a wiped store with every report and photo', async () => {
    const expectedValues = new Map(storage.values);
    storage.values.clear();

    expect(await readAllReports(storage.start().repository)).toEqual([neighbor, report]);
    expect(storage.values).toEqual(expectedValues);
    expect(storage.listPaths('photos')).toHaveLength(2);
  });

  describe.each([
    ['corrupt', CORRUPT_TEXT],
    ['newer-version', NEWER_TEXT],
  ])('a %s value', (_name, text) => {
    test.each(['reports', 'passes:<id>', 'photos:<id>'])(
      'in %s is copied and rebuilt',
      async (pattern) => {
        const key = pattern.replace('<id>', report.id);
        storage.values.set(key, text);

        expect(await readAllReports(storage.start().repository)).toEqual([neighbor, report]);
        expect([...storage.values].filter(([, value]) => value === text)).toEqual([
          [expect.stringContaining(`unreadable:${key}:`), text],
        ]);
      },
    );
  });

  test.each([
    ['a title that is not text', { title: null }],
    ['an impossible date', { weldDate: '2026-13-02' }],
    ['no pass count', { passCount: undefined }],
    ['a description that is not text', { description: 5 }],
  ])('rebuilds an entry with %s', async (_name, damage) => {
    const expectedPage = storage.values.get('reports');
    const page = JSON.parse(expectedPage);
    Object.assign(page.data[1], damage);
    storage.values.set('reports', JSON.stringify(page));

    expect(await readAllReports(storage.start().repository)).toEqual([neighbor, report]);
    expect(JSON.parse(storage.values.get('reports')).data).toEqual(
      expect.arrayContaining(JSON.parse(expectedPage).data),
    );
  });

  test('serves the reports from snapshots when every key read rejects', async () => {
    const app = storage.start();
    app.keyValueStore.getItem = () => Promise.reject(new Error('Database is corrupt'));

    expect(await readAllReports(app.repository)).toEqual([neighbor, report]);
  });

  test('lists each report once when a page between others is lost', async () => {
    const { repository } = storage.start();
    for (let count = 0; count < 78; count += 1) await storeReport(repository);
    storage.values.delete('reports:1');

    const { entries } = await loadListState(storage.start().repository);

    expect(entries).toEqual(repository.getListState().entries);
  });
});

describe('damaged snapshots', () => {
  test('rewrites lost snapshots from the keys', async () => {
    storage.listPaths('snapshots').forEach((path) => storage.files.delete(path));
    await storage.start().repository.loadList();
    storage.values.clear();

    expect(await readAllReports(storage.start().repository)).toEqual([neighbor, report]);
  });

  test('saves on top of the keys when the latest snapshot is corrupt, and keeps the file', async () => {
    replaceSnapshot(2, CORRUPT_TEXT);

    const result = await storage.start().repository.appendPass(report.id, buildPass());

    expect(result.report.passes).toHaveLength(2);
    expect(storage.listPaths('unreadable').map((path) => storage.files.get(path))).toEqual([
      CORRUPT_TEXT,
    ]);
  });

  test('returns the previous revision, marked, when the keys are lost too', async () => {
    replaceSnapshot(2, CORRUPT_TEXT);
    storage.values.clear();

    expect(await storage.start().repository.readReport(report.id)).toMatchObject({
      report: { revision: 1, passes: [] },
      isOlderRevision: true,
    });
  });

  test('removes no photo while the latest snapshot is unreadable', async () => {
    storage.files.set(`photos/${report.id}/named-by-revision-2.jpg`, 'photo');
    replaceSnapshot(2, CORRUPT_TEXT);
    storage.values.clear();

    await storage.start().repository.releasePhotos(report.id, []);

    expect(storage.listPaths(`photos/${report.id}`)).toHaveLength(2);
  });

  test('ignores stray files', async () => {
    storage.files.set('snapshots/.DS_Store', 'stray').set('photos/.DS_Store', 'stray');

    expect((await loadListState(storage.start().repository)).unreadableCount).toBe(0);
  });
});

describe.each([
  ['unreadable', CORRUPT_TEXT, CORRUPT_TEXT],
  ['newerVersion', undefined, NEWER_TEXT],
])('a report that is %s', (status, firstText, secondText) => {
  beforeEach(() => {
    if (firstText) replaceSnapshot(1, firstText);
    replaceSnapshot(2, secondText);
    storage.values.clear();
  });

  test('is counted, and does not hide the others', async () => {
    expect(await loadListState(storage.start().repository)).toMatchObject({
      entries: [{ id: neighbor.id }],
      unreadableCount: 1,
    });
  });

  test('refuses changes and keeps its files', async () => {
    const expectedFiles = new Map(storage.files);
    const { repository } = storage.start();

    expect(await repository.appendPass(report.id, buildPass())).toEqual({ status });
    expect(await repository.commitDraft({ ...createDraftFromReport(report), photos: [] })).toEqual({
      status,
    });
    await repository.discardDraft();

    expect(storage.files).toEqual(expectedFiles);
  });
});
