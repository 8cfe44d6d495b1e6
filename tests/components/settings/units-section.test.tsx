import { fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { createFakeServices } from '@/dev/fakes/create-fake-services';
import { renderApp, restartApp } from '@/tests/support/render-app';
import {
  fillFields,
  getField,
  openTab,
  pressButton,
  pressRadio,
  selectOption,
} from '@/tests/support/user-actions';

/** Enters a pass of 0.80 kJ/mm with k, and opens Settings. */
async function renderSettingsAfterCalculation() {
  const app = await renderApp();
  await fillFields(app.user, { Current: '200', Voltage: '25', 'Travel speed': '300' });
  await openTab(app.user, 'Settings');
  return app;
}

function getHiddenText(text) {
  return screen.getAllByText(text, { includeHiddenElements: true })[0];
}

test('opening Settings reads no report data', async () => {
  const services = createFakeServices();
  const getItem = jest.spyOn(services.keyValueStore, 'getItem');
  const listDirectory = jest.spyOn(services.fileStore, 'list');

  await renderApp({ services, route: '/settings' });

  expect(screen.getByRole('button', { name: 'Back up reports' })).toBeOnTheScreen();
  expect(getItem).not.toHaveBeenCalledWith(expect.stringMatching(/^(reports|passes|photos)/));
  expect(listDirectory).not.toHaveBeenCalled();
});

test('the language picker offers the device language and 14 native names', async () => {
  const { user } = await renderApp({ route: '/settings' });
  if (Platform.OS === 'ios') await pressButton(user, 'Language');

  const picker = Platform.OS === 'ios' ? screen.getByTestId('select-wheel') : getField('Language');

  expect(picker.props.items.map(({ label }) => label).join(', ')).toBe(
    'Device (English), English, Deutsch, Français, Español, Português (Brasil), Italiano, ' +
      'Nederlands, Polski, Svenska, Türkçe, Русский, 日本語, 한국어, 简体中文',
  );
});

test('choosing German switches to the decimal comma at once', async () => {
  const { user } = await renderApp({ route: '/settings' });

  await selectOption(user, 'Language', 'de');

  expect(screen.getByRole('radio', { name: '0,80' })).toBeChecked();
});

test('a heat input unit applies to the Calculator and survives a restart', async () => {
  const { user, services } = await renderSettingsAfterCalculation();

  await selectOption(user, 'Heat input', 'kJ/cm');
  await restartApp(services);

  expect(screen.getByTestId('heat-input-value')).toHaveTextContent('8.00');
});

test('a speed unit converts the speed that was entered', async () => {
  const { user } = await renderSettingsAfterCalculation();

  await selectOption(user, 'Travel speed', 'mm/s');
  await openTab(user, 'Calculator');

  expect(getField('Travel speed')).toHaveDisplayValue('5.0');
});

test('three decimals apply to the result', async () => {
  const { user } = await renderSettingsAfterCalculation();

  await pressRadio(user, '0.800');
  await openTab(user, 'Calculator');

  expect(screen.getByTestId('heat-input-value')).toHaveTextContent('0.800');
});

test.each([
  ['Yes, count without k', '25.40'],
  ['No, count with k', '20.32'],
])('choosing inches and answering "%s" gives %s kJ/in', async (answer, expectedValue) => {
  const { user } = await renderSettingsAfterCalculation();

  await selectOption(user, 'Length', 'in');
  await pressButton(user, answer);
  await openTab(user, 'Calculator');

  expect(screen.getByTestId('heat-input-value')).toHaveTextContent(expectedValue);
});

test('dismissing the inch question keeps the basis', async () => {
  const { user } = await renderApp({ route: '/settings' });
  await selectOption(user, 'Length', 'in');

  fireEvent(screen.getByText('Does your WPS follow ASME or AWS?'), 'requestClose');

  expect(screen.getByRole('radio', { name: 'With k · ISO' })).toBeChecked();
});

test('choosing millimetres selects the metric units without a question', async () => {
  const preferences = { lengthUnit: 'in', speedUnit: 'in/min', heatInputUnit: 'kJ/in' };
  const { user } = await renderApp({ route: '/settings', preferences });

  await selectOption(user, 'Length', 'mm');

  expect(getHiddenText('mm/min')).toBeOnTheScreen();
  expect(getHiddenText('kJ/mm')).toBeOnTheScreen();
  expect(screen.queryByText('Does your WPS follow ASME or AWS?')).toBeNull();
});
