import { createRandom } from '@/dev/sample-data/random';

import { encodeJpegBlob, scaleToLongEdge, type Size } from './canvas-jpeg-encoder';
import { shadeSurface } from './shade-surface';
import { createWeldSurface } from './weld-surface';

/** Shading is per pixel, so it is computed at this size and then scaled. */
const SHADED_LONG_EDGE_PX = 1024;

function shadeWeld(seed: number, size: Size): ImageData {
  const getSurfacePoint = createWeldSurface(seed);
  const random = createRandom(seed + 1000);
  const angle = (random() - 0.5) * 1.1 + (size.width < size.height ? Math.PI / 2 : 0);
  const [cos, sin] = [Math.cos(angle), Math.sin(angle)];
  return shadeSurface(
    (x, y) => getSurfacePoint(x * cos + y * sin, y * cos - x * sin),
    size,
    random,
  );
}

/** Returns a JPEG of a weld bead. Equal seeds give equal pictures. */
export async function drawWeldPhoto(seed: number, size: Size): Promise<Blob> {
  const bitmap = await createImageBitmap(
    shadeWeld(seed, scaleToLongEdge(size, SHADED_LONG_EDGE_PX)),
  );
  return encodeJpegBlob(bitmap, size, 0.85);
}
