import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useColors } from '@/hooks/use-colors';
import { useIsKeyboardVisible } from '@/hooks/use-layout';
import { MAX_CONTENT_WIDTH, RADIUS, SPACING, TRANSITION_DURATION_MS } from '@/lib/theme/metrics';

import { IconButton } from './icon-button';
import { KEYBOARD_BAR_HEIGHT } from './keyboard-bar';
import { Overlay, type OverlayProps } from './overlay';
import { Text } from './text';

interface SheetProps extends OverlayProps {
  title: string;
  subtitle?: string;
}

const ENTRY_OFFSET = 80;

function SheetPanel({ title, subtitle, onClose, children }: SheetProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const bottomInset = useIsKeyboardVisible() ? KEYBOARD_BAR_HEIGHT : insets.bottom;
  const offset = useSharedValue(ENTRY_OFFSET);
  const entryStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));

  useEffect(() => {
    offset.set(withTiming(0, { duration: TRANSITION_DURATION_MS }));
  }, [offset]);

  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.container, { paddingTop: insets.top + SPACING.lg }]}
    >
      <Animated.View
        style={[
          styles.panel,
          {
            backgroundColor: colors.background,
            borderColor: colors.gaugeTrack,
            paddingBottom: bottomInset,
          },
          entryStyle,
        ]}
      >
        <View style={styles.header}>
          <Text variant="sheetTitle" role="heading">
            {title}
          </Text>
          <IconButton label={t('common.close')} icon="close" onPress={onClose} />
        </View>
        <ScrollView
          keyboardShouldPersistTaps="handled"
          alwaysBounceVertical={false}
          contentContainerStyle={styles.content}
        >
          {subtitle && (
            <Text variant="caption" color="textMuted">
              {subtitle}
            </Text>
          )}
          {children}
        </ScrollView>
      </Animated.View>
    </KeyboardAvoidingView>
  );
}

/** A bottom sheet. Its content scrolls, and stays above the keyboard. */
export function Sheet(props: SheetProps): ReactElement {
  return (
    <Overlay isOpen={props.isOpen} onClose={props.onClose} onDismissed={props.onDismissed}>
      <SheetPanel {...props} />
    </Overlay>
  );
}

const styles = StyleSheet.create({
  container: {
    flex: 1,
    justifyContent: 'flex-end',
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  panel: {
    flexShrink: 1,
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    borderTopWidth: 1,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingTop: SPACING.sm,
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.xs,
  },
  content: { gap: SPACING.md, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.md },
});
