import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import type { ReactElement } from 'react';

function App(): ReactElement {
  return <ExpoRoot context={require.context('./app')} />;
}

registerRootComponent(App);
