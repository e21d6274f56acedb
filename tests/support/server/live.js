import { getRsvpId } from '../../../functions/shared/liveSessions.js';
import { HOUR_MS } from '../../../functions/shared/time.js';
import { adminFirestore, waitForDocument, waitForTriggers } from '../core/admin.js';
import { createId } from '../core/createId.js';
import { createDocument } from '../core/factories.js';

/** Creates a free session of one hour, and waits for its preview. */
export async function createLiveSession({ startsInMs = 3 * HOUR_MS, ...fields } = {}) {
  const session = await createDocument('liveSessions', {
    title: createId('Session '),
    hostId: createId('host'),
    startsAt: new Date(Date.now() + startsInMs),
    durationMin: 60,
    streamUrl: `https://stream.mashq.test/${createId()}`,
    proOnly: false,
    ...fields,
  });
  await waitForDocument(`liveSessionPreviews/${session.id}`);
  return session;
}

export function setRsvp(member, session, isGoing) {
  return member.callFunction('setRsvp', { sessionId: session.id, isGoing });
}

export function getRsvpPath(member, session) {
  return `rsvps/${getRsvpId(session.id, member.uid)}`;
}

/** Applies a change from the console, and waits until the preview follows it. */
export async function updateLiveSession(session, fields) {
  await adminFirestore.doc(`liveSessions/${session.id}`).update(fields);
  await waitForTriggers();
}

export async function deleteLiveSession(session) {
  await adminFirestore.doc(`liveSessions/${session.id}`).delete();
  await waitForTriggers();
}

/** The Live tab lists the whole community's sessions, so a test of it starts from none. */
export async function deleteAllLiveSessions() {
  await adminFirestore.recursiveDelete(adminFirestore.collection('liveSessions'));
  await waitForTriggers();
  await adminFirestore.recursiveDelete(adminFirestore.collection('liveSessionPreviews'));
}
