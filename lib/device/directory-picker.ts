import { Directory, type File } from 'expo-file-system';

import type { DirectoryPicker, ExternalDirectory, ExternalFile } from '@/lib/services';

import { hasErrorCode } from './error-code';
import { toBytes, writeAllBytes } from './file-writes';

/** Android's code, then iOS's. */
const CANCELLED_CODES = ['ERR_PICKER_CANCELLED', 'ERR_FILE_PICKING_CANCELLED'];

/** The URIs that end in the entry's path. Other Android providers use opaque document ids. */
const PATH_URI_PATTERN = /^(file:|content:\/\/com\.android\.externalstorage\.documents\/)/;

function getNameFromUri({ uri, name }: Directory | File): string {
  // At the top level of an Android volume, the last segment is `<volume>:<name>`.
  return uri.startsWith('content:') ? name.replace(/^[^:]*:/, '') : name;
}

function wrapFile(file: File, name: string): ExternalFile {
  return {
    kind: 'file',
    name,
    getSizeBytes: () => file.size,
    readText: async () => file.text(),
    readBytes: async () => file.bytes(),
  };
}

function listEntries(directory: Directory): (ExternalDirectory | ExternalFile)[] {
  const entries = directory.list();
  // Only `info` returns display names, in the order of `list`. It is slow: it sums the whole tree.
  const names = PATH_URI_PATTERN.test(directory.uri) ? undefined : directory.info().files;
  if (names && names.length !== entries.length) {
    throw new Error(`Directory changed while it was listed: uri=${directory.uri}`);
  }
  return entries.map((entry, index) => {
    const name = names?.[index] ?? getNameFromUri(entry);
    return entry instanceof Directory ? wrapDirectory(entry, name) : wrapFile(entry, name);
  });
}

function wrapDirectory(directory: Directory, name: string): ExternalDirectory {
  return {
    kind: 'directory',
    name,
    list: async () => listEntries(directory),
    createDirectory: async (childName) =>
      wrapDirectory(directory.createDirectory(childName), childName),
    writeFile: async (fileName, mimeType, content) =>
      writeAllBytes(directory.createFile(fileName, mimeType), toBytes(content)),
  };
}

export const directoryPicker: DirectoryPicker = {
  async pickDirectory() {
    try {
      const directory = await Directory.pickDirectoryAsync();
      return wrapDirectory(directory, getNameFromUri(directory));
    } catch (error) {
      if (hasErrorCode(error, CANCELLED_CODES)) return undefined;
      throw error;
    }
  },
};
