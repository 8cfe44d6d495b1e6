import { screen } from '@testing-library/react-native';

import { renderApp, restartApp } from '@/tests/support/render-app';
import { advanceTime } from '@/tests/support/simulate-phone';
import {
  fillFields,
  getField,
  pressButton,
  pressRadio,
  replaceText,
  setTarget,
} from '@/tests/support/user-actions';

async function renderTimeMode() {
  const app = await renderApp();
  await pressRadio(app.user, 'Length + time');
  return app;
}

/** Moves the clock without running timers, as in the background. */
function skipSeconds(seconds) {
  jest.setSystemTime(Date.now() + seconds * 1000);
}

/** Each simulated press takes a fraction of a second. */
function getWholeSeconds() {
  return Math.floor(Number(getField('Time').props.value));
}

test('starting clears the time', async () => {
  const { user } = await renderTimeMode();
  await replaceText(user, 'Time', '60');

  await pressButton(user, 'Start timer');
  await pressButton(user, 'Close');

  expect(getField('Time')).toHaveDisplayValue('');
});

test('the display follows the clock', async () => {
  const { user } = await renderTimeMode();
  await pressButton(user, 'Start timer');

  skipSeconds(67);
  await advanceTime(100);

  expect(screen.getByTestId('timer-value')).toHaveTextContent(/^1:07\.\d$/);
});

test('stopping fills the time, without the paused part', async () => {
  const { user } = await renderTimeMode();
  await pressButton(user, 'Start timer');
  skipSeconds(40);
  await pressButton(user, 'Pause');
  skipSeconds(300);
  await pressButton(user, 'Resume');
  skipSeconds(20);

  await pressButton(user, 'Stop');

  expect(getWholeSeconds()).toBe(60);
});

test('keeps running across a restart', async () => {
  const { user, services } = await renderTimeMode();
  await pressButton(user, 'Start timer');
  skipSeconds(90);

  await restartApp(services);
  await pressButton(user, 'Arc time');
  await pressButton(user, 'Stop');

  expect(getWholeSeconds()).toBe(90);
});

test('shows the on-target time window, rounded inward', async () => {
  const { user } = await renderTimeMode();
  await fillFields(user, { Current: '150', Voltage: '20', Length: '100' });
  await setTarget(user, { min: '0.5', max: '1.6' });

  await pressButton(user, 'Start timer');

  // 0.8 × 20 V × 150 A is 2.4 kW, so 50 kJ take 20.83 s and 160 kJ take 66.67 s.
  expect(screen.getByText('100 mm is on target from 0:20.9 to 1:06.6')).toBeOnTheScreen();
});
