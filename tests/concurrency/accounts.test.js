import { consumeSignInCode, issueSignInCode } from '../../functions/accounts/signInCodes.js';
import { createEmail, getIncorrectCode } from '../support/server/accounts.js';
import { expectRefusal } from '../support/index.js';

/** Returns the refusal reason of each attempt, or "accepted". */
function consumeCodeConcurrently(email, code, attemptCount) {
  return Promise.all(
    Array.from({ length: attemptCount }, () =>
      consumeSignInCode(email, code).then(
        () => 'accepted',
        (error) => error.details?.reason ?? error.message,
      ),
    ),
  );
}

test('concurrent wrong codes still lock the code at the fifth', async () => {
  const email = createEmail();
  const code = await issueSignInCode(email);

  const outcomes = await consumeCodeConcurrently(email, getIncorrectCode(code), 8);

  expect(outcomes.filter((outcome) => outcome === 'codeIncorrect')).toHaveLength(4);
  await expectRefusal(consumeSignInCode(email, code), 'codeLocked');
});

test('the right code sent concurrently is accepted once', async () => {
  const email = createEmail();

  const outcomes = await consumeCodeConcurrently(email, await issueSignInCode(email), 3);

  expect(outcomes.sort()).toEqual(['accepted', 'codeExpired', 'codeExpired']);
});
