import { mapPageItems } from '../../utils/pagedData';
import { callFunction } from '../firebase/callFunction';
import { getSessionKey, RSVP_SESSIONS_KEY, SESSION_PAGES_KEY } from './sessions';

/** Returns `rsvpSessions` after the RSVP change `{ session, isGoing }`. */
export function applyRsvpChange(rsvpSessions, { session, isGoing }) {
  const otherSessions = rsvpSessions.filter(({ id }) => id !== session.id);
  return isGoing ? [session, ...otherSessions] : otherSessions;
}

function storeRsvp({ payload, result: { rsvpCount }, queryClient }) {
  const updateCount = (session) => (session?.id === payload.session.id ? { ...session, rsvpCount } : session);

  queryClient.setQueryData(getSessionKey(payload.session.id), updateCount);
  queryClient.setQueryData(SESSION_PAGES_KEY, (data) =>
    mapPageItems(data, (items) => items.map(updateCount)),
  );
  queryClient.setQueryData(RSVP_SESSIONS_KEY, (rsvpSessions = []) => applyRsvpChange(rsvpSessions, payload));
  // A fetch that is in flight may have read the RSVPs before this write.
  queryClient.invalidateQueries({ queryKey: RSVP_SESSIONS_KEY });
}

export default {
  setRsvp: {
    isBackground: true,
    keepsLastOnly: true,
    sendItem: ({ payload: { session, isGoing }, firebase }) =>
      callFunction(firebase.functions, 'setRsvp', { sessionId: session.id, isGoing }),
    onSent: storeRsvp,
  },
};
