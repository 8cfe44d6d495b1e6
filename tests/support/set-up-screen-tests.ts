import 'react-native-gesture-handler/jestSetup';
import { AppState, Dimensions } from 'react-native';

// The library's own mock has a keyboard that never opens. `setKeyboardVisible` opens this one.
jest.mock('react-native-keyboard-controller', () => {
  const { createStore, useStore } = require('zustand');
  const keyboardStore = createStore(() => ({ isVisible: false }));
  return {
    ...require('react-native-keyboard-controller/jest'),
    keyboardStore,
    useKeyboardState: (selector) => useStore(keyboardStore, selector),
  };
});

// React Native's own mock never calls `onDismiss`. A real Modal calls it on iOS only.
jest.mock('react-native/Libraries/Modal/Modal', () => {
  const { createElement, useEffect, useRef } = require('react');
  const { Platform } = require('react-native');

  function Modal(props) {
    const wasVisible = useRef(false);
    useEffect(() => {
      const isDismissed = wasVisible.current && !props.visible;
      wasVisible.current = props.visible;
      if (isDismissed && Platform.OS === 'ios') props.onDismiss?.();
    });
    return props.visible ? createElement('Modal', props) : null;
  }
  return { __esModule: true, default: Modal };
});

jest.mock('expo-crypto', () => ({ randomUUID: require('node:crypto').randomUUID }));

beforeEach(() => {
  Dimensions.set({ window: { width: 390, height: 844, scale: 3, fontScale: 1 } });
  require('react-native-keyboard-controller').keyboardStore.setState({ isVisible: false });
  AppState.addEventListener.mockClear();
});
