import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/lib/theme/metrics';

import { Text } from './text';

interface ReadoutProps {
  label: string;
  /** `undefined` shows a dash. */
  value: string | undefined;
  unit: string;
  /** A chip with the verdict, or with what is missing. */
  status?: ReactNode;
  /** One line, for when the keyboard is open or the screen is short. */
  isCompact?: boolean;
  testID: string;
}

/** A longer value would not fit a narrow phone at the full size. */
const MAX_LARGE_VALUE_LENGTH = 7;

/** The main number of a `ResultPanel`. */
export function Readout({
  label,
  value,
  unit,
  status,
  isCompact = false,
  testID,
}: ReadoutProps): ReactElement {
  const isLarge = !isCompact && (value?.length ?? 0) <= MAX_LARGE_VALUE_LENGTH;
  const caption = (
    <Text variant="caption" color="textMuted" maxFontSizeMultiplier={1.4}>
      {label}
    </Text>
  );
  const number = (
    <View accessible style={styles.valueRow}>
      <Text
        variant={isLarge ? 'result' : 'input'}
        color={value ? 'text' : 'inputBorder'}
        testID={testID}
      >
        {value ?? '–'}
      </Text>
      <Text variant={isCompact ? 'caption' : 'value'} color="textMuted" maxFontSizeMultiplier={1.4}>
        {unit}
      </Text>
    </View>
  );

  if (isCompact) {
    return (
      <View>
        {caption}
        <View style={styles.compactRow}>
          {number}
          {status}
        </View>
      </View>
    );
  }
  return (
    <View>
      <View style={styles.captionRow}>
        {caption}
        {status}
      </View>
      <View style={styles.valueArea}>{number}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  captionRow: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.sm,
    minHeight: 26,
  },
  // The digits have empty space above them, and the height must not follow the value's size.
  valueArea: {
    minHeight: 68,
    justifyContent: 'flex-end',
    marginTop: -6,
    marginBottom: -SPACING.xs,
  },
  valueRow: { flexDirection: 'row', alignItems: 'baseline', gap: 6 },
  compactRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
});
