import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useDeviceLanguage } from '@/hooks/use-formatter';
import { usePreference, useSetPreferences } from '@/hooks/use-preferences';
import { LANGUAGE_DEFINITIONS, LANGUAGES } from '@/lib/i18n/languages';

import { SelectRow } from './select-row';

export function LanguageRow(): ReactElement {
  const { t } = useTranslation();
  const setPreferences = useSetPreferences();
  const language = usePreference('language');
  const { nativeName } = LANGUAGE_DEFINITIONS[useDeviceLanguage()];
  return (
    <SelectRow
      icon="language-outline"
      label={t('settings.language')}
      options={[
        { value: 'system', label: t('settings.deviceLanguage', { language: nativeName }) },
        ...LANGUAGES.map((value) => ({ value, label: LANGUAGE_DEFINITIONS[value].nativeName })),
      ]}
      value={language}
      onChange={(value) => setPreferences({ language: value })}
    />
  );
}
