import { hashText } from '../../../functions/accounts/hashText.js';
import { requestSignInCode } from '../../../functions/accounts/requestSignInCode.js';
import { HOUR_MS, MINUTE_MS } from '../../../functions/shared/time.js';
import { createEmail } from '../../support/server/accounts.js';
import {
  createDocument,
  createMember,
  expectRefusal,
  getDocument,
  getSentEmails,
} from '../../support/index.js';
import { getCodePath, receiveCode, requestCode, setResendTime } from '../../support/server/signInCodes.js';

jest.mock('firebase-functions/logger');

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
