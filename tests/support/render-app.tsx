import { act, screen, userEvent } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';

import { createFakeServices } from '@/dev/fakes/create-fake-services';
import { ServicesProvider } from '@/hooks/use-services';
import { INITIAL_PREFERENCES } from '@/lib/preferences/schemas';
import { encodeVersionedJson } from '@/lib/storage/versioned-json';

/** Lets pending storage operations and the renders that follow them finish. */
export async function flushPendingWork() {
  await act(() => jest.advanceTimersByTimeAsync(0));
}

/** Starts the whole app on fake services. `preferences` are stored before the start. */
export async function renderApp({
  services = createFakeServices(),
  route = '/',
  preferences,
  wrapper: Wrapper,
  routeOverrides = {},
} = {}) {
  if (preferences) {
    services.values.set('prefs', encodeVersionedJson({ ...INITIAL_PREFERENCES, ...preferences }));
  }
  renderRouter(
    { appDir: './app', overrides: routeOverrides },
    {
      initialUrl: route,
      wrapper: ({ children }) => (
        <ServicesProvider services={services}>
          {Wrapper ? <Wrapper>{children}</Wrapper> : children}
        </ServicesProvider>
      ),
    },
  );
  await flushPendingWork();
  return { services, user: userEvent.setup() };
}

/** Kills the app and starts a new instance on the same stored data. */
export async function restartApp(services, options = {}) {
  await flushPendingWork();
  screen.unmount();
  return renderApp({ ...options, services: createFakeServices(services) });
}
