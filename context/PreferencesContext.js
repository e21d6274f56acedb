import { getLocales } from 'expo-localization';
import { createContext, use, useCallback, useEffect, useMemo, useState } from 'react';

import { readJson, writeJson } from '../services/storage/jsonStorage';
import { PREFERENCES_KEY } from '../services/storage/storageKeys';
import { useServices } from './ServicesContext';

const PreferencesContext = createContext(null);

function toPreferences(storedPreferences) {
  const phoneLocale = getLocales()[0].languageCode === 'en' ? 'en' : 'ar';
  const { locale, theme, accountLocale = null } = storedPreferences ?? {};

  return {
    locale: ['ar', 'en'].includes(locale) ? locale : phoneLocale,
    theme: ['dark', 'light'].includes(theme) ? theme : 'system',
    accountLocale,
  };
}

/** Holds the choices that belong to the phone and so apply before sign-in. */
export function PreferencesProvider({ children }) {
  const { storage } = useServices();
  const [preferences, setPreferences] = useState(null);

  useEffect(() => {
    readJson(storage, PREFERENCES_KEY).then((stored) => setPreferences(toPreferences(stored)));
  }, [storage]);

  // Stores before it applies, because a change of direction reloads the app.
  const updatePreferences = useCallback(
    async (changes) => {
      const nextPreferences = { ...preferences, ...changes };
      await writeJson(storage, PREFERENCES_KEY, nextPreferences);
      setPreferences(nextPreferences);
    },
    [preferences, storage],
  );

  const value = useMemo(() => ({ preferences, updatePreferences }), [preferences, updatePreferences]);
  return preferences && <PreferencesContext value={value}>{children}</PreferencesContext>;
}

/** `preferences` is `{ locale: 'ar' | 'en', theme: 'system' | 'dark' | 'light' }`. */
export function usePreferences() {
  return use(PreferencesContext);
}
