import { act, screen, waitFor } from '@testing-library/react-native';
import { disableNetwork, enableNetwork } from 'firebase/firestore';

import { HOUR_MS } from '../../../functions/shared/time';
import {
  createId,
  createMember,
  createSpace,
  findDocuments,
  pressControl,
  pressText,
  purgeCache,
  queuePickedImages,
  waitUntil,
} from '../../support/app';
import { addImages, renderFilledForm, submitForm, waitForSentPosts } from '../../support/screens/posts';

let member;
let space;
let title;

beforeEach(async () => {
  [member, space] = await Promise.all([createMember(), createSpace()]);
  title = createId('Poster ');
});

async function discardPendingPost(app) {
  await pressControl(app.t('posts.pending.options'));
  await pressText(app.t('posts.discard'));
  await screen.findByText(app.t('posts.pending.discardTitle'));
  await pressText(app.t('posts.discard'));
}

test('a post written offline survives a restart and is sent on reconnecting', async () => {
  const app = await renderFilledForm({ member, space, title });
  queuePickedImages(1);
  await addImages(app, 1);
  await app.goOffline();
  await submitForm(app);
  await screen.findByText(app.t('posts.pending.createPost.offline'));

  purgeCache();
  await app.restartApp();
  await screen.findByText(app.t('posts.pending.createPost.offline'));
  await app.goOnline();

  expect(await waitForSentPosts(app, member)).toMatchObject([{ title, imageUrls: [expect.any(String)] }]);
});

test('the card of an unsent post shows the upload progress', async () => {
  const app = await renderFilledForm({ member, space, title });
  queuePickedImages(1);
  await addImages(app, 1);
  const uploadSpy = jest.spyOn(app.services.mediaStore, 'upload').mockReturnValue(new Promise(() => {}));
  await submitForm(app);
  await waitFor(() => expect(uploadSpy).toHaveBeenCalled());

  // The image is the first of two files; its thumbnail is the second.
  act(() => uploadSpy.mock.lastCall[2].onProgress(0.5));

  expect(await screen.findByLabelText(app.t('posts.pending.progress'))).toHaveProp('aria-valuenow', 25);
});

test('Edit restores the text of a refused post to the form', async () => {
  member = await createMember({ postingBlockedUntil: new Date(Date.now() + HOUR_MS) });
  const app = await renderFilledForm({ member, space, title });
  await submitForm(app);
  await screen.findByText(app.t('refusals.rateLimited'));

  await pressControl(app.t('posts.pending.options'));
  await pressText(app.t('common.edit'));

  expect(await screen.findByDisplayValue(title)).toBeOnTheScreen();
});

test('discarding an unsent post removes its card', async () => {
  const app = await renderFilledForm({ member, space, title });
  await app.goOffline();
  await submitForm(app);

  await discardPendingPost(app);

  await waitUntil(() => !screen.queryByText(title));
});

test('discarding an unsent post deletes the copy that an unanswered attempt published', async () => {
  const app = await renderFilledForm({ member, space, title });
  // Firestore alone is unreachable, so the write waits in the SDK's own queue.
  await disableNetwork(app.getFirebase().firestore);
  await submitForm(app);
  await discardPendingPost(app);

  await enableNetwork(app.getFirebase().firestore);

  await waitUntil(async () => {
    expect(await findDocuments('posts', { authorId: member.uid })).toMatchObject([{ status: 'deleted' }]);
  });
});
