import { createFakeServices, type FakeServices } from '@/dev/fakes/create-fake-services';
import { CORRUPT_IMAGE_URI } from '@/dev/fakes/fake-photo-picker';
import type { FileContent } from '@/dev/fakes/memory-file-store';

import { createCameraDisplay } from './camera-display';
import { canvasJpegEncoder } from './canvas-jpeg-encoder';
import { drawWeldPhoto } from './draw-weld-photo';
import { HtmlDatePickerView } from './html-date-picker';
import { PersistentMap } from './persistent-map';
import { presentSharedFile } from './present-shared-file';

const LANDSCAPE_SIZE = { width: 3200, height: 2400 };
const PORTRAIT_SIZE = { width: 2400, height: 3200 };

export interface BrowserServices extends FakeServices {
  /** Resolves when every write so far would survive a reload. */
  flush(): Promise<void>;
}

async function createImageUri(imageIndex: number): Promise<string> {
  const size = imageIndex % 3 === 1 ? PORTRAIT_SIZE : LANDSCAPE_SIZE;
  return URL.createObjectURL(await drawWeldPhoto(imageIndex, size));
}

/** Returns a function that maps a path to an object URL, which is stable for the file's content. */
function createFileUriResolver(files: Map<string, FileContent>): (path: string) => string {
  const uris = new WeakMap<Uint8Array, string>();
  return (path) => {
    const content = files.get(path);
    if (!(content instanceof Uint8Array)) return CORRUPT_IMAGE_URI;
    const uri = uris.get(content) ?? URL.createObjectURL(new Blob([content.slice()]));
    uris.set(content, uri);
    return uri;
  };
}

export async function createBrowserServices(): Promise<BrowserServices> {
  const [values, files, externalFiles] = await Promise.all([
    PersistentMap.open<string>('values'),
    PersistentMap.open<FileContent>('files'),
    PersistentMap.open<FileContent>('external-files'),
  ]);
  const services = createFakeServices({
    values,
    files,
    externalFiles,
    createImageUri,
    getFileUri: createFileUriResolver(files),
    onShare: presentSharedFile,
    cameraDisplay: createCameraDisplay(),
  });
  return {
    ...services,
    jpegEncoder: canvasJpegEncoder,
    datePicker: { View: HtmlDatePickerView, presentation: 'inline' },
    async openSystemSettings() {
      await services.openSystemSettings();
      alert('A phone opens the system settings for Arcjoule here.');
    },
    async flush() {
      await Promise.all([values.flush(), files.flush(), externalFiles.flush()]);
    },
  };
}
