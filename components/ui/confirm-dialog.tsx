import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from './button';
import { Dialog } from './dialog';

interface ConfirmDialogProps {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isOpen: boolean;
  /** Called for either answer. */
  onClose(): void;
  /** Called once the dialog is gone, so it can navigate or remove what the dialog names. */
  onConfirm(): void;
}

/** Asks before a destructive action. */
export function ConfirmDialog({
  confirmLabel,
  cancelLabel,
  onConfirm,
  ...dialogProps
}: ConfirmDialogProps): ReactElement {
  const { t } = useTranslation();
  const isConfirmed = useRef(false);

  function confirmAndClose(): void {
    isConfirmed.current = true;
    dialogProps.onClose();
  }

  function runConfirmedAction(): void {
    if (isConfirmed.current) onConfirm();
    isConfirmed.current = false;
  }

  return (
    <Dialog {...dialogProps} onDismissed={runConfirmedAction}>
      <Button label={confirmLabel} variant="danger" onPress={confirmAndClose} />
      <Button
        label={cancelLabel ?? t('common.cancel')}
        variant="secondary"
        onPress={dialogProps.onClose}
      />
    </Dialog>
  );
}
