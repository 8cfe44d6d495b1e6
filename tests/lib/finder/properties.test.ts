import * as fc from 'fast-check';

import { createInitialDraft } from '@/lib/calculator/draft';
import { setEntry } from '@/lib/calculator/draft-updates';
import { evaluateDraft } from '@/lib/calculator/evaluate-draft';
import { applyFinderSettings, getFinderSettings } from '@/lib/finder/send-to-calculator';
import { createWindowChart } from '@/lib/finder/window-chart';
import { parseEntry } from '@/lib/units/number-entry';
import { HEAT_INPUT_UNITS, SPEED_UNITS } from '@/lib/units/units';
import { PARAMETER_QUANTITIES } from '@/lib/welding/parameters';
import { getTargetBand } from '@/lib/welding/target';
import { assertProperty, generateDecimal } from '@/tests/support/assert-property';
import { createTestFormatter } from '@/tests/support/create-test-formatter';
import { buildFinderDraft, evaluateTestDraft } from '@/tests/support/finder-builders';

const formatters = fc.constantFrom(
  ...SPEED_UNITS.flatMap((speedUnit) =>
    HEAT_INPUT_UNITS.flatMap((heatInputUnit) =>
      [1, 2, 3].map(
        (decimals) => createTestFormatter({ speedUnit, heatInputUnit, decimals }).formatter,
      ),
    ),
  ),
);

const heatInputs = generateDecimal(0.05, 8, 2);
const rangeWidths = fc.oneof(fc.constantFrom(0, 0.0001), generateDecimal(0.01, 3, 2));
const ranges = fc.oneof(
  fc.record({ min: heatInputs }),
  fc.record({ max: heatInputs }),
  fc.tuple(heatInputs, rangeWidths).map(([min, width]) => ({ min, max: min + width })),
);

function generateDraft(target) {
  return fc
    .record({
      target,
      unknown: fc.constantFrom('currentA', 'voltageV', 'speedMmMin'),
      heatInputBasis: fc.constantFrom('withK', 'withoutK'),
      kOverride: generateDecimal(0.1, 1, 2),
      selectedRowIndex: fc.integer({ min: 0, max: 4 }),
      entries: fc.record({
        currentA: generateDecimal(1, 2000, 0),
        voltageV: generateDecimal(1, 100, 1),
        speedMmMin: generateDecimal(1, 5000, 0),
      }),
    })
    .map(buildFinderDraft);
}

const singleDrafts = generateDraft(heatInputs);
const rangeDrafts = generateDraft(ranges);

/** Discards a draft without an answer. */
function solveAndSend(draft, formatter) {
  const solution = evaluateTestDraft(draft, formatter);
  const settings = getFinderSettings(draft, solution);
  fc.pre(settings !== undefined);
  return { solution, sent: applyFinderSettings(createInitialDraft('withK'), settings) };
}

const calculate = (draft) => evaluateDraft(draft, draft.kOverride).calculation;

test('a sent answer reproduces the displayed heat input of its row', () => {
  assertProperty(singleDrafts, formatters, (draft, formatter) => {
    const { solution, sent } = solveAndSend(draft, formatter);
    const { heatInputKjMm } = solution.selectedRow;

    expect(formatter.formatHeatInput(calculate(sent).heatInputKjMm)).toBe(
      formatter.formatHeatInput(heatInputKjMm),
    );
  });
});

test('a sent answer reads the same in the Calculator', () => {
  assertProperty(singleDrafts, formatters, (draft, formatter) => {
    const { solution, sent } = solveAndSend(draft, formatter);
    const quantity = PARAMETER_QUANTITIES[draft.unknown];

    const fieldText = formatter.formatReading(quantity, sent.entries[draft.unknown]);

    expect(Number(fieldText)).toBe(solution.selectedRow.value.displayed.value);
  });
});

test('any row of a range arrives within target', () => {
  assertProperty(rangeDrafts, formatters, (draft, formatter) => {
    const calculation = calculate(solveAndSend(draft, formatter).sent);

    expect(getTargetBand(calculation.heatInputKjMm, calculation)).toBe('within');
  });
});

test('a displayed span end or answer, typed into the Calculator, is within target', () => {
  assertProperty(rangeDrafts, formatters, (draft, formatter) => {
    const { solution, sent } = solveAndSend(draft, formatter);
    const { min, max, decimals } = solution.span;
    const unit = formatter.units[PARAMETER_QUANTITIES[draft.unknown]];
    const answer = solution.selectedRow.value.displayed;

    for (const number of [{ value: min, decimals }, { value: max, decimals }, answer]) {
      const entry = parseEntry(formatter.formatNumber(number), unit, '.');
      const calculation = calculate(setEntry(sent, draft.unknown, entry));
      expect(getTargetBand(calculation.heatInputKjMm, calculation)).toBe('within');
    }
  });
});

describe('the chart on the narrowest screen', () => {
  const DIGIT_WIDTH = 7;
  const drafts = fc.oneof(singleDrafts, rangeDrafts);

  function createChart(draft, formatter) {
    const { solution } = solveAndSend(draft, formatter);
    const options = { width: 272, height: 210, units: formatter.units };
    return createWindowChart(solution, solution.values, options);
  }

  test('has tick labels that do not collide', () => {
    assertProperty(drafts, formatters, (draft, formatter) => {
      const { xTicks, yTicks } = createChart(draft, formatter);
      const labelWidth = formatter.formatNumber(xTicks.at(-1).label).length * DIGIT_WIDTH;

      expect(xTicks[1].position - xTicks[0].position).toBeGreaterThan(labelWidth);
      expect(yTicks[0].position - yTicks[1].position).toBeGreaterThan(20);
    });
  });

  test('has the selected point inside the plot', () => {
    assertProperty(drafts, formatters, (draft, formatter) => {
      const { plot, selectedPoint } = createChart(draft, formatter);

      expect(selectedPoint.y).toBeGreaterThanOrEqual(plot.top - 1);
      expect(selectedPoint.y).toBeLessThanOrEqual(plot.bottom + 1);
    });
  });
});
