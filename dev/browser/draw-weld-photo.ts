import { createRandom } from '@/dev/sample-data/random';

import { encodeJpegBlob, scaleToLongEdge, type Size } from './canvas-jpeg-encoder';
import { createWeldSurface } from './weld-surface';

/** Shading is per pixel, so it is computed at this size and then scaled. */
const SHADED_LONG_EDGE_PX = 1024;

/** Unit vectors: towards the light, and halfway between the light and the camera. */
const LIGHT = { x: -0.45, y: -0.55, z: 0.7 };
const HALFWAY = { x: -0.244, y: -0.298, z: 0.923 };

function shadeWeld(seed: number, { width, height }: Size): ImageData {
  const getSurfacePoint = createWeldSurface(seed);
  const random = createRandom(seed + 1000);
  const angle = (random() - 0.5) * 1.1 + (width < height ? Math.PI / 2 : 0);
  const [cos, sin] = [Math.cos(angle), Math.sin(angle)];
  const image = new ImageData(width, height);
  const previousRowHeights = new Float32Array(width);

  for (let row = -1; row < height; row += 1) {
    for (let column = 0; column < width; column += 1) {
      const x = column - width / 2;
      const y = row - height / 2;
      const point = getSurfacePoint(x * cos + y * sin, y * cos - x * sin);
      // The entry on the left already holds this row's height.
      const slopeX = point.height - (previousRowHeights[column - 1] ?? point.height);
      const slopeY = point.height - (previousRowHeights[column] ?? point.height);
      previousRowHeights[column] = point.height;
      if (row < 0) continue;

      const length = Math.sqrt(slopeX ** 2 + slopeY ** 2 + 1);
      const diffuse = Math.max(0, LIGHT.z - slopeX * LIGHT.x - slopeY * LIGHT.y) / length;
      const alignment = Math.max(0, HALFWAY.z - slopeX * HALFWAY.x - slopeY * HALFWAY.y) / length;
      const exposure = 1.15 - (x + y) / 2100 - (x * x + y * y) / 1_300_000;
      const brightness = (0.2 + diffuse) * exposure;
      const highlight = 125 * point.gloss * alignment ** 30 + 7 * (random() - 0.5);
      const offset = (row * width + column) * 4;
      image.data[offset] = point.color[0] * brightness + highlight;
      image.data[offset + 1] = point.color[1] * brightness + highlight;
      image.data[offset + 2] = point.color[2] * brightness + highlight;
      image.data[offset + 3] = 255;
    }
  }
  return image;
}

/** Returns a JPEG of a weld bead. Equal seeds give equal pictures. */
export async function drawWeldPhoto(seed: number, size: Size): Promise<Blob> {
  const bitmap = await createImageBitmap(
    shadeWeld(seed, scaleToLongEdge(size, SHADED_LONG_EDGE_PX)),
  );
  return encodeJpegBlob(bitmap, size, 0.85);
}
