import type { FileContent } from './memory-file-store';
import type { Scenario } from './scenario';

import type { DirectoryPicker } from '@/lib/services';

export function createFakeDirectoryPicker(
  _externalFiles: Map<string, FileContent>,
  _scenario: Scenario,
): DirectoryPicker {
  return { pickDirectory: async () => undefined };
}
