import { screen } from '@testing-library/react-native';

import { renderFinder } from '@/tests/support/finder-actions';
import { renderApp } from '@/tests/support/render-app';
import { fillFields, openTab, pressRadio, setTarget } from '@/tests/support/user-actions';

async function renderSettingsWithTarget() {
  const { user } = await renderApp();
  await fillFields(user, { Current: '200', Voltage: '25', 'Travel speed': '300' });
  await setTarget(user, { max: '0.9' });
  await openTab(user, 'Settings');
  return user;
}

test('a change of basis applies to the Calculator and clears its target', async () => {
  const user = await renderSettingsWithTarget();

  await pressRadio(user, 'No k · ASME, AWS');
  await openTab(user, 'Calculator');

  expect(screen.getByTestId('heat-input-value')).toHaveTextContent('1.00');
  expect(screen.queryByTestId('target-band')).toBeNull();
});

test('a change of basis applies to the Finder and clears its target', async () => {
  const { user } = await renderFinder({ draft: { target: { min: 1, max: 1.4 } } });
  await openTab(user, 'Settings');

  await pressRadio(user, 'No k · ASME, AWS');
  await openTab(user, 'Finder');

  expect(screen.getByText('Set current to · no k')).toBeOnTheScreen();
  expect(screen.getByText('Enter a target')).toBeOnTheScreen();
});

test('a toast says that targets were cleared', async () => {
  const user = await renderSettingsWithTarget();

  await pressRadio(user, 'No k · ASME, AWS');

  expect(screen.getByText(/without k\. Your targets were cleared\./)).toBeOnTheScreen();
});

test('the toast mentions no targets on a fresh install', async () => {
  const { user } = await renderApp({ route: '/settings' });

  await pressRadio(user, 'No k · ASME, AWS');

  expect(screen.getByText('Heat input is now counted without k.')).toBeOnTheScreen();
});

test('pressing the basis in use keeps the target', async () => {
  const user = await renderSettingsWithTarget();

  await pressRadio(user, 'With k · ISO');
  await openTab(user, 'Calculator');

  expect(screen.getByTestId('target-band')).toHaveTextContent('Within target');
});
