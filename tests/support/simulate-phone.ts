import { act } from '@testing-library/react-native';
import { AppState, Dimensions } from 'react-native';

import { flushPendingWork } from './render-app';

export function setWindow(overrides) {
  act(() => Dimensions.set({ window: { ...Dimensions.get('window'), ...overrides } }));
}

export async function setAppState(state) {
  const listeners = AppState.addEventListener.mock.calls.filter(([type]) => type === 'change');
  act(() => listeners.forEach(([, listener]) => listener(state)));
  await flushPendingWork();
}

export function setKeyboardVisible(isVisible) {
  act(() => require('react-native-keyboard-controller').keyboardStore.setState({ isVisible }));
}

export async function advanceTime(durationMs) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}
