import { screen } from '@testing-library/react-native';

import { createFakeServices } from '@/dev/fakes/create-fake-services';
import { createTestStorage, readAllReports } from '@/tests/support/create-test-storage';
import { createServicesWithReports } from '@/tests/support/render-with-reports';
import { buildPass } from '@/tests/support/report-builders';
import {
  getHeading,
  getSummaryRows,
  pauseAtReport,
  startTransfer,
} from '@/tests/support/transfer-actions';
import { pressButton } from '@/tests/support/user-actions';

const ROW_LABEL = 'Restore a backup';

let oldPhone;
let newServices;

beforeEach(async () => {
  oldPhone = await createServicesWithReports([
    { weldDate: '2026-03-03', passes: [buildPass()] },
    {},
  ]);
  await startTransfer(oldPhone.services, 'Back up reports');
  screen.unmount();
  newServices = createFakeServices({ externalFiles: oldPhone.services.externalFiles });
});

function findBackupPath(pattern) {
  return [...newServices.externalFiles.keys()].find((path) => pattern.test(path));
}

test('a backup restores every record and photo byte on a fresh install', async () => {
  await startTransfer(newServices, ROW_LABEL);

  const { repository } = createTestStorage({ files: newServices.files }).start();
  expect(getSummaryRows()).toEqual(['Restored: 2']);
  expect(newServices.files).toEqual(oldPhone.services.files);
  expect(await readAllReports(repository)).toEqual(oldPhone.reports);
});

test('restoring on the same phone adds nothing', async () => {
  await startTransfer(oldPhone.services, ROW_LABEL);

  expect(screen.getByText('No reports were added.')).toBeOnTheScreen();
  expect(getSummaryRows()).toEqual(['Already on this phone: 2']);
});

test('a report that was edited since the backup is kept as a copy', async () => {
  await createTestStorage(oldPhone.services)
    .start()
    .repository.appendPass(oldPhone.reports[0].id, buildPass());

  await startTransfer(oldPhone.services, ROW_LABEL);

  expect(getSummaryRows()).toEqual(['Kept as a copy: 1', 'Already on this phone: 1']);
});

test.each([
  ['Unreadable: 1', '{"vers'],
  ['Too large: 1', ' '.repeat(2 * 1024 * 1024 + 1)],
  ['From a newer version: 1', '{"version":99}'],
])('a skipped snapshot is counted as "%s"', async (expectedRow, content) => {
  newServices.externalFiles.set(findBackupPath(/snapshots/), content);

  await startTransfer(newServices, ROW_LABEL);

  expect(getHeading('Restored, with gaps')).toBeOnTheScreen();
  expect(getSummaryRows()).toEqual(['Restored: 1', expectedRow]);
});

test('a photo that the backup lacks is counted', async () => {
  newServices.externalFiles.delete(findBackupPath(/\.jpg$/));

  await startTransfer(newServices, ROW_LABEL);

  expect(getSummaryRows()).toEqual(['Restored: 2', 'Photos missing: 1']);
});

test('a backup without a manifest is reported as incomplete', async () => {
  newServices.externalFiles.delete(findBackupPath(/arcjoule-backup\.json$/));

  await startTransfer(newServices, ROW_LABEL);

  expect(screen.getByText(/This backup is incomplete/)).toBeOnTheScreen();
});

test('a manifest of a newer format asks for an update', async () => {
  newServices.externalFiles.set(findBackupPath(/arcjoule-backup\.json$/), '{"version":99}');

  await startTransfer(newServices, ROW_LABEL);

  expect(screen.getByText(/from a newer version of Arcjoule/)).toBeOnTheScreen();
});

test.each([
  ['notABackup', /not an Arcjoule backup/],
  ['diskFull', /This phone is out of space/],
])('the scenario %s names its cause', async (flag, expectedMessage) => {
  newServices.scenario[flag] = true;

  await startTransfer(newServices, ROW_LABEL);

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
});

test('Cancel keeps and counts what was restored so far', async () => {
  const resumeTransfer = pauseAtReport(newServices, oldPhone.reports[0]);
  const user = await startTransfer(newServices, ROW_LABEL);

  await pressButton(user, 'Cancel');
  await resumeTransfer();

  expect(getHeading('Restore cancelled')).toBeOnTheScreen();
  expect(getSummaryRows()).toEqual(['Restored: 1']);
});
