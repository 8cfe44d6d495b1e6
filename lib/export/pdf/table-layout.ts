import type { PassColumn } from './pass-columns';

interface TableLayout {
  fontSizePt: number;
  columnPercentages: number[];
}

const MAX_FONT_SIZE_PT = 8.5;
/** An upper estimate of the mean character width in the system fonts. */
const CHARACTER_WIDTH_EM = 0.58;
const CELL_PADDING_EM = 0.9;
/** A longer word in a header is hyphenated. */
const MAX_HEADER_WORD_LENGTH = 10;
/** CJK characters and the verdict symbols are about twice as wide as a digit. */
const WIDE_CHARACTER_PATTERN = /[\u2500-\uffff]/g;

function estimateLength(text: string): number {
  return text.replace(WIDE_CHARACTER_PATTERN, '00').length;
}

function estimateWidthEm({ label, unit = '', cells }: PassColumn): number {
  const headerWordLength = Math.max(...label.split(/[\s\u00ad]/).map(estimateLength));
  const length = Math.max(
    Math.min(headerWordLength, MAX_HEADER_WORD_LENGTH),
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
