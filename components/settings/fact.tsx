import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { useColors } from '@/hooks/use-colors';
import { RADIUS, SPACING } from '@/lib/theme/metrics';

interface FactProps {
  icon: IconName;
  title?: string;
  message: string;
}

/** A short statement beside an icon; the content of a text `Card`. */
export function Fact({ icon, title, message }: FactProps): ReactElement {
  const colors = useColors();
  return (
    <View accessible style={styles.fact}>
      <View style={[styles.badge, { backgroundColor: colors.accentBackground }]}>
        <Icon name={icon} color="accentText" />
      </View>
      <View style={styles.texts}>
        {title && <Text variant="bodyStrong">{title}</Text>}
        <Text color="textMuted">{message}</Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  fact: { flexDirection: 'row', gap: SPACING.md, paddingVertical: SPACING.xs },
  badge: {
    width: 36,
    height: 36,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.control,
  },
  texts: { flex: 1, justifyContent: 'center', gap: 2 },
});
