import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/lib/theme/metrics';

import { Icon } from './icon';
import { Text } from './text';
import { Touchable } from './touchable';

interface StatisticProps {
  label: string;
  value: string;
  unit?: string;
  isHighlighted?: boolean;
  /** Makes it a button with a pencil. */
  onPress?(): void;
  testID?: string;
}

/** A labelled secondary number of a `ResultPanel`. */
export function Statistic({
  label,
  value,
  unit,
  isHighlighted,
  onPress,
  testID,
}: StatisticProps): ReactElement {
  const content = (
    <>
      <Text variant="caption" color={isHighlighted ? 'accentText' : 'textMuted'}>
        {label}
      </Text>
      <View style={styles.valueRow}>
        <Text
          variant={/[\d–]/.test(value) ? 'statistic' : 'statisticWord'}
          color={isHighlighted ? 'accentText' : 'text'}
          testID={testID}
        >
          {value}
        </Text>
        {unit && (
          <Text variant="small" color="textMuted">
            {unit}
          </Text>
        )}
        {onPress && <Icon name="pencil" size={14} color="accentText" />}
      </View>
    </>
  );

  return onPress ? (
    <Touchable
      label={label}
      aria-valuetext={value}
      hitSlop={SPACING.xs}
      onPress={onPress}
      style={styles.statistic}
    >
      {content}
    </Touchable>
  ) : (
    <View accessible style={styles.statistic}>
      {content}
    </View>
  );
}

export function StatisticRow({ children }: { children: ReactNode }): ReactElement {
  return <View style={styles.row}>{children}</View>;
}

const styles = StyleSheet.create({
  statistic: { minWidth: 40, maxWidth: '100%' },
  valueRow: { flexDirection: 'row', alignItems: 'baseline', gap: SPACING.xs },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
    rowGap: SPACING.sm,
  },
});
