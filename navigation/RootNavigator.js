import { memo, useState } from 'react';

import { AccountProvider } from '../context/AccountContext';
import { useServices } from '../context/ServicesContext';
import { useSession } from '../context/SessionContext';
import { useSignedOutCleanup } from '../hooks/alerts/useSignedOutCleanup';
import { createLinkInbox } from '../services/links/deepLinks';
import GateNavigator from './GateNavigator';
import MemberNavigator from './MemberNavigator';

// Memoised, so that a change to the member's document re-renders only what reads it.
const SessionNavigator = memo(function SessionNavigator({ status, ...props }) {
  return status === 'active' ? <MemberNavigator {...props} /> : <GateNavigator status={status} {...props} />;
});

export default function RootNavigator({ navigationRef }) {
  const { storage } = useServices();
  const { status, member } = useSession();
  const [linkInbox] = useState(() => createLinkInbox(storage));
  useSignedOutCleanup();

  const navigator = <SessionNavigator status={status} navigationRef={navigationRef} linkInbox={linkInbox} />;

  if (!member) return navigator;
  return (
    <AccountProvider key={member.id} member={member}>
      {navigator}
    </AccountProvider>
  );
}
