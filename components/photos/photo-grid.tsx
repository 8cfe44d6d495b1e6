import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import type { Photo } from '@/lib/reports/schemas';
import { RADIUS, SPACING } from '@/lib/theme/metrics';

import { PhotoImage } from './photo-image';

interface PhotoGridProps {
  reportId: string;
  photos: readonly Photo[];
  onPhotoPress(index: number): void;
  /** Further tiles after the photos, each inside a `PhotoGridCell`. */
  children?: ReactNode;
}

export function PhotoGridCell({ children }: { children: ReactNode }): ReactElement {
  return <View style={styles.cell}>{children}</View>;
}

export function PhotoGrid({
  reportId,
  photos,
  onPhotoPress,
  children,
}: PhotoGridProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.grid}>
      {photos.map((photo, index) => (
        <PhotoGridCell key={photo.id}>
          <Touchable
            label={t('photos.position', { number: index + 1, total: photos.length })}
            aria-valuetext={photo.caption}
            onPress={() => onPhotoPress(index)}
            style={styles.photo}
          >
            <View style={styles.frame}>
              <PhotoImage reportId={reportId} photoId={photo.id} variant="tile" />
            </View>
            {photo.caption ? (
              <Text variant="caption" color="textMuted" numberOfLines={2}>
                {photo.caption}
              </Text>
            ) : null}
          </Touchable>
        </PhotoGridCell>
      ))}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -SPACING.xs },
  cell: { width: '33.33%', padding: SPACING.xs },
  photo: { gap: 2 },
  frame: { aspectRatio: 1, borderRadius: RADIUS.control, overflow: 'hidden' },
});
