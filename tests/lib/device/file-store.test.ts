import { createFileStore } from '@/lib/device/file-store';
import { DiskFullError } from '@/lib/storage/disk-full-error';

import { disk, File, resetDisk } from './file-system-mock';

jest.mock('expo-file-system', () => require('./file-system-mock'));
jest.mock('expo-file-system/legacy', () => require('./file-system-mock'));

const fileStore = createFileStore();

beforeEach(resetDisk);
afterEach(() => jest.restoreAllMocks());

test('keeps the existing content when the new content does not fit', async () => {
  await fileStore.write('a.json', 'old');
  disk.availableBytes = 5;

  await expect(fileStore.write('a.json', '溶接')).rejects.toThrow(DiskFullError);

  expect(disk.files.get('file:///documents/a.json')).toHaveLength(3);
});

test('reports a write that stopped early as a full disk', async () => {
  disk.maxWrittenBytes = 2;

  await expect(fileStore.write('a.json', 'text')).rejects.toThrow(DiskFullError);
});

test('writes when the free space is unknown', async () => {
  disk.availableBytes = null;

  await fileStore.write('a.json', 'text');

  expect(await fileStore.exists('a.json')).toBe(true);
});

test.each([
  ['write failed: ENOSPC (No space left on device)', DiskFullError],
  ['open failed: EACCES (Permission denied)', 'EACCES'],
])('rejects after the native error %p with %p', async (message, expected) => {
  jest.spyOn(File.prototype, 'write').mockImplementation(() => {
    throw new Error(message);
  });

  await expect(fileStore.write('a.json', 'text')).rejects.toThrow(expected);
});

test.each([
  ['photos/a/1.jpg', 1],
  ['photos/a', 0],
  ['photos/missing', 2],
])('removing %s leaves %i files', async (path, expectedCount) => {
  await fileStore.write('photos/a/1.jpg', 'x');
  await fileStore.write('photos/a/2.jpg', 'x');

  await fileStore.remove(path);

  expect(await fileStore.list('photos/a')).toHaveLength(expectedCount);
});

test('rejects the listing of an unreadable directory', async () => {
  await fileStore.write('photos/a/1.jpg', 'x');
  disk.isListable = false;

  await expect(fileStore.list('photos/a')).rejects.toThrow('could not be read');
});

test('does not move onto an existing file', async () => {
  await fileStore.write('a.json', 'a');
  await fileStore.write('b.json', 'b');

  await expect(fileStore.move('a.json', 'b.json')).rejects.toThrow('already exists');
});
