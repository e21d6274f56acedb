import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createMember, pressControl, waitForDocument } from '../../support/app';
import { closeChallenge, createChallenge, createSubmission } from '../../support/server/challenges';
import { fillSubmission, openChallenge, SUBMISSION_NOTE } from '../../support/screens/challenges';

let member;

beforeAll(async () => {
  member = await createMember();
});

test('a submission without images is not sent', async () => {
  const app = await openChallenge(member, (await createChallenge()).id);
  await pressControl(app.t('challenges.submit'));

  await pressControl(app.t('challenges.send'));

  expect(await screen.findByText(app.t('challenges.imagesRequired'))).toBeOnTheScreen();
});

test('a half-written submission returns after a restart', async () => {
  const challenge = await createChallenge();
  const app = await openChallenge(member, challenge.id);
  await fillSubmission(app);

  await app.restartApp();
  app.navigateTo('SubmitChallenge', { challengeId: challenge.id });

  expect(await screen.findByDisplayValue(SUBMISSION_NOTE)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: app.t('images.remove', { position: 2 }) })).toBeOnTheScreen();
});

test('a draft can still be read after the deadline', async () => {
  const challenge = await createChallenge();
  const app = await openChallenge(member, challenge.id);
  await fillSubmission(app);
  await closeChallenge(challenge.id);

  await app.restartApp();
  app.navigateTo('Challenge', { challengeId: challenge.id });
  await pressControl(app.t('challenges.viewDraft'));

  expect(await screen.findByDisplayValue(SUBMISSION_NOTE)).toBeOnTheScreen();
});

test('an edit changes the note and keeps the images', async () => {
  const submission = await createSubmission({ userId: member.uid });
  const app = await openChallenge(member, submission.challengeId);

  await pressControl(app.t('challenges.edit'));
  fireEvent.changeText(await screen.findByDisplayValue(submission.note), SUBMISSION_NOTE);
  await pressControl(app.t('challenges.saveChanges'));

  await waitForDocument(`submissions/${submission.id}`, {
    note: SUBMISSION_NOTE,
    imageUrls: submission.imageUrls,
  });
});

test('closing the form keeps the draft, and the challenge offers to continue it', async () => {
  const app = await openChallenge(member, (await createChallenge()).id);
  await fillSubmission(app);

  await pressControl(app.t('common.close'));
  await pressControl(app.t('challenges.continueDraft'));

  expect(await screen.findByDisplayValue(SUBMISSION_NOTE)).toBeOnTheScreen();
});

test('discarding the draft of an edit restores the version that was sent', async () => {
  const submission = await createSubmission({ userId: member.uid });
  const app = await openChallenge(member, submission.challengeId);
  await pressControl(app.t('challenges.edit'));
  fireEvent.changeText(await screen.findByDisplayValue(submission.note), SUBMISSION_NOTE);

  await pressControl(app.t('challenges.discardDraft'));
  await pressControl(app.t('challenges.discardDraftConfirm'));
  await waitFor(() => expect(app.getCurrentRoute().name).toBe('Challenge'));
  await pressControl(app.t('challenges.edit'));

  expect(await screen.findByDisplayValue(submission.note)).toBeOnTheScreen();
});
