import { screen } from '@testing-library/react-native';

import { createFakeServices } from '@/dev/fakes/create-fake-services';
import {
  listPhotoPaths,
  openEditor,
  openNewReport,
  pressTopmostButton,
  readStoredReport,
} from '@/tests/support/editor-actions';
import { flushPendingWork, renderApp } from '@/tests/support/render-app';
import { buildPhoto } from '@/tests/support/report-builders';
import { pressButton } from '@/tests/support/user-actions';

const buildPhotos = (length) => Array.from({ length }, () => buildPhoto());

/** Blocks the encoder until the returned function is called. */
function blockEncoder({ jpegEncoder }) {
  const { encodeBytes } = jpegEncoder;
  let unblock;
  const unblocked = new Promise((resolve) => (unblock = resolve));
  jpegEncoder.encodeBytes = (...args) => unblocked.then(() => encodeBytes(...args));
  return async () => {
    unblock();
    await flushPendingWork();
  };
}

async function typeCaption(user, text) {
  await pressButton(user, 'Photo 1 of 1');
  await pressButton(user, 'Caption');
  await user.paste(screen.getAllByLabelText('Caption').at(-1), text);
  await pressTopmostButton(user, 'Close');
  await pressButton(user, 'Close');
}

test('an import shows its progress, and blocks saving until it ends', async () => {
  const { user, services } = await openNewReport();
  const unblockEncoder = blockEncoder(services);

  await pressButton(user, 'Gallery');
  expect(screen.getByRole('progressbar', { name: 'Adding photo 1 of 3' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Save report' })).toBeDisabled();
  await unblockEncoder();

  expect(screen.getByText('3 of 30')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Save report' })).toBeEnabled();
});

test('discarding during an import leaves no file', async () => {
  const { user, services } = await openNewReport();
  const unblockEncoder = blockEncoder(services);
  await pressButton(user, 'Gallery');

  await pressButton(user, 'Back');
  await pressButton(user, 'Discard changes');
  await unblockEncoder();

  expect(listPhotoPaths(services)).toEqual([]);
});

test('one corrupt image does not stop the others', async () => {
  const { user, services } = await openNewReport();
  services.scenario.corruptImage = true;

  await pressButton(user, 'Gallery');

  expect(screen.getByText('1 photo could not be read and was not added.')).toBeOnTheScreen();
  expect(screen.getByText('2 of 30')).toBeOnTheScreen();
});

test('a full disk gives a toast, no record and no file', async () => {
  const { user, services } = await openNewReport();
  services.scenario.diskFull = true;

  await pressButton(user, 'Camera');

  expect(screen.getByText(/storage is full, so 1 photo was not added/)).toBeOnTheScreen();
  expect(screen.getByText('0 of 30')).toBeOnTheScreen();
  expect([...services.files.keys()]).toEqual([]);
});

test('a denied camera offers the settings, and the gallery still works', async () => {
  const { user, services } = await openNewReport();
  services.scenario.cameraDenied = true;

  await pressButton(user, 'Camera');
  await pressButton(user, 'Open settings');
  await pressButton(user, 'Gallery');

  expect(services.activity.systemSettingsOpenCount).toBe(1);
  expect(screen.getByText('3 of 30')).toBeOnTheScreen();
});

test('a picker that fails is reported', async () => {
  const { user, services } = await openNewReport();
  jest.spyOn(services.photoPicker, 'takePhoto').mockRejectedValue(new Error('No camera'));

  await pressButton(user, 'Camera');

  expect(screen.getByText('No photo was added. Try again.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Camera' })).toBeEnabled();
});

test('the gallery fills the report up to 30 photos, and then adding is refused', async () => {
  const { user } = await openEditor({ photos: buildPhotos(29) });

  await pressButton(user, 'Gallery');
  await pressButton(user, 'Camera');

  expect(screen.getByText('30 of 30')).toBeOnTheScreen();
  expect(screen.getByText(/A report holds up to 30 photos/)).toBeOnTheScreen();
});

test('a photo taken while Android killed the app is added to the draft', async () => {
  const { user, services } = await openEditor();
  jest.spyOn(services.photoPicker, 'takePhoto').mockReturnValue(new Promise(() => undefined));
  await pressButton(user, 'Camera');
  screen.unmount();

  const pendingUris = ['file:///cache/ImagePicker/pending.jpg'];
  await renderApp({ services: createFakeServices({ ...services, pendingUris }) });

  expect(screen.getByText('1 of 30')).toBeOnTheScreen();
});

test('a caption is saved trimmed', async () => {
  const { user, services } = await openEditor({ photos: buildPhotos(1) });

  await typeCaption(user, ' Root, side A ');
  await pressButton(user, 'Save report');

  expect((await readStoredReport(services)).photos[0].caption).toBe('Root, side A');
});

test('a caption over 140 characters blocks saving, and names its photo', async () => {
  const { user } = await openEditor({ photos: buildPhotos(1) });

  await typeCaption(user, 'x'.repeat(141));
  await pressButton(user, 'Save report');

  expect(screen.getByRole('alert')).toHaveTextContent(/caption of photo 1 to 140 characters/);
  expect(screen).toHavePathname('/report/edit');
});

test('the file of a deleted photo stays until the report is saved', async () => {
  const { user, services } = await openEditor({ photos: buildPhotos(1) });
  await pressButton(user, 'Photo 1 of 1');

  await pressButton(user, 'Delete');
  await pressTopmostButton(user, 'Delete');
  expect(listPhotoPaths(services)).toHaveLength(1);
  await pressButton(user, 'Save report');

  expect((await readStoredReport(services)).photos).toEqual([]);
  expect(listPhotoPaths(services)).toEqual([]);
});
