import { savePass, undoSavePass } from '@/lib/reports/save-pass';
import { createTestStorage, readAllReports } from '@/tests/support/create-test-storage';
import { buildPass } from '@/tests/support/report-builders';

async function saveToNewReport() {
  const { repository } = createTestStorage().start();
  const pass = buildPass();
  const { report } = await savePass(repository, pass, { type: 'new', title: 'Gate post' });
  return { repository, report, pass };
}

test('undoing deletes the report that the save created', async () => {
  const { repository, report, pass } = await saveToNewReport();

  await undoSavePass(repository, report, pass.id);

  expect(await readAllReports(repository)).toEqual([]);
});

test('undoing keeps a created report that has changed since', async () => {
  const { repository, report, pass } = await saveToNewReport();
  const laterPass = buildPass();
  await repository.appendPass(report.id, laterPass);

  await undoSavePass(repository, report, pass.id);

  expect(await readAllReports(repository)).toMatchObject([{ passes: [laterPass] }]);
});

test('undoing succeeds if the report has been deleted since', async () => {
  const { repository, report, pass } = await saveToNewReport();
  await repository.deleteReport(report.id);

  expect(await undoSavePass(repository, report, pass.id)).toBe(true);
});
