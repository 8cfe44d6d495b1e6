import type { Formatter } from '@/lib/i18n/formatter';
import type { Band } from '@/lib/units/range';
import { getRoundStep } from '@/lib/units/rounding';
import { getTargetBand, hasTarget, type Target } from '@/lib/welding/target';
import { roundTargetLimits } from '@/lib/welding/verdict-precision';

import type { Pass } from './schemas';

/** All lengths share one unit. The origin is the top left corner, as in SVG. */
export interface ChartLayout {
  width: number;
  height: number;
  fontSize: number;
}

interface Rectangle {
  x: number;
  y: number;
  width: number;
  height: number;
}

export interface ChartBar extends Rectangle {
  passNumber: number;
  cornerRadius: number;
  /** `undefined` for a pass without a target. */
  verdict: Band | undefined;
}

/** `y` is the text baseline. */
export interface ChartLabel {
  text: string;
  x: number;
  y: number;
}

export interface PassChart {
  /** Each covers consecutive passes with equal targets. An absent limit is the plot's edge. */
  targetZones: Rectangle[];
  bars: ChartBar[];
  /** `x` is the middle of the text. */
  passLabels: ChartLabel[];
  /**
   * `x` is the start of the text. Of two labels that would overlap, only one is included. If no
   * pass has a target, the highest heat input is labelled instead, to give the bars a scale.
   */
  limitLabels: ChartLabel[];
}

interface TargetRun {
  target: Target;
  startIndex: number;
  passCount: number;
}

interface Limit {
  valueKjMm: number;
  text: string;
}

/** Text metrics as multiples of the font size. */
const DIGIT_WIDTH_EM = 0.62;
const DIGIT_HEIGHT_EM = 0.7;
const LINE_HEIGHT_EM = 1.2;
const LABEL_GAP_EM = 0.6;

const BAR_WIDTH_FRACTION = 0.55;
const MAX_BAR_WIDTH = 24;
const MIN_BAR_HEIGHT = 2;
const MAX_CORNER_RADIUS = 4;
/** Keeps the zone above a minimum visible when no bar reaches it. */
const OPEN_ZONE_FACTOR = 1.25;

function groupTargetRuns(passes: Pass[]): TargetRun[] {
  const runs: TargetRun[] = [];
  passes.forEach(({ targetMin, targetMax }, index) => {
    const run = runs[runs.length - 1];
    if (run && run.target.targetMin === targetMin && run.target.targetMax === targetMax) {
      run.passCount += 1;
    } else {
      runs.push({ target: { targetMin, targetMax }, startIndex: index, passCount: 1 });
    }
  });
  return runs.filter((run) => hasTarget(run.target));
}

/** Returns the limits by label priority: longer runs first, and a maximum before its minimum. */
function listLimits(runs: TargetRun[], formatter: Formatter): Limit[] {
  const longestFirst = [...runs].sort((first, second) => second.passCount - first.passCount);
  return longestFirst.flatMap(({ target }) => {
    const { min, max } = roundTargetLimits(target, formatter.units.heatInput);
    return [
      { valueKjMm: target.targetMax, displayed: max },
      { valueKjMm: target.targetMin, displayed: min },
    ].flatMap(({ valueKjMm, displayed }) =>
      valueKjMm && displayed ? { valueKjMm, text: formatter.formatNumber(displayed) } : [],
    );
  });
}

function getScaleMaxKjMm(passes: Pass[]): number {
  return Math.max(
    ...passes.map(({ heatInputKjMm, targetMin = 0, targetMax }) =>
      Math.max(heatInputKjMm, targetMax ?? targetMin * OPEN_ZONE_FACTOR),
    ),
  );
}

function removeOverlappingLabels(labels: ChartLabel[], lineHeight: number): ChartLabel[] {
  const keptLabels: ChartLabel[] = [];
  for (const label of labels) {
    if (keptLabels.every(({ y }) => Math.abs(y - label.y) >= lineHeight)) keptLabels.push(label);
  }
  return keptLabels;
}

/** Labels every pass, or every 2nd, 5th, 10th and so on if the numbers would touch. */
function createPassLabels(bars: ChartBar[], slotWidth: number, layout: ChartLayout): ChartLabel[] {
  const { width, height, fontSize } = layout;
  const textWidth = String(bars.length).length * DIGIT_WIDTH_EM * fontSize;
  const step = getRoundStep(Math.max(1, (textWidth + LABEL_GAP_EM * fontSize * 2) / slotWidth));
  return bars
    .filter((bar) => bar.passNumber % step === 0)
    .map((bar) => ({
      text: String(bar.passNumber),
      x: Math.min(bar.x + bar.width / 2, width - textWidth / 2),
      y: height - 1,
    }));
}

/** Lays out one bar for each pass on a scale from zero. One text line above the plot stays free. */
export function createPassChart(
  passes: Pass[],
  layout: ChartLayout,
  formatter: Formatter,
): PassChart {
  const { width, height, fontSize } = layout;
  const runs = groupTargetRuns(passes);
  const scaleMaxKjMm = getScaleMaxKjMm(passes);
  const limits =
    runs.length === 0 && passes.length > 0
      ? [{ valueKjMm: scaleMaxKjMm, text: formatter.formatHeatInput(scaleMaxKjMm) }]
      : listLimits(runs, formatter);
  const limitWidths = limits.map(({ text }) => text.length * DIGIT_WIDTH_EM + LABEL_GAP_EM);

  const plotLeft = Math.max(0, ...limitWidths) * fontSize;
  const plotTop = LINE_HEIGHT_EM * fontSize;
  const plotBottom = height - (DIGIT_HEIGHT_EM + LABEL_GAP_EM) * fontSize - 1;
  const slotWidth = (width - plotLeft) / passes.length;
  const barWidth = Math.min(MAX_BAR_WIDTH, slotWidth * BAR_WIDTH_FRACTION);

  function getY(valueKjMm: number): number {
    return plotBottom - (valueKjMm / scaleMaxKjMm) * (plotBottom - plotTop);
  }

  const bars = passes.map((pass, index) => {
    const y = Math.min(getY(pass.heatInputKjMm), plotBottom - MIN_BAR_HEIGHT);
    return {
      passNumber: index + 1,
      verdict: getTargetBand(pass.heatInputKjMm, pass),
      x: plotLeft + (index + 0.5) * slotWidth - barWidth / 2,
      y,
      width: barWidth,
      height: plotBottom - y,
      cornerRadius: Math.min(MAX_CORNER_RADIUS, barWidth / 4),
    };
  });

  const targetZones = runs.map(({ target, startIndex, passCount }) => {
    const y = getY(target.targetMax ?? scaleMaxKjMm);
    // Equal limits are drawn as a line.
    const zoneHeight = Math.max(1, getY(target.targetMin ?? 0) - y);
    return {
      x: plotLeft + startIndex * slotWidth,
      y,
      width: passCount * slotWidth,
      height: zoneHeight,
    };
  });

  const limitLabels = limits.map(({ valueKjMm, text }) => ({
    text,
    x: 0,
    y: getY(valueKjMm) + (DIGIT_HEIGHT_EM * fontSize) / 2,
  }));

  return {
    bars,
    targetZones,
    passLabels: createPassLabels(bars, slotWidth, layout),
    limitLabels: removeOverlappingLabels(limitLabels, LINE_HEIGHT_EM * fontSize),
  };
}
