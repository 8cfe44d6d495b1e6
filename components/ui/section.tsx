import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/lib/theme/metrics';

import { Text } from './text';

interface SectionProps {
  title: string;
  /** An action or a count at the end of the title line. */
  accessory?: ReactNode;
  children?: ReactNode;
}

export function Section({ title, accessory, children }: SectionProps): ReactElement {
  return (
    <View style={styles.section}>
      <View style={styles.header}>
        <Text variant="label" color="textMuted" role="heading">
          {title}
        </Text>
        {accessory}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACING.xs, paddingTop: SPACING.xs },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.md,
    paddingHorizontal: SPACING.xs,
  },
});
