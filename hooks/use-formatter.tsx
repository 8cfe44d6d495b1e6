import { useLocales } from 'expo-localization';
import { createContext, useMemo, type ReactElement, type ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';

import { createI18n } from '@/lib/i18n/create-i18n';
import { createFormatter, type Formatter } from '@/lib/i18n/formatter';
import { getDeviceLanguage, type Language } from '@/lib/i18n/languages';

import { usePreference } from './use-preferences';
import { useRequiredContext } from './use-required-context';

const FormatterContext = createContext<Formatter | undefined>(undefined);

export function useDeviceLanguage(): Language {
  return getDeviceLanguage(useLocales().map((locale) => locale.languageTag));
}

/** Provides translations and the formatter. Both change in the same render as the preference. */
export function LocalizationProvider({ children }: { children: ReactNode }): ReactElement {
  const deviceLanguage = useDeviceLanguage();
  const languagePreference = usePreference('language');
  const language = languagePreference === 'system' ? deviceLanguage : languagePreference;
  const lengthUnit = usePreference('lengthUnit');
  const speedUnit = usePreference('speedUnit');
  const heatInputUnit = usePreference('heatInputUnit');
  const decimals = usePreference('decimals');

  // A new identity of either value re-renders every screen.
  const i18n = useMemo(() => createI18n(language), [language]);
  const formatter = useMemo(
    () => createFormatter(i18n.t, { language, lengthUnit, speedUnit, heatInputUnit, decimals }),
    [i18n, language, lengthUnit, speedUnit, heatInputUnit, decimals],
  );

  return (
    <I18nextProvider i18n={i18n}>
      <FormatterContext value={formatter}>{children}</FormatterContext>
    </I18nextProvider>
  );
}

export function useFormatter(): Formatter {
  return useRequiredContext(FormatterContext, 'LocalizationProvider');
}
