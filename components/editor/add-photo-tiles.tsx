import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { PhotoGridCell } from '@/components/photos/photo-grid';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useColors } from '@/hooks/use-colors';
import type { PhotoImport } from '@/hooks/use-photo-import';
import { RADIUS, SPACING } from '@/lib/theme/metrics';

const SOURCES = [
  { source: 'camera', icon: 'camera-outline' },
  { source: 'gallery', icon: 'images-outline' },
] as const;

/** A square tile cannot grow, so its text grows less than the system text size. */
const MAX_FONT_SCALE = 1.2;

function ProgressTile({ number, total }: { number: number; total: number }): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const text = t('photos.progress', { number, total });
  useAnnouncement(text);
  return (
    <PhotoGridCell>
      <View
        accessible
        role="progressbar"
        aria-label={text}
        style={[styles.tile, { backgroundColor: colors.trackBackground }]}
      >
        <ActivityIndicator aria-hidden color={colors.accentText} />
        <Text variant="label" align="center" maxFontSizeMultiplier={MAX_FONT_SCALE}>
          {t('photos.count', { number, total })}
        </Text>
      </View>
    </PhotoGridCell>
  );
}

/** The camera and gallery buttons of a `PhotoGrid`, or the progress of their import. */
export function AddPhotoTiles({ photoImport }: { photoImport: PhotoImport }): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const { state, isBusy, addPhotos } = photoImport;

  if (state.status === 'importing') {
    const { completedCount, totalCount } = state;
    return <ProgressTile number={Math.min(completedCount + 1, totalCount)} total={totalCount} />;
  }
  return (
    <>
      {SOURCES.map(({ source, icon }) => (
        <PhotoGridCell key={source}>
          <Touchable
            label={t(`photos.${source}`)}
            disabled={isBusy}
            onPress={() => addPhotos(source)}
            style={[styles.tile, { backgroundColor: colors.surface }]}
          >
            <Icon name={icon} size={26} color="accentText" />
            <Text
              variant="label"
              color="accentText"
              align="center"
              maxFontSizeMultiplier={MAX_FONT_SCALE}
            >
              {t(`photos.${source}`)}
            </Text>
          </Touchable>
        </PhotoGridCell>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  tile: {
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    padding: SPACING.xs,
    borderRadius: RADIUS.control,
  },
});
