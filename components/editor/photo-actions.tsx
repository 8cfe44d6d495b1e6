import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { ButtonRow } from '@/components/ui/button-row';
import { ConfirmDialog } from '@/components/ui/confirm-dialog';
import { Sheet } from '@/components/ui/sheet';
import { TextField } from '@/components/ui/text-field';
import { isCaptionTooLong } from '@/lib/reports/editor-validation';
import { TEXT_LIMITS, type Photo } from '@/lib/reports/schemas';

interface PhotoActionsProps {
  photo: Photo;
  number: number;
  /** Called for every keystroke, so that closing the sheet loses nothing. */
  onCaptionChange(text: string): void;
  /** Called after the user confirmed. */
  onDelete(): void;
}

/** The editor's controls inside the `PhotoViewer`. */
export function PhotoActions({
  photo,
  number,
  onCaptionChange,
  onDelete,
}: PhotoActionsProps): ReactElement {
  const { t } = useTranslation();
  const [openOverlay, setOpenOverlay] = useState<'caption' | 'delete'>();
  const closeOverlay = (): void => setOpenOverlay(undefined);
  const isTooLong = isCaptionTooLong(photo);

  return (
    <>
      <ButtonRow>
        <Button
          label={t('common.delete')}
          variant="secondary"
          icon="trash-outline"
          grow={1}
          onPress={() => setOpenOverlay('delete')}
        />
        <Button
          label={t('photos.caption')}
          icon="create-outline"
          grow={1}
          onPress={() => setOpenOverlay('caption')}
        />
      </ButtonRow>
      <Sheet
        title={t('pdf.photoNumber', { number })}
        isOpen={openOverlay === 'caption'}
        onClose={closeOverlay}
      >
        <TextField
          label={t('photos.caption')}
          value={photo.caption ?? ''}
          lengthLimit={TEXT_LIMITS.caption}
          error={isTooLong ? t('pass.textTooLong', { limit: TEXT_LIMITS.caption }) : undefined}
          autoFocus
          multiline
          onChangeText={onCaptionChange}
        />
        <Button label={t('common.done')} isDisabled={isTooLong} onPress={closeOverlay} />
      </Sheet>
      <ConfirmDialog
        title={t('photos.deleteTitle')}
        message={t('photos.deleteMessage')}
        confirmLabel={t('common.delete')}
        isOpen={openOverlay === 'delete'}
        onClose={closeOverlay}
        onConfirm={onDelete}
      />
    </>
  );
}
