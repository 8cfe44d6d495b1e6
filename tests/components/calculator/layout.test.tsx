import { screen } from '@testing-library/react-native';

import { getBand, getButton } from '@/tests/support/calculator-queries';
import { renderApp } from '@/tests/support/render-app';
import { setKeyboardVisible, setWindow } from '@/tests/support/simulate-phone';
import { setTarget } from '@/tests/support/user-actions';

test('with the keyboard open, the card keeps the verdict and drops its details', async () => {
  const { user } = await renderApp();
  await setTarget(user, { max: '1' });

  setKeyboardVisible(true);

  expect(getBand()).toHaveTextContent('Within target');
  expect(screen.queryByTestId('arc-energy-value')).toBeNull();
});

test.each([
  ['a short screen', { width: 320, height: 568 }],
  ['200 % text size', { fontScale: 2 }],
])('the target stays reachable with %s', async (_name, window) => {
  await renderApp();

  setWindow(window);

  expect(getButton('Target')).toBeOnTheScreen();
});
