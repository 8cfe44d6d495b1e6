import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { Dialog } from '@/components/ui/dialog';
import type { PhotoSource } from '@/hooks/use-photo-import';
import { useServices } from '@/hooks/use-services';

interface PhotoAccessDialogProps {
  /** The dialog is closed while this is `undefined`. */
  deniedSource: PhotoSource | undefined;
  onClose(): void;
}

export function PhotoAccessDialog({ deniedSource, onClose }: PhotoAccessDialogProps): ReactElement {
  const { t } = useTranslation();
  const { openSystemSettings } = useServices();
  // The message stays while the dialog fades out.
  const [displayedSource, setDisplayedSource] = useState<PhotoSource>('camera');
  if (deniedSource && deniedSource !== displayedSource) setDisplayedSource(deniedSource);

  function openSettings(): void {
    onClose();
    void openSystemSettings();
  }

  return (
    <Dialog
      title={t('photos.deniedTitle')}
      message={t(`photos.denied.${displayedSource}`)}
      isOpen={deniedSource !== undefined}
      onClose={onClose}
    >
      <Button label={t('common.openSettings')} onPress={openSettings} />
      <Button label={t('common.close')} variant="secondary" onPress={onClose} />
    </Dialog>
  );
}
