import { format } from 'date-fns/format';
import { de, enUS, es, fr, it, ja, ko, nl, pl, ptBR, ru, sv, tr, zhCN } from 'date-fns/locale';

import { createDateLocale } from '@/lib/i18n/date-locale';
import { LANGUAGES } from '@/lib/i18n/languages';
import { loadCatalogue } from '@/lib/i18n/load-catalogue';

const FULL_LOCALES = {
  en: enUS,
  de,
  fr,
  es,
  pt: ptBR,
  it,
  nl,
  pl,
  sv,
  tr,
  ru,
  ja,
  ko,
  'zh-Hans': zhCN,
};
const DATES = Array.from({ length: 12 }, (_, month) => new Date(2026, month, 19, 14, 5));

function formatDates(patterns, locale) {
  return patterns.flatMap((pattern) => DATES.map((date) => format(date, pattern, { locale })));
}

describe.each(LANGUAGES)('%s', (language) => {
  test('has the month names of the full date-fns locale', () => {
    const patterns = ['MMM', 'MMMM', 'LLLL'];

    expect(formatDates(patterns, createDateLocale(language))).toEqual(
      formatDates(patterns, FULL_LOCALES[language]),
    );
  });

  test('has no date pattern that needs more of the full locale', () => {
    const patterns = Object.values(loadCatalogue(language).datePatterns);

    expect(formatDates(patterns, createDateLocale(language))).toEqual(
      formatDates(patterns, FULL_LOCALES[language]),
    );
  });
});
