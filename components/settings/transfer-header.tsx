import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useColors } from '@/hooks/use-colors';
import type { TransferTone } from '@/lib/export/backup/transfer-notice';
import type { ColorToken } from '@/lib/theme/colors';
import { RADIUS, SPACING } from '@/lib/theme/metrics';

export type TransferKind = 'backup' | 'restore';

interface TransferHeaderProps {
  symbol: TransferKind | TransferTone;
  title: string;
  message: string;
}

const SYMBOLS: Record<
  TransferHeaderProps['symbol'],
  { icon: IconName; color: ColorToken; fill: ColorToken }
> = {
  backup: { icon: 'archive-outline', color: 'accentText', fill: 'trackBackground' },
  restore: { icon: 'refresh-outline', color: 'accentText', fill: 'trackBackground' },
  success: { icon: 'checkmark', color: 'withinText', fill: 'withinBackground' },
  warning: { icon: 'warning-outline', color: 'accentText', fill: 'accentBackground' },
  error: { icon: 'alert', color: 'errorText', fill: 'errorBackground' },
  neutral: { icon: 'information', color: 'textMuted', fill: 'trackBackground' },
};

export function TransferHeader({ symbol, title, message }: TransferHeaderProps): ReactElement {
  const colors = useColors();
  const { icon, color, fill } = SYMBOLS[symbol];
  useAnnouncement(`${title}\n${message}`);
  return (
    <View style={styles.header}>
      <View style={[styles.circle, { backgroundColor: colors[fill] }]}>
        <Icon name={icon} size={44} color={color} />
      </View>
      <Text variant="sheetTitle" align="center" role="heading">
        {title}
      </Text>
      <Text color="textMuted" align="center">
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.lg,
  },
  circle: {
    width: 96,
    height: 96,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: SPACING.sm,
    borderRadius: RADIUS.pill,
  },
});
