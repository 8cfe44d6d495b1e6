import 'react-native-gesture-handler/jestSetup';

jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);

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
