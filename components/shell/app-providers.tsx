import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';

import { AppStoresProvider } from '@/hooks/use-app-stores';
import { ColorSchemeContext } from '@/hooks/use-colors';
import { EditorSessionsProvider } from '@/hooks/use-editor-sessions';
import { LocalizationProvider } from '@/hooks/use-formatter';
import { KeypadKeysProvider } from '@/hooks/use-keypad-keys';
import { ToastProvider } from '@/hooks/use-toast';

export function AppProviders({ children }: { children: ReactNode }): ReactElement {
  const colorScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  return (
    <GestureHandlerRootView style={styles.root}>
      <KeyboardProvider>
        <ColorSchemeContext value={colorScheme}>
          <AppStoresProvider>
            <LocalizationProvider>
              <KeypadKeysProvider>
                <ToastProvider>
                  <EditorSessionsProvider>{children}</EditorSessionsProvider>
                </ToastProvider>
              </KeypadKeysProvider>
            </LocalizationProvider>
          </AppStoresProvider>
        </ColorSchemeContext>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });
