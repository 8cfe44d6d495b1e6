import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import type { IconName } from '@/components/ui/icon';
import { Screen } from '@/components/ui/screen';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useGoBack } from '@/hooks/use-go-back';

type Topic = 'notice' | 'install' | 'permission' | 'denied' | 'failed';

const ICONS: Record<Topic, IconName> = {
  notice: 'shield-checkmark-outline',
  install: 'download-outline',
  permission: 'scan-outline',
  denied: 'camera-outline',
  failed: 'videocam-off-outline',
};

interface MessageScreenProps {
  topic: Topic;
  /** The action that leads to the camera. */
  children?: ReactNode;
}

/** Explains why the camera is not showing, and always offers the way back to typing. */
export function MessageScreen({ topic, children }: MessageScreenProps): ReactElement {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const title = t(`ar.${topic}.title`);
  useAnnouncement(title);

  return (
    <Screen
      kind="stack"
      title={t('ar.title')}
      footer={
        <>
          {children}
          <Button label={t('ar.typeLength')} variant="secondary" onPress={goBack} />
        </>
      }
    >
      <EmptyState picture={ICONS[topic]} title={title} message={t(`ar.${topic}.message`)} />
    </Screen>
  );
}
