import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { Button } from '@/components/ui/button';
import { IconButton } from '@/components/ui/icon-button';
import type { ArSession } from '@/hooks/ar-session';

interface UndoButtonProps {
  session: ArSession;
  isIconOnly?: boolean;
}

export function UndoButton({ session, isIconOnly = false }: UndoButtonProps): ReactElement {
  const { t } = useTranslation();
  const isDisabled = useStore(session, (state) => state.anchorIds.length === 0);
  const props = { label: t('common.undo'), isDisabled, onPress: session.removeLastPoint };

  return isIconOnly ? (
    <IconButton {...props} icon="arrow-undo" fill="surface" />
  ) : (
    <Button {...props} icon="arrow-undo" variant="secondary" grow={1} />
  );
}
