import { createDraftFromReport } from '@/lib/reports/editor-draft';
import { getPhotoPath } from '@/lib/reports/photo-path';
import {
  createTestStorage,
  injectFault,
  JPEG_BYTES,
  loadListState,
  readAllReports,
  storeReport,
} from '@/tests/support/create-test-storage';
import { buildPass, buildPhoto } from '@/tests/support/report-builders';

const NEIGHBOR = { title: 'Neighbor', passCount: 0, photoCount: 1 };
const ORIGINAL = { title: 'Original', passCount: 2, photoCount: 1 };

const OPERATIONS = {
  create: {
    run: (repository) =>
      repository.createReport(
        { title: 'Created', weldDate: '2026-01-01', description: '' },
        buildPass(),
      ),
    expected: [NEIGHBOR, ORIGINAL, { title: 'Created', passCount: 1, photoCount: 0 }],
  },
  append: {
    run: (repository, report) => repository.appendPass(report.id, buildPass()),
    expected: [NEIGHBOR, { ...ORIGINAL, passCount: 3 }],
  },
  commit: {
    async run(repository, report) {
      const draft = createDraftFromReport(report);
      const photos = [buildPhoto(), buildPhoto()];
      for (const { id } of photos) await repository.writePhoto(report.id, id, JPEG_BYTES);
      await repository.commitDraft({
        ...draft,
        fields: { ...draft.fields, title: 'Edited' },
        passes: [],
        photos,
      });
    },
    expected: [NEIGHBOR, { title: 'Edited', passCount: 0, photoCount: 2 }],
  },
  delete: { run: (repository, report) => repository.deleteReport(report.id), expected: [NEIGHBOR] },
};

/** Counts only the photos whose file is intact. */
async function summarizeReports(storage, repository) {
  const reports = await readAllReports(repository);
  return reports.map(({ id, title, passes, photos }) => ({
    title,
    passCount: passes.length,
    photoCount: photos.filter(
      (photo) => storage.files.get(getPhotoPath(id, photo.id)) === JPEG_BYTES,
    ).length,
  }));
}

/** Runs the operation once for each of its writes, with the fault at that write. */
async function runWithEachFault(operation, kind) {
  const runs = [];
  for (let successCount = 0; ; successCount += 1) {
    const storage = createTestStorage();
    const app = storage.start();
    await storeReport(app.repository, { title: 'Neighbor', weldDate: '2026-03-03' });
    const { id } = await storeReport(app.repository, { title: 'Original', passes: [buildPass()] });
    const { report } = await app.repository.appendPass(id, buildPass());

    const fault = injectFault(app, kind, successCount);
    const [{ status }] = await Promise.allSettled([operation.run(app.repository, report)]);
    if (!fault.hasOccurred) break;
    const expected = status === 'fulfilled' ? operation.expected : [NEIGHBOR, ORIGINAL];
    runs.push({ storage, repository: app.repository, expected });
  }
  expect(runs.length).toBeGreaterThanOrEqual(5);
  return runs;
}

describe.each(Object.entries(OPERATIONS))('%s', (_name, operation) => {
  test.each(['crash', 'failure'])('matches its result after a %s at each write', async (kind) => {
    for (const { storage, expected } of await runWithEachFault(operation, kind)) {
      const { repository } = storage.start();

      expect(await summarizeReports(storage, repository)).toEqual(expected);
      expect((await loadListState(repository)).unreadableCount).toBe(0);
    }
  });

  test('matches its result without a restart after a failure at each write', async () => {
    for (const { storage, repository, expected } of await runWithEachFault(operation, 'failure')) {
      expect(await summarizeReports(storage, repository)).toEqual(expected);
    }
  });

  test('matches its result when the keys are also wiped after the crash', async () => {
    for (const { storage, expected } of await runWithEachFault(operation, 'crash')) {
      storage.values.clear();

      expect(await summarizeReports(storage, storage.start().repository)).toEqual(expected);
    }
  });
});

test('removes the photos that an interrupted deletion left, at the next start', async () => {
  for (const { storage, expected } of await runWithEachFault(OPERATIONS.delete, 'crash')) {
    await storage.start().repository.loadList();

    expect(storage.listPaths('photos')).toHaveLength(expected.length);
  }
});

test('reopens the draft after a crash only if its save did not commit', async () => {
  for (const { storage, expected } of await runWithEachFault(OPERATIONS.commit, 'crash')) {
    const hadDraft = storage.values.get('editorDraft')?.includes('Edited');
    const isCommitted = expected === OPERATIONS.commit.expected;

    const { status } = await storage.start().repository.loadDraft();

    expect(status).toBe(hadDraft && !isCommitted ? 'valid' : 'missing');
  }
});
