import { requireNativeView, requireOptionalNativeModule } from 'expo';
import { getCameraPermissionsAsync, requestCameraPermissionsAsync } from 'expo-image-picker';
import type { ComponentProps } from 'react';
import { Platform, StyleSheet, type ViewProps } from 'react-native';

import { resolveAvailability } from '@/lib/ar/availability';
import { AR_MODULE_NAME, type ArNativeModule } from '@/lib/ar/contract';
import type { ArCamera } from '@/lib/services';

type NativeViewProps = ComponentProps<ArCamera['View']> & Pick<ViewProps, 'style'>;

/** A build without the native module reports AR as unsupported. */
export function createArCamera(): ArCamera {
  const nativeModule = requireOptionalNativeModule<ArNativeModule>(AR_MODULE_NAME);
  const NativeView = nativeModule && requireNativeView<NativeViewProps>(AR_MODULE_NAME);

  return {
    View: (props) => NativeView && <NativeView {...props} style={StyleSheet.absoluteFill} />,
    isNoticeRequired: () => Platform.OS === 'android',
    getAvailability: () =>
      resolveAvailability(nativeModule ? () => nativeModule.getAvailability() : undefined).catch(
        () => 'unknown',
      ),
    requestInstall: async (userRequested) =>
      nativeModule ? nativeModule.requestInstall(userRequested) : 'FAILED',
    hasPermission: async () => (await getCameraPermissionsAsync()).granted,
    requestPermission: async () => (await requestCameraPermissionsAsync()).granted,
  };
}
