import { sendAlertPush } from '../../../functions/alerts/sendAlertPush.js';
import { setAlert } from '../../../functions/alerts/setAlert.js';
import { MINUTE_MS } from '../../../functions/shared/time.js';
import { countUnreadAlerts, createAlert, createDeviceToken } from '../../support/server/alerts.js';
import {
  adminAuth,
  adminFirestore,
  createId,
  createMember,
  findDocuments,
  getDocument,
  getSentPushes,
  waitForTriggers,
} from '../../support/index.js';

let actor;

beforeAll(async () => {
  actor = await createMember({ displayName: 'Omar' });
});

/** Returns the id of the alert once its push has been handled. */
async function raiseAlert(member, fields) {
  const id = createId('alert');
  const alert = {
    type: 'reply',
    variant: 'critique',
    refId: 'post1',
    actorId: actor.uid,
    title: 'Oud poster',
  };
  await adminFirestore.runTransaction(async (transaction) =>
    setAlert(transaction, { id, userId: member.uid, ...alert, ...fields }),
  );
  await waitForTriggers();
  return id;
}

async function createRecipient(fields) {
  const member = await createMember(fields);
  const token = await createDeviceToken(member);
  return { member, getPushes: () => getSentPushes(token) };
}

test('an alert is pushed with the route of its target', async () => {
  const { member, getPushes } = await createRecipient();

  await raiseAlert(member, { commentId: 'comment1' });

  expect(getPushes()).toMatchObject([
    { data: { routeName: 'PostDetail', params: { postId: 'post1', commentId: 'comment1' } } },
  ]);
});

test('a push names its alert', async () => {
  const { member, getPushes } = await createRecipient();

  const alertId = await raiseAlert(member);

  expect(getPushes()).toMatchObject([{ data: { alertId } }]);
});

test.each([
  ['ar', 'نقد جديد من \u2068Omar\u2069'],
  ['en', 'New critique from \u2068Omar\u2069'],
])('a recipient whose locale is %s gets the push in that language', async (locale, title) => {
  const { member, getPushes } = await createRecipient({ locale });

  await raiseAlert(member);

  expect(getPushes()).toMatchObject([{ title, body: 'Oud poster' }]);
});

test('the badge counts unread alerts, except those from blocked members', async () => {
  const { member, getPushes } = await createRecipient({ hiddenUserIds: ['blockedMember'] });
  await createAlert(member);
  await createAlert(member, { read: true });
  await createAlert(member, { actorId: 'blockedMember' });

  await raiseAlert(member);

  expect(getPushes()).toMatchObject([{ badge: 2 }]);
});

test('a type that is turned off is listed but not pushed', async () => {
  const { member, getPushes } = await createRecipient({ notificationSettings: { reply: false } });

  await raiseAlert(member);

  expect(await countUnreadAlerts(member)).toBe(1);
  expect(getPushes()).toEqual([]);
});

test('an alert from a member whom the recipient has reported is not pushed', async () => {
  const { member, getPushes } = await createRecipient({ hiddenUserIds: [actor.uid] });

  await raiseAlert(member);

  expect(getPushes()).toEqual([]);
});

test('a phone whose session was revoked gets no push', async () => {
  const member = await createMember();
  const token = await createDeviceToken(member, { updatedAt: new Date(Date.now() - MINUTE_MS) });
  await adminAuth.revokeRefreshTokens(member.uid);

  await raiseAlert(member, { type: 'review', score: 4 });

  expect(getSentPushes(token)).toEqual([]);
});

test('a suspended member gets no push', async () => {
  const { member, getPushes } = await createRecipient({ status: 'suspended' });

  await raiseAlert(member);

  expect(getPushes()).toEqual([]);
});

test("a member's own action raises no alert", async () => {
  const alertId = await raiseAlert(actor);

  expect(await getDocument(`alerts/${alertId}`)).toBeNull();
});

test('a repeated trigger event sends no second push', async () => {
  const { member } = await createRecipient();
  const alertId = await raiseAlert(member);
  const sendPush = jest.fn();

  await sendAlertPush.handler({ params: { alertId }, dependencies: { sendPush } });

  expect(sendPush).not.toHaveBeenCalled();
});

test('a token belongs only to the last account that registered it', async () => {
  const nextMember = await createMember();
  const token = await createDeviceToken(actor, { updatedAt: new Date(Date.now() - MINUTE_MS) });

  await createDeviceToken(nextMember, { token });
  await waitForTriggers();

  expect(await findDocuments('deviceTokens', { token })).toMatchObject([{ userId: nextMember.uid }]);
});
