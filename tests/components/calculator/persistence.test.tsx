import { act, screen } from '@testing-library/react-native';
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { createFakeServices } from '@/dev/fakes/create-fake-services';
import { dragSlider, getSliderX, layOutSlider } from '@/tests/support/drag-slider';
import { flushPendingWork, renderApp, restartApp } from '@/tests/support/render-app';
import { setAppState } from '@/tests/support/simulate-phone';
import { getField, replaceText } from '@/tests/support/user-actions';

test('a typed value survives a restart', async () => {
  const { user, services } = await renderApp();
  await replaceText(user, 'Current', '187');

  await restartApp(services);

  expect(getField('Current')).toHaveDisplayValue('187');
});

test('a dragged value survives a restart', async () => {
  const { services } = await renderApp();
  await dragSlider('Current slider', 1);

  await restartApp(services);

  expect(getField('Current')).toHaveDisplayValue('500');
});

test('a value that is still being typed is stored when the app goes to the background', async () => {
  const { user, services } = await renderApp();
  await user.type(getField('Voltage'), '5', { skipBlur: true });

  await setAppState('background');
  await restartApp(services);

  expect(getField('Voltage')).toHaveDisplayValue('23.05');
});

test('a slider step writes nothing', async () => {
  const { services } = await renderApp();
  await layOutSlider('Current slider');

  act(() => getByGestureTestId('Current slider').handlers.onUpdate({ x: getSliderX(1) }));
  await flushPendingWork();

  expect(getField('Current')).toHaveDisplayValue('500');
  expect(services.values.size).toBe(0);
});

test('a failed write is reported', async () => {
  const { user } = await renderApp({
    services: createFakeServices({ scenario: { diskFull: true } }),
  });

  await replaceText(user, 'Current', '187');
  await flushPendingWork();

  expect(screen.getByText(/could not be stored/)).toBeOnTheScreen();
});

test('unreadable settings are reported', async () => {
  await renderApp({
    services: createFakeServices({ values: new Map([['prefs', '{"version":1']]) }),
  });

  expect(screen.getByText(/could not be read/)).toBeOnTheScreen();
});
