import { File } from 'expo-file-system';
import {
  getPendingResultAsync,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  type ImagePickerOptions,
  type ImagePickerResult,
} from 'expo-image-picker';

import type { PhotoPicker, PhotoPickResult } from '@/lib/services';

import { hasErrorCode } from './error-code';

/** Full quality, because the JPEG encoder compresses the image afterwards. */
const PICKER_OPTIONS: ImagePickerOptions = { mediaTypes: ['images'], quality: 1 };

/** Android's code, then iOS's. */
const DENIED_CODES = ['ERR_USER_REJECTED_PERMISSIONS', 'ERR_MISSING_CAMERA_PERMISSION'];

/** Both platforms put their copies in this subdirectory of the cache. */
const PICKER_COPY_PATTERN = /^file:.*\/ImagePicker\//;

function getUris(result: ImagePickerResult): string[] {
  return result.canceled ? [] : result.assets.map((asset) => asset.uri);
}

async function toPickResult(launch: Promise<ImagePickerResult>): Promise<PhotoPickResult> {
  try {
    const uris = getUris(await launch);
    return uris.length > 0 ? { status: 'picked', uris } : { status: 'cancelled' };
  } catch (error) {
    // Android 7-9 asks for the storage permission only after the camera is launched.
    if (hasErrorCode(error, DENIED_CODES)) return { status: 'denied' };
    throw error;
  }
}

export const photoPicker: PhotoPicker = {
  async takePhoto() {
    const { granted } = await requestCameraPermissionsAsync();
    return granted ? toPickResult(launchCameraAsync(PICKER_OPTIONS)) : { status: 'denied' };
  },
  async pickFromGallery(selectionLimit) {
    // The library takes 0 as "unlimited".
    if (selectionLimit < 1) throw new RangeError(`selectionLimit=${selectionLimit} is below 1`);
    return toPickResult(
      launchImageLibraryAsync({
        ...PICKER_OPTIONS,
        allowsMultipleSelection: selectionLimit > 1,
        orderedSelection: true,
        selectionLimit,
      }),
    );
  },
  async getPendingUris() {
    const result = await getPendingResultAsync();
    if (result === null) return [];
    if ('code' in result) throw new Error(`Pending pick failed: code=${result.code}`);
    return getUris(result);
  },
  async discardPickedFile(uri) {
    // Any other URI could be the user's original.
    if (!PICKER_COPY_PATTERN.test(uri)) return;
    const file = new File(uri);
    if (file.exists) file.delete();
  },
};
