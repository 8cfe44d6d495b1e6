import { createRandom, type Random } from '@/dev/sample-data/random';

type Rgb = [red: number, green: number, blue: number];

export interface SurfacePoint {
  height: number;
  color: Rgb;
  /** The strength of the specular highlight, from 0 to 1. */
  gloss: number;
}

const NOISE_SIZE = 256;
const PLATE_COLOR: Rgb = [124, 130, 137];
const BEAD_COLOR: Rgb = [172, 168, 158];

/** Oxide colors from the toe of the weld outwards. */
const HEAT_TINT_COLORS: Rgb[] = [
  [62, 60, 64],
  [98, 110, 126],
  [72, 88, 128],
  [102, 76, 102],
  [146, 108, 70],
  [156, 140, 110],
  PLATE_COLOR,
];

function interpolateValue(from: number, to: number, fraction: number): number {
  return from + (to - from) * fraction;
}

function interpolateColor(from: Rgb, to: Rgb, fraction: number): Rgb {
  return [
    interpolateValue(from[0], to[0], fraction),
    interpolateValue(from[1], to[1], fraction),
    interpolateValue(from[2], to[2], fraction),
  ];
}

function getHeatTint(fraction: number): Rgb {
  const position = Math.max(0, fraction) * (HEAT_TINT_COLORS.length - 1);
  const index = Math.floor(position);
  const from = HEAT_TINT_COLORS[index] ?? PLATE_COLOR;
  return interpolateColor(from, HEAT_TINT_COLORS[index + 1] ?? PLATE_COLOR, position - index);
}

/** Returns smooth two-dimensional value noise in [-0.5, 0.5]. */
function createNoise(random: Random): (x: number, y: number) => number {
  const grid = Float32Array.from({ length: NOISE_SIZE ** 2 }, () => random() - 0.5);
  const mask = NOISE_SIZE - 1;
  const getCell = (x: number, y: number): number => grid[(y & mask) * NOISE_SIZE + (x & mask)] ?? 0;
  const smoothFraction = (fraction: number): number => fraction * fraction * (3 - 2 * fraction);

  return (x, y) => {
    const column = Math.floor(x);
    const row = Math.floor(y);
    const fractionX = smoothFraction(x - column);
    return interpolateValue(
      interpolateValue(getCell(column, row), getCell(column + 1, row), fractionX),
      interpolateValue(getCell(column, row + 1), getCell(column + 1, row + 1), fractionX),
      smoothFraction(y - row),
    );
  };
}

/** Models a rippled bead on brushed plate. Coordinates are pixels along and across the bead. */
export function createWeldSurface(
  seed: number,
  fixedHalfWidth?: number,
): (along: number, across: number) => SurfacePoint {
  const random = createRandom(seed);
  const getNoise = createNoise(random);
  const halfWidth = fixedHalfWidth ?? interpolateValue(80, 125, random());
  const rippleSpacing = halfWidth * interpolateValue(0.2, 0.36, random());
  const tintWidth = halfWidth * interpolateValue(0.7, 1.2, random());

  return (along, across) => {
    const offset = across + 10 * getNoise(along / 190, 3);
    const localHalfWidth = halfWidth * (1 + 0.12 * getNoise(along / 55, Math.sign(offset) * 9));
    const ratio = Math.min(1, Math.abs(offset) / localHalfWidth);
    const stain = getNoise(along / 70, across / 50) + 0.4 * getNoise(along / 13, across / 11);

    if (ratio < 1) {
      const arcDepth = halfWidth * 0.85 * Math.sqrt(1 - 0.92 * ratio ** 2);
      const phase = (along + arcDepth) / rippleSpacing;
      const ripplePhase = phase + 0.8 * getNoise(phase / 1.5, offset / 170);
      const ramp = ripplePhase - Math.floor(ripplePhase);
      const ripple = Math.min(ramp / 0.8, (1 - ramp) / 0.2);
      const crown = halfWidth * 0.34 * (1 - ratio ** 2);
      const texture = 0.5 * getNoise(ripplePhase * 7, offset / 14) + stain;
      const oxide = getHeatTint(0.74 + 0.3 * stain - 0.7 * ratio ** 6);
      return {
        height: crown + (rippleSpacing * 0.11 * ripple + texture) * (1 - ratio ** 8),
        color: interpolateColor(oxide, BEAD_COLOR, (0.3 + 0.55 * ripple) * (1 - ratio ** 5)),
        gloss: 0.75,
      };
    }

    const brushMark = getNoise(along / 90, (across + along * 0.25) / 1.3);
    const tint = getHeatTint(((Math.abs(offset) - localHalfWidth) / tintWidth) * (1 + 0.3 * stain));
    return {
      height: 0.22 * brushMark + 0.2 * getNoise(along / 2, across / 2),
      color: interpolateColor(tint, [70, 72, 76], 0.2 + 0.16 * stain),
      gloss: 0.3,
    };
  };
}
