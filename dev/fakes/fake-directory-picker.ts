import type { DirectoryPicker } from '@/lib/services';

import { createMemoryDirectory } from './memory-directory';
import type { FileContent } from './memory-file-store';
import type { Scenario } from './scenario';

export function createFakeDirectoryPicker(
  externalFiles: Map<string, FileContent>,
  scenario: Scenario,
): DirectoryPicker {
  return {
    async pickDirectory() {
      if (scenario.directoryCancelled) return undefined;
      const files = scenario.notABackup ? new Map([['invoice.txt', 'Filler wire']]) : externalFiles;
      return createMemoryDirectory({ files, isDiskFull: () => scenario.diskFull === true });
    },
  };
}
