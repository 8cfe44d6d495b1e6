import { useEffect, useEffectEvent, useRef, type ReactElement, type ReactNode } from 'react';
import { Modal, Platform, Pressable, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { useColors } from '@/hooks/use-colors';
import { useShowToast } from '@/hooks/use-toast';

import { KeyboardBar } from './keyboard-bar';
import { ModalToastHost } from './toast-host';

export interface OverlayProps {
  isOpen: boolean;
  /** Called for a tap outside, the Android back button and the screen reader's escape gesture. */
  onClose(): void;
  /** Called once it is gone. iOS cannot present another overlay, picker or share sheet earlier. */
  onDismissed?(): void;
  /** Mounted only while open, so local state starts fresh each time. */
  children: ReactNode;
}

/** The modal layer under sheets and dialogs. A native modal holds the screen reader's focus. */
export function Overlay({ isOpen, onClose, onDismissed, children }: OverlayProps): ReactElement {
  const colors = useColors();
  const showToast = useShowToast();
  const wasOpen = useRef(isOpen);
  const notifyDismissed = useEffectEvent(() => onDismissed?.());

  // An earlier toast would stay beneath the overlay, dimmed and out of reach.
  useEffect(() => {
    if (isOpen) showToast(undefined);
  }, [isOpen, showToast]);

  useEffect(() => {
    // Android's Modal never calls `onDismiss`.
    if (Platform.OS === 'android' && wasOpen.current && !isOpen) notifyDismissed();
    wasOpen.current = isOpen;
  }, [isOpen]);

  return (
    <Modal
      visible={isOpen}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={onClose}
      onDismiss={onDismissed}
    >
      <GestureHandlerRootView
        aria-modal
        onAccessibilityEscape={onClose}
        style={[styles.root, { backgroundColor: colors.scrim }, !isOpen && styles.closing]}
      >
        <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={StyleSheet.absoluteFill} />
        {children}
        <KeyboardBar />
        {isOpen && <ModalToastHost />}
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1 },
  // The content stays mounted while it fades out; a second tap must not repeat its action.
  closing: { pointerEvents: 'none' },
});
