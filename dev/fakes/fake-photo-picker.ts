import type { PhotoPicker, PhotoPickResult } from '@/lib/services';

import type { Activity } from './activity';
import type { Scenario } from './scenario';

/** A URI whose content no decoder accepts. */
export const CORRUPT_IMAGE_URI = 'data:image/jpeg;base64,AAAA';

const GALLERY_SELECTION_COUNT = 3;

interface FakePhotoPickerOptions {
  scenario: Scenario;
  activity: Activity;
  /** Returned once by `getPendingUris`. */
  pendingUris?: string[];
  createImageUri?: (imageIndex: number) => Promise<string>;
}

/** The gallery returns up to three images. Under `corruptImage`, the first of a pick is corrupt. */
export function createFakePhotoPicker({
  scenario,
  activity,
  pendingUris = [],
  createImageUri = async (imageIndex) => `file:///cache/ImagePicker/${imageIndex}.heic`,
}: FakePhotoPickerOptions): PhotoPicker {
  let imageCount = 0;

  async function pickImages(count: number): Promise<PhotoPickResult> {
    if (scenario.photoCancelled) return { status: 'cancelled' };
    const uris = await Promise.all(
      Array.from({ length: count }, () => createImageUri(imageCount++)),
    );
    if (scenario.corruptImage) uris[0] = CORRUPT_IMAGE_URI;
    return { status: 'picked', uris };
  }

  return {
    takePhoto: async () => (scenario.cameraDenied ? { status: 'denied' } : pickImages(1)),
    pickFromGallery: (selectionLimit) =>
      pickImages(Math.min(selectionLimit, GALLERY_SELECTION_COUNT)),
    getPendingUris: async () => pendingUris.splice(0),
    async discardPickedFile(uri) {
      activity.discardedUris.push(uri);
    },
  };
}
