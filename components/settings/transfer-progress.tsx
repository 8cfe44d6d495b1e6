import { useKeepAwake } from 'expo-keep-awake';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import { useColors } from '@/hooks/use-colors';
import type { Progress } from '@/lib/progress';
import { RADIUS, SPACING } from '@/lib/theme/metrics';

/** Keeps the screen awake while it is mounted, because a locked phone suspends the transfer. */
export function TransferProgress({ progress }: { progress: Progress | undefined }): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });

  const percent = progress?.totalCount ? (progress.completedCount / progress.totalCount) * 100 : 0;
  const label = progress
    ? t('transfer.progress', { completed: progress.completedCount, total: progress.totalCount })
    : t('common.loading');

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(percent)}
    >
      <Card content="text">
        <View style={styles.labelRow}>
          <Text variant="value">{label}</Text>
          <ActivityIndicator aria-hidden color={colors.accentText} />
        </View>
        <View style={[styles.track, { backgroundColor: colors.trackBackground }]}>
          <View style={[styles.fill, { width: `${percent}%`, backgroundColor: colors.accent }]} />
        </View>
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  labelRow: { flexDirection: 'row', justifyContent: 'space-between', gap: SPACING.md },
  track: { height: 10, borderRadius: RADIUS.pill, overflow: 'hidden' },
  fill: { height: '100%', borderRadius: RADIUS.pill },
});
