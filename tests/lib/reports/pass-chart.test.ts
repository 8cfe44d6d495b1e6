import * as fc from 'fast-check';

import { createPassChart } from '@/lib/reports/pass-chart';
import { assertProperty, generateDecimal } from '@/tests/support/assert-property';
import { createTestFormatter } from '@/tests/support/create-test-formatter';
import { buildPassWithHeatInput } from '@/tests/support/export-reports';

const LAYOUT = { width: 300, height: 120, fontSize: 10 };
const DIGIT_WIDTH = 6;
const TARGET = { targetMin: 0.6, targetMax: 1 };
const { formatter } = createTestFormatter();

const limitArbitrary = fc.option(generateDecimal(0.01, 3, 2), { nil: undefined });
const passesArbitrary = fc.array(
  fc
    .tuple(generateDecimal(0.01, 8, 2), limitArbitrary, limitArbitrary)
    .map(([value, targetMin, width]) =>
      buildPassWithHeatInput(value, { targetMin, targetMax: width && (targetMin ?? 0) + width }),
    ),
  { minLength: 1 },
);

function createChart(valuesAndTargets, chartFormatter = formatter) {
  const passes = valuesAndTargets.map(([value, target]) => buildPassWithHeatInput(value, target));
  return createPassChart(passes, LAYOUT, chartFormatter);
}

const getBottom = ({ y, height }) => y + height;
const getTexts = (labels) => labels.map((label) => label.text);

test('no passes give an empty chart', () => {
  expect(createChart([])).toEqual({ bars: [], targetZones: [], passLabels: [], limitLabels: [] });
});

test('bar heights are proportional to the heat input', () => {
  const { bars } = createChart([[0.5], [1.5]]);

  expect(bars[1].height / bars[0].height).toBeCloseTo(3, 9);
});

test('each bar is judged against its own target', () => {
  const { bars } = createChart([
    [0.8, TARGET],
    [0.8, { targetMax: 0.7 }],
    [0.8, { targetMin: 0.9 }],
    [0.8],
  ]);

  expect(bars.map((bar) => bar.verdict)).toEqual(['within', 'above', 'below', undefined]);
});

test("a zone's edges are level with bars at its limits", () => {
  const {
    bars,
    targetZones: [zone],
  } = createChart([
    [1, TARGET],
    [0.6, TARGET],
  ]);

  expect([zone.y, getBottom(zone)]).toEqual(bars.map((bar) => expect.closeTo(bar.y, 9)));
});

test('only consecutive equal targets share a zone', () => {
  const { targetZones } = createChart([[0.8, TARGET], [0.8, TARGET], [0.8], [0.8, TARGET]]);

  expect(targetZones.map((zone) => zone.width / targetZones[1].width)).toEqual([2, 1]);
});

test('a zone without a minimum reaches the baseline', () => {
  const { bars, targetZones } = createChart([[0.8, { targetMax: 1 }]]);

  expect(getBottom(targetZones[0])).toBeCloseTo(getBottom(bars[0]), 9);
});

test('a zone without a maximum is visible when every bar is below it', () => {
  expect(createChart([[0.5, { targetMin: 1 }]]).targetZones[0].height).toBeGreaterThan(10);
});

test('limits are labelled in the displayed unit', () => {
  const chart = createChart(
    [[0.8, TARGET]],
    createTestFormatter({ heatInputUnit: 'kJ/cm' }).formatter,
  );

  expect(getTexts(chart.limitLabels)).toEqual(['10.0', '6.0']);
});

test('of two close limits, the one that covers more passes is labelled', () => {
  const chart = createChart([
    [0.8, { targetMax: 1.02 }],
    [0.8, { targetMax: 1 }],
    [0.8, { targetMax: 1 }],
  ]);

  expect(getTexts(chart.limitLabels)).toEqual(['1.00']);
});

test('without a target, the highest heat input is labelled', () => {
  expect(getTexts(createChart([[0.8], [1.2]]).limitLabels)).toEqual(['1.20']);
});

test.each([
  [1, ['1']],
  [8, ['1', '2', '3', '4', '5', '6', '7', '8']],
  [30, ['5', '10', '15', '20', '25', '30']],
  [200, ['50', '100', '150', '200']],
])('%d passes are labelled %j', (passCount, expectedTexts) => {
  expect(getTexts(createChart(Array(passCount).fill([0.8, TARGET])).passLabels)).toEqual(
    expectedTexts,
  );
});

test('pass labels neither touch nor leave the chart for any pass count', () => {
  for (let passCount = 1; passCount <= 200; passCount += 1) {
    const { passLabels } = createChart(Array(passCount).fill([0.8, TARGET]));
    const textEdges = passLabels.flatMap(({ x, text }) =>
      [-0.5, 0.5].map((side) => x + side * text.length * DIGIT_WIDTH),
    );
    const edges = [0, ...textEdges, LAYOUT.width];

    expect(edges).toEqual([...edges].sort((first, second) => first - second));
  }
});

test('limit labels never overlap', () => {
  assertProperty(passesArbitrary, (passes) => {
    const { limitLabels } = createPassChart(passes, LAYOUT, formatter);
    return limitLabels.every((label) =>
      limitLabels.every(
        (other) => other === label || Math.abs(other.y - label.y) >= LAYOUT.fontSize,
      ),
    );
  });
});

test('every bar and zone is visible and inside the chart', () => {
  assertProperty(passesArbitrary, (passes) => {
    const { bars, targetZones } = createPassChart(passes, LAYOUT, formatter);
    return [...bars, ...targetZones].every(
      ({ x, y, width, height }) =>
        x >= 0 &&
        y >= 0 &&
        height >= 1 &&
        x + width < LAYOUT.width + 1e-9 &&
        y + height <= LAYOUT.height,
    );
  });
});
