import type { DecimalSeparator } from '@/lib/units/parse-number';

export const LANGUAGES = [
  'en',
  'de',
  'fr',
  'es',
  'pt',
  'it',
  'nl',
  'pl',
  'sv',
  'tr',
  'ru',
  'ja',
  'ko',
  'zh-Hans',
] as const;

export type Language = (typeof LANGUAGES)[number];

interface LanguageDefinition {
  nativeName: string;
  decimalSeparator: DecimalSeparator;
}

export const LANGUAGE_DEFINITIONS: Record<Language, LanguageDefinition> = {
  en: { nativeName: 'English', decimalSeparator: '.' },
  de: { nativeName: 'Deutsch', decimalSeparator: ',' },
  fr: { nativeName: 'Français', decimalSeparator: ',' },
  es: { nativeName: 'Español', decimalSeparator: ',' },
  pt: { nativeName: 'Português (Brasil)', decimalSeparator: ',' },
  it: { nativeName: 'Italiano', decimalSeparator: ',' },
  nl: { nativeName: 'Nederlands', decimalSeparator: ',' },
  pl: { nativeName: 'Polski', decimalSeparator: ',' },
  sv: { nativeName: 'Svenska', decimalSeparator: ',' },
  tr: { nativeName: 'Türkçe', decimalSeparator: ',' },
  ru: { nativeName: 'Русский', decimalSeparator: ',' },
  ja: { nativeName: '日本語', decimalSeparator: '.' },
  ko: { nativeName: '한국어', decimalSeparator: '.' },
  'zh-Hans': { nativeName: '简体中文', decimalSeparator: '.' },
};

const TRADITIONAL_CHINESE_PATTERN = /^zh-(hant|tw|hk|mo)\b/;

function matchLanguage(languageTag: string): Language | undefined {
  const tag = languageTag.toLowerCase();
  if (TRADITIONAL_CHINESE_PATTERN.test(tag)) return undefined;
  const [primarySubtag] = tag.split('-');
  return LANGUAGES.find((language) => language.split('-')[0] === primarySubtag);
}

/** Returns the first supported language in the device's preference list, or English. */
export function getDeviceLanguage(languageTags: string[]): Language {
  return languageTags.map(matchLanguage).find((language) => language !== undefined) ?? 'en';
}
