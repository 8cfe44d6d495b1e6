import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import type { ReactElement } from 'react';

import { ServicesProvider } from '@/hooks/use-services';
import { createDeviceServices } from '@/lib/device/create-device-services';

const services = createDeviceServices();

function App(): ReactElement {
  return (
    <ServicesProvider services={services}>
      <ExpoRoot context={require.context('./app')} />
    </ServicesProvider>
  );
}

registerRootComponent(App);
