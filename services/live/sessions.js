import { collection, limit, orderBy, query, Timestamp, where } from 'firebase/firestore';

import { openWebLink } from '../device/openWebLink';
import { fetchDocument, fetchDocuments, fetchPage } from '../firebase/documents';
import { createRefusal } from '../firebase/errors';
import { REMINDER_MAX_COUNT } from './reminders';

const PREVIEW_COLLECTION = 'liveSessionPreviews';

export const SESSION_PAGES_KEY = ['live', 'pages'];
export const RSVP_SESSIONS_KEY = ['live', 'rsvps'];

export function getSessionKey(sessionId) {
  return ['live', 'session', sessionId];
}

async function fetchSectionPage(firestore, { hasEnded, splitMs, pageCursor }) {
  const sectionQuery = query(
    collection(firestore, PREVIEW_COLLECTION),
    where('endsAt', hasEnded ? '<=' : '>', Timestamp.fromMillis(splitMs)),
  );
  const { items, nextCursor } = await fetchPage(sectionQuery, {
    orderField: 'endsAt',
    direction: hasEnded ? 'desc' : 'asc',
    cursor: pageCursor,
  });
  return { items, nextCursor: nextCursor && { hasEnded, splitMs, pageCursor: nextCursor } };
}

/** Pages through the sessions that have not ended, soonest first, and then the past ones, latest first. */
export async function fetchSessionsPage(firestore, cursor) {
  const section = cursor ?? { hasEnded: false, splitMs: Date.now() };
  const page = await fetchSectionPage(firestore, section);
  if (section.hasEnded || page.nextCursor) return page;

  const pastPage = await fetchSectionPage(firestore, { hasEnded: true, splitMs: section.splitMs });
  return { items: [...page.items, ...pastPage.items], nextCursor: pastPage.nextCursor };
}

export function fetchSession(firestore, sessionId) {
  return fetchDocument(firestore, PREVIEW_COLLECTION, sessionId);
}

/** Returns `{ id, title, startsAt }` for each session that `uid` is going to and that has not started. */
export async function fetchRsvpSessions(firestore, uid) {
  const rsvps = await fetchDocuments(
    query(
      collection(firestore, 'rsvps'),
      where('userId', '==', uid),
      where('startsAt', '>', Timestamp.now()),
      orderBy('startsAt'),
      limit(REMINDER_MAX_COUNT),
    ),
  );
  return rsvps.map(({ sessionId, title, startsAt }) => ({ id: sessionId, title, startsAt }));
}

/** The link is read at the moment of joining, so the rules decide then and the phone never stores it. */
export async function openSessionStream(firestore, sessionId) {
  const session = await fetchDocument(firestore, 'liveSessions', sessionId);
  if (!session) throw createRefusal('notFound', `liveSessions/${sessionId} does not exist`);
  if (!session.streamUrl) throw createRefusal('streamNotReady', `liveSessions/${sessionId} has no streamUrl`);
  await openWebLink(session.streamUrl);
}
