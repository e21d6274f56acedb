import { fireEvent, screen } from '@testing-library/react-native';
import { disableNetwork } from 'firebase/firestore';

import { getSubmissionId } from '../../../functions/shared/challenges';
import { createMember, pressControl, waitForDocument } from '../../support/app';
import { closeChallenge, createChallenge } from '../../support/server/challenges';
import { fillSubmission, openChallenge, SUBMISSION_NOTE } from '../../support/screens/challenges';

let member;

beforeAll(async () => {
  member = await createMember();
});

async function queueSubmissionOffline() {
  const challenge = await createChallenge();
  const app = await openChallenge(member, challenge.id);
  await fillSubmission(app);
  await app.goOffline();
  await pressControl(app.t('challenges.send'));
  await screen.findByText(app.t('challenges.waitingForConnection'));
  return { app, challenge };
}

test('a submission queued offline that misses the deadline says so and keeps the work', async () => {
  const { app, challenge } = await queueSubmissionOffline();

  await closeChallenge(challenge.id);
  await app.goOnline();

  expect(await screen.findByText(app.t('refusals.challengeClosed'), { exact: false })).toBeOnTheScreen();
  expect(screen.getByText(SUBMISSION_NOTE)).toBeOnTheScreen();
  expect(
    screen.getByRole('button', { name: app.t('images.open', { position: 1, total: 2 }) }),
  ).toBeOnTheScreen();
});

test('a submission queued offline can be edited before it is sent', async () => {
  const { app, challenge } = await queueSubmissionOffline();

  await pressControl(app.t('common.edit'));
  fireEvent.changeText(await screen.findByDisplayValue(SUBMISSION_NOTE), 'Second thoughts');
  await pressControl(app.t('challenges.send'));
  await app.goOnline();

  await waitForDocument(`submissions/${getSubmissionId(challenge.id, member.uid)}`, {
    note: 'Second thoughts',
  });
});

test('a discarded submission leaves the challenge open to a new one', async () => {
  const { app } = await queueSubmissionOffline();

  await pressControl(app.t('challenges.discard'));
  await pressControl(app.t('challenges.discardConfirm'));

  expect(await screen.findByRole('button', { name: app.t('challenges.submit') })).toBeEnabled();
});

test('a submission that is stored but whose response is lost shows once, as submitted', async () => {
  const app = await openChallenge(member, (await createChallenge()).id);
  await fillSubmission(app);
  app.dropNextResponse('submitChallenge');

  await pressControl(app.t('challenges.send'));

  await screen.findByText(app.t('challenges.editableHint'));
  expect(screen.getAllByText(SUBMISSION_NOTE).length).toBe(1);
});

test('a sent submission shows as submitted while its listener is disconnected', async () => {
  const app = await openChallenge(member, (await createChallenge()).id);
  await fillSubmission(app);
  await disableNetwork(app.getFirebase().firestore);

  await pressControl(app.t('challenges.send'));

  await screen.findByText(app.t('challenges.editableHint'));
  expect(screen.getByText(SUBMISSION_NOTE)).toBeOnTheScreen();
});
