import { QueryClientProvider } from '@tanstack/react-query';
import { createContext, use, useEffect, useEffectEvent, useMemo, useState } from 'react';

import { hasPro } from '../functions/shared/entitlement';
import { DAY_MS } from '../functions/shared/time';
import { openAccount } from '../services/session/openAccount';
import { useServices } from './ServicesContext';

const AccountContext = createContext(null);
const MemberContext = createContext(null);

// No document changes when a subscription runs out, so a timer notices it.
function useIsPro(member) {
  const [nowMs, setNowMs] = useState(Date.now);
  const isPro = hasPro(member, nowMs);

  useEffect(() => {
    if (typeof member.proUntil !== 'number' || member.proUntil <= nowMs) return undefined;
    // A delay beyond 2^31 ms overflows, so a long wait is taken a day at a time.
    const timer = setTimeout(() => setNowMs(Date.now()), Math.min(member.proUntil - Date.now(), DAY_MS));
    return () => clearTimeout(timer);
  }, [member.proUntil, nowMs]);

  return isPro;
}

/** Opens the stored data of `member`. Mount it with `key={member.id}`. */
export function AccountProvider({ member, children }) {
  const services = useServices();
  const isPro = useIsPro(member);
  const [account, setAccount] = useState(null);
  const openMemberAccount = useEffectEvent(() => openAccount({ services, uid: member.id, isPro }));

  useEffect(() => {
    const accountPromise = openMemberAccount();
    accountPromise.then(setAccount);
    return () => {
      accountPromise.then((openedAccount) => openedAccount.closeAccount());
    };
  }, []);

  useEffect(() => {
    account?.setEntitlement(isPro);
  }, [account, isPro]);

  const isDeleted = member.status === 'deleted';
  useEffect(() => {
    if (isDeleted) account?.signOutAccount();
  }, [account, isDeleted]);

  const memberWithEntitlement = useMemo(() => ({ ...member, isPro }), [member, isPro]);
  if (!account) return null;

  return (
    <AccountContext value={account}>
      <MemberContext value={memberWithEntitlement}>
        <QueryClientProvider client={account.queryClient}>{children}</QueryClientProvider>
      </MemberContext>
    </AccountContext>
  );
}

/** Returns the result of openAccount, which never changes while the member is signed in. */
export function useAccount() {
  return use(AccountContext);
}

/** Returns the member's live `users` document, with `isPro` added. */
export function useMember() {
  return use(MemberContext);
}
