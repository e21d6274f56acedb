import { createFakeReceipt } from '../../dev/fakes/billing.js';
import { api } from '../../functions/index.js';
import { SECOND_MS } from '../../functions/shared/time.js';
import { createAccount, createId, createMember, expectRefusal, getDocument } from '../support/index.js';
import { RELEASE_SETTINGS } from '../support/releaseSettings.js';

// The functions of the release entry, run in this process against the Firestore emulator.

beforeAll(() => {
  Object.assign(process.env, RELEASE_SETTINGS);
});

function runCallable(name, { uid, email }, data) {
  return api[name].run({ auth: { uid, token: { email, auth_time: Date.now() / SECOND_MS } }, data });
}

test("the release functions refuse the fake's receipt", async () => {
  const member = await createMember();
  const receipt = createFakeReceipt(createId('subscription'));

  await expectRefusal(runCallable('activateSubscription', member, { receipt }), 'receiptInvalid');

  expect(await getDocument(`users/${member.uid}`)).toMatchObject({ tier: 'free' });
});

test("a member who registers gets a prefix in the operator's bucket", async () => {
  const account = await createAccount();

  await runCallable('registerMember', account, { displayName: 'Layla', locale: 'ar', acceptsTerms: true });

  const { mediaUrlPrefix } = await getDocument(`users/${account.uid}`);
  expect(mediaUrlPrefix).toMatch(/^https:\/\/media\.mashq\.test\/members\/[\w-]+\/$/);
});

test('every function deploys to DEPLOY_REGION', () => {
  const regions = Object.values(api).map((cloudFunction) => String(cloudFunction.__endpoint.region));

  expect([...new Set(regions)]).toEqual(['params.DEPLOY_REGION']);
});
