import { screen } from '@testing-library/react-native';

import { getSubmissionId } from '../../../functions/shared/challenges';
import {
  adminFirestore,
  createMember,
  getDocument,
  pressControl,
  pressText,
  renderApp,
  waitForDocument,
} from '../../support/app';
import { createChallenge, getOldestQueueDate } from '../../support/server/challenges';
import { addPinWithNote, fillReview, fillSubmission, REVIEW_TEXT } from '../../support/screens/challenges';

test("a submission goes from a member through a mentor's review to the alert and the XP", async () => {
  const member = await createMember({ tier: 'pro', xp: 0 });
  const mentor = await createMember({ role: 'mentor' });
  const challenge = await createChallenge({ proOnly: true, xp: 50 });
  const submissionPath = `submissions/${getSubmissionId(challenge.id, member.uid)}`;

  let app = await renderApp({ member });
  await pressText(challenge.titleEn);
  await fillSubmission(app);
  await pressControl(app.t('challenges.send'));
  await waitForDocument(`users/${member.uid}`, { xp: 50 });
  await adminFirestore.doc(submissionPath).update({ submittedAt: getOldestQueueDate() });

  app = await renderApp({ member: mentor, route: ['ReviewQueue'] });
  await pressText(member.displayName);
  await pressControl(app.t('review.start'));
  await fillReview(app);
  await addPinWithNote(app, 'This page is too thin.');
  await pressControl(app.t('review.send'));
  await screen.findByText(app.t('review.sent'));

  app = await renderApp({ member, route: ['Alerts'] });
  await pressText(app.t('alerts.sentences.review', { score: 4, total: 5 }));
  expect(await screen.findByText(REVIEW_TEXT)).toBeOnTheScreen();
  expect(screen.getByText('This page is too thin.')).toBeOnTheScreen();
  expect(screen.getByText(app.t('challenges.bonusXp', { count: 25 }))).toBeOnTheScreen();
  expect(await getDocument(`users/${member.uid}`)).toMatchObject({ xp: 75 });
});
