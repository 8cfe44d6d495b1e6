import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAnnouncement } from '@/hooks/use-announcement';
import type { ColorToken } from '@/lib/theme/colors';
import { SPACING } from '@/lib/theme/metrics';

import { Icon, type IconName } from './icon';
import { Text } from './text';

type MessageTone = 'error' | 'warning' | 'hint';

interface InlineMessageProps {
  tone: MessageTone;
  /** Nothing is rendered without a message. */
  message: string | undefined;
}

const TONES: Record<MessageTone, { icon: IconName; color: ColorToken }> = {
  error: { icon: 'alert-circle', color: 'errorText' },
  warning: { icon: 'warning', color: 'accentText' },
  hint: { icon: 'information-circle-outline', color: 'textMuted' },
};

export function InlineMessage({ tone, message }: InlineMessageProps): ReactElement | null {
  useAnnouncement(tone === 'hint' ? undefined : message);
  if (!message) return null;

  const { icon, color } = TONES[tone];
  return (
    <View style={styles.message}>
      <View style={styles.icon}>
        <Icon name={icon} size={16} color={color} />
      </View>
      <Text variant="caption" color={color} role={tone === 'error' ? 'alert' : undefined}>
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  message: { flexDirection: 'row', gap: 5, paddingHorizontal: 2, paddingBottom: SPACING.xs },
  icon: { paddingTop: 1 },
});
