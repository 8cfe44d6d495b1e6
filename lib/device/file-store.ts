import { Directory, File, Paths } from 'expo-file-system';

import type { FileStore } from '@/lib/services';

import { createParentDirectory, writeLocalFile } from './file-writes';

export function createFileStore(): FileStore {
  const root = Paths.document;

  return {
    readText: async (path) => new File(root, path).text(),
    readBytes: async (path) => new File(root, path).bytes(),
    write: async (path, content) => writeLocalFile(new File(root, path), content),
    async move(sourcePath, destinationPath) {
      const destination = new File(root, destinationPath);
      createParentDirectory(destination);
      // Without `overwrite`, both platforms reject if the destination exists.
      await new File(root, sourcePath).move(destination);
    },
    async remove(path) {
      // `exists` is true only for the class that matches the entry's type.
      [new File(root, path), new Directory(root, path)].find((entry) => entry.exists)?.delete();
    },
    async list(path) {
      const directory = new Directory(root, path);
      // `info` returns the names in one call; `list` would construct a native object per entry.
      return directory.exists ? (directory.info().files ?? []) : [];
    },
    exists: async (path) => new File(root, path).exists,
    getUri: (path) => Paths.join(root, path),
  };
}
