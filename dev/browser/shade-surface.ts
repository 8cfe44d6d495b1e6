import type { Random } from '@/dev/sample-data/random';

import type { Size } from './canvas-jpeg-encoder';
import type { SurfacePoint } from './weld-surface';

/** Unit vectors: towards the light, and halfway between the light and the camera. */
const LIGHT = { x: -0.45, y: -0.55, z: 0.7 };
const HALFWAY = { x: -0.244, y: -0.298, z: 0.923 };

/** Lights a surface. `getSurfacePoint` takes pixels from the centre of the image. */
export function shadeSurface(
  getSurfacePoint: (x: number, y: number) => SurfacePoint,
  { width, height }: Size,
  random: Random,
): ImageData {
  const image = new ImageData(width, height);
  const longEdge = Math.max(width, height);
  const previousRowHeights = new Float32Array(width);

  for (let row = -1; row < height; row += 1) {
    for (let column = 0; column < width; column += 1) {
      const x = column - width / 2;
      const y = row - height / 2;
      const point = getSurfacePoint(x, y);
      // The entry on the left already holds this row's height.
      const slopeX = point.height - (previousRowHeights[column - 1] ?? point.height);
      const slopeY = point.height - (previousRowHeights[column] ?? point.height);
      previousRowHeights[column] = point.height;
      if (row < 0) continue;

      const length = Math.sqrt(slopeX ** 2 + slopeY ** 2 + 1);
      const diffuse = Math.max(0, LIGHT.z - slopeX * LIGHT.x - slopeY * LIGHT.y) / length;
      const alignment = Math.max(0, HALFWAY.z - slopeX * HALFWAY.x - slopeY * HALFWAY.y) / length;
      const exposure = 1.15 - (0.49 * (x + y)) / longEdge - (0.8 * (x * x + y * y)) / longEdge ** 2;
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
