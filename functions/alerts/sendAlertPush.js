import { defineCreateTrigger } from '../core/defineTrigger.js';
import { getReference, readDocument } from '../core/documents.js';
import { getAlertRoute } from '../shared/alerts.js';
import { HOUR_MS, toMillis } from '../shared/time.js';
import { buildAlertMessage } from './buildAlertMessage.js';
import { sendPushToUser } from './sendPushToUser.js';

/** A failed delivery is retried for this long; after that the alert is only in the list. */
const PUSH_MAX_AGE_MS = HOUR_MS;

function isPushDue(alert) {
  return alert?.read === false && Date.now() - toMillis(alert.createdAt) < PUSH_MAX_AGE_MS;
}

async function pushAlert(alert, dependencies) {
  const actor = alert.actorId && (await readDocument(getReference('users', alert.actorId)));
  await sendPushToUser({
    userId: alert.userId,
    actorId: alert.actorId,
    settingKey: alert.type,
    buildMessage: (locale) => buildAlertMessage({ alert, actorName: actor?.displayName, locale }),
    data: { ...getAlertRoute(alert), alertId: alert.id },
    dependencies,
  });
}

// The trigger watches the job that setAlert queues, not the alert, so marking alerts read runs no function.
export const sendAlertPush = defineCreateTrigger({
  document: 'alertPushJobs/{alertId}',
  async handler({ params, dependencies }) {
    const jobReference = getReference('alertPushJobs', params.alertId);
    if (!(await readDocument(jobReference))) return;

    const alert = await readDocument(getReference('alerts', params.alertId));
    if (isPushDue(alert)) await pushAlert(alert, dependencies);
    await jobReference.delete();
  },
});
