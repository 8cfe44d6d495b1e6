import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PassRow } from '@/components/reports/pass-row';
import { Card } from '@/components/ui/card';
import { ConfirmDialog } from '@/components/ui/confirm-dialog';
import { Divider } from '@/components/ui/divider';
import { ListRow } from '@/components/ui/list-row';
import { Sheet } from '@/components/ui/sheet';
import { useAnnouncement } from '@/hooks/use-announcement';
import type { Pass } from '@/lib/reports/schemas';

interface PassOptionsSheetProps {
  pass: Pass;
  number: number;
  passCount: number;
  isOpen: boolean;
  onClose(): void;
  onEdit(): void;
  onMove(offset: -1 | 1): void;
  /** Called after the user confirmed. */
  onRemove(): void;
}

/** It stays open after a move, so that a pass can be moved several positions. */
export function PassOptionsSheet({
  pass,
  number,
  passCount,
  isOpen,
  onClose,
  onEdit,
  onMove,
  onRemove,
}: PassOptionsSheetProps): ReactElement {
  const { t } = useTranslation();
  const [isAsking, setIsAsking] = useState(false);
  const pendingAction = useRef<() => void>(undefined);
  const title = t('pdf.passNumber', { number });
  useAnnouncement(isOpen ? title : undefined);

  function runAfterClosing(action: () => void): void {
    pendingAction.current = action;
    onClose();
  }

  function runPendingAction(): void {
    pendingAction.current?.();
    pendingAction.current = undefined;
  }

  return (
    <>
      <Sheet title={title} isOpen={isOpen} onClose={onClose} onDismissed={runPendingAction}>
        <Card content="rows">
          <PassRow pass={pass} number={number} />
        </Card>
        <Card content="rows">
          <ListRow
            label={t('common.edit')}
            icon="create-outline"
            onPress={() => runAfterClosing(onEdit)}
          />
          <Divider />
          <ListRow
            label={t('passEditor.moveUp')}
            icon="arrow-up"
            kind="action"
            isDisabled={number === 1}
            onPress={() => onMove(-1)}
          />
          <Divider />
          <ListRow
            label={t('passEditor.moveDown')}
            icon="arrow-down"
            kind="action"
            isDisabled={number === passCount}
            onPress={() => onMove(1)}
          />
          <Divider />
          <ListRow
            label={t('common.remove')}
            icon="trash-outline"
            kind="danger"
            onPress={() => runAfterClosing(() => setIsAsking(true))}
          />
        </Card>
      </Sheet>
      <ConfirmDialog
        title={t('passEditor.removeTitle', { number })}
        message={t('passEditor.removeMessage')}
        confirmLabel={t('common.remove')}
        isOpen={isAsking}
        onClose={() => setIsAsking(false)}
        onConfirm={onRemove}
      />
    </>
  );
}
