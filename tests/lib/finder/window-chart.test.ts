import { createWindowChart } from '@/lib/finder/window-chart';
import { INCH_FORMATTER, METRIC_FORMATTER, solveTestDraft } from '@/tests/support/finder-builders';

function createChart(options, formatter = METRIC_FORMATTER) {
  const solution = solveTestDraft(options, formatter);
  return createWindowChart(solution, solution.values, {
    width: 360,
    height: 214,
    units: formatter.units,
  });
}

const getTickValues = (ticks) => ticks.map((tick) => tick.label.value);

test('the x axis has round ticks around the known speed', () => {
  expect(getTickValues(createChart().xTicks)).toEqual([40, 60, 80, 100, 120, 140, 160]);
});

test('the ticks are round in the displayed unit', () => {
  expect(getTickValues(createChart({}, INCH_FORMATTER).xTicks)).toEqual([1, 2, 3, 4, 5, 6]);
});

test('the x axis is the current when solving for speed', () => {
  const { xTicks } = createChart({ unknown: 'speedMmMin', entries: { currentA: 200 } });

  expect(getTickValues(xTicks)).toEqual([100, 150, 200, 250, 300]);
});

test('the selected point is at 100 of 40-160 mm/min and 277.8 of 0-600 A', () => {
  const { selectedPoint } = createChart({ target: { min: 1, max: 1.4 } });

  expect(selectedPoint).toEqual({ x: 192, y: expect.closeTo(190 - (277.8 / 600) * 180) });
});

test('a single target value has one line and no area', () => {
  expect(createChart()).toMatchObject({ lines: [expect.any(Array)], windowCorners: [] });
});

test.each([
  [{ min: 1 }, 'top'],
  [{ max: 1 }, 'bottom'],
])('the area of %j reaches the %s of the plot', (target, edge) => {
  const { windowCorners, plot } = createChart({ target });

  expect(windowCorners.filter((corner) => corner.y === plot[edge])).toHaveLength(2);
});

test('the valid area ends at the highest valid speed', () => {
  const { validArea, xTicks } = createChart({ target: 0.1, entries: { speedMmMin: 4000 } });

  expect(validArea.right).toBe(xTicks.find((tick) => tick.label.value === 5000).position);
});
