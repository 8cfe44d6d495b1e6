import { Directory, File, Paths } from 'expo-file-system';
import { readDirectoryAsync } from 'expo-file-system/legacy';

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
      // `Directory.info` reads the size of every descendant and `Directory.list` constructs a native
      // object per entry. Both block the JS thread, and on Android return nothing after an I/O error.
      return directory.exists ? readDirectoryAsync(directory.uri) : [];
    },
    exists: async (path) => new File(root, path).exists,
    getUri: (path) => Paths.join(root, path),
  };
}
