import { preventAutoHideAsync } from 'expo-splash-screen';
import type { ReactElement } from 'react';

import { AppProviders } from '@/components/shell/app-providers';
import { RootStack } from '@/components/shell/root-stack';
import { useAppFonts } from '@/hooks/use-app-fonts';

void preventAutoHideAsync();

export default function RootLayout(): ReactElement {
  const areFontsReady = useAppFonts();
  return <AppProviders>{areFontsReady && <RootStack />}</AppProviders>;
}
