import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { InlineMessage } from '@/components/ui/inline-message';
import { useColors } from '@/hooks/use-colors';
import { RADIUS, SPACING } from '@/lib/theme/metrics';

/** A lasting warning about stored data that could not be read. */
export function StorageNotice({ message }: { message: string }): ReactElement {
  const colors = useColors();
  return (
    <View style={[styles.notice, { backgroundColor: colors.accentBackground }]}>
      <InlineMessage tone="warning" message={message} />
    </View>
  );
}

const styles = StyleSheet.create({ notice: { padding: SPACING.md, borderRadius: RADIUS.control } });
