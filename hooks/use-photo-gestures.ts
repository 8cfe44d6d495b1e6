import { useEffect } from 'react';
import { Gesture, type ComposedGesture } from 'react-native-gesture-handler';
import { useSharedValue, withTiming, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import {
  clampOffset,
  getSwipeStep,
  NO_ZOOM,
  scaleAroundPoint,
  type Size,
  type Zoom,
} from '@/lib/photos/zoom';
import { TRANSITION_DURATION_MS } from '@/lib/theme/metrics';

interface PhotoGestureOptions {
  /** The size of the photo at `index`, in pixels. */
  photoSize: Size;
  viewport: Size;
  index: number;
  photoCount: number;
  onIndexChange(index: number): void;
}

interface PhotoGestures {
  gesture: ComposedGesture;
  /** The displayed index; fractional during a swipe. */
  position: SharedValue<number>;
  zoom: SharedValue<Zoom>;
}

const DOUBLE_TAP_SCALE = 2.5;
const TIMING = { duration: TRANSITION_DURATION_MS };

/** A drag moves a zoomed photo, and otherwise swipes to the adjacent one. */
export function usePhotoGestures({
  photoSize,
  viewport,
  index,
  photoCount,
  onIndexChange,
}: PhotoGestureOptions): PhotoGestures {
  const position = useSharedValue(index);
  const zoom = useSharedValue(NO_ZOOM);
  const isSwiping = useSharedValue(false);

  useEffect(() => {
    position.set(withTiming(index, TIMING));
    zoom.set(NO_ZOOM);
  }, [index, position, zoom]);

  function getScaledZoom(factor: number, x: number, y: number): Zoom {
    'worklet';
    const focus = { x: x - viewport.width / 2, y: y - viewport.height / 2 };
    return clampOffset(scaleAroundPoint(zoom.get(), factor, focus), photoSize, viewport);
  }

  const pinch = Gesture.Pinch()
    .withTestId('photo-pinch')
    .onChange((event) => {
      isSwiping.set(false);
      position.set(index);
      zoom.set(getScaledZoom(event.scaleChange, event.focalX, event.focalY));
    });

  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .onEnd(({ x, y }) => {
      const nextZoom = zoom.get().scale > 1 ? NO_ZOOM : getScaledZoom(DOUBLE_TAP_SCALE, x, y);
      zoom.set(withTiming({ ...nextZoom }, TIMING));
    });

  const pan = Gesture.Pan()
    .withTestId('photo-pan')
    .averageTouches(true)
    .onStart(() => isSwiping.set(zoom.get().scale === 1))
    .onChange((event) => {
      if (isSwiping.get()) {
        position.set(index - event.translationX / viewport.width);
        return;
      }
      const { scale, x, y } = zoom.get();
      const movedZoom = { scale, x: x + event.changeX, y: y + event.changeY };
      zoom.set(clampOffset(movedZoom, photoSize, viewport));
    })
    .onEnd(({ translationX, velocityX }) => {
      if (!isSwiping.get()) return;
      const step = getSwipeStep(translationX, velocityX, viewport.width);
      const nextIndex = Math.min(photoCount - 1, Math.max(0, index + step));
      position.set(withTiming(nextIndex, TIMING));
      scheduleOnRN(onIndexChange, nextIndex);
    });

  return { gesture: Gesture.Simultaneous(pinch, Gesture.Race(pan, doubleTap)), position, zoom };
}
