import { FieldValue } from 'firebase-admin/firestore';

import { assertCanAccess } from '../core/access.js';
import { getReference, readDocument, requireDocument, runTransaction } from '../core/documents.js';
import { createRefusal } from '../core/refusal.js';
import { getRsvpId, getSessionPhase } from '../shared/liveSessions.js';

/** An RSVP holds a copy of these fields, so a phone finds all its reminders with one small query. */
export function getRsvpSessionFields({ title = '', startsAt = null }) {
  return { title, startsAt };
}

/** The RSVP and the session's `rsvpCount` change in one transaction, so a repeated call counts once. */
export function createRsvp({ sessionId, caller }) {
  return runTransaction(async (transaction) => {
    const sessionReference = getReference('liveSessions', sessionId);
    const rsvpReference = getReference('rsvps', getRsvpId(sessionId, caller.id));
    const session = await requireDocument(sessionReference, transaction);
    if (await readDocument(rsvpReference, transaction)) return;

    assertCanAccess(caller, session);
    if (getSessionPhase(session, Date.now()) === 'ended') {
      throw createRefusal('sessionEnded', `liveSessions/${sessionId} has ended`);
    }
    transaction.create(rsvpReference, {
      sessionId,
      userId: caller.id,
      ...getRsvpSessionFields(session),
      createdAt: FieldValue.serverTimestamp(),
    });
    transaction.update(sessionReference, { rsvpCount: FieldValue.increment(1) });
  });
}

/** Needs no entitlement, and works for a session that has ended or been deleted. */
export function deleteRsvp({ sessionId, userId }) {
  return runTransaction(async (transaction) => {
    const sessionReference = getReference('liveSessions', sessionId);
    const rsvpReference = getReference('rsvps', getRsvpId(sessionId, userId));
    const session = await readDocument(sessionReference, transaction);
    if (!(await readDocument(rsvpReference, transaction))) return;

    transaction.delete(rsvpReference);
    if (session?.rsvpCount > 0) transaction.update(sessionReference, { rsvpCount: FieldValue.increment(-1) });
  });
}
