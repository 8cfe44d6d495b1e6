import type { EncodedJpeg, JpegEncoder } from '@/lib/services';

export interface Size {
  width: number;
  height: number;
}

export function scaleToLongEdge({ width, height }: Size, longEdgePx: number): Size {
  const scale = longEdgePx / Math.max(width, height);
  return { width: Math.round(width * scale), height: Math.round(height * scale) };
}

export function encodeJpegBlob(image: ImageBitmap, size: Size, quality: number): Promise<Blob> {
  const canvas = new OffscreenCanvas(size.width, size.height);
  canvas.getContext('2d')?.drawImage(image, 0, 0, size.width, size.height);
  return canvas.convertToBlob({ type: 'image/jpeg', quality });
}

async function encodeJpeg(
  uri: string,
  maxLongEdgePx: number,
  quality: number,
): Promise<EncodedJpeg> {
  const image = await createImageBitmap(await (await fetch(uri)).blob());
  const size = scaleToLongEdge(image, Math.min(maxLongEdgePx, Math.max(image.width, image.height)));
  const blob = await encodeJpegBlob(image, size, quality);
  return { ...size, bytes: new Uint8Array(await blob.arrayBuffer()) };
}

export const canvasJpegEncoder: JpegEncoder = {
  encodeBytes: (uri, maxLongEdgePx) => encodeJpeg(uri, maxLongEdgePx, 0.8),
  async encodeBase64(uri, maxLongEdgePx) {
    const { bytes } = await encodeJpeg(uri, maxLongEdgePx, 0.6);
    return btoa(Array.from(bytes, (byte) => String.fromCharCode(byte)).join(''));
  },
};
