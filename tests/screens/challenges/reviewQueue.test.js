import { screen } from '@testing-library/react-native';

import { adminFirestore, createMember, createPost, pressControl, renderApp } from '../../support/app';
import {
  createQueuedSubmission,
  createSubmission,
  getOldestQueueDate,
} from '../../support/server/challenges';

let mentor;

beforeAll(async () => {
  mentor = await createMember({ role: 'mentor' });
});

test('the oldest submission is listed first', async () => {
  const newerSubmission = await createQueuedSubmission();
  const olderSubmission = await createQueuedSubmission({
    submittedAt: new Date(newerSubmission.submittedAt.getTime() - 1),
  });

  await renderApp({ member: mentor, route: ['ReviewQueue'] });

  const names = [olderSubmission.authorName, newerSubmission.authorName];
  const nameElements = await screen.findAllByText(new RegExp(names.join('|')));
  expect(nameElements.map((element) => element.props.children)).toEqual([
    expect.stringContaining(olderSubmission.authorName),
    expect.stringContaining(newerSubmission.authorName),
  ]);
});

test("the mentor's own submission is not listed", async () => {
  const otherSubmission = await createQueuedSubmission();
  await createSubmission({ userId: mentor.uid, submittedAt: getOldestQueueDate() });

  await renderApp({ member: mentor, route: ['ReviewQueue'] });

  await screen.findByText(otherSubmission.authorName);
  expect(screen.queryAllByText(mentor.displayName).length).toBe(0);
});

test('the second segment lists posts that need critique', async () => {
  const post = await createPost({ authorId: 'author', createdAt: getOldestQueueDate() });
  const app = await renderApp({ member: mentor, route: ['ReviewQueue'] });

  await pressControl(app.t('review.needsCritique'), 'tab');

  expect(await screen.findByText(post.title)).toBeOnTheScreen();
  await adminFirestore.doc(`posts/${post.id}`).delete();
});
