import { convertFromSi, convertToSi } from '@/lib/units/units';
import { calculationSchema, createCalculation, hasNonStandardK } from '@/lib/welding/calculation';
import { PROCESS_DEFINITIONS } from '@/lib/welding/processes';
import { getTargetBand } from '@/lib/welding/target';
import { LENGTH_TIME_READINGS } from '@/tests/support/export-reports';

const MAG_INPUTS = {
  process: 'MAG',
  readings: { speedMode: 'speed', currentA: 200, voltageV: 25, speedMmMin: 300 },
  heatInputBasis: 'withK',
  k: 0.8,
};

test('MAG at 200 A, 25 V and 300 mm/min is 1.00 kJ/mm arc energy and 0.80 kJ/mm heat input', () => {
  expect(createCalculation(MAG_INPUTS)).toMatchObject({ arcEnergyKjMm: 1, heatInputKjMm: 0.8 });
});

test('MAG at 200 A, 25 V and 200 mm/min is within a 1.2 maximum despite floating-point error', () => {
  const readings = { ...MAG_INPUTS.readings, speedMmMin: 200 };

  const { heatInputKjMm } = createCalculation({ ...MAG_INPUTS, readings });

  expect(getTargetBand(heatInputKjMm, { targetMax: 1.2 })).toBe('within');
});

test.each([
  ['withoutK', 52.27, 'above'],
  ['withK', 41.81, 'within'],
])(
  'FCAW at 280 A, 28 V and 12 in in 80 s %s is %d kJ/in, %s a 50 kJ/in limit',
  (heatInputBasis, expectedKjIn, expectedBand) => {
    const { heatInputKjMm } = createCalculation({
      process: 'FCAW',
      readings: LENGTH_TIME_READINGS,
      heatInputBasis,
      k: 0.8,
    });

    expect(convertFromSi(heatInputKjMm, 'kJ/in')).toBeCloseTo(expectedKjIn, 2);
    expect(getTargetBand(heatInputKjMm, { targetMax: convertToSi(50, 'kJ/in') })).toBe(
      expectedBand,
    );
  },
);

test.each([
  ['SAW', 121, 1],
  ['MMA', 111, 0.8],
  ['MAG', 135, 0.8],
  ['MIG', 131, 0.8],
  ['TIG', 141, 0.6],
  ['FCAW', 136, 0.8],
  ['FCAW_S', 114, 0.8],
])('%s is ISO 4063 process %d with k = %d', (process, isoNumber, standardK) => {
  expect(PROCESS_DEFINITIONS[process]).toMatchObject({ isoNumber, standardK });
});

test.each([
  ['withK', 0.8, false],
  ['withK', 0.75, true],
  ['withoutK', 0.75, false],
])('MAG %s and k = %d has a non-standard k: %s', (heatInputBasis, k, expectedResult) => {
  expect(hasNonStandardK(createCalculation({ ...MAG_INPUTS, heatInputBasis, k }))).toBe(
    expectedResult,
  );
});

test("the schema keeps only the inputs of the readings' own mode", () => {
  const readings = { ...MAG_INPUTS.readings, energyKj: 180 };

  const calculation = calculationSchema.parse(createCalculation({ ...MAG_INPUTS, readings }));

  expect(calculation.readings).toEqual(MAG_INPUTS.readings);
});
