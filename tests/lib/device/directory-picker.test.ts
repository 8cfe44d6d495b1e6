import { directoryPicker } from '@/lib/device/directory-picker';
import { DiskFullError } from '@/lib/storage/disk-full-error';

import { Directory, disk, resetDisk } from './file-system-mock';

jest.mock('expo-file-system', () => require('./file-system-mock'));

const LOCAL_TREE_URI = 'content://com.android.externalstorage.documents/tree/primary%3ABackups';

function pickDirectory(directory) {
  Directory.pickDirectoryAsync.mockResolvedValue(directory);
  return directoryPicker.pickDirectory();
}

beforeEach(resetDisk);

test.each(['ERR_PICKER_CANCELLED', 'ERR_FILE_PICKING_CANCELLED'])(
  'takes %s as a cancellation',
  async (code) => {
    Directory.pickDirectoryAsync.mockRejectedValue(Object.assign(new Error('cancelled'), { code }));

    expect(await directoryPicker.pickDirectory()).toBeUndefined();
  },
);

test('passes on any other picker error', async () => {
  Directory.pickDirectoryAsync.mockRejectedValue(new Error('No activity'));

  await expect(directoryPicker.pickDirectory()).rejects.toThrow('No activity');
});

test('omits the Android volume from a name', async () => {
  expect((await pickDirectory(new Directory(LOCAL_TREE_URI))).name).toBe('Backups');
});

test('lists display names when a provider uses opaque document ids', async () => {
  const directory = new Directory('content://provider/tree/17');
  disk.files.set('content://provider/tree/17/42', new Uint8Array());
  directory.info = () => ({ files: ['manifest.json'] });

  const entries = await (await pickDirectory(directory)).list();

  expect(entries).toMatchObject([{ kind: 'file', name: 'manifest.json' }]);
});

test('reports an incomplete external write as a full disk', async () => {
  const directory = await pickDirectory(new Directory(LOCAL_TREE_URI));
  disk.maxWrittenBytes = 1;

  await expect(directory.writeFile('a.json', 'application/json', '{}')).rejects.toThrow(
    DiskFullError,
  );
});
