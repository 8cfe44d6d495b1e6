import { HtmlDatePickerView } from './html-date-picker';
import { PersistentMap } from './persistent-map';

import { createFakeServices, type FakeServices } from '@/dev/fakes/create-fake-services';
import type { FileContent } from '@/dev/fakes/memory-file-store';
import type { Scenario } from '@/dev/fakes/scenario';

export interface BrowserServices extends FakeServices {
  /** Resolves when every write so far would survive a reload. */
  flush(): Promise<void>;
}

export async function createBrowserServices(scenario: Scenario): Promise<BrowserServices> {
  const [values, files, externalFiles] = await Promise.all([
    PersistentMap.open<string>('values'),
    PersistentMap.open<FileContent>('files'),
    PersistentMap.open<FileContent>('external-files'),
  ]);
  return {
    ...createFakeServices({ values, files, externalFiles, scenario }),
    datePicker: { View: HtmlDatePickerView, presentation: 'inline' },
    async flush() {
      await Promise.all([values.flush(), files.flush(), externalFiles.flush()]);
    },
  };
}
