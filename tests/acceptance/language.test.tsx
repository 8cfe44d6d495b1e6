import { screen } from '@testing-library/react-native';

import { getHeatInput } from '@/tests/support/calculator-queries';
import { renderApp, restartApp } from '@/tests/support/render-app';
import { getField, getTab, openTab, replaceText, selectOption } from '@/tests/support/user-actions';

async function switchToGerman(user) {
  await openTab(user, 'Settings');
  await selectOption(user, 'Language', 'de');
}

test('check 11: choosing German relabels every tab at once', async () => {
  const { user } = await renderApp();

  await switchToGerman(user);

  expect(getTab('Rechner')).toBeOnTheScreen();
  expect(getTab('Einstellungen')).toBeSelected();
});

test('check 11: results and values already in fields get the decimal comma', async () => {
  const { user } = await renderApp();
  await replaceText(user, 'Voltage', '24.55');

  await switchToGerman(user);
  await openTab(user, 'Rechner');

  expect(getField('Spannung')).toHaveDisplayValue('24,55');
  expect(getHeatInput()).toHaveTextContent('0,49');
});

test('the language survives a restart', async () => {
  const { user, services } = await renderApp();
  await switchToGerman(user);

  await restartApp(services);

  expect(screen.getByRole('heading', { name: 'Rechner' })).toBeOnTheScreen();
});

test('in German, a point before three digits is the ambiguous spelling', async () => {
  const { user } = await renderApp({ preferences: { language: 'de' } });

  await replaceText(user, 'Spannung', '1.200');

  expect(screen.getByRole('alert')).toHaveTextContent(/1200.*1,2/);
});
