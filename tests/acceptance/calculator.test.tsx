import { screen } from '@testing-library/react-native';

import { dragSlider } from '@/tests/support/drag-slider';
import { renderApp } from '@/tests/support/render-app';
import { fillFields, pressRadio, replaceText } from '@/tests/support/user-actions';

async function renderBasicCalculation() {
  const { user } = await renderApp();
  await fillFields(user, { Current: '200', Voltage: '25', 'Travel speed': '300' });
  return user;
}

test('check 1: MAG at 200 A, 25 V and 300 mm/min gives 1.00 and 0.80 kJ/mm', async () => {
  await renderBasicCalculation();

  expect(screen.getByTestId('arc-energy-value')).toHaveTextContent('1.00');
  expect(screen.getByTestId('heat-input-value')).toHaveTextContent('0.80');
});

test('check 2: 300 mm in 60 s gives 300 mm/min and the same result', async () => {
  const user = await renderBasicCalculation();

  await pressRadio(user, 'Length + time');
  await fillFields(user, { Length: '300', Time: '60' });

  expect(screen.getByTestId('derived-speed-value')).toHaveTextContent('Speed 300 mm/min');
  expect(screen.getByTestId('heat-input-value')).toHaveTextContent('0.80');
});

test('check 3: dragging the current slider to 250 A gives 1.00 kJ/mm', async () => {
  await renderBasicCalculation();

  await dragSlider('Current slider', (250 - 40) / (500 - 40));

  expect(screen.getByTestId('heat-input-value')).toHaveTextContent('1.00');
});

test('check 5: a speed of 0 shows an inline error and no result', async () => {
  const { user } = await renderApp();

  await replaceText(user, 'Travel speed', '0');

  expect(screen.getByRole('alert')).toHaveTextContent('Enter a speed from 1 to 5000 mm/min.');
  expect(screen.getByTestId('heat-input-value')).toHaveTextContent('–');
});
