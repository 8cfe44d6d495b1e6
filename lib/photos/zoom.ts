export interface Size {
  width: number;
  height: number;
}

/** An offset from the center of the viewport. */
export interface Point {
  x: number;
  y: number;
}

/** The photo is scaled about its center, which is then moved to `x`, `y`. */
export interface Zoom extends Point {
  scale: number;
}

export const NO_ZOOM: Zoom = { scale: 1, x: 0, y: 0 };

const MAX_SCALE = 6;

/** The share of the viewport's width that a swipe must cover to change the photo. */
const SWIPE_THRESHOLD = 0.25;

/** How long a released swipe is taken to keep its velocity. */
const FLING_DURATION_S = 0.15;

function clamp(value: number, min: number, max: number): number {
  'worklet';
  return Math.min(max, Math.max(min, value));
}

/** Keeps the edges of `photo` outside `viewport`, or centers it on an axis that it does not fill. */
export function clampOffset({ scale, x, y }: Zoom, photo: Size, viewport: Size): Zoom {
  'worklet';
  const fitScale = Math.min(viewport.width / photo.width, viewport.height / photo.height);
  const maxX = Math.max(0, (photo.width * fitScale * scale - viewport.width) / 2);
  const maxY = Math.max(0, (photo.height * fitScale * scale - viewport.height) / 2);
  return { scale, x: clamp(x, -maxX, maxX), y: clamp(y, -maxY, maxY) };
}

/** Multiplies the scale by `factor`, and keeps the part of the photo under `focus` where it is. */
export function scaleAroundPoint(zoom: Zoom, factor: number, focus: Point): Zoom {
  'worklet';
  const scale = clamp(zoom.scale * factor, 1, MAX_SCALE);
  const ratio = scale / zoom.scale;
  return {
    scale,
    x: focus.x + (zoom.x - focus.x) * ratio,
    y: focus.y + (zoom.y - focus.y) * ratio,
  };
}

/** Returns the change of the photo index that a released swipe asks for. */
export function getSwipeStep(translationX: number, velocityX: number, width: number): -1 | 0 | 1 {
  'worklet';
  const distance = translationX + velocityX * FLING_DURATION_S;
  if (Math.abs(distance) < width * SWIPE_THRESHOLD) return 0;
  return distance < 0 ? 1 : -1;
}
