import { createTestStorage, loadListState, storeReport } from '@/tests/support/create-test-storage';
import { buildPass } from '@/tests/support/report-builders';

let storage;
let repository;

beforeEach(() => {
  storage = createTestStorage();
  ({ repository } = storage.start());
});

test('summarizes the passes and photos of a report', async () => {
  const passes = [buildPass(), buildPass({ targetMax: 0.7 }), buildPass({ targetMax: 0.9 })];
  const { photos } = await storeReport(repository, { passes });

  expect(repository.getListState().entries).toMatchObject([
    { passCount: 3, outsideCount: 1, uncheckedCount: 1, firstPhotoId: photos[0].id },
  ]);
});

test('sorts by welding date, newest first, after changes and after a restart', async () => {
  const dates = ['2026-02-10', '2026-03-01', '2025-12-31', '2026-02-10', '2026-02-11'];
  const reports = [];
  for (const weldDate of dates) reports.push(await storeReport(repository, { weldDate }));
  await repository.appendPass(reports[0].id, buildPass());
  await repository.deleteReport(reports[4].id);

  const { entries } = repository.getListState();

  expect(entries.map((entry) => entry.weldDate)).toEqual([
    '2026-03-01',
    '2026-02-10',
    '2026-02-10',
    '2025-12-31',
  ]);
  expect((await loadListState(storage.start().repository)).entries).toEqual(entries);
});

test('notifies a subscriber of a save and leaves the previous state unchanged', async () => {
  const { id } = await storeReport(repository);
  const previousState = repository.getListState();
  const listener = jest.fn();
  repository.subscribe(listener);

  await repository.appendPass(id, buildPass());

  expect(listener).toHaveBeenCalledTimes(1);
  expect(repository.getListState().entries[0].passCount).toBe(1);
  expect(previousState.entries[0].passCount).toBe(0);
});

test('returns the same state until the list changes', async () => {
  const { id } = await storeReport(repository);
  const state = repository.getListState();

  await repository.loadList();
  await repository.readReport(id);

  expect(repository.getListState()).toBe(state);
});

test('fails the load when the snapshots cannot be listed, and succeeds on retry', async () => {
  await storeReport(repository);
  const app = storage.start();
  jest.spyOn(app.fileStore, 'list').mockRejectedValueOnce(new Error('I/O error'));

  await expect(app.repository.loadList()).rejects.toThrow('I/O error');

  expect(app.repository.getListState().status).toBe('failed');
  expect((await loadListState(app.repository)).entries).toHaveLength(1);
});
