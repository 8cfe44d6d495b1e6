import { createContext, useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { AccessibilityInfo } from 'react-native';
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

/**
 * Shows each toast from an effect, after the commit. A toast that is requested while a sheet
 * closes would otherwise go to the sheet's host and be unmounted with it.
 */
export function ToastProvider({ children }: { children: ReactNode }): ReactElement {
  const [toast, setToast] = useState<ToastContent>();

  useEffect(() => {
    if (!toast) return;
    const needsAttention = toast.tone === 'error' || toast.action !== undefined;
    const visibilityTime = needsAttention ? LONG_DURATION_MS : SHORT_DURATION_MS;
    Toast.show({ type: TOAST_TYPE, props: toast, visibilityTime });
    AccessibilityInfo.announceForAccessibility(toast.message);
  }, [toast]);

  return <ToastContext value={setToast}>{children}</ToastContext>;
}

export function useShowToast(): (toast: ToastContent) => void {
  return useRequiredContext(ToastContext, 'ToastProvider');
}
