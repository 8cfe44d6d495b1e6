import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useColors } from '@/hooks/use-colors';
import { RADIUS, SPACING } from '@/lib/theme/metrics';

import { Icon, type IconName } from './icon';
import { Text } from './text';

interface EmptyStateProps {
  /** An icon name, or a drawing for the same circle. */
  picture: IconName | ReactElement;
  title: string;
  message: string;
  /** The action that leads on. */
  children?: ReactNode;
}

/** Fills a screen that has nothing else to show: empty, denied or failed. */
export function EmptyState({ picture, title, message, children }: EmptyStateProps): ReactElement {
  const colors = useColors();
  return (
    <View style={styles.container}>
      <View style={[styles.circle, { backgroundColor: colors.trackBackground }]} aria-hidden>
        {typeof picture === 'string' ? (
          <Icon name={picture} size={56} color="accentText" />
        ) : (
          picture
        )}
      </View>
      <Text variant="sheetTitle" align="center" role="heading">
        {title}
      </Text>
      <Text color="textMuted" align="center">
        {message}
      </Text>
      {children && <View style={styles.action}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    padding: SPACING.xl,
  },
  circle: {
    width: 136,
    height: 136,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: SPACING.sm,
    borderRadius: RADIUS.pill,
  },
  action: { minWidth: 200, maxWidth: '100%', marginTop: SPACING.sm, gap: SPACING.sm },
});
