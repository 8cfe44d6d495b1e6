import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useColors } from '@/hooks/use-colors';
import { RADIUS, SPACING } from '@/lib/theme/metrics';

import { Overlay, type OverlayProps } from './overlay';
import { Text } from './text';

interface DialogProps extends OverlayProps {
  title: string;
  message: string;
}

/** A question or notice. `children` are its buttons, which are stacked. */
export function Dialog({ title, message, children, ...overlayProps }: DialogProps): ReactElement {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  return (
    <Overlay {...overlayProps}>
      <View style={[styles.container, { marginTop: insets.top, marginBottom: insets.bottom }]}>
        <View
          style={[
            styles.dialog,
            { backgroundColor: colors.background, borderColor: colors.gaugeTrack },
          ]}
        >
          <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
            <Text variant="sheetTitle" role="heading">
              {title}
            </Text>
            <Text color="textMuted">{message}</Text>
            <View style={styles.actions}>{children}</View>
          </ScrollView>
        </View>
      </View>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  container: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: SPACING.xl,
    pointerEvents: 'box-none',
  },
  dialog: {
    flexShrink: 1,
    width: '100%',
    maxWidth: 400,
    borderRadius: RADIUS.sheet,
    borderWidth: 1,
  },
  content: { gap: SPACING.sm, padding: 20 },
  actions: { gap: SPACING.sm, marginTop: SPACING.sm },
});
