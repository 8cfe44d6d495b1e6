import type { DecimalSeparator } from './parse-number';
import type { Unit } from './units';

const NOTATION_KEYS: Partial<Record<Unit, KeypadKey[]>> = {
  s: [':'],
  in: [' ', '/'],
  'in/min': [' ', '/'],
  celsius: ['-'],
  fahrenheit: ['-'],
};

export type KeypadKey = DecimalSeparator | ':' | ' ' | '/' | '-';

/** Returns the characters that a value in `unit` can need and that the decimal keypad may lack. */
export function getExtraKeypadKeys(unit: Unit, decimalSeparator: DecimalSeparator): KeypadKey[] {
  return [decimalSeparator, ...(NOTATION_KEYS[unit] ?? [])];
}
