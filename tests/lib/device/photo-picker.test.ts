import {
  getPendingResultAsync,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from 'expo-image-picker';

import { photoPicker } from '@/lib/device/photo-picker';

import { disk, resetDisk } from './file-system-mock';

jest.mock('expo-file-system', () => require('./file-system-mock'));
jest.mock('expo-image-picker', () => ({
  getPendingResultAsync: jest.fn(),
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
  requestCameraPermissionsAsync: jest.fn(),
}));

const PICKED_URI = 'file:///cache/ImagePicker/1.heic';
const PICKED_RESULT = { canceled: false, assets: [{ uri: PICKED_URI }] };

beforeEach(() => {
  jest.resetAllMocks();
  resetDisk();
  requestCameraPermissionsAsync.mockResolvedValue({ granted: true });
});

test('does not launch the camera without permission', async () => {
  requestCameraPermissionsAsync.mockResolvedValue({ granted: false });

  expect(await photoPicker.takePhoto()).toEqual({ status: 'denied' });
  expect(launchCameraAsync).not.toHaveBeenCalled();
});

test('takes a refused storage permission on Android 7-9 as a denial', async () => {
  launchCameraAsync.mockRejectedValue({ code: 'ERR_USER_REJECTED_PERMISSIONS' });

  expect(await photoPicker.takePhoto()).toEqual({ status: 'denied' });
});

test.each([
  [PICKED_RESULT, { status: 'picked', uris: [PICKED_URI] }],
  [{ canceled: true, assets: null }, { status: 'cancelled' }],
])('maps the camera result %j', async (result, expected) => {
  launchCameraAsync.mockResolvedValue(result);

  expect(await photoPicker.takePhoto()).toEqual(expected);
});

test('opens the gallery with the limit and without a permission request', async () => {
  launchImageLibraryAsync.mockResolvedValue(PICKED_RESULT);

  await photoPicker.pickFromGallery(7);

  expect(launchImageLibraryAsync.mock.calls[0][0]).toMatchObject({
    allowsMultipleSelection: true,
    selectionLimit: 7,
  });
  expect(requestCameraPermissionsAsync).not.toHaveBeenCalled();
});

test('rejects a limit of 0, which the library takes as unlimited', async () => {
  await expect(photoPicker.pickFromGallery(0)).rejects.toThrow(RangeError);
});

test.each([
  [null, []],
  [PICKED_RESULT, [PICKED_URI]],
])('maps the pending result %j', async (result, expected) => {
  getPendingResultAsync.mockResolvedValue(result);

  expect(await photoPicker.getPendingUris()).toEqual(expected);
});

test.each([
  [PICKED_URI, false],
  ['file:///storage/DCIM/1.jpg', true],
])('after discarding %s, the file exists: %p', async (uri, expected) => {
  disk.files.set(uri, new Uint8Array());

  await photoPicker.discardPickedFile(uri);

  expect(disk.files.has(uri)).toBe(expected);
});
