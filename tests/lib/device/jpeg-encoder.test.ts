import { ImageManipulator } from 'expo-image-manipulator';

import { jpegEncoder } from '@/lib/device/jpeg-encoder';
import { DiskFullError } from '@/lib/storage/disk-full-error';

import { disk, resetDisk } from './file-system-mock';

jest.mock('expo-file-system', () => require('./file-system-mock'));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

const SAVED_URI = 'file:///cache/ImageManipulator/1.jpg';
const JPEG_BYTES = Uint8Array.of(0xff, 0xd8, 0xff, 0xd9);

function mockImage({ width = 4000, height = 3000, bytes = JPEG_BYTES } = {}) {
  const saveAsync = jest.fn(async () => {
    disk.files.set(SAVED_URI, bytes);
    return { uri: SAVED_URI, width, height };
  });
  const image = { width, height, saveAsync, release: jest.fn() };
  const context = {
    resize: jest.fn(),
    release: jest.fn(),
    renderAsync: jest.fn(async () => image),
  };
  ImageManipulator.manipulate.mockReturnValue(context);
  return { context, image };
}

beforeEach(resetDisk);

test.each([
  [4000, 3000, [[{ width: 2048 }]]],
  [3000, 4000, [[{ height: 2048 }]]],
  [2048, 1536, []],
  [640, 480, []],
])('resizes %i × %i with %j', async (width, height, expectedCalls) => {
  const { context } = mockImage({ width, height });

  await jpegEncoder.encodeBytes('photo', 2048);

  expect(context.resize.mock.calls).toEqual(expectedCalls);
});

test('releases both renders and the context when saving fails', async () => {
  const { context, image } = mockImage();
  image.saveAsync.mockRejectedValue(new Error('Write failed'));

  await expect(jpegEncoder.encodeBytes('photo', 2048)).rejects.toThrow('Write failed');

  expect(image.release).toHaveBeenCalledTimes(2);
  expect(context.release).toHaveBeenCalledTimes(1);
});

test('encodes base64 from the saved file', async () => {
  mockImage();

  expect(await jpegEncoder.encodeBase64('photo', 1024)).toBe('/9j/2Q==');
});

describe.each(['encodeBytes', 'encodeBase64'])('%s', (method) => {
  test('leaves no file in the cache', async () => {
    mockImage();

    await jpegEncoder[method]('photo', 2048);

    expect(disk.files.size).toBe(0);
  });

  test('reports a truncated JPEG as a full disk, and deletes it', async () => {
    mockImage({ bytes: JPEG_BYTES.slice(0, 3) });

    await expect(jpegEncoder[method]('photo', 2048)).rejects.toThrow(DiskFullError);

    expect(disk.files.size).toBe(0);
  });
});
