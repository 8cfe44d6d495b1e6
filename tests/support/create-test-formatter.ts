import { createI18n } from '@/lib/i18n/create-i18n';
import { createFormatter } from '@/lib/i18n/formatter';
import { INITIAL_PREFERENCES } from '@/lib/preferences/schemas';

export function createTestFormatter({ language = 'en', ...preferences } = {}) {
  const { t } = createI18n(language);
  return { t, formatter: createFormatter(t, { ...INITIAL_PREFERENCES, ...preferences, language }) };
}
