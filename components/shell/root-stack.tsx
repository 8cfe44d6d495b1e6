import { Stack } from 'expo-router';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactElement } from 'react';

import { KeyboardBar } from '@/components/ui/keyboard-bar';
import { ToastHost } from '@/components/ui/toast-host';
import { useColors } from '@/hooks/use-colors';
import { useOpenArRoute } from '@/hooks/use-open-ar-route';
import { useStorageFailureToast } from '@/hooks/use-storage-failure-toast';

import { ErrorBoundary } from './error-boundary';

export function RootStack(): ReactElement {
  const colors = useColors();
  useStorageFailureToast();
  useOpenArRoute();
  useEffect(() => hideSplashScreen(), []);

  return (
    <>
      <StatusBar style="auto" />
      <ErrorBoundary>
        <Stack
          screenOptions={{
            headerShown: false,
            // From iOS 26 a swipe anywhere goes back, which competes with sliders.
            fullScreenGestureEnabled: false,
            contentStyle: { backgroundColor: colors.background },
          }}
        >
          {/* The first declared screen is the stack's default. */}
          <Stack.Screen name="(tabs)" />
          {/* A swipe from the edge would discard the points, and the camera view does not animate. */}
          <Stack.Screen name="measure" options={{ animation: 'none', gestureEnabled: false }} />
        </Stack>
      </ErrorBoundary>
      <KeyboardBar />
      <ToastHost position="bottom" />
    </>
  );
}
