import { createInitialFinderDraft } from '@/lib/finder/draft';
import { evaluateTestDraft, INCH_FORMATTER, solveTestDraft } from '@/tests/support/finder-builders';

const RANGE = { min: 1, max: 1.4 };
const US_EXAMPLE = {
  unknown: 'speedMmMin',
  heatInputBasis: 'withoutK',
  entries: { currentA: 280, voltageV: 28 },
};

const getAnswer = (solution) => solution.selectedRow.value?.displayed.value;

test('a fresh draft has an answer: 220 A and 25 V need 264 mm/min for 1 kJ/mm', () => {
  expect(getAnswer(evaluateTestDraft(createInitialFinderDraft('withK')))).toBe(264);
});

test.each([
  ['currentA', { voltageV: 12, speedMmMin: 100 }, 277.8],
  ['voltageV', { currentA: 200, speedMmMin: 100 }, 16.67],
  ['speedMmMin', { currentA: 200, voltageV: 12 }, 72],
])('solves TIG at 1.2 kJ/mm for %s', (unknown, entries, expected) => {
  expect(getAnswer(solveTestDraft({ unknown, entries }))).toBe(expected);
});

test('k is not applied under the basis without k', () => {
  expect(getAnswer(solveTestDraft({ heatInputBasis: 'withoutK' }))).toBe(166.7);
});

test('the answer for a range is at its middle', () => {
  expect(getAnswer(solveTestDraft({ target: RANGE }))).toBe(277.8);
});

test('the span is rounded inward: 231.5 to 324.0 A', () => {
  expect(solveTestDraft({ target: RANGE }).span).toEqual({ min: 231.5, max: 324, decimals: 1 });
});

test('the end rows are the ends of the span', () => {
  const { rows } = solveTestDraft({ target: RANGE });

  expect(rows.map((row) => row.value.siValue)).toEqual([231.5, 254.6, 277.8, 300.9, 324]);
});

test('with a maximum of 50 kJ/in, the answer is the bound of 9.41 in/min', () => {
  const solution = solveTestDraft({ ...US_EXAMPLE, target: { max: 50 / 25.4 } }, INCH_FORMATTER);

  expect(getAnswer(solution)).toBe(9.41);
});

test('with a minimum, the answer is the bound', () => {
  expect(getAnswer(solveTestDraft({ target: { min: 1 } }))).toBe(231.5);
});

test.each([
  [1, [0.8, 0.9, 1, 1.1, 1.2]],
  [{ min: 1, max: 3 }, [1, 1.5, 2, 2.5, 3]],
  [{ min: 1 }, [1, 1.1, 1.2, 1.3, 1.4]],
  [{ max: 1 }, [0.6, 0.7, 0.8, 0.9, 1]],
])('the rows for the target %j are at %j', (target, expected) => {
  const heatInputs = solveTestDraft({ target }).rows.map((row) => row.heatInputKjMm);

  expect(heatInputs).toEqual(expected.map((value) => expect.closeTo(value, 10)));
});

test('the selected row is the answer', () => {
  expect(getAnswer(solveTestDraft({ target: RANGE, selectedRowIndex: 3 }))).toBe(300.9);
});

test('an answer is rounded if its heat input stays the same: 250.488 becomes 250.5 mm/min', () => {
  const entries = { currentA: 213, voltageV: 24.5 };
  const solution = solveTestDraft({ process: 'MAG', unknown: 'speedMmMin', entries, target: 1 });

  expect(solution.values.speedMmMin).toBe(250.5);
});

test('an answer keeps its digits if rounding would turn 50.00 into 49.99 kJ/in', () => {
  const solution = solveTestDraft({ ...US_EXAMPLE, target: 50 / 25.4 }, INCH_FORMATTER);

  expect(getAnswer(solution)).toBe(9.408);
});

test('a span that contains no rounded value gets more digits', () => {
  const { span } = solveTestDraft({ target: { min: 1.1998, max: 1.2 } });

  expect(span).toEqual({ min: 277.74, max: 277.77, decimals: 2 });
});

test('a span is cut to the input range', () => {
  const { span } = solveTestDraft({ target: RANGE, entries: { speedMmMin: 800 } });

  expect(span).toEqual({ min: 1851.9, max: 2000, decimals: 1 });
});

test('a span that is entirely outside the input range is absent', () => {
  expect(solveTestDraft({ target: RANGE, entries: { speedMmMin: 900 } }).span).toBeUndefined();
});

test('a value outside the input range is no answer', () => {
  expect(solveTestDraft({ entries: { speedMmMin: 800 } }).values).toBeUndefined();
});

test.each([
  [{ target: null }, 'missing', 'target'],
  [{ target: {} }, 'missing', 'target'],
  [{ target: 0 }, 'invalid', 'target'],
  [{ target: { min: 2, max: 1 } }, 'invalid', 'target'],
  [{ entries: { voltageV: null } }, 'missing', 'voltageV'],
  [{ entries: { speedMmMin: 0 } }, 'invalid', 'speedMmMin'],
  [{ entries: { voltageV: { status: 'malformed', text: 'x' } } }, 'invalid', 'voltageV'],
])('%j is %s in %s', (options, status, field) => {
  expect(solveTestDraft(options)).toEqual({ status, field });
});

test('an invalid entry of the unknown is ignored', () => {
  expect(getAnswer(solveTestDraft({ entries: { currentA: 0 } }))).toBe(277.8);
});
