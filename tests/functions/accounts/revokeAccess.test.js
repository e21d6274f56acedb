import { createUserWithEmailAndPassword, signInWithEmailAndPassword } from 'firebase/auth';

import { createEmail } from '../../support/server/accounts.js';
import {
  createAccount,
  createClient,
  createDocument,
  createMember,
  expectRefusal,
  findDocuments,
} from '../../support/index.js';
import { receiveCode, signInByCode } from '../../support/server/signInCodes.js';

const REGISTRATION = { displayName: 'Layla', locale: 'en', acceptsTerms: true };

function signInByPassword({ email, password }) {
  return signInWithEmailAndPassword(createClient().auth, email, password);
}

describe('when someone else registered the address with a password', () => {
  let impostor;
  let owner;

  beforeAll(async () => {
    impostor = await createMember({ emailVerified: false });
    await createDocument('deviceTokens', { userId: impostor.uid, token: 'impostor-phone', platform: 'ios' });
    owner = await signInByCode(impostor.email);
  });

  test('the owner is told that the password was revoked', () => {
    expect(owner.isPasswordRevoked).toBe(true);
  });

  test('the password stops working', () =>
    expect(signInByPassword(impostor)).rejects.toThrow('wrong-password'));

  test('the older token stops working', () =>
    expectRefusal(impostor.callFunction('registerMember', REGISTRATION), 'sessionRevoked'));

  test('the owner’s token works', () =>
    expect(owner.callFunction('registerMember', REGISTRATION)).resolves.toBeNull());

  test('the older device gets no more pushes', async () => {
    expect(await findDocuments('deviceTokens', { userId: owner.uid })).toEqual([]);
  });
});

describe('when someone else created the account but never registered', () => {
  test('the older token is refused before and after the owner registers', async () => {
    const email = createEmail();
    const impostor = createClient();
    await createUserWithEmailAndPassword(impostor.auth, email, 'impostor-password');
    const owner = await signInByCode(email);

    await expectRefusal(impostor.callFunction('registerMember', REGISTRATION), 'sessionRevoked');
    await owner.callFunction('registerMember', REGISTRATION);
    await expectRefusal(impostor.callFunction('activateSubscription', { receipt: 'x' }), 'sessionRevoked');
  });
});

describe('the password survives a code', () => {
  test('when the address is already verified', async () => {
    const account = await createAccount();
    await signInByCode(account.email);

    expect((await signInByPassword(account)).user.uid).toBe(account.uid);
  });

  test('when the caller is already signed in to the account', async () => {
    const account = await createAccount({ emailVerified: false });
    await account.callFunction('verifySignInCode', {
      email: account.email,
      code: await receiveCode(account.email),
    });

    expect((await signInByPassword(account)).user.emailVerified).toBe(true);
  });
});
