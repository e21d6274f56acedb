import { useNavigation } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

import { useAccount, useMember } from '../../context/AccountContext';
import { useServices } from '../../context/ServicesContext';
import { isNotificationEnabled } from '../../functions/shared/alerts';
import { canAccess } from '../../functions/shared/entitlement';
import { playSuccessHaptic } from '../../services/device/haptics';
import { applyRsvpChange } from '../../services/live/outboxHandlers';
import { fetchRsvpSessions, RSVP_SESSIONS_KEY } from '../../services/live/sessions';
import { useNotificationPermission } from '../alerts/useNotificationPermission';
import { useAction } from '../useAction';
import { useOutbox, useOutboxItems } from '../useOutbox';

/**
 * Returns the sessions that the member is going to: `storedSessions` as the server has them, and `sessions`
 * with unsent changes applied. Both are undefined until the first result.
 */
export function useRsvpSessions() {
  const { firestore } = useServices().firebase;
  const { uid } = useAccount();
  const { data: storedSessions } = useQuery({
    queryKey: RSVP_SESSIONS_KEY,
    queryFn: () => fetchRsvpSessions(firestore, uid),
    // Every foreground picks up moved sessions and RSVPs made on another phone; a card that mounts does not.
    staleTime: Infinity,
    refetchOnWindowFocus: 'always',
    refetchOnReconnect: 'always',
  });
  const unsentItems = useOutboxItems((item) => item.type === 'setRsvp' && item.status === 'pending');

  const sessions = useMemo(() => {
    if (unsentItems.length === 0) return storedSessions;
    return unsentItems.map((item) => item.payload).reduce(applyRsvpChange, storedSessions ?? []);
  }, [storedSessions, unsentItems]);

  return { sessions, storedSessions };
}

/** Returns `{ isGoing, isLocked, rsvpCount, toggleRsvp }`. A member who loses Pro can still cancel. */
export function useRsvp(session) {
  const navigation = useNavigation();
  const member = useMember();
  const outbox = useOutbox();
  const { requestPermission } = useNotificationPermission();
  const { sessions, storedSessions } = useRsvpSessions();

  const includesSession = (rsvpSessions) => Boolean(rsvpSessions?.some(({ id }) => id === session.id));
  const isGoing = includesSession(sessions);
  const isLocked = !isGoing && !canAccess(member, session);
  const rsvpCount = Math.max(
    session.rsvpCount + Number(isGoing) - Number(includesSession(storedSessions)),
    0,
  );

  const { runAction: toggleRsvp } = useAction(async () => {
    if (isLocked) {
      navigation.navigate('Paywall');
      return;
    }
    const { id, title, startsAt } = session;
    await outbox.enqueueItem({
      type: 'setRsvp',
      targetKey: `rsvp:${id}`,
      payload: { session: { id, title, startsAt }, isGoing: !isGoing },
    });
    if (isGoing) return;

    playSuccessHaptic();
    if (isNotificationEnabled(member, 'reminder')) await requestPermission();
  });

  return { isGoing, isLocked, rsvpCount, toggleRsvp };
}
