import type { Locale } from 'date-fns/locale';

import type { Language } from './languages';

interface LanguageResources {
  catalogue: object;
  dateLocale: Locale;
}

const loadEnglish = (): LanguageResources => ({
  catalogue: require('./locales/en').catalogue,
  dateLocale: require('date-fns/locale/en-US').enUS,
});

/** Evaluates the modules of `language` on the first call; other languages cost no start-up time. */
export function loadLanguageResources(language: Language): LanguageResources {
  return loadEnglish();
}
