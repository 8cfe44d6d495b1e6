import type { EncodedJpeg, JpegEncoder } from '@/lib/services';

import { CORRUPT_IMAGE_URI } from './fake-photo-picker';

const SOURCE_WIDTH_PX = 4032;
const SOURCE_ASPECT_RATIO = 4 / 3;

/** Treats every URI as a 4032 × 3024 image. The output is the URI between the JPEG markers. */
export function createFakeJpegEncoder(isMissing: (uri: string) => boolean): JpegEncoder {
  async function encodeBytes(uri: string, maxLongEdgePx: number): Promise<EncodedJpeg> {
    if (uri === CORRUPT_IMAGE_URI || isMissing(uri)) {
      throw new Error(`Image cannot be decoded: uri=${uri}`);
    }
    const width = Math.min(SOURCE_WIDTH_PX, maxLongEdgePx);
    return {
      bytes: Uint8Array.of(0xff, 0xd8, ...new TextEncoder().encode(uri), 0xff, 0xd9),
      width,
      height: Math.round(width / SOURCE_ASPECT_RATIO),
    };
  }

  return {
    encodeBytes,
    async encodeBase64(uri, maxLongEdgePx) {
      const { bytes } = await encodeBytes(uri, maxLongEdgePx);
      return btoa(String.fromCharCode(...bytes));
    },
  };
}
