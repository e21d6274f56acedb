import { signInWithCustomToken } from 'firebase/auth';

import { createEmail, getSentCode, getIncorrectCode } from '../../support/server/accounts.js';
import { adminAuth, adminFirestore, createClient, createMember, expectRefusal } from '../../support/index.js';
import {
  getCodePath,
  receiveCode,
  requestCode,
  setResendTime,
  signInByCode,
  verifyCode,
} from '../../support/server/signInCodes.js';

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

  expect(await verifyCode(email, `${arabicCode.slice(0, 3)} ${arabicCode.slice(3)}`)).toHaveProperty('token');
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
