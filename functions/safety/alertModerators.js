import { FieldValue, getFirestore } from 'firebase-admin/firestore';

import { setAlert } from '../alerts/setAlert.js';
import { defineCreateTrigger } from '../core/defineTrigger.js';
import { getReference, readDocument, runTransaction } from '../core/documents.js';
import { toMillis } from '../shared/time.js';

const MODERATOR_MAX_COUNT = 200;

async function readModeratorIds() {
  const { docs } = await getFirestore()
    .collection('users')
    .where('role', '==', 'moderator')
    .where('status', '==', 'active')
    .select()
    .limit(MODERATOR_MAX_COUNT)
    .get();
  return docs.map((snapshot) => snapshot.id);
}

/** A moderator has one report alert. While it is unread it is updated in place, so a burst sends one push. */
function writeReportAlert(transaction, { userId, alertSnapshot, report }) {
  const isAnnounced = toMillis(alertSnapshot.get('createdAt')) >= toMillis(report.createdAt);
  if (isAnnounced) return;

  const subject = { refId: report.id, targetType: report.targetType };
  if (alertSnapshot.get('read') === false) {
    transaction.update(alertSnapshot.ref, { ...subject, createdAt: FieldValue.serverTimestamp() });
  } else {
    setAlert(transaction, {
      ...subject,
      id: alertSnapshot.id,
      userId,
      type: 'moderation',
      variant: 'report',
    });
  }
}

export const alertModerators = defineCreateTrigger({
  document: 'reports/{reportId}',
  async handler({ params }) {
    const report = await readDocument(getReference('reports', params.reportId));
    if (report?.state !== 'open') return;

    const userIds = (await readModeratorIds()).filter((userId) => userId !== report.reporterId);
    if (userIds.length === 0) return;

    await runTransaction(async (transaction) => {
      const references = userIds.map((userId) => getReference('alerts', `report_${userId}`));
      const alertSnapshots = await transaction.getAll(...references);
      alertSnapshots.forEach((alertSnapshot, index) =>
        writeReportAlert(transaction, { userId: userIds[index], alertSnapshot, report }),
      );
    });
  },
});
