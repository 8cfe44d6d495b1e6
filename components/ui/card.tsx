import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useColors } from '@/hooks/use-colors';
import { RADIUS, SPACING } from '@/lib/theme/metrics';

interface CardProps {
  /** `fields` spaces filled controls, `text` spaces prose, `rows` leaves spacing to its rows. */
  content?: 'fields' | 'text' | 'rows';
  children: ReactNode;
}

export function Card({ content = 'fields', children }: CardProps): ReactElement {
  const colors = useColors();
  return (
    <View style={[styles.card, styles[content], { backgroundColor: colors.surface }]}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: RADIUS.card, overflow: 'hidden' },
  fields: { padding: 10, gap: SPACING.sm },
  text: { padding: SPACING.lg, gap: SPACING.sm },
  rows: {},
});
