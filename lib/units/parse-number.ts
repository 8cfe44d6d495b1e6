import type { Unit } from './units';

export type DecimalSeparator = '.' | ',';

export type ParsedNumber =
  | { status: 'number'; value: number }
  | { status: 'empty' }
  | { status: 'malformed' }
  /** The separator can group thousands or mark decimals; both interpretations are given. */
  | { status: 'ambiguous'; groupedValue: number; decimalValue: number };

const FULL_WIDTH_OFFSET = 0xfee0;
const DECIMAL_PATTERN = /^-?(\d+[.,]?\d*|[.,]\d+)$/;
const SPACE_GROUPED_PATTERN = /^[1-9]\d{0,2}( \d{3})+([.,]\d*)?$/;
const POSSIBLY_GROUPED_PATTERN = /^[1-9]\d{0,2}[.,]\d{3}$/;
const DURATION_PATTERN = /^(\d+)(?::([0-5]\d))?:([0-5]\d(?:[.,]\d*)?)$/;
const FRACTION_PATTERN = /^(?:(\d+)(?: | ?- ?))?(\d+) ?\/ ?(\d+)$/;

/** NFKC is not applied to the whole text, because it would turn "11⅜" into "113/8" and "2²" into "22". */
function normalizeCharacters(text: string): string {
  return text
    .replace(/[！-～]/g, (character) =>
      String.fromCharCode(character.charCodeAt(0) - FULL_WIDTH_OFFSET),
    )
    .replace(/[¼-¾⅐-⅞]/g, (fraction) => ` ${fraction.normalize('NFKC')}`)
    .replace(/⁄/g, '/')
    .replace(/。/g, '.')
    .replace(/[−–]/g, '-')
    .replace(/\s+/g, ' ')
    .trim();
}

function parseDecimal(text: string): number {
  return Number(text.replace(',', '.').replace(/ /g, ''));
}

/** Parses `m:ss` or `h:mm:ss` into seconds. */
function parseDuration(text: string): number | undefined {
  const [, leadingPart, minutes, seconds] = DURATION_PATTERN.exec(text) ?? [];
  if (seconds === undefined) return undefined;
  const totalMinutes = minutes ? Number(leadingPart) * 60 + Number(minutes) : Number(leadingPart);
  return totalMinutes * 60 + parseDecimal(seconds);
}

/** Parses "3/8" or "11 3/8". An improper fraction is rejected: "113/8" is a missing space. */
function parseFraction(text: string): number | undefined {
  const [, whole = '0', numerator, denominator] = FRACTION_PATTERN.exec(text) ?? [];
  const fraction = Number(numerator) / Number(denominator);
  return fraction < 1 ? Number(whole) + fraction : undefined;
}

function parseUnitNotation(text: string, unit: Unit): number | undefined {
  if (unit === 's') return parseDuration(text);
  if (unit === 'in' || unit === 'in/min') return parseFraction(text);
  return undefined;
}

/**
 * Parses typed text as a number in `unit`. Both decimal separators are accepted, because the
 * keypad follows the device's region. `decimalSeparator` is that of the app's language and only
 * decides which separator is ambiguous before three digits.
 */
export function parseNumber(
  typedText: string,
  unit: Unit,
  decimalSeparator: DecimalSeparator,
): ParsedNumber {
  const text = normalizeCharacters(typedText);
  if (text === '') return { status: 'empty' };

  if (POSSIBLY_GROUPED_PATTERN.test(text) && !text.includes(decimalSeparator)) {
    const groupedValue = Number(text.replace(/[.,]/, ''));
    return { status: 'ambiguous', groupedValue, decimalValue: parseDecimal(text) };
  }

  const isDecimal = DECIMAL_PATTERN.test(text) || SPACE_GROUPED_PATTERN.test(text);
  const value = isDecimal ? parseDecimal(text) : parseUnitNotation(text, unit);
  return value !== undefined && Number.isFinite(value)
    ? { status: 'number', value }
    : { status: 'malformed' };
}
