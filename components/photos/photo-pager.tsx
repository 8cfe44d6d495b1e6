import { useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';

import { usePhotoGestures } from '@/hooks/use-photo-gestures';
import { NO_ZOOM, type Size, type Zoom } from '@/lib/photos/zoom';
import type { Photo } from '@/lib/reports/schemas';

import { PhotoImage } from './photo-image';

interface PhotoPageProps {
  reportId: string;
  photoId: string;
  pageIndex: number;
  width: number;
  position: SharedValue<number>;
  /** Set for the current page only. */
  zoom: SharedValue<Zoom> | undefined;
}

function PhotoPage({
  reportId,
  photoId,
  pageIndex,
  width,
  position,
  zoom,
}: PhotoPageProps): ReactElement {
  const transformStyle = useAnimatedStyle(() => {
    const { scale, x, y } = zoom?.get() ?? NO_ZOOM;
    const pageOffset = (pageIndex - position.get()) * width;
    return { transform: [{ translateX: pageOffset + x }, { translateY: y }, { scale }] };
  });
  return (
    <Animated.View aria-hidden={!zoom} style={[styles.page, transformStyle]}>
      <PhotoImage reportId={reportId} photoId={photoId} variant="full" />
    </Animated.View>
  );
}

interface PhotoPagerProps {
  reportId: string;
  photos: readonly Photo[];
  index: number;
  onIndexChange(index: number): void;
}

/** Mounts the photo at `index` and its two neighbors only: each takes 12 MB when decoded. */
export function PhotoPager({
  reportId,
  photos,
  index,
  onIndexChange,
}: PhotoPagerProps): ReactElement {
  const windowSize = useWindowDimensions();
  const [viewport, setViewport] = useState<Size>(windowSize);
  const { gesture, position, zoom } = usePhotoGestures({
    photoSize: photos[index] ?? viewport,
    viewport,
    index,
    photoCount: photos.length,
    onIndexChange,
  });

  return (
    <GestureDetector gesture={gesture}>
      <View style={styles.pager} onLayout={(event) => setViewport(event.nativeEvent.layout)}>
        {photos.map(
          (photo, pageIndex) =>
            Math.abs(pageIndex - index) <= 1 && (
              <PhotoPage
                key={photo.id}
                reportId={reportId}
                photoId={photo.id}
                pageIndex={pageIndex}
                width={viewport.width}
                position={position}
                zoom={pageIndex === index ? zoom : undefined}
              />
            ),
        )}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  pager: { flex: 1, overflow: 'hidden' },
  page: { position: 'absolute', width: '100%', height: '100%', pointerEvents: 'none' },
});
