import type { Locale } from 'date-fns/locale';

import type { Language } from './languages';

interface LanguageResources {
  catalogue: object;
  dateLocale: Locale;
}

const LOADERS: Record<Language, () => LanguageResources> = {
  en: () => ({
    catalogue: require('./locales/en.json'),
    dateLocale: require('date-fns/locale/en-US').enUS,
  }),
  de: () => ({
    catalogue: require('./locales/de.json'),
    dateLocale: require('date-fns/locale/de').de,
  }),
  fr: () => ({
    catalogue: require('./locales/fr.json'),
    dateLocale: require('date-fns/locale/fr').fr,
  }),
  es: () => ({
    catalogue: require('./locales/es.json'),
    dateLocale: require('date-fns/locale/es').es,
  }),
  pt: () => ({
    catalogue: require('./locales/pt.json'),
    dateLocale: require('date-fns/locale/pt-BR').ptBR,
  }),
  it: () => ({
    catalogue: require('./locales/it.json'),
    dateLocale: require('date-fns/locale/it').it,
  }),
  nl: () => ({
    catalogue: require('./locales/nl.json'),
    dateLocale: require('date-fns/locale/nl').nl,
  }),
  pl: () => ({
    catalogue: require('./locales/pl.json'),
    dateLocale: require('date-fns/locale/pl').pl,
  }),
  sv: () => ({
    catalogue: require('./locales/sv.json'),
    dateLocale: require('date-fns/locale/sv').sv,
  }),
  tr: () => ({
    catalogue: require('./locales/tr.json'),
    dateLocale: require('date-fns/locale/tr').tr,
  }),
  ru: () => ({
    catalogue: require('./locales/ru.json'),
    dateLocale: require('date-fns/locale/ru').ru,
  }),
  ja: () => ({
    catalogue: require('./locales/ja.json'),
    dateLocale: require('date-fns/locale/ja').ja,
  }),
  ko: () => ({
    catalogue: require('./locales/ko.json'),
    dateLocale: require('date-fns/locale/ko').ko,
  }),
  'zh-Hans': () => ({
    catalogue: require('./locales/zh-Hans.json'),
    dateLocale: require('date-fns/locale/zh-CN').zhCN,
  }),
};

/** Evaluates the modules of `language` on the first call; other languages cost no start-up time. */
export function loadLanguageResources(language: Language): LanguageResources {
  return LOADERS[language]();
}
