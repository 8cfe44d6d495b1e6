import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useColors } from '@/hooks/use-colors';
import { MAX_CONTENT_WIDTH, SPACING } from '@/lib/theme/metrics';

import { KEYBOARD_BAR_HEIGHT } from './keyboard-bar';
import { StackHeader, TabHeader } from './screen-header';

interface ScreenProps {
  /** A `tab` has a large title above the tab bar; a `stack` screen has a back button. */
  kind: 'tab' | 'stack';
  title: string;
  headerAccessory?: ReactNode;
  /** Stays above the scrolling content. */
  pinned?: ReactNode;
  /** Stays below the scrolling content, and holds the primary action. */
  footer?: ReactNode;
  /** Set for content that scrolls by itself, such as a virtualized list. It gets no padding. */
  hasOwnScrolling?: boolean;
  children: ReactNode;
}

/** Keeps a focused field's slider and error message above the keyboard as well. */
const KEYBOARD_CLEARANCE = KEYBOARD_BAR_HEIGHT + 84;

export function Screen({
  kind,
  title,
  headerAccessory,
  pinned,
  footer,
  hasOwnScrolling = false,
  children,
}: ScreenProps): ReactElement {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const Header = kind === 'tab' ? TabHeader : StackHeader;
  const paddingBottom = kind === 'tab' ? 0 : insets.bottom;

  return (
    <View
      style={[
        styles.screen,
        { backgroundColor: colors.background, paddingTop: insets.top, paddingBottom },
      ]}
    >
      <View style={styles.column}>
        <Header title={title} accessory={headerAccessory} />
        {pinned && <View style={styles.pinned}>{pinned}</View>}
        {hasOwnScrolling ? (
          <View style={styles.body}>{children}</View>
        ) : (
          <KeyboardAwareScrollView
            bottomOffset={KEYBOARD_CLEARANCE}
            keyboardShouldPersistTaps="handled"
            style={styles.body}
            contentContainerStyle={styles.content}
          >
            {children}
          </KeyboardAwareScrollView>
        )}
        {footer && <View style={styles.footer}>{footer}</View>}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, alignItems: 'center' },
  column: { flex: 1, width: '100%', maxWidth: MAX_CONTENT_WIDTH },
  pinned: { paddingHorizontal: SPACING.lg, paddingTop: 2, paddingBottom: SPACING.sm },
  body: { flex: 1 },
  content: {
    flexGrow: 1,
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingBottom: SPACING.lg,
  },
  footer: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm },
});
