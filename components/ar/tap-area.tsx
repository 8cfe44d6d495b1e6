import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ArSession } from '@/hooks/ar-session';
import type { Viewport } from '@/lib/ar/projection';

import { PathOverlay } from './path-overlay';

interface TapAreaProps {
  session: ArSession;
  /** Coordinates are 0 to 1 from the top left. */
  onTap(normalizedX: number, normalizedY: number): void;
}

/** Covers the camera view exactly. A screen reader uses "Add point" instead. */
export function TapArea({ session, onTap }: TapAreaProps): ReactElement {
  const [viewport, setViewport] = useState<Viewport>();

  return (
    <View
      testID="ar-tap-area"
      style={StyleSheet.absoluteFill}
      onLayout={({ nativeEvent }) => setViewport(nativeEvent.layout)}
      onStartShouldSetResponder={() => true}
      onResponderRelease={({ nativeEvent: { locationX, locationY } }) => {
        if (viewport) onTap(locationX / viewport.width, locationY / viewport.height);
      }}
    >
      {/* `locationX` is relative to the touched view, so the drawing must not receive touches. */}
      <View style={styles.drawing}>
        {viewport && <PathOverlay session={session} viewport={viewport} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({ drawing: { flex: 1, pointerEvents: 'none' } });
