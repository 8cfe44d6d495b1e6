import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';

import { ColorSchemeContext } from '@/hooks/use-colors';
import { TOAST_TYPE, useToastState, type ToastContent } from '@/hooks/use-toast';
import { COLORS, type ColorToken } from '@/lib/theme/colors';
import { MAX_CONTENT_WIDTH, RADIUS, SPACING } from '@/lib/theme/metrics';

import { Icon, type IconName } from './icon';
import { Text } from './text';
import { TextButton } from './text-button';

/** Clears the tab bar and a screen's pinned action, so that the next pass can be started. */
const BOTTOM_OFFSET = 132;

const TONE_ICONS: Record<ToastContent['tone'], { name: IconName; color: ColorToken }> = {
  success: { name: 'checkmark-circle', color: 'withinText' },
  info: { name: 'information-circle', color: 'belowText' },
  error: { name: 'alert-circle', color: 'errorText' },
};

function ToastCard({
  props,
  isVisible,
  hide,
}: ToastConfigParams<ToastContent>): ReactElement | null {
  const { toast } = useToastState();
  // The library keeps a hidden toast mounted, where a screen reader would still reach its action.
  if (!isVisible || props !== toast) return null;
  const { tone, message, action } = props;
  return (
    <ColorSchemeContext value="dark">
      <View style={styles.toast}>
        <Icon {...TONE_ICONS[tone]} size={22} />
        <View style={styles.message}>
          <Text variant="control">{message}</Text>
        </View>
        {action && (
          <TextButton
            label={action.label}
            onPress={() => {
              hide();
              action.onPress();
            }}
          />
        )}
      </View>
    </ColorSchemeContext>
  );
}

const TOAST_CONFIG: ToastConfig = { [TOAST_TYPE]: (params) => <ToastCard {...params} /> };

export function ToastHost({ position }: { position: 'top' | 'bottom' }): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <Toast
      config={TOAST_CONFIG}
      position={position}
      topOffset={insets.top + SPACING.sm}
      bottomOffset={insets.bottom + BOTTOM_OFFSET}
    />
  );
}

/**
 * Toasts render beneath native modals, so each modal has a host too. The library uses the host
 * that registered last, and the key makes this one register again for each toast.
 */
export function ModalToastHost(): ReactElement {
  return <ToastHost key={useToastState().toastCount} position="top" />;
}

const styles = StyleSheet.create({
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    width: '92%',
    maxWidth: MAX_CONTENT_WIDTH,
    minHeight: 56,
    paddingHorizontal: 14,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.button,
    borderWidth: 1,
    borderColor: COLORS.dark.gaugeTrack,
    backgroundColor: COLORS.dark.controlBackground,
    boxShadow: `0 6px 20px ${COLORS.dark.shadow}`,
  },
  message: { flex: 1 },
});
