import type { ExternalDirectory, ExternalFile } from '@/lib/services';

import { createMemoryFileStore, type FileContent } from './memory-file-store';

interface MemoryDirectoryOptions {
  /** The backing map, by path relative to the returned directory. An empty directory has no entry. */
  files?: Map<string, FileContent>;
  name?: string;
  /** While it returns true, a write leaves a truncated file and rejects. */
  isDiskFull?: () => boolean;
}

export function createMemoryDirectory({
  files = new Map<string, FileContent>(),
  name = 'Documents',
  isDiskFull,
}: MemoryDirectoryOptions = {}): ExternalDirectory {
  const fileStore = createMemoryFileStore({ files, isDiskFull });

  function openFile(path: string, fileName: string): ExternalFile {
    return {
      kind: 'file',
      name: fileName,
      getSizeBytes() {
        const content = files.get(path) ?? '';
        return (typeof content === 'string' ? new TextEncoder().encode(content) : content).length;
      },
      readText: () => fileStore.readText(path),
      readBytes: () => fileStore.readBytes(path),
    };
  }

  function listChildNames(prefix: string): string[] {
    const paths = [...files.keys()].filter((path) => path.startsWith(prefix));
    return [...new Set(paths.map((path) => path.slice(prefix.length).replace(/\/.*/, '')))];
  }

  /** `prefix` is empty for the root, and otherwise ends with a slash. */
  function openDirectory(prefix: string, directoryName: string): ExternalDirectory {
    return {
      kind: 'directory',
      name: directoryName,
      list: async () =>
        listChildNames(prefix).map((childName) =>
          files.has(prefix + childName)
            ? openFile(prefix + childName, childName)
            : openDirectory(`${prefix}${childName}/`, childName),
        ),
      createDirectory: async (childName) => openDirectory(`${prefix}${childName}/`, childName),
      writeFile: (fileName, _mimeType, content) => fileStore.write(prefix + fileName, content),
    };
  }

  return openDirectory('', name);
}
