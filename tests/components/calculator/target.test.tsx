import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { UNIT_SETS } from '@/lib/units/units';
import { getBand, getButton, getHeatInput } from '@/tests/support/calculator-queries';
import { renderApp, restartApp } from '@/tests/support/render-app';
import { setKeyboardVisible } from '@/tests/support/simulate-phone';
import {
  fillFields,
  getField,
  pressButton,
  pressRadio,
  replaceText,
  selectOption,
  setTarget,
} from '@/tests/support/user-actions';

const NO_K = 'No k · ASME, AWS';

describe('verdict', () => {
  test('there is no chip without a target', async () => {
    await renderApp();

    expect(screen.queryByTestId('target-band')).toBeNull();
  });

  test.each([
    ['500', 'Below target'],
    ['300', 'Within target'],
    ['200', 'Within target'],
    ['150', 'Above target'],
  ])('200 A and 25 V at %s mm/min against 0.6-1.2 is "%s"', async (speed, expectedBand) => {
    const { user } = await renderApp();
    await setTarget(user, { min: '0.6', max: '1.2' });

    await fillFields(user, { Current: '200', Voltage: '25', 'Travel speed': speed });

    expect(getBand()).toHaveTextContent(expectedBand);
  });

  test('shows more digits when a failing value would look equal to the limit', async () => {
    const { user } = await renderApp();
    await setTarget(user, { max: '1.2' });

    await fillFields(user, { Current: '301', Voltage: '25', 'Travel speed': '300' });

    expect(getHeatInput()).toHaveTextContent('1.204');
  });

  test('FCAW at 280 A and 28 V, 12 in in 80 s, fails a 50 kJ/in limit without k', async () => {
    const { user } = await renderApp({ preferences: UNIT_SETS.in });
    await selectOption(user, 'Process', 'FCAW');
    await pressRadio(user, 'Length + time');
    await fillFields(user, { Current: '280', Voltage: '28', Length: '12', Time: '80' });

    await setTarget(user, { max: '50', basis: NO_K });

    expect(getHeatInput()).toHaveTextContent('52.27');
    expect(getBand()).toHaveTextContent('Above target');
  });

  test('announces a change of the verdict', async () => {
    const { user } = await renderApp();
    await setTarget(user, { max: '1' });

    await replaceText(user, 'Travel speed', '100');

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith('Above target');
  });
});

describe('target sheet', () => {
  test('preselects no basis the first time', async () => {
    const { user } = await renderApp();

    await pressButton(user, 'Target');

    expect(screen.getByRole('radio', { name: 'With k · ISO' })).not.toBeChecked();
    expect(screen.getByRole('radio', { name: NO_K })).not.toBeChecked();
  });

  test('sets no target until a basis is chosen', async () => {
    const { user } = await renderApp();
    await pressButton(user, 'Target');
    await replaceText(user, 'Max', '1.2');

    await pressButton(user, 'Set target');

    expect(screen.getByRole('alert')).toHaveTextContent(/Choose one/);
    expect(screen.queryByTestId('target-band', { includeHiddenElements: true })).toBeNull();
  });

  test('keeps the first basis as the preference', async () => {
    const { user, services } = await renderApp();
    await setTarget(user, { max: '2', basis: NO_K });
    services.values.delete('calculatorDraft');

    await restartApp(services);

    expect(screen.getByText('Heat input · no k')).toBeOnTheScreen();
  });

  test('rejects a minimum above the maximum', async () => {
    const { user } = await renderApp();

    await setTarget(user, { min: '2', max: '1' });

    expect(screen.getByRole('alert')).toHaveTextContent(
      'The minimum must not be above the maximum.',
    );
  });

  test('asks to check the unit of a limit above 10 kJ/mm', async () => {
    const { user } = await renderApp();
    await pressButton(user, 'Target');

    await replaceText(user, 'Max', '50');

    expect(screen.getByText(/Check the unit/)).toBeOnTheScreen();
  });

  test('removes the target', async () => {
    const { user } = await renderApp();
    await setTarget(user, { max: '1' });

    await pressButton(user, 'Target');
    await pressButton(user, 'Remove');

    expect(screen.queryByTestId('target-band')).toBeNull();
  });

  test('stays open when its field opens the keyboard', async () => {
    const { user } = await renderApp();
    await pressButton(user, 'Target');
    await replaceText(user, 'Min', '0.6');

    setKeyboardVisible(true);

    expect(getField('Min')).toHaveDisplayValue('0.60');
  });

  test('the decimals setting does not round a limit', async () => {
    const { user } = await renderApp({ preferences: { decimals: 1 } });

    await setTarget(user, { min: '0.65', max: '1.125' });

    expect(getButton('Target')).toHaveAccessibilityValue({ text: '0.65–1.125' });
  });
});

describe('k sheet', () => {
  async function applyK(user, k) {
    await pressButton(user, 'Factor k');
    await replaceText(user, 'Factor k', k);
    await pressButton(user, 'Apply');
  }

  test('an edited k changes the result', async () => {
    const { user } = await renderApp();
    await fillFields(user, { Current: '200', Voltage: '25', 'Travel speed': '300' });

    await applyK(user, '0,7');

    expect(getHeatInput()).toHaveTextContent('0.70');
  });

  test('an edited k is marked until it is reset', async () => {
    const { user } = await renderApp();
    await applyK(user, '0.7');

    await pressButton(user, 'Custom k');
    await pressButton(user, 'Reset to 0.80');
    await pressButton(user, 'Apply');

    expect(getButton('Factor k')).toHaveAccessibilityValue({ text: '0.80' });
  });

  test('a k above 1 cannot be applied', async () => {
    const { user } = await renderApp();
    await pressButton(user, 'Factor k');

    await replaceText(user, 'Factor k', '80');

    expect(getButton('Apply')).toBeDisabled();
  });
});
