import { Paths, type File } from 'expo-file-system';

import { DiskFullError } from '@/lib/storage/disk-full-error';

export function toBytes(content: string | Uint8Array): Uint8Array {
  return typeof content === 'string' ? new TextEncoder().encode(content) : content;
}

/** Throws `DiskFullError` unless the app's volume has `byteCount` free bytes. */
export function assertDiskSpace(byteCount: number, path: string): void {
  // iOS returns null if it cannot read the volume's attributes, which does not mean "full".
  if ((Paths.availableDiskSpace ?? Infinity) < byteCount) throw new DiskFullError(path);
}

/** The file API has no disk-full error code, and a write can stop early without an error. */
export function writeAllBytes(file: File, bytes: Uint8Array): void {
  try {
    file.write(bytes);
  } catch (error) {
    // Android names the errno, which also covers a volume other than the app's.
    if (String(error).includes('ENOSPC')) throw new DiskFullError(file.uri);
    assertDiskSpace(bytes.length, file.uri);
    throw error;
  }
  if (file.size !== bytes.length) throw new DiskFullError(file.uri);
}

export function createParentDirectory(file: File): void {
  file.parentDirectory.create({ intermediates: true, idempotent: true });
}

/** Creates or replaces a file on the app's volume, and creates its parent directories. */
export function writeLocalFile(file: File, content: string | Uint8Array): void {
  const bytes = toBytes(content);
  assertDiskSpace(bytes.length, file.uri);
  createParentDirectory(file);
  writeAllBytes(file, bytes);
}
