import { screen } from '@testing-library/react-native';

import { UNIT_SETS } from '@/lib/units/units';
import { renderFinder } from '@/tests/support/finder-actions';
import { renderApp } from '@/tests/support/render-app';
import {
  fillFields,
  getField,
  openTab,
  pressButton,
  pressRadio,
  selectOption,
} from '@/tests/support/user-actions';

test('check 4: TIG at 1.2 kJ/mm, 12 V and 100 mm/min sends 277.8 A to the Calculator', async () => {
  const { user } = await renderApp();
  await openTab(user, 'Finder');
  await selectOption(user, 'Process', 'TIG');
  await pressRadio(user, 'Current');
  await fillFields(user, {
    'Target heat input': '1.2',
    Voltage: '12',
    'Travel speed': '100',
  });
  expect(screen.getByTestId('solved-value')).toHaveTextContent('277.8');

  await pressButton(user, 'Send to Calculator');

  expect(getField('Current')).toHaveDisplayValue('277.8');
  expect(getField('Voltage')).toHaveDisplayValue('12.0');
  expect(getField('Travel speed')).toHaveDisplayValue('100');
  expect(screen.getByTestId('heat-input-value')).toHaveTextContent('1.20');
});

test('no k, 280 A, 28 V and a maximum of 50 kJ/in give at least 9.41 in/min', async () => {
  const { user } = await renderApp({
    route: '/finder',
    preferences: { ...UNIT_SETS.in, heatInputBasis: 'withoutK' },
  });

  await pressRadio(user, 'Range');
  await fillFields(user, { Max: '50', Current: '280', Voltage: '28' });

  expect(screen.getByText('At least')).toBeOnTheScreen();
  expect(screen.getByTestId('span-value')).toHaveTextContent('9.41');
});

test('TIG at 12 V and 100 mm/min is on 1.00-1.40 kJ/mm from 231.5 to 324.0 A', async () => {
  await renderFinder({ draft: { target: { min: 1, max: 1.4 } } });

  expect(screen.getByTestId('span-value')).toHaveTextContent('231.5–324.0');
});

test('277.8 A is flagged as too much for a 2.4 mm tungsten', async () => {
  const { user } = await renderFinder();

  await selectOption(user, 'Tungsten size (DC)', '2.4');

  expect(
    screen.getByText('277.8 A is too much for this size. The usual current is 90–175 A.'),
  ).toBeOnTheScreen();
});
