import { z } from 'zod/v3';

import { parseNumber, type DecimalSeparator } from './parse-number';
import { isWithinRange, type Range } from './range';
import { convertToSi, type Unit } from './units';

const unparsedTextSchema = z.discriminatedUnion('status', [
  z.object({ status: z.literal('malformed'), text: z.string() }),
  z.object({
    status: z.literal('ambiguous'),
    text: z.string(),
    groupedValue: z.number(),
    decimalValue: z.number(),
  }),
]);

export const numberEntrySchema = z.union([z.number(), z.null(), unparsedTextSchema]);

/** The content of a number field: an SI value (in range or not), `null` if empty, or unparsed text. */
export type NumberEntry = z.infer<typeof numberEntrySchema>;

export type EntryError =
  z.infer<typeof unparsedTextSchema> | { status: 'outOfRange'; range: Range };

export function parseEntry(
  text: string,
  unit: Unit,
  decimalSeparator: DecimalSeparator,
): NumberEntry {
  const parsed = parseNumber(text, unit, decimalSeparator);
  if (parsed.status === 'number') return convertToSi(parsed.value, unit);
  return parsed.status === 'empty' ? null : { ...parsed, text };
}

/** Returns the entry's value if it is a number within `range`. */
export function getValidValue(entry: NumberEntry, range: Range): number | undefined {
  return typeof entry === 'number' && isWithinRange(entry, range) ? entry : undefined;
}

/** Returns why `entry` is unusable. An empty entry is not an error. */
export function getEntryError(entry: NumberEntry, range: Range): EntryError | undefined {
  if (typeof entry !== 'number') return entry ?? undefined;
  return isWithinRange(entry, range) ? undefined : { status: 'outOfRange', range };
}
