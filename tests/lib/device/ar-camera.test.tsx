import { render, screen } from '@testing-library/react-native';
import { requireNativeView, requireOptionalNativeModule } from 'expo';
import { getCameraPermissionsAsync, requestCameraPermissionsAsync } from 'expo-image-picker';
import { createRef } from 'react';
import { Platform } from 'react-native';

import { createArCamera } from '@/lib/device/ar-camera';

jest.mock('expo', () => ({ requireNativeView: jest.fn(), requireOptionalNativeModule: jest.fn() }));
jest.mock('expo-image-picker', () => ({
  getCameraPermissionsAsync: jest.fn(),
  requestCameraPermissionsAsync: jest.fn(),
}));

const NativeView = () => null;

function createCamera(nativeModule = {}) {
  requireOptionalNativeModule.mockReturnValue(nativeModule);
  requireNativeView.mockReturnValue(NativeView);
  return createArCamera();
}

test('is unsupported without the native module', async () => {
  expect(await createCamera(null).getAvailability()).toBe('unsupported');
});

test('reports a failed availability check as unknown', async () => {
  const camera = createCamera({ getAvailability: () => Promise.reject(new Error('No context')) });

  expect(await camera.getAvailability()).toBe('unknown');
});

test('requires the notice on Android only', () => {
  expect(createCamera().isNoticeRequired()).toBe(Platform.OS === 'android');
});

test('reads the permission without prompting', async () => {
  getCameraPermissionsAsync.mockResolvedValue({ granted: false });

  expect(await createCamera().hasPermission()).toBe(false);
  expect(requestCameraPermissionsAsync).not.toHaveBeenCalled();
});

test('passes the ref to a native view that fills its parent', () => {
  const { View } = createCamera();
  const ref = createRef();

  render(<View ref={ref} />);

  expect(screen.UNSAFE_getByType(NativeView).props).toMatchObject({
    ref,
    style: { position: 'absolute', top: 0, right: 0, bottom: 0, left: 0 },
  });
});
