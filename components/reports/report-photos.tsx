import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PhotoGrid } from '@/components/photos/photo-grid';
import { PhotoViewer } from '@/components/photos/photo-viewer';
import { Section } from '@/components/ui/section';
import { TextButton } from '@/components/ui/text-button';
import type { Report } from '@/lib/reports/schemas';

/** More than two rows of photos would push the passes far down. */
const COLLAPSED_PHOTO_COUNT = 6;

export function ReportPhotos({ report: { id, photos } }: { report: Report }): ReactElement {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const [viewerIndex, setViewerIndex] = useState<number>();
  const gridPhotos = isExpanded ? photos : photos.slice(0, COLLAPSED_PHOTO_COUNT);

  return (
    <Section
      title={t('reports.photoCount', { count: photos.length })}
      accessory={
        gridPhotos.length < photos.length && (
          <TextButton
            label={t('reportView.showAllPhotos')}
            variant="label"
            onPress={() => setIsExpanded(true)}
          />
        )
      }
    >
      <PhotoGrid reportId={id} photos={gridPhotos} onPhotoPress={setViewerIndex} />
      <PhotoViewer
        reportId={id}
        photos={photos}
        index={viewerIndex}
        onIndexChange={setViewerIndex}
        onClose={() => setViewerIndex(undefined)}
      />
    </Section>
  );
}
