import { screen } from '@testing-library/react-native';

import { renderApp } from '@/tests/support/render-app';

function getEquations() {
  return screen.getAllByRole('img').map((line) => line.props['aria-label'].replace(/\s/g, ' '));
}

test('shows each formula in words and in metric units, whatever the speed unit', async () => {
  await renderApp({ route: '/settings/formulas', preferences: { speedUnit: 'mm/s' } });

  expect(getEquations()).toEqual([
    '(Voltage × Current × 60) ÷ (1000 × Travel speed) = Arc energy',
    '(25.0 V × 200 A × 60) ÷ (1000 × 300 mm/min) = 1.00 kJ/mm',
    'Factor k × Arc energy = Heat input',
    '0.80 × 1.00 kJ/mm = 0.80 kJ/mm',
    '(Energy) ÷ (Length) = Arc energy',
    '(150 kJ) ÷ (150 mm) = 1.00 kJ/mm',
    '(Length × 60) ÷ (Time) = Travel speed',
    '(150 mm × 60) ÷ (30.0 s) = 300 mm/min',
  ]);
});

test('gives the examples in inches if the length unit is the inch', async () => {
  await renderApp({ route: '/settings/formulas', preferences: { lengthUnit: 'in' } });

  expect(getEquations()).toEqual(
    expect.arrayContaining([
      '(25.0 V × 200 A × 60) ÷ (1000 × 12.0 in/min) = 25.00 kJ/in',
      '(150 kJ) ÷ (6 in) = 25.00 kJ/in',
    ]),
  );
});
