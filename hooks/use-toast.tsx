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

/** Replaces the current toast. `undefined` dismisses it. */
type ShowToast = (toast: ToastContent | undefined) => void;

const ToastContext = createContext<ShowToast | undefined>(undefined);

const ToastStateContext = createContext<ToastState>({ toastCount: 0 });

interface ToastState {
  /** `undefined` after a dismissal. */
  toast?: ToastContent;
  toastCount: number;
}

function replaceToast(state: ToastState, toast: ToastContent | undefined): ToastState {
  if (toast) return { toast, toastCount: state.toastCount + 1 };
  return state.toast ? { toastCount: state.toastCount } : state;
}

/**
 * Shows each toast from an effect, after the commit. A toast that is requested while a sheet
 * closes would otherwise go to the sheet's host and be unmounted with it.
 */
export function ToastProvider({ children }: { children: ReactNode }): ReactElement {
  const [state, showToast] = useReducer(replaceToast, { toastCount: 0 });
  const { toast } = state;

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
      <ToastStateContext value={state}>{children}</ToastStateContext>
    </ToastContext>
  );
}

export function useShowToast(): ShowToast {
  return useRequiredContext(ToastContext, 'ToastProvider');
}

export function useToastState(): ToastState {
  return use(ToastStateContext);
}
