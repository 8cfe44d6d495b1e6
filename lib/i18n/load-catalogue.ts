import type { Language } from './languages';

const LOADERS: Record<Language, () => object> = {
  en: () => require('./locales/en.json'),
  de: () => require('./locales/de.json'),
  fr: () => require('./locales/fr.json'),
  es: () => require('./locales/es.json'),
  pt: () => require('./locales/pt.json'),
  it: () => require('./locales/it.json'),
  nl: () => require('./locales/nl.json'),
  pl: () => require('./locales/pl.json'),
  sv: () => require('./locales/sv.json'),
  tr: () => require('./locales/tr.json'),
  ru: () => require('./locales/ru.json'),
  ja: () => require('./locales/ja.json'),
  ko: () => require('./locales/ko.json'),
  'zh-Hans': () => require('./locales/zh-Hans.json'),
};

/** Evaluates the catalogue of `language` on the first call; the others cost no start-up time. */
export function loadCatalogue(language: Language): object {
  return LOADERS[language]();
}
