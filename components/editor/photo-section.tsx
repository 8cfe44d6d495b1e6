import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { PhotoGrid } from '@/components/photos/photo-grid';
import { PhotoViewer } from '@/components/photos/photo-viewer';
import { InlineMessage } from '@/components/ui/inline-message';
import { Section } from '@/components/ui/section';
import { Text } from '@/components/ui/text';
import type { ReportSession } from '@/hooks/editor-sessions';
import type { PhotoImport } from '@/hooks/use-photo-import';
import { removePhoto, setCaption } from '@/lib/reports/editor-draft-updates';
import { getCaptionError } from '@/lib/reports/editor-validation';
import { MAX_PHOTO_COUNT } from '@/lib/reports/schemas';

import { AddPhotoTiles } from './add-photo-tiles';
import { PhotoAccessDialog } from './photo-access-dialog';
import { PhotoActions } from './photo-actions';

interface PhotoSectionProps {
  session: ReportSession;
  photoImport: PhotoImport;
}

export function PhotoSection({ session, photoImport }: PhotoSectionProps): ReactElement {
  const { t } = useTranslation();
  const { store } = session;
  const { reportId } = session.original;
  const photos = useStore(store, (draft) => draft.photos);
  const [viewerIndex, setViewerIndex] = useState<number>();

  function deletePhoto(photoId: string): void {
    store.commit((draft) => removePhoto(draft, photoId));
    const lastIndex = store.getState().photos.length - 1;
    setViewerIndex((index = 0) => (lastIndex < 0 ? undefined : Math.min(index, lastIndex)));
  }

  return (
    <Section
      title={t('pdf.photos')}
      accessory={
        <Text variant="label" color="textMuted">
          {t('photos.count', { number: photos.length, total: MAX_PHOTO_COUNT })}
        </Text>
      }
    >
      <PhotoGrid reportId={reportId} photos={photos} onPhotoPress={setViewerIndex}>
        <AddPhotoTiles photoImport={photoImport} />
      </PhotoGrid>
      <InlineMessage tone="error" message={getCaptionError(photos, t)} />
      <PhotoViewer
        reportId={reportId}
        photos={photos}
        index={viewerIndex}
        onIndexChange={setViewerIndex}
        onClose={() => setViewerIndex(undefined)}
        renderActions={(photo) => (
          <PhotoActions
            photo={photo}
            number={photos.indexOf(photo) + 1}
            onCaptionChange={(text) => store.update((draft) => setCaption(draft, photo.id, text))}
            onDelete={() => deletePhoto(photo.id)}
          />
        )}
      />
      <PhotoAccessDialog
        deniedSource={photoImport.state.status === 'denied' ? photoImport.state.source : undefined}
        onClose={photoImport.dismissDenial}
      />
    </Section>
  );
}
