import { getLikeAlertId } from '../../functions/posts/likeAlert.js';
import { HOUR_MS } from '../../functions/shared/time.js';

const READ_AFTER_HOURS = 24;

async function readFields(firestore, path) {
  return (await firestore.doc(path).get()).data();
}

async function readPostAlertFields(firestore, postId) {
  const { title, imageDetails } = await readFields(firestore, `postPreviews/${postId}`);
  return { refId: postId, title, thumbUrl: imageDetails?.[0]?.thumbUrl ?? null };
}

async function buildAlerts({ firestore, members, getImage }) {
  const letterStudy = await readPostAlertFields(firestore, 'letter-study');
  const oudPoster = await readPostAlertFields(firestore, 'oud-poster');
  const seaPoster = await readPostAlertFields(firestore, 'sea-poster');
  const desertPalette = await readPostAlertFields(firestore, 'desert-palette');
  const { title, startsAt } = await readFields(firestore, 'liveSessions/hierarchy-clinic');
  const { nameAr, nameEn } = await readFields(firestore, 'badges/top-review');
  const { mentor, layla, noor, huda, longName } = members;

  return [
    { ageHours: 1, type: 'reply', variant: 'critique', actorId: mentor.uid, ...letterStudy },
    { ageHours: 1.3, type: 'reminder', refId: 'hierarchy-clinic', title, startsAt },
    {
      ageHours: 2,
      id: getLikeAlertId('sea-poster'),
      type: 'like',
      actorId: huda.uid,
      likeCount: 6,
      ...seaPoster,
    },
    { ageHours: 1.5, type: 'reply', variant: 'revision', actorId: layla.uid, ...oudPoster },
    { ageHours: 3, type: 'reply', variant: 'reply', actorId: longName.uid, ...letterStudy },
    { ageHours: 25, type: 'reply', variant: 'helpful', actorId: noor.uid, ...desertPalette },
    { ageHours: 71, type: 'badge', refId: 'top-review', nameAr, nameEn },
    {
      ageHours: 72,
      type: 'review',
      refId: 'bookshop-logo',
      score: 4,
      thumbUrl: getImage('bookshop-logo.jpg').thumbUrl,
    },
    { ageHours: 300, type: 'moderation', variant: 'removed', targetType: 'comment', refId: 'old-comment' },
  ];
}

/** The earlier seeds raise all their alerts in the same second, so `pro` gets one of each type and age instead. */
export default async function seedAlerts(context) {
  const { firestore, nowMs, members } = context;
  const alerts = firestore.collection('alerts');
  const userId = members.pro.uid;
  const batch = firestore.batch();

  (await alerts.where('userId', '==', userId).get()).docs.forEach((snapshot) => batch.delete(snapshot.ref));
  for (const { id, ageHours, ...fields } of await buildAlerts(context)) {
    batch.set(id ? alerts.doc(id) : alerts.doc(), {
      actorId: null,
      ...fields,
      userId,
      read: ageHours > READ_AFTER_HOURS,
      createdAt: new Date(nowMs - ageHours * HOUR_MS),
    });
  }
  await batch.commit();
}
