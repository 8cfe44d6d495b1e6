import { Image } from 'expo-image';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { useColors } from '@/hooks/use-colors';
import { useServices } from '@/hooks/use-services';
import { getPhotoPath } from '@/lib/reports/photo-path';
import { SPACING } from '@/lib/theme/metrics';

interface PhotoImageProps {
  reportId: string;
  photoId: string;
  /** A `thumbnail` and a `tile` are cropped. A `thumbnail` has no room for the placeholder's text. */
  variant?: 'thumbnail' | 'tile' | 'full';
}

/** Fills its parent, which gives the size, the corners and the accessible name. */
export function PhotoImage({
  reportId,
  photoId,
  variant = 'thumbnail',
}: PhotoImageProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const { fileStore } = useServices();
  // An id and not a flag, because a recycled list row keeps its state for the next photo.
  const [failedPhotoId, setFailedPhotoId] = useState<string>();
  const isFull = variant === 'full';
  const backgroundStyle = !isFull && { backgroundColor: colors.trackBackground };

  if (failedPhotoId === photoId) {
    return (
      <View style={[styles.fill, styles.placeholder, backgroundStyle]}>
        <Icon name="image-outline" size={isFull ? 56 : 26} color="textMuted" />
        {variant !== 'thumbnail' && (
          <Text variant={isFull ? 'value' : 'small'} color="textMuted" align="center">
            {t('photos.missing')}
          </Text>
        )}
      </View>
    );
  }
  return (
    <Image
      testID="photo-image"
      source={{ uri: fileStore.getUri(getPhotoPath(reportId, photoId)) }}
      recyclingKey={photoId}
      contentFit={isFull ? 'contain' : 'cover'}
      // Zooming needs every pixel.
      allowDownscaling={!isFull}
      // A disk cache would keep a copy of a deleted photo.
      cachePolicy="memory"
      onError={() => setFailedPhotoId(photoId)}
      style={[styles.fill, backgroundStyle]}
    />
  );
}

const styles = StyleSheet.create({
  fill: { width: '100%', height: '100%' },
  placeholder: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    padding: SPACING.xs,
  },
});
