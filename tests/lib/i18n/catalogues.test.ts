import { createI18n } from '@/lib/i18n/create-i18n';
import { LANGUAGES } from '@/lib/i18n/languages';
import { loadCatalogue } from '@/lib/i18n/load-catalogue';
import { createTestFormatter } from '@/tests/support/create-test-formatter';

const PLURAL_SUFFIX_PATTERN = /_(zero|one|two|few|many|other)$/;

function flattenEntries(value, path = []) {
  if (typeof value === 'string') return [[path.join('.'), value]];
  return Object.entries(value).flatMap(([key, child]) => flattenEntries(child, [...path, key]));
}

function getTexts(language) {
  return new Map(flattenEntries(loadCatalogue(language)));
}

function getPlaceholders(text) {
  return [...new Set(text.match(/\{\{.*?\}\}/g))].sort();
}

const ENGLISH_TEXTS = getTexts('en');

describe.each(LANGUAGES)('%s', (language) => {
  const texts = getTexts(language);

  test('has the English keys, with the plural forms of its own language', () => {
    const { pluralCategories } = new Intl.PluralRules(language).resolvedOptions();
    const expectedKeys = [...ENGLISH_TEXTS.keys()].flatMap((key) =>
      PLURAL_SUFFIX_PATTERN.test(key)
        ? pluralCategories.map((category) => key.replace(PLURAL_SUFFIX_PATTERN, `_${category}`))
        : key,
    );

    expect(new Set(texts.keys())).toEqual(new Set(expectedKeys));
  });

  test('has the English placeholders in every text', () => {
    const mismatchedKeys = [...texts].filter(([key, text]) => {
      const englishText = ENGLISH_TEXTS.get(key.replace(PLURAL_SUFFIX_PATTERN, '_other')) ?? '';
      return String(getPlaceholders(text)) !== String(getPlaceholders(englishText));
    });

    expect(mismatchedKeys).toEqual([]);
  });

  test('has no empty text', () => {
    expect([...texts].filter(([, text]) => text.trim() === '')).toEqual([]);
  });

  test('has permission prompts that fit in a quoted InfoPlist.strings value', () => {
    const prompts = [...texts].filter(([key]) => key.startsWith('permissions.'));

    expect(prompts.filter(([, text]) => /["\\]/.test(text))).toEqual([]);
  });

  test.each(['dayMonth', 'short', 'long', 'dateTime'])(
    'the %s date pattern shows the day',
    (style) => {
      const { formatter } = createTestFormatter({ language });

      expect(formatter.formatDate('2026-03-19', style)).toContain('19');
    },
  );
});

test.each([
  ['pl', 1, '1 ścieg'],
  ['pl', 2, '2 ściegi'],
  ['pl', 5, '5 ściegów'],
  ['pl', 22, '22 ściegi'],
  ['ru', 1, '1 проход'],
  ['ru', 2, '2 прохода'],
  ['ru', 5, '5 проходов'],
  ['ru', 22, '22 прохода'],
])(
  '%s counts %d passes as "%s" without a built-in Intl.PluralRules',
  (language, count, expected) => {
    expect(createI18n(language).t('reports.passCount', { count })).toBe(expected);
  },
);

test('a missing key falls back to English', () => {
  const i18n = createI18n('de');
  i18n.removeResourceBundle('de', 'translation');

  expect(i18n.t('tabs.reports')).toBe('Reports');
});

test('only English and the selected catalogue are loaded', () => {
  expect(Object.keys(createI18n('sv').store.data)).toEqual(['en', 'sv']);
});
