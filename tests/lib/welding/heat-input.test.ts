import { convertFromSi, convertToSi } from '@/lib/units/units';
import {
  calculateArcEnergyKjMm,
  calculateHeatInputKjMm,
  getSpeedMmMin,
} from '@/lib/welding/heat-input';
import referenceCases from '@/tests/fixtures/heat-input-reference-cases.json';

const CALCULATORS_BY_KIND = {
  arc_energy: calculateArcEnergyKjMm,
  heat_input: calculateHeatInputKjMm,
  travel_speed: getSpeedMmMin,
};

function createReadings(inputs) {
  const convertInput = (input) => input && convertToSi(input.value, input.unit);
  return {
    speedMode: inputs.travel_speed ? 'speed' : 'lengthTime',
    currentA: convertInput(inputs.current),
    voltageV: convertInput(inputs.voltage),
    speedMmMin: convertInput(inputs.travel_speed),
    lengthMm: convertInput(inputs.length),
    timeS: convertInput(inputs.arc_time),
  };
}

test.each(referenceCases)(
  'published case $id is $expected $unit',
  ({ kind, inputs, expected, unit, tolerance }) => {
    const siValue = CALCULATORS_BY_KIND[kind](createReadings(inputs), inputs.k);

    expect(Math.abs(convertFromSi(siValue, unit) - expected)).toBeLessThanOrEqual(tolerance);
  },
);

test('180 kJ over 150 mm is an arc energy of 1.2 kJ/mm', () => {
  expect(calculateArcEnergyKjMm({ speedMode: 'energy', energyKj: 180, lengthMm: 150 })).toBe(1.2);
});
