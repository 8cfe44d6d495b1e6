import { Fragment, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/card';
import { Divider } from '@/components/ui/divider';
import { Icon } from '@/components/ui/icon';
import { InlineMessage } from '@/components/ui/inline-message';
import { Text } from '@/components/ui/text';
import type { TransferCount, TransferNotice } from '@/lib/export/backup/transfer-notice';
import { SPACING } from '@/lib/theme/metrics';

import { TransferHeader } from './transfer-header';

function CountRow({ label, count, hint, isProblem }: TransferCount): ReactElement {
  const color = isProblem ? 'accentText' : 'textMuted';
  return (
    <View accessible aria-label={`${label}: ${count}`} accessibilityHint={hint} style={styles.row}>
      <Icon name={isProblem ? 'warning-outline' : 'checkmark-circle-outline'} color={color} />
      <View style={styles.texts}>
        <Text variant="value">{label}</Text>
        {hint && (
          <Text variant="caption" color="textMuted">
            {hint}
          </Text>
        )}
      </View>
      <Text variant="statistic" color={isProblem ? 'accentText' : 'text'}>
        {count}
      </Text>
    </View>
  );
}

export function TransferSummary({ notice }: { notice: TransferNotice }): ReactElement {
  const { tone, title, message, warning, counts } = notice;
  return (
    <>
      <TransferHeader symbol={tone} title={title} message={message} />
      <InlineMessage tone="warning" message={warning} />
      <Card content="rows">
        {counts.map((count, index) => (
          <Fragment key={count.label}>
            {index > 0 && <Divider />}
            <CountRow {...count} />
          </Fragment>
        ))}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    minHeight: 52,
    paddingHorizontal: 14,
    paddingVertical: SPACING.sm,
  },
  texts: { flex: 1 },
});
