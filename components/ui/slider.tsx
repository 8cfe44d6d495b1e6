import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';

import { useColors } from '@/hooks/use-colors';
import { MIN_TOUCH_SIZE, SPACING, TRANSITION_DURATION_MS } from '@/lib/theme/metrics';
import { getRangeFraction, type Range } from '@/lib/units/range';
import type { StepDirection } from '@/lib/units/stepping';

import { Track } from './track';

interface SliderProps {
  label: string;
  /** Without a value the thumb rests, muted, at the start. */
  value: number | undefined;
  valueText: string;
  scale: Range;
  zone: Partial<Range> | undefined;
  /** Called with the touched position, 0..1, during a drag and for a tap. */
  onSlide(fraction: number): void;
  /** Called for a screen reader's increment and decrement. */
  onStep(direction: StepDirection): void;
  onChangeEnd(): void;
}

interface GestureAreaProps extends Pick<SliderProps, 'label' | 'onSlide' | 'onChangeEnd'> {
  width: number;
  thumbScale: SharedValue<number>;
}

const THUMB_WIDTH = 16;
const TRACK_INSET = SPACING.md;
const ACTIVE_THUMB_SCALE = 1.2;

/** A drag must move this far sideways before it moves this far vertically; otherwise it scrolls. */
const DIRECTION_THRESHOLD = 8;

const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

/** Has no children, because each render of a `GestureDetector` updates its native handlers. */
function GestureArea({
  label,
  width,
  thumbScale,
  onSlide,
  onChangeEnd,
}: GestureAreaProps): ReactElement {
  function slideTo({ x }: { x: number }): void {
    onSlide(getRangeFraction(x, { min: TRACK_INSET, max: width - TRACK_INSET }));
  }

  const pan = Gesture.Pan()
    .withTestId(label)
    .runOnJS(true)
    .activeOffsetX([-DIRECTION_THRESHOLD, DIRECTION_THRESHOLD])
    .failOffsetY([-DIRECTION_THRESHOLD, DIRECTION_THRESHOLD])
    .onStart(() =>
      thumbScale.set(withTiming(ACTIVE_THUMB_SCALE, { duration: TRANSITION_DURATION_MS })),
    )
    .onUpdate(slideTo)
    .onEnd(() => {
      thumbScale.set(withTiming(1, { duration: TRANSITION_DURATION_MS }));
      onChangeEnd();
    });
  const tap = Gesture.Tap()
    .runOnJS(true)
    .maxDistance(DIRECTION_THRESHOLD)
    .onEnd((event, isTap) => {
      if (!isTap) return;
      slideTo(event);
      onChangeEnd();
    });

  return (
    <GestureDetector gesture={Gesture.Race(pan, tap)} touchAction="pan-y">
      <View style={StyleSheet.absoluteFill} />
    </GestureDetector>
  );
}

export function Slider({
  label,
  value,
  valueText,
  scale,
  zone,
  onSlide,
  onStep,
  onChangeEnd,
}: SliderProps): ReactElement {
  const colors = useColors();
  const [width, setWidth] = useState(0);
  const thumbScale = useSharedValue(1);
  const thumbStyle = useAnimatedStyle(() => ({ transform: [{ scale: thumbScale.get() }] }));

  const fraction = getRangeFraction(value ?? scale.min, scale);
  return (
    <View
      accessible
      accessibilityRole="adjustable"
      aria-label={label}
      aria-valuetext={valueText}
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      onAccessibilityAction={({ nativeEvent }) => {
        onStep(nativeEvent.actionName === 'increment' ? 1 : -1);
        onChangeEnd();
      }}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      style={styles.touchArea}
    >
      <View style={styles.trackArea}>
        <Track scale={scale} zone={zone} color="controlBackground" />
        <View style={[styles.thumbAnchor, { left: `${fraction * 100}%` }]}>
          <Animated.View
            style={[
              styles.thumb,
              {
                backgroundColor: value === undefined ? colors.inputBorder : colors.accent,
                borderColor: colors.surface,
              },
              thumbStyle,
            ]}
          />
        </View>
      </View>
      <GestureArea
        label={label}
        width={width}
        thumbScale={thumbScale}
        onSlide={onSlide}
        onChangeEnd={onChangeEnd}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  touchArea: {
    flex: 1,
    height: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    paddingHorizontal: TRACK_INSET,
  },
  trackArea: { justifyContent: 'center', pointerEvents: 'none' },
  thumbAnchor: { position: 'absolute', marginLeft: -THUMB_WIDTH / 2 },
  thumb: { width: THUMB_WIDTH, height: 32, borderRadius: THUMB_WIDTH / 2, borderWidth: 2 },
});
