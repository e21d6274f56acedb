import { getFirestore, Timestamp } from 'firebase-admin/firestore';

import { setAlert } from '../alerts/setAlert.js';
import { defineSchedule } from '../core/defineTrigger.js';
import { readDocument, runTransaction } from '../core/documents.js';
import { REMINDER_LEAD_MS } from '../shared/liveSessions.js';
import { toMillis } from '../shared/time.js';
import { defineRsvpJob } from './defineRsvpJob.js';
import { getRsvpSessionFields } from './rsvps.js';

const SESSION_MAX_COUNT = 50;

export const reminderAlertJob = defineRsvpJob({
  collection: 'reminderAlertJobs',
  processRsvp(transaction, { session, rsvp }) {
    if (!session) return;
    setAlert(transaction, {
      id: `reminder_${rsvp.id}`,
      userId: rsvp.get('userId'),
      type: 'reminder',
      refId: session.id,
      ...getRsvpSessionFields(session),
    });
  },
});

function startReminderJobOnce(sessionReference) {
  return runTransaction(async (transaction) => {
    const session = await readDocument(sessionReference, transaction);
    // `remindedStartsAt` holds a start time, so a session that moves gets a reminder for its new time.
    if (!session || toMillis(session.remindedStartsAt) === toMillis(session.startsAt)) return;

    transaction.update(sessionReference, { remindedStartsAt: session.startsAt });
    reminderAlertJob.startJob({ sessionId: session.id }, transaction);
  });
}

export const queueReminderAlerts = defineSchedule({
  schedule: 'every 5 minutes',
  async handler({ nowMs }) {
    const { docs } = await getFirestore()
      .collection('liveSessions')
      .where('startsAt', '>', Timestamp.fromMillis(nowMs))
      .where('startsAt', '<=', Timestamp.fromMillis(nowMs + REMINDER_LEAD_MS))
      .select()
      .limit(SESSION_MAX_COUNT)
      .get();
    await Promise.all(docs.map((snapshot) => startReminderJobOnce(snapshot.ref)));
  },
});
