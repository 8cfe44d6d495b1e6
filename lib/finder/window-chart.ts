import type { Quantity, Unit } from '@/lib/units/units';
import { getInputRange, PARAMETER_QUANTITIES, type ArcParameter } from '@/lib/welding/parameters';
import { hasTarget } from '@/lib/welding/target';

import { createAxis, type Tick } from './chart-axis';
import type { ArcValues, FinderSolution } from './evaluate-draft';
import { MIDDLE_ROW_INDEX } from './finder-target';

export interface Point {
  x: number;
  y: number;
}

interface Box {
  left: number;
  right: number;
  top: number;
  bottom: number;
}

/** All positions are in SVG coordinates. */
export interface WindowChart {
  plot: Box;
  /** The part of `plot` in which both parameters are valid input. */
  validArea: Box;
  xTicks: Tick[];
  yTicks: Tick[];
  /** One line for each limit, or one for a single target value. */
  lines: [Point, Point][];
  /** The on-target area; empty for a single target value. */
  windowCorners: Point[];
  selectedPoint: Point;
}

interface ChartOptions {
  width: number;
  height: number;
  units: Record<Quantity, Unit>;
}

const PLOT_MARGINS = { left: 42, right: 18, top: 10, bottom: 24 };
/** The x axis spans at least this fraction of the known value on each side of it. */
const X_MARGIN_RATIO = 0.5;
const MAX_INTERVAL_COUNT = 6;
/** Fits a tick label of five characters, with a gap. */
const MIN_X_TICK_SPACING = 44;

/** Returns the known parameter on the x axis. At one heat input, the unknown is proportional to it. */
export function getChartParameter(unknown: ArcParameter): ArcParameter {
  return unknown === 'speedMmMin' ? 'currentA' : 'speedMmMin';
}

/** Lays out the on-target window of the unknown against a known parameter, around `values`. */
export function createWindowChart(
  { unknown, limits, exactSpan, rows }: FinderSolution,
  values: ArcValues,
  { width, height, units }: ChartOptions,
): WindowChart {
  const { left, top } = PLOT_MARGINS;
  const right = width - PLOT_MARGINS.right;
  const bottom = height - PLOT_MARGINS.bottom;
  const xParameter = getChartParameter(unknown);
  const knownValue = values[xParameter];
  const [xInputRange, yInputRange] = [getInputRange(xParameter), getInputRange(unknown)];

  const xAxis = createAxis(
    { min: knownValue * (1 - X_MARGIN_RATIO), max: knownValue * (1 + X_MARGIN_RATIO) },
    units[PARAMETER_QUANTITIES[xParameter]],
    [left, right],
    Math.min(MAX_INTERVAL_COUNT, Math.floor((right - left) / MIN_X_TICK_SPACING)),
  );
  const startRatio = xAxis.siRange.min / knownValue;
  const endRatio = xAxis.siRange.max / knownValue;
  const rowValues = rows.map((row) => row.exactSiValue);
  const isRange = hasTarget(limits);
  const lineValues = (
    isRange ? [exactSpan.min, exactSpan.max] : [rowValues[MIDDLE_ROW_INDEX]]
  ).filter((value) => value !== undefined);
  // The axis covers every row, so that it does not change with the selection.
  const yValues = [
    ...rowValues,
    ...lineValues.flatMap((value) => [value * startRatio, value * endRatio]),
  ];
  const yAxis = createAxis(
    { min: Math.min(...yValues), max: Math.min(Math.max(...yValues), yInputRange.max) },
    units[PARAMETER_QUANTITIES[unknown]],
    [bottom, top],
    MAX_INTERVAL_COUNT,
  );

  const createLine = (siValue: number): [Point, Point] => [
    { x: left, y: yAxis.getPosition(siValue * startRatio) },
    { x: right, y: yAxis.getPosition(siValue * endRatio) },
  ];
  const createBoundary = (siValue: number | undefined, edgeY: number): Point[] =>
    siValue === undefined ? [left, right].map((x) => ({ x, y: edgeY })) : createLine(siValue);
  const windowCorners = [
    ...createBoundary(exactSpan.min, bottom),
    ...createBoundary(exactSpan.max, top).reverse(),
  ];

  return {
    plot: { left, right, top, bottom },
    validArea: {
      left: Math.max(left, xAxis.getPosition(xInputRange.min)),
      right: Math.min(right, xAxis.getPosition(xInputRange.max)),
      top: Math.max(top, yAxis.getPosition(yInputRange.max)),
      bottom: Math.min(bottom, yAxis.getPosition(yInputRange.min)),
    },
    xTicks: xAxis.ticks,
    yTicks: yAxis.ticks,
    lines: lineValues.map(createLine),
    windowCorners: isRange ? windowCorners : [],
    selectedPoint: { x: xAxis.getPosition(knownValue), y: yAxis.getPosition(values[unknown]) },
  };
}
