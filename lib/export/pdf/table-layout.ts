import type { PassColumn } from './pass-columns';

interface TableLayout {
  fontSizePt: number;
  columnPercentages: number[];
}

const MAX_FONT_SIZE_PT = 8.5;
/** An upper estimate of the mean character width in the system fonts. */
const CHARACTER_WIDTH_EM = 0.58;
const CELL_PADDING_EM = 0.9;
/** A header with more characters wraps, and is hyphenated if it is one word. */
const MAX_HEADER_LINE_LENGTH = 12;
/** Headers are set smaller than cells. */
const HEADER_SCALE = 0.85;
/** CJK characters and the verdict symbols are about twice as wide as a digit. */
const WIDE_CHARACTER_PATTERN = /[\u2500-\uffff]/g;

function estimateLength(text: string): number {
  return text.replace(WIDE_CHARACTER_PATTERN, '00').length;
}

function estimateWidthEm({ label, unit = '', cells }: PassColumn): number {
  const length = Math.max(
    Math.min(estimateLength(label), MAX_HEADER_LINE_LENGTH) * HEADER_SCALE,
    ...[unit, ...new Set(cells)].map(estimateLength),
  );
  return length * CHARACTER_WIDTH_EM + CELL_PADDING_EM;
}

/**
 * Sizes the columns by their content, and reduces the font until no cell has to wrap. The browser's
 * automatic layout would give each block of the table different columns, and can overflow the page.
 */
export function fitTable(columns: PassColumn[], widthPt: number): TableLayout {
  const widthsEm = columns.map(estimateWidthEm);
  const totalWidthEm = widthsEm.reduce((sum, widthEm) => sum + widthEm, 0);
  return {
    fontSizePt: Math.min(MAX_FONT_SIZE_PT, widthPt / totalWidthEm),
    columnPercentages: widthsEm.map((widthEm) => (100 * widthEm) / totalWidthEm),
  };
}
