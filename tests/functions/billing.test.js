import { createFakeReceipt } from '../../dev/fakes/billing.js';
import { DAY_MS } from '../../functions/shared/time.js';
import { adminFirestore, createId, createMember, expectRefusal, getDocument } from '../support/index.js';

const FIRST_EXPIRY_MS = Date.now() + 30 * DAY_MS;
const RENEWED_EXPIRY_MS = FIRST_EXPIRY_MS + 30 * DAY_MS;

function activateSubscription(member, subscriptionId, expiresAtMs = FIRST_EXPIRY_MS) {
  return member.callFunction('activateSubscription', {
    receipt: createFakeReceipt(subscriptionId, expiresAtMs),
  });
}

async function getSubscription(member) {
  const { tier, proUntil } = await getDocument(`users/${member.uid}`);
  return { tier, proUntilMs: proUntil?.toMillis() ?? null };
}

async function createSubscriber(expiresAtMs) {
  const subscriptionId = createId('subscription');
  const member = await createMember();
  await activateSubscription(member, subscriptionId, expiresAtMs);
  return { member, subscriptionId };
}

test('a receipt grants Pro until it expires', async () => {
  const { member } = await createSubscriber(FIRST_EXPIRY_MS);

  expect(await getSubscription(member)).toEqual({ tier: 'pro', proUntilMs: FIRST_EXPIRY_MS });
});

test('a renewed receipt extends Pro', async () => {
  const { member, subscriptionId } = await createSubscriber(FIRST_EXPIRY_MS);
  await activateSubscription(member, subscriptionId, RENEWED_EXPIRY_MS);

  expect((await getSubscription(member)).proUntilMs).toBe(RENEWED_EXPIRY_MS);
});

test('an older receipt does not shorten Pro', async () => {
  const { member, subscriptionId } = await createSubscriber(RENEWED_EXPIRY_MS);
  await activateSubscription(member, subscriptionId, FIRST_EXPIRY_MS);

  expect((await getSubscription(member)).proUntilMs).toBe(RENEWED_EXPIRY_MS);
});

test('a subscription serves one account', async () => {
  const { subscriptionId } = await createSubscriber();
  const otherMember = await createMember();

  await expectRefusal(activateSubscription(otherMember, subscriptionId, RENEWED_EXPIRY_MS), 'receiptInUse');
  expect((await getSubscription(otherMember)).tier).toBe('free');
});

test('the subscription of a deleted account can move to a new one', async () => {
  const { member, subscriptionId } = await createSubscriber();
  await adminFirestore.doc(`users/${member.uid}`).update({ status: 'deleted' });
  const newMember = await createMember();
  await activateSubscription(newMember, subscriptionId);

  expect((await getSubscription(newMember)).tier).toBe('pro');
});

test('an expired receipt is refused', async () => {
  await expectRefusal(
    activateSubscription(await createMember(), createId(), Date.now() - 1),
    'receiptExpired',
  );
});

test('a receipt that the store does not confirm is refused', async () => {
  const member = await createMember();

  await expectRefusal(member.callFunction('activateSubscription', { receipt: 'unknown' }), 'receiptInvalid');
});
