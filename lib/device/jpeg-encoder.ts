import { File } from 'expo-file-system';
import {
  ImageManipulator,
  SaveFormat,
  type ImageRef,
  type ImageResult,
} from 'expo-image-manipulator';

import type { JpegEncoder } from '@/lib/services';
import { DiskFullError } from '@/lib/storage/disk-full-error';

import { assertDiskSpace } from './file-writes';

const STORED_QUALITY = 0.8;
const EMBEDDED_QUALITY = 0.6;

/** An upper estimate for a 2048 px JPEG, which the library writes to the cache. */
const MAX_JPEG_BYTES = 4 * 1024 * 1024;

async function saveJpeg(uri: string, maxLongEdgePx: number, quality: number): Promise<ImageResult> {
  assertDiskSpace(MAX_JPEG_BYTES, uri);
  const context = ImageManipulator.manipulate(uri);
  let image: ImageRef | undefined;
  try {
    // The first render gives the size after the EXIF orientation is applied.
    image = await context.renderAsync();
    const { width, height } = image;
    if (Math.max(width, height) > maxLongEdgePx) {
      image.release();
      image = undefined;
      context.resize(width >= height ? { width: maxLongEdgePx } : { height: maxLongEdgePx });
      image = await context.renderAsync();
    }
    return await image.saveAsync({ format: SaveFormat.JPEG, compress: quality });
  } finally {
    image?.release();
    context.release();
  }
}

/** Android ignores a failed write, which leaves a file without the end-of-image marker. */
async function readCompleteJpeg(file: File): Promise<Uint8Array> {
  const bytes = await file.bytes();
  if (bytes.at(-2) !== 0xff || bytes.at(-1) !== 0xd9) throw new DiskFullError(file.uri);
  return bytes;
}

export const jpegEncoder: JpegEncoder = {
  async encodeBytes(uri, maxLongEdgePx) {
    const { uri: savedUri, width, height } = await saveJpeg(uri, maxLongEdgePx, STORED_QUALITY);
    const file = new File(savedUri);
    try {
      return { bytes: await readCompleteJpeg(file), width, height };
    } finally {
      file.delete();
    }
  },
  async encodeBase64(uri, maxLongEdgePx) {
    const file = new File((await saveJpeg(uri, maxLongEdgePx, EMBEDDED_QUALITY)).uri);
    try {
      await readCompleteJpeg(file);
      return await file.base64();
    } finally {
      file.delete();
    }
  },
};
