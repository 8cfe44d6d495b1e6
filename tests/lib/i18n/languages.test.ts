import { getDeviceLanguage } from '@/lib/i18n/languages';

test.each([
  [['de-AT'], 'de'],
  [['pt-PT'], 'pt'],
  [['zh-CN'], 'zh-Hans'],
  [['zh-Hans-HK'], 'zh-Hans'],
  [['zh-Hant-TW', 'ja-JP'], 'ja'],
  [['zh-TW'], 'en'],
  [['fi-FI', 'sv-FI', 'en-GB'], 'sv'],
  [['kok-IN'], 'en'],
  [[], 'en'],
])('the device languages %j select %s', (languageTags, expectedLanguage) => {
  expect(getDeviceLanguage(languageTags)).toBe(expectedLanguage);
});
