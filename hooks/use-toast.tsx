import {
  createContext,
  use,
  useEffect,
  useReducer,
  type ReactElement,
  type ReactNode,
} from 'react';
import { AccessibilityInfo } from 'react-native';
import { KeyboardController } from 'react-native-keyboard-controller';
import Toast from 'react-native-toast-message';

import { useRequiredContext } from './use-required-context';

export interface ToastContent {
  tone: 'success' | 'info' | 'error';
  message: string;
  action?: { label: string; onPress(): void };
}

export const TOAST_TYPE = 'app';

const SHORT_DURATION_MS = 4000;
const LONG_DURATION_MS = 8000;

const ToastContext = createContext<((toast: ToastContent) => void) | undefined>(undefined);

const ToastCountContext = createContext(0);

interface ToastState {
  toast?: ToastContent;
  toastCount: number;
}

function addToast({ toastCount }: ToastState, toast: ToastContent): ToastState {
  return { toast, toastCount: toastCount + 1 };
}

/**
 * Shows each toast from an effect, after the commit. A toast that is requested while a sheet
 * closes would otherwise go to the sheet's host and be unmounted with it.
 */
export function ToastProvider({ children }: { children: ReactNode }): ReactElement {
  const [{ toast, toastCount }, showToast] = useReducer(addToast, { toastCount: 0 });

  useEffect(() => {
    if (!toast) return;
    const needsAttention = toast.tone === 'error' || toast.action !== undefined;
    const visibilityTime = needsAttention ? LONG_DURATION_MS : SHORT_DURATION_MS;
    const position = KeyboardController.isVisible() ? 'top' : undefined;
    Toast.show({ type: TOAST_TYPE, props: toast, visibilityTime, position });
    AccessibilityInfo.announceForAccessibility(toast.message);
  }, [toast]);

  return (
    <ToastContext value={showToast}>
      <ToastCountContext value={toastCount}>{children}</ToastCountContext>
    </ToastContext>
  );
}

export function useShowToast(): (toast: ToastContent) => void {
  return useRequiredContext(ToastContext, 'ToastProvider');
}

/** Returns the number of toasts requested so far. */
export function useToastCount(): number {
  return use(ToastCountContext);
}
