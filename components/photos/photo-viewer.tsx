import { StatusBar } from 'expo-status-bar';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '@/components/ui/icon-button';
import { Overlay } from '@/components/ui/overlay';
import { Text } from '@/components/ui/text';
import { useAnnouncement } from '@/hooks/use-announcement';
import { ColorSchemeContext } from '@/hooks/use-colors';
import type { Photo } from '@/lib/reports/schemas';
import { COLORS } from '@/lib/theme/colors';
import { MAX_CONTENT_WIDTH, MIN_TOUCH_SIZE, SPACING } from '@/lib/theme/metrics';

import { PhotoPager } from './photo-pager';

interface PhotoViewerProps {
  reportId: string;
  photos: readonly Photo[];
  /** The viewer is closed while this is `undefined`. */
  index: number | undefined;
  onIndexChange(index: number): void;
  onClose(): void;
  /** Returns the controls below the caption. */
  renderActions?(photo: Photo): ReactNode;
}

function ViewerContent({
  reportId,
  photos,
  index,
  onIndexChange,
  onClose,
  renderActions,
}: PhotoViewerProps & { index: number }): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const photo = photos[index];
  const positionText = t('photos.position', { number: index + 1, total: photos.length });
  useAnnouncement(photo && positionText);

  return (
    <View style={[styles.viewer, { paddingTop: insets.top, paddingBottom: insets.bottom }]}>
      <StatusBar style="light" />
      <View style={styles.header}>
        <IconButton label={t('common.close')} icon="close" onPress={onClose} />
        <View style={styles.center}>
          <Text variant="heading" align="center" role="heading">
            {photo && positionText}
          </Text>
        </View>
      </View>
      <PhotoPager reportId={reportId} photos={photos} index={index} onIndexChange={onIndexChange} />
      <View style={styles.footer}>
        <View style={styles.captionRow}>
          <IconButton
            label={t('photos.previous')}
            icon="chevron-back"
            isDisabled={index === 0}
            onPress={() => onIndexChange(index - 1)}
          />
          <View style={styles.center}>
            <Text align="center" maxFontSizeMultiplier={1.4}>
              {photo?.caption}
            </Text>
          </View>
          <IconButton
            label={t('photos.next')}
            icon="chevron-forward"
            isDisabled={index >= photos.length - 1}
            onPress={() => onIndexChange(index + 1)}
          />
        </View>
        {photo && renderActions?.(photo)}
      </View>
    </View>
  );
}

/** Full screen and dark in both themes. */
export function PhotoViewer(props: PhotoViewerProps): ReactElement {
  // The last photo stays while the viewer fades out.
  const [displayedIndex, setDisplayedIndex] = useState(0);
  if (props.index !== undefined && props.index !== displayedIndex) setDisplayedIndex(props.index);

  return (
    <ColorSchemeContext value="dark">
      <Overlay isOpen={props.index !== undefined} onClose={props.onClose}>
        <ViewerContent {...props} index={displayedIndex} />
      </Overlay>
    </ColorSchemeContext>
  );
}

const styles = StyleSheet.create({
  viewer: { flex: 1, backgroundColor: COLORS.dark.background },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 52,
    paddingLeft: SPACING.xs,
    paddingRight: SPACING.xs + MIN_TOUCH_SIZE,
  },
  center: { flex: 1 },
  footer: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
  },
  captionRow: { flexDirection: 'row', alignItems: 'center', marginHorizontal: -SPACING.md },
});
