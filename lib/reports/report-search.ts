import type { ReportFields } from './schemas';

/** Bounds a stored entry: normalization can expand one character to 18. */
const MAX_SEARCH_TEXT_LENGTH = 4400;

/** Latin, Greek and Cyrillic accents. Kana voicing marks change the letter, so they stay. */
const COMBINING_ACCENTS = /[\u0300-\u036f]/g;

/** Lowercase characters that have no Unicode decomposition to their plain form. */
const PLAIN_FORMS: Record<string, string> = {
  ß: 'ss',
  ł: 'l',
  ı: 'i',
  ø: 'o',
  đ: 'd',
  æ: 'ae',
  œ: 'oe',
  ς: 'σ',
  '’': "'",
  '‘': "'",
};

const SPECIAL_CHARACTERS = new RegExp(`[${Object.keys(PLAIN_FORMS).join('')}]`, 'g');

/** Removes the differences of case, accents and character width. */
function foldText(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(COMBINING_ACCENTS, '')
    .replace(SPECIAL_CHARACTERS, (character) => PLAIN_FORMS[character] ?? character)
    .normalize('NFC');
}

/** Computed once per save, so that a keystroke only compares strings. */
export function createSearchText(fields: ReportFields): string {
  const texts = [fields.title, fields.reference, fields.initials, fields.description];
  return foldText(texts.filter(Boolean).join(' ')).slice(0, MAX_SEARCH_TEXT_LENGTH);
}

/** Returns the entries that contain every word of `query`, in their original order. */
export function searchEntries<Entry extends { searchText: string }>(
  entries: readonly Entry[],
  query: string,
): readonly Entry[] {
  const words = foldText(query).split(/\s+/).filter(Boolean);
  return words.reduce(
    (matches, word) => matches.filter((entry) => entry.searchText.includes(word)),
    entries,
  );
}
