import { screen } from '@testing-library/react-native';

import { renderApp, restartApp } from '@/tests/support/render-app';
import { renderWithReports } from '@/tests/support/render-with-reports';
import { buildPass } from '@/tests/support/report-builders';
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

describe('with a pass of 0.80 kJ/mm that was saved before the default k changed', () => {
  async function openReportAfterChange() {
    const { user, services, reports } = await renderWithReports([{ passes: [buildPass()] }], {
      route: ROUTE,
    });
    await replaceText(user, FIELD_LABEL, '0.5');
    return (await restartApp(services, { route: `/report/${reports[0].id}` })).user;
  }

  test('the report shows its result unchanged', async () => {
    await openReportAfterChange();

    expect(screen.getByTestId('pass-row')).toHaveTextContent(/0\.80kJ\/mm/);
  });

  test('the pass editor calculates with its own k', async () => {
    const user = await openReportAfterChange();

    await pressButton(user, 'Edit');
    await pressButton(user, 'Pass 1');

    expect(screen.getByTestId('heat-input-value')).toHaveTextContent('0.80');
  });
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
