// Hermes has no Intl.PluralRules; without it i18next silently uses English plural forms.
import 'intl-pluralrules';
import { createInstance, type i18n as I18n } from 'i18next';

import type { Language } from './languages';
import { loadCatalogue } from './load-catalogue';
import type catalogue from './locales/en.json';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof catalogue };
  }
}

/** Returns an initialized instance for `language`, with English for missing keys. */
export function createI18n(language: Language): I18n {
  const i18n = createInstance();
  // With inline resources and `initAsync: false`, initialization completes synchronously.
  void i18n.init({
    lng: language,
    fallbackLng: 'en',
    initAsync: false,
    resources: {
      en: { translation: loadCatalogue('en') },
      [language]: { translation: loadCatalogue(language) },
    },
    // React renders text as text, and the HTML export escapes every string itself.
    interpolation: { escapeValue: false },
  });
  return i18n;
}
