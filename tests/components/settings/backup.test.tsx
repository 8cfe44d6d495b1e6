import { screen } from '@testing-library/react-native';
import { useKeepAwake } from 'expo-keep-awake';

import { renderApp, restartApp } from '@/tests/support/render-app';
import { createServicesWithReports } from '@/tests/support/render-with-reports';
import {
  getHeading,
  getSummaryRows,
  pauseAtReport,
  startTransfer,
} from '@/tests/support/transfer-actions';
import { pressButton } from '@/tests/support/user-actions';

jest.mock('expo-keep-awake', () => ({ useKeepAwake: jest.fn() }));

const ROW_LABEL = 'Back up reports';

let services;
let reports;

beforeEach(async () => {
  useKeepAwake.mockClear();
  ({ services, reports } = await createServicesWithReports([{ weldDate: '2026-03-03' }, {}]));
});

function getLastBackupText() {
  return screen.getByRole('button', { name: ROW_LABEL }).props.accessibilityValue.text;
}

test('a complete backup names its directory and counts its reports', async () => {
  await startTransfer(services, ROW_LABEL);

  const [directoryName] = [...services.externalFiles.keys()][0].split('/');
  expect(screen.getByText(`Saved in this folder: ${directoryName}`)).toBeOnTheScreen();
  expect(getSummaryRows()).toEqual(['Reports backed up: 2']);
});

test('Settings shows the date of the last complete backup after a restart', async () => {
  const { user } = await renderApp({ services, route: '/settings/backup' });
  jest.setSystemTime(new Date(2026, 2, 8, 12));

  await pressButton(user, 'Choose folder');
  await restartApp(services, { route: '/settings' });

  expect(getLastBackupText()).toBe('Last: 8 Mar 2026');
});

test('a missing photo file is reported', async () => {
  services.files.delete(`photos/${reports[0].id}/${reports[0].photos[0].id}.jpg`);

  await startTransfer(services, ROW_LABEL);

  expect(getHeading('Backed up, with gaps')).toBeOnTheScreen();
  expect(getSummaryRows()).toEqual(['Reports backed up: 2', 'Photos missing: 1']);
});

test('without reports, the picker does not open', async () => {
  ({ services } = await createServicesWithReports([]));
  const pickDirectory = jest.spyOn(services.directoryPicker, 'pickDirectory');

  await startTransfer(services, ROW_LABEL);

  expect(getHeading('No reports to back up')).toBeOnTheScreen();
  expect(pickDirectory).not.toHaveBeenCalled();
});

test('cancelling the picker returns to the introduction', async () => {
  services.scenario.directoryCancelled = true;

  await startTransfer(services, ROW_LABEL);

  expect(getHeading('Keep a copy off this phone')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Choose folder' })).toBeEnabled();
});

test('a full disk is named, and the backup can be repeated', async () => {
  services.scenario.diskFull = true;
  const user = await startTransfer(services, ROW_LABEL);
  expect(screen.getByText(/not enough space in that folder/)).toBeOnTheScreen();

  services.scenario.diskFull = false;
  await pressButton(user, 'Choose folder');

  expect(getHeading('Backup complete')).toBeOnTheScreen();
});

test.each([
  ['readBytes', /A file could not be copied/],
  ['list', /reports on this phone could not be loaded/],
])('a rejection of fileStore.%s names its cause', async (methodName, expectedMessage) => {
  jest.spyOn(services.fileStore, methodName).mockRejectedValue(new Error('Simulated I/O failure'));

  await startTransfer(services, ROW_LABEL);

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
});

describe('while a backup runs', () => {
  let user;
  let resumeTransfer;

  beforeEach(async () => {
    resumeTransfer = pauseAtReport(services, reports[1]);
    user = await startTransfer(services, ROW_LABEL);
  });

  test('its progress is shown', () => {
    expect(screen.getByRole('progressbar', { name: 'Reports: 1 of 2' })).toHaveAccessibilityValue({
      now: 50,
    });
  });

  test('the screen is kept awake', () => {
    expect(useKeepAwake).toHaveBeenCalled();
  });

  test('Back does not interrupt it', async () => {
    await pressButton(user, 'Back');
    await resumeTransfer();

    expect(getHeading('Backup complete')).toBeOnTheScreen();
  });

  test('Cancel stops it, and records no backup date', async () => {
    await pressButton(user, 'Cancel');
    await resumeTransfer();
    expect(getHeading('Backup cancelled')).toBeOnTheScreen();

    await pressButton(user, 'Done');

    expect(getLastBackupText()).toBe('No backup yet');
  });
});
