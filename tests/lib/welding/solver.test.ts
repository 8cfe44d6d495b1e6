import * as fc from 'fast-check';

import { isWithinRange } from '@/lib/units/range';
import { calculateHeatInputKjMm } from '@/lib/welding/heat-input';
import { MODE_PARAMETERS, SPEED_MODES } from '@/lib/welding/readings';
import { solveParameter, solveSpan } from '@/lib/welding/solver';
import { getTargetBand } from '@/lib/welding/target';
import { assertProperty, generateDecimal } from '@/tests/support/assert-property';

const READINGS = { speedMode: 'speed', currentA: 200, voltageV: 25, speedMmMin: 300 };

const equationArbitrary = fc.constantFrom(...SPEED_MODES).chain((speedMode) =>
  fc.record({
    parameter: fc.constantFrom(...MODE_PARAMETERS[speedMode]),
    appliedK: generateDecimal(0.1, 1, 2),
    readings: fc.record({
      speedMode: fc.constant(speedMode),
      currentA: generateDecimal(1, 2000, 0),
      voltageV: generateDecimal(1, 100, 1),
      speedMmMin: generateDecimal(1, 5000, 0),
      lengthMm: generateDecimal(1, 2000, 1),
      timeS: generateDecimal(0.1, 600, 1),
      energyKj: generateDecimal(0.1, 2000, 1),
    }),
  }),
);

test.each([
  ['currentA', 250],
  ['voltageV', 31.25],
  ['speedMmMin', 240],
])('%s for 1 kJ/mm is %d', (parameter, expectedValue) => {
  expect(solveParameter({ readings: READINGS, parameter, appliedK: 0.8 }, 1)).toBeCloseTo(
    expectedValue,
    9,
  );
});

test('a maximum heat input gives a minimum speed and no maximum', () => {
  const span = solveSpan(
    { readings: READINGS, parameter: 'speedMmMin', appliedK: 0.8 },
    { targetMax: 1 },
  );

  expect(span).toEqual({ min: expect.closeTo(240, 9), max: undefined });
});

test('the solved value reproduces the requested heat input', () => {
  assertProperty(equationArbitrary, generateDecimal(0.01, 100, 2), (equation, heatInputKjMm) => {
    const readings = {
      ...equation.readings,
      [equation.parameter]: solveParameter(equation, heatInputKjMm),
    };
    expect(calculateHeatInputKjMm(readings, equation.appliedK)).toBeCloseTo(heatInputKjMm, 9);
  });
});

test('a value is in the solved span exactly when its heat input is within the target', () => {
  assertProperty(
    equationArbitrary,
    generateDecimal(0.01, 2, 2),
    generateDecimal(0, 5, 2),
    (equation, targetMin, targetWidth) => {
      const { readings, parameter, appliedK } = equation;
      const target = { targetMin, targetMax: targetMin + targetWidth };
      const band = getTargetBand(calculateHeatInputKjMm(readings, appliedK), target);
      expect(isWithinRange(readings[parameter], solveSpan(equation, target))).toBe(
        band === 'within',
      );
    },
  );
});
