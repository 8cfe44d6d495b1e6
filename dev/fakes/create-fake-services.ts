import type { FileStore, KeyValueStore, Services } from '@/lib/services';

import { createActivity, type Activity, type SharedFile } from './activity';
import { createFakeArMeter } from './ar/fake-ar-meter';
import { createSimulatedCamera, type SimulatedCamera } from './ar/simulated-camera';
import type { CameraDisplay } from './ar/simulated-camera-view';
import { FakeDatePickerView } from './fake-date-picker';
import { createFakeDirectoryPicker } from './fake-directory-picker';
import { createFakeDocumentExporter } from './fake-document-exporter';
import { createFakeJpegEncoder } from './fake-jpeg-encoder';
import { createFakePhotoPicker } from './fake-photo-picker';
import { createMemoryFileStore, type FileContent } from './memory-file-store';
import { createMemoryKeyValueStore } from './memory-key-value-store';
import type { Scenario } from './scenario';

const DOCUMENT_URI = 'file:///documents/';

/** The state of a simulated phone. Passing it to `createFakeServices` again restarts the app. */
interface FakeDevice {
  values: Map<string, string>;
  files: Map<string, FileContent>;
  /** The content of the directory that the directory picker returns. */
  externalFiles: Map<string, FileContent>;
  scenario: Scenario;
  activity: Activity;
}

interface FakeServicesOptions extends Partial<FakeDevice> {
  pendingUris?: string[];
  getFileUri?: (path: string) => string;
  createImageUri?: (imageIndex: number) => Promise<string>;
  onShare?: (file: SharedFile) => void;
  cameraDisplay?: CameraDisplay;
}

export type FakeServices = Services & FakeDevice & { arCamera: SimulatedCamera };

function createFakeKeyValueStore(values: Map<string, string>, scenario: Scenario): KeyValueStore {
  const store = createMemoryKeyValueStore({ values });
  return {
    ...store,
    async getItem(key) {
      if (scenario.keyValueReadFailure) throw new Error(`Simulated read failure: key=${key}`);
      return store.getItem(key);
    },
    async setItem(key, value) {
      if (scenario.diskFull) throw new Error('database or disk is full (SQLITE_FULL)');
      return store.setItem(key, value);
    },
  };
}

function createFakeFileStore(
  files: Map<string, FileContent>,
  scenario: Scenario,
  getUri: (path: string) => string,
): FileStore {
  const store = createMemoryFileStore({
    files,
    isDiskFull: () => scenario.diskFull === true,
    getUri,
  });
  return {
    ...store,
    // Only this makes the report list fail: unreadable keys are rebuilt from the files.
    async list(directory) {
      if (scenario.fileListFailure)
        throw new Error(`Simulated read failure: directory=${directory}`);
      return store.list(directory);
    },
  };
}

/** Needs no DOM. `createFakeServices(previousServices)` keeps the stored data and the scenario. */
export function createFakeServices({
  values = new Map(),
  files = new Map(),
  externalFiles = new Map(),
  scenario = {},
  activity = createActivity(),
  pendingUris,
  getFileUri = (path) => DOCUMENT_URI + path,
  createImageUri,
  onShare,
  cameraDisplay,
}: FakeServicesOptions = {}): FakeServices {
  const arCamera = createSimulatedCamera(scenario, cameraDisplay);
  return {
    values,
    files,
    externalFiles,
    scenario,
    activity,
    keyValueStore: createFakeKeyValueStore(values, scenario),
    fileStore: createFakeFileStore(files, scenario, getFileUri),
    directoryPicker: createFakeDirectoryPicker(externalFiles, scenario),
    photoPicker: createFakePhotoPicker({ scenario, activity, pendingUris, createImageUri }),
    jpegEncoder: createFakeJpegEncoder(
      (uri) => uri.startsWith(DOCUMENT_URI) && !files.has(uri.slice(DOCUMENT_URI.length)),
    ),
    documentExporter: createFakeDocumentExporter(scenario, (file) => {
      activity.sharedFiles.push(file);
      onShare?.(file);
    }),
    datePicker: { View: FakeDatePickerView, presentation: 'inline' },
    arCamera,
    arMeter: createFakeArMeter(arCamera, scenario),
    async openSystemSettings() {
      activity.systemSettingsOpenCount += 1;
    },
  };
}
