import { screen } from '@testing-library/react-native';

import { renderApp, restartApp } from '@/tests/support/render-app';
import { fillFields, getField, pressButton, replaceText } from '@/tests/support/user-actions';

const ROUTE = '/settings/default-factors';
const FIELD_LABEL = 'Factor k for MAG';

test('a default k applies to the Calculator after a restart', async () => {
  const { user, services } = await renderApp({ route: ROUTE });

  await replaceText(user, FIELD_LABEL, '0,7');
  const restarted = await restartApp(services);
  await fillFields(restarted.user, { Current: '200', Voltage: '25', 'Travel speed': '300' });

  expect(screen.getByTestId('heat-input-value')).toHaveTextContent('0.70');
});

test('a valid k is stored before the field loses the focus', async () => {
  const { user, services } = await renderApp({ route: ROUTE });

  await user.clear(getField(FIELD_LABEL));
  await user.type(getField(FIELD_LABEL), '{Backspace}5', { skipBlur: true });
  await restartApp(services, { route: ROUTE });

  expect(getField(FIELD_LABEL)).toHaveDisplayValue('0.85');
});

test.each(['0.05', '1.01'])('a k of %s shows the range and the k in use', async (text) => {
  const { user } = await renderApp({ route: ROUTE });

  await replaceText(user, FIELD_LABEL, text);

  expect(screen.getByRole('alert')).toHaveTextContent(/Enter a factor from 0\.10? to 1/);
  expect(screen.getByText('0.80 stays in use.')).toBeOnTheScreen();
});

test('typing 1.5 does not store its valid prefix', async () => {
  const { user, services } = await renderApp({ route: ROUTE });

  await user.type(getField(FIELD_LABEL), `${'{Backspace}'.repeat(4)}1.5`);
  await restartApp(services, { route: ROUTE });

  expect(getField(FIELD_LABEL)).toHaveDisplayValue('0.80');
});

test('a field that is left empty shows its k again', async () => {
  const { user } = await renderApp({ route: ROUTE });

  await user.clear(getField(FIELD_LABEL));

  expect(getField(FIELD_LABEL)).toHaveDisplayValue('0.80');
});

describe('with a custom k', () => {
  let user;

  beforeEach(async () => {
    ({ user } = await renderApp({ route: '/settings' }));
    await pressButton(user, 'Efficiency factors k');
    await replaceText(user, FIELD_LABEL, '0.7');
  });

  test('Settings labels the factors as custom', async () => {
    await pressButton(user, 'Back');

    expect(screen.getByRole('button', { name: 'Efficiency factors k' })).toHaveAccessibilityValue({
      text: 'Custom',
    });
  });

  test('reset restores the standard k', async () => {
    await pressButton(user, 'Reset all to standard');

    expect(getField(FIELD_LABEL)).toHaveDisplayValue('0.80');
  });

  test('a reset can be undone', async () => {
    await pressButton(user, 'Reset all to standard');
    await pressButton(user, 'Undo');

    expect(getField(FIELD_LABEL)).toHaveDisplayValue('0.70');
  });
});
