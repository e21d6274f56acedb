import { createContext, use, useEffect, useMemo } from 'react';
import { I18nextProvider } from 'react-i18next';

import { getLocaleDirection } from '../functions/shared/text';
import { createI18n } from '../i18n/createI18n';
import { applyLayoutDirection } from '../services/device/applyLayoutDirection';
import { createDateFormatters } from '../utils/format';
import { getLocalizedField } from '../utils/localizedText';
import { usePreferences } from './PreferencesContext';
import { useServices } from './ServicesContext';

const LocaleContext = createContext(null);

export function LocaleProvider({ children }) {
  const { storage } = useServices();
  const { locale } = usePreferences().preferences;
  const direction = getLocaleDirection(locale);
  const i18n = useMemo(() => createI18n(locale), [locale]);

  useEffect(() => {
    applyLayoutDirection(storage, direction);
  }, [storage, direction]);

  const value = useMemo(
    () => ({
      locale,
      direction,
      getLocalizedText: (document, fieldName) => getLocalizedField(document, fieldName, locale).text,
      ...createDateFormatters(locale, i18n.t),
    }),
    [locale, direction, i18n],
  );

  return (
    <I18nextProvider i18n={i18n}>
      <LocaleContext value={value}>{children}</LocaleContext>
    </I18nextProvider>
  );
}

/** Returns `{ locale, direction, getLocalizedText }` and the formatters of createDateFormatters. */
export function useLocale() {
  return use(LocaleContext);
}
