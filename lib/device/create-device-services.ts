import AsyncStorage from '@react-native-async-storage/async-storage';
import { Linking } from 'react-native';

import { createArMeter } from '@/lib/ar/ar-meter';
import type { Services } from '@/lib/services';

import { createArCamera } from './ar-camera';
import { datePicker } from './date-picker';
import { directoryPicker } from './directory-picker';
import { deleteTemporaryExports, documentExporter } from './document-exporter';
import { createFileStore } from './file-store';
import { jpegEncoder } from './jpeg-encoder';
import { photoPicker } from './photo-picker';

/** Call once per launch. */
export function createDeviceServices(): Services {
  // The next launch tries again, so a failure must not stop this one.
  deleteTemporaryExports().catch((error) => console.warn('Cache cleanup failed:', error));

  const arCamera = createArCamera();
  return {
    keyValueStore: AsyncStorage,
    fileStore: createFileStore(),
    directoryPicker,
    photoPicker,
    jpegEncoder,
    documentExporter,
    datePicker,
    arCamera,
    arMeter: createArMeter(arCamera),
    openSystemSettings: () => Linking.openSettings(),
  };
}
