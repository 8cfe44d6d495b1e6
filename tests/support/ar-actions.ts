import { fireEvent, screen } from '@testing-library/react-native';

import { WELD_END, WELD_START } from '@/dev/fakes/ar/scene';
import { createFakeServices } from '@/dev/fakes/create-fake-services';

import { renderApp } from './render-app';
import { advanceTime } from './simulate-phone';
import { fillFields, pressButton, pressRadio } from './user-actions';

export const getArLength = () => screen.getByTestId('ar-length-value');

/** Lets the simulated camera deliver enough frames for a new anchor to appear. */
export const waitForFrames = () => advanceTime(200);

/** Starts the app in length + time mode with 200 A, 25 V, 100 mm and 60 s. */
export async function renderLengthMode({
  scenario = {},
  services = createFakeServices({ scenario }),
  preferences,
} = {}) {
  const app = await renderApp({ services, preferences });
  await pressRadio(app.user, 'Length + time');
  await fillFields(app.user, { Current: '200', Voltage: '25', Length: '100', Time: '60' });
  return app;
}

export async function openArScreen(user) {
  await pressButton(user, 'Measure with AR');
  await waitForFrames();
}

export async function renderArScreen(options) {
  const app = await renderLengthMode(options);
  await openArScreen(app.user);
  return app;
}

export async function changeScenario({ services }, flags) {
  Object.assign(services.scenario, flags);
  await waitForFrames();
}

/** Taps the camera image of a 390 × 844 screen. */
export async function tapCamera(locationX, locationY) {
  const tapArea = screen.getByTestId('ar-tap-area');
  fireEvent(tapArea, 'layout', { nativeEvent: { layout: { width: 390, height: 844 } } });
  fireEvent(tapArea, 'responderRelease', { nativeEvent: { locationX, locationY } });
  await waitForFrames();
}

/** Aims at each plate point in turn and presses "Add point". The default is the 300 mm weld. */
export async function addPoints({ services, user }, points = [WELD_START, WELD_END]) {
  for (const point of points) {
    services.arCamera.aimAt(point);
    await pressButton(user, 'Add point');
    await waitForFrames();
  }
}
