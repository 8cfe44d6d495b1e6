import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';

import { CameraScreen } from './camera-screen';
import { MessageScreen } from './message-screen';

/** A failure unmounts the camera, so that a retry starts a new session. */
export function MeasureScreen({ onSubmit }: { onSubmit(lengthMm: number): void }): ReactElement {
  const { t } = useTranslation();
  const [hasFailed, setHasFailed] = useState(false);

  if (!hasFailed) return <CameraScreen onSubmit={onSubmit} onFailure={() => setHasFailed(true)} />;
  return (
    <MessageScreen topic="failed">
      <Button label={t('common.retry')} onPress={() => setHasFailed(false)} />
    </MessageScreen>
  );
}
