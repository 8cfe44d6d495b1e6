import type { FileStore } from '@/lib/services';
import { DiskFullError } from '@/lib/storage/disk-full-error';

export type FileContent = string | Uint8Array;

interface MemoryFileStoreOptions {
  /** The backing map, by relative path. */
  files?: Map<string, FileContent>;
  /** While it returns true, a write leaves a truncated file and rejects. */
  isDiskFull?: () => boolean;
  /** Stands for the document directory, whose location changes on iOS updates. */
  getUri?: (path: string) => string;
}

export function createMemoryFileStore({
  files = new Map<string, FileContent>(),
  isDiskFull = () => false,
  getUri = (path) => `file:///documents/${path}`,
}: MemoryFileStoreOptions = {}): FileStore {
  function readFile(path: string): FileContent {
    const content = files.get(path);
    if (content === undefined) throw new Error(`File not found: path=${path}`);
    return content;
  }

  function listDescendants(directory: string): string[] {
    return [...files.keys()].filter((path) => path.startsWith(`${directory}/`));
  }

  return {
    getUri,
    async readText(path) {
      const content = readFile(path);
      return typeof content === 'string' ? content : new TextDecoder().decode(content);
    },
    async readBytes(path) {
      const content = readFile(path);
      return typeof content === 'string' ? new TextEncoder().encode(content) : content;
    },
    async write(path, content) {
      if (isDiskFull()) {
        files.set(path, content.slice(0, content.length / 2));
        throw new DiskFullError(path);
      }
      files.set(path, content);
    },
    async move(sourcePath, destinationPath) {
      if (files.has(destinationPath)) throw new Error(`File exists: path=${destinationPath}`);
      files.set(destinationPath, readFile(sourcePath));
      files.delete(sourcePath);
    },
    async remove(path) {
      if (files.delete(path)) return;
      listDescendants(path).forEach((descendant) => files.delete(descendant));
    },
    async list(directory) {
      const relativePaths = listDescendants(directory).map((path) =>
        path.slice(directory.length + 1),
      );
      return [...new Set(relativePaths.map((path) => path.replace(/\/.*/, '')))];
    },
    async exists(path) {
      return files.has(path);
    },
  };
}
