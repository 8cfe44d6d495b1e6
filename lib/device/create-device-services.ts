import AsyncStorage from '@react-native-async-storage/async-storage';
import { Linking } from 'react-native';

import type { Services } from '@/lib/services';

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

  return {
    keyValueStore: AsyncStorage,
    fileStore: createFileStore(),
    directoryPicker,
    photoPicker,
    jpegEncoder,
    documentExporter,
    datePicker,
    openSystemSettings: () => Linking.openSettings(),
  };
}
