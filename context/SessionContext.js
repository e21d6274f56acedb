import { createContext, use, useEffect, useState } from 'react';

import { subscribeToSession } from '../services/session/subscribeToSession';
import { usePreferences } from './PreferencesContext';
import { useServices } from './ServicesContext';

const SessionContext = createContext(null);

// The phone adopts the account's locale when that changes, at sign-in or on another phone. Comparing it
// with the phone's own locale would undo a choice that is still waiting in the outbox.
function useAccountLocale(session) {
  const { preferences, updatePreferences } = usePreferences();
  const accountLocale = session?.member?.locale ?? null;
  const hasChanged = session !== null && accountLocale !== preferences.accountLocale;

  useEffect(() => {
    if (hasChanged) updatePreferences({ accountLocale, locale: accountLocale ?? preferences.locale });
  }, [hasChanged, accountLocale, preferences.locale, updatePreferences]);
}

export function SessionProvider({ children }) {
  const services = useServices();
  const [session, setSession] = useState(null);

  useEffect(() => subscribeToSession(services, setSession), [services]);
  useAccountLocale(session);

  return session && <SessionContext value={session}>{children}</SessionContext>;
}

/** Returns `{ status, uid, member }`, as subscribeToSession describes. */
export function useSession() {
  return use(SessionContext);
}
