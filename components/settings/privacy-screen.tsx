import Constants from 'expo-constants';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import { Card } from '@/components/ui/card';
import { ResultPanel } from '@/components/ui/result-panel';
import { Screen } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';

import { Fact } from './fact';

const TOPICS = [
  { key: 'offline', icon: 'cloud-offline-outline' },
  { key: 'storage', icon: 'phone-portrait-outline' },
  { key: 'camera', icon: 'camera-outline' },
  { key: 'exports', icon: 'share-outline' },
] as const;

export function PrivacyScreen(): ReactElement {
  const { t } = useTranslation();
  const isIos = Platform.OS === 'ios';
  const deviceBackupTopic = {
    key: isIos ? 'iosBackup' : 'androidBackup',
    icon: 'archive-outline',
  } as const;

  return (
    <Screen kind="stack" title={t('privacy.title')}>
      <ResultPanel>
        <Text variant="title">{Constants.expoConfig?.name}</Text>
        <Text variant="caption" color="textMuted" selectable>
          {t('privacy.version', { version: Constants.expoConfig?.version })}
        </Text>
      </ResultPanel>
      <Card content="text">
        {[...TOPICS, deviceBackupTopic].map(({ key, icon }) => (
          <Fact
            key={key}
            icon={icon}
            title={t(`privacy.${key}.title`)}
            message={t(`privacy.${key}.message`)}
          />
        ))}
        {!isIos && (
          <Fact icon="scan-outline" title={t('privacy.arTitle')} message={t('ar.notice.message')} />
        )}
      </Card>
    </Screen>
  );
}
