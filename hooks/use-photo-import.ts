import { randomUUID } from 'expo-crypto';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Progress } from '@/lib/progress';
import { appendPhoto } from '@/lib/reports/editor-draft-updates';
import { importPhotos } from '@/lib/reports/photo-import';
import { formatImportFailures } from '@/lib/reports/photo-import-text';
import { MAX_PHOTO_COUNT, type Photo } from '@/lib/reports/schemas';

import type { ReportSession } from './editor-sessions';
import { useAppStores } from './use-app-stores';
import { useServices } from './use-services';
import { useShowSaveFailure } from './use-show-save-failure';
import { useShowToast } from './use-toast';

export type PhotoSource = 'camera' | 'gallery';

type ImportState =
  | { status: 'idle' | 'picking' }
  | ({ status: 'importing' } & Progress)
  | { status: 'denied'; source: PhotoSource };

export interface PhotoImport {
  state: ImportState;
  isBusy: boolean;
  addPhotos(source: PhotoSource): void;
  dismissDenial(): void;
}

const IDLE: ImportState = { status: 'idle' };

/** Adds photos to the draft, including those of a picker during which Android killed the app. */
export function usePhotoImport(session: ReportSession): PhotoImport {
  const { t } = useTranslation();
  const { photoPicker, jpegEncoder } = useServices();
  const { reportRepository: repository } = useAppStores();
  const showToast = useShowToast();
  const showSaveFailure = useShowSaveFailure();
  const [state, setState] = useState(IDLE);
  const { store } = session;
  const { reportId } = session.original;

  async function addToDraft(photo: Photo): Promise<void> {
    // The user can leave the editor during an import.
    if (!session.isOpen()) return repository.releasePhotos(reportId, [photo.id]);
    store.update((draft) => appendPhoto(draft, photo));
    await session.flush();
  }

  async function importUris(uris: string[]): Promise<void> {
    if (uris.length === 0) return;
    const summary = await importPhotos(
      { repository, jpegEncoder, photoPicker, createId: randomUUID },
      {
        reportId,
        uris,
        photoCount: store.getState().photos.length,
        onPhotoImported: addToDraft,
        onProgress: (progress) => setState({ status: 'importing', ...progress }),
      },
    );
    setState(IDLE);
    const message = formatImportFailures(summary, t);
    if (message) showToast({ tone: 'error', message });
  }

  async function pickAndImport(source: PhotoSource): Promise<void> {
    const remainingCount = MAX_PHOTO_COUNT - store.getState().photos.length;
    if (remainingCount < 1) return showSaveFailure({ status: 'limitReached', limit: 'photos' });

    setState({ status: 'picking' });
    // Android can kill the app while the picker is open.
    await session.flush();
    const result = await (source === 'camera'
      ? photoPicker.takePhoto()
      : photoPicker.pickFromGallery(remainingCount));
    if (result.status === 'picked') return importUris(result.uris);
    setState(result.status === 'denied' ? { status: 'denied', source } : IDLE);
  }

  function showPickerFailure(): void {
    setState(IDLE);
    showToast({ tone: 'error', message: t('photos.pickerFailed') });
  }

  const importPendingUris = useEffectEvent(() => {
    photoPicker.getPendingUris().then(importUris).catch(showPickerFailure);
  });

  useEffect(() => {
    if (session.isRestored) importPendingUris();
  }, [session]);

  return {
    state,
    isBusy: state.status === 'picking' || state.status === 'importing',
    addPhotos: (source) => void pickAndImport(source).catch(showPickerFailure),
    dismissDenial: () => setState(IDLE),
  };
}
