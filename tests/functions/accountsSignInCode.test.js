import {
  createUserWithEmailAndPassword,
  signInWithCustomToken,
  signInWithEmailAndPassword,
} from 'firebase/auth';

import { hashText } from '../../functions/accounts/hashText.js';
import { requestSignInCode } from '../../functions/accounts/requestSignInCode.js';
import { HOUR_MS, MINUTE_MS } from '../../functions/shared/time.js';
import { createEmail, getSentCode, getIncorrectCode } from '../support/accounts.js';
import {
  adminAuth,
  adminFirestore,
  createAccount,
  createClient,
  createDocument,
  createMember,
  expectRefusal,
  findDocuments,
  getDocument,
  getSentEmails,
} from '../support/index.js';

jest.mock('firebase-functions/logger');

const REGISTRATION = { displayName: 'Layla', locale: 'en', acceptsTerms: true };
const visitor = createClient();

function getCodePath(email) {
  return `signInCodes/${hashText(email)}`;
}

function requestCode(email, locale = 'en') {
  return visitor.callFunction('requestSignInCode', { email, locale });
}

async function receiveCode(email) {
  await requestCode(email);
  return getSentCode(email);
}

function verifyCode(email, code) {
  return visitor.callFunction('verifySignInCode', { email, code });
}

async function signInByCode(email) {
  const { token, isPasswordRevoked } = await verifyCode(email, await receiveCode(email));
  const client = createClient();
  const { user } = await signInWithCustomToken(client.auth, token);
  return { ...client, uid: user.uid, isPasswordRevoked };
}

function signInByPassword({ email, password }) {
  return signInWithEmailAndPassword(createClient().auth, email, password);
}

function setResendTime(email, timeMs) {
  return adminFirestore.doc(getCodePath(email)).update({ resendAt: new Date(timeMs) });
}

describe('requesting a code', () => {
  test('the email is in the requested language', async () => {
    const email = createEmail();
    await requestCode(email, 'ar');

    expect(getSentEmails(email)).toMatchObject([{ subject: 'رمز الدخول إلى مَشْق' }]);
  });

  test('the database holds neither the code nor the address', async () => {
    const email = createEmail();
    const code = await receiveCode(email);
    const { codeHash, ...otherFields } = await getDocument(getCodePath(email));

    expect(codeHash.includes(code)).toBe(false);
    expect(Object.keys(otherFields).sort()).toEqual(['expiresAt', 'id', 'resendAt', 'wrongAttemptCount']);
  });

  test('a code lasts ten minutes', async () => {
    const email = createEmail();
    const startMs = Date.now();
    await requestCode(email);
    const issuedAtMs = (await getDocument(getCodePath(email))).expiresAt.toMillis() - 10 * MINUTE_MS;

    expect(issuedAtMs).toBeGreaterThanOrEqual(startMs);
    expect(issuedAtMs).toBeLessThanOrEqual(Date.now());
  });

  test('known and unknown addresses get the same answer', async () => {
    const member = await createMember();

    expect(await requestCode(member.email)).toEqual(await requestCode(createEmail()));
  });

  test('a list of addresses is refused', () =>
    expectRefusal(requestCode(`${createEmail()},${createEmail()}`), 'invalidInput'));

  test('a request within the resend delay sends nothing', async () => {
    const email = createEmail();
    await requestCode(email);
    await setResendTime(email, Date.now() + HOUR_MS);

    await expectRefusal(requestCode(email), 'codeAlreadySent');
    expect(getSentEmails(email)).toHaveLength(1);
  });

  test('an address that has used its hourly codes is refused', async () => {
    const email = createEmail();
    const windowIndex = Math.floor(Date.now() / HOUR_MS);
    // The next window is filled too, in case the hour ends during the test.
    for (const index of [windowIndex, windowIndex + 1]) {
      await createDocument('rateLimits', { id: `requestSignInCode_${hashText(email)}_${index}`, count: 6 });
    }

    await expectRefusal(requestCode(email), 'rateLimited');
  });

  test('a failed delivery is reported and leaves no code behind', async () => {
    const email = createEmail();
    const request = requestSignInCode.handler({
      input: { email, locale: 'en' },
      request: { rawRequest: { headers: {}, ip: '127.0.0.1' } },
      dependencies: { sendEmail: () => Promise.reject(new Error('SMTP server is unreachable')) },
    });

    await expectRefusal(request, 'emailNotSent');
    expect(await getDocument(getCodePath(email))).toBeNull();
  });
});

describe('verifying a code', () => {
  test('the right code creates a verified account for a new address', async () => {
    const email = createEmail();
    const { uid } = await signInByCode(email);

    expect(await adminAuth.getUser(uid)).toMatchObject({ email, emailVerified: true });
  });

  test('an address with direction marks and capitals reaches the same account', async () => {
    const member = await createMember();
    const typedEmail = `\u200F${member.email.toUpperCase()} \u200E`;
    await requestCode(typedEmail);
    const { token } = await verifyCode(typedEmail, getSentCode(member.email));

    expect((await signInWithCustomToken(createClient().auth, token)).user.uid).toBe(member.uid);
  });

  test('a code in Arabic-Indic digits with a space is accepted', async () => {
    const email = createEmail();
    const arabicCode = (await receiveCode(email)).replace(/\d/g, (digit) => '٠١٢٣٤٥٦٧٨٩'[digit]);

    expect(await verifyCode(email, `${arabicCode.slice(0, 3)} ${arabicCode.slice(3)}`)).toHaveProperty(
      'token',
    );
  });

  test('a code works once', async () => {
    const email = createEmail();
    const code = await receiveCode(email);
    await verifyCode(email, code);

    await expectRefusal(verifyCode(email, code), 'codeExpired');
  });

  test('an expired code is refused', async () => {
    const email = createEmail();
    const code = await receiveCode(email);
    await adminFirestore.doc(getCodePath(email)).update({ expiresAt: new Date(Date.now() - 1) });

    await expectRefusal(verifyCode(email, code), 'codeExpired');
  });

  describe('after four wrong tries', () => {
    let email;
    let code;

    beforeEach(async () => {
      email = createEmail();
      code = await receiveCode(email);
      for (let attempt = 1; attempt <= 4; attempt += 1) {
        await expectRefusal(verifyCode(email, getIncorrectCode(code)), 'codeIncorrect');
      }
    });

    test('the right code still works', async () => {
      expect(await verifyCode(email, code)).toHaveProperty('token');
    });

    test('a fifth wrong try locks out the right code', async () => {
      await expectRefusal(verifyCode(email, getIncorrectCode(code)), 'codeLocked');
      await expectRefusal(verifyCode(email, code), 'codeLocked');
    });

    test('a new code starts with five tries again', async () => {
      await setResendTime(email, 0);
      const newCode = await receiveCode(email);

      await expectRefusal(verifyCode(email, getIncorrectCode(newCode)), 'codeIncorrect');
    });
  });
});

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
