import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ColorSchemeContext, useColors } from '@/hooks/use-colors';
import { RADIUS, SPACING } from '@/lib/theme/metrics';

/** The card that is dark in both themes. Its content uses the dark colors. */
export function ResultPanel({ children }: { children: ReactNode }): ReactElement {
  const colors = useColors();
  return (
    <View style={[styles.panel, { backgroundColor: colors.resultSurface }]}>
      <ColorSchemeContext value="dark">{children}</ColorSchemeContext>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    gap: SPACING.xs,
    paddingHorizontal: SPACING.lg,
    paddingVertical: 10,
    borderRadius: RADIUS.card,
  },
});
