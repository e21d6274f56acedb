import { fireEvent, screen, waitFor, within } from '@testing-library/react-native';

import { toImageFields } from '../../../functions/shared/images';
import {
  adminFirestore,
  buildImage,
  createMember,
  createPost,
  createSpace,
  pressControl,
  queuePickedImages,
  renderApp,
} from '../../support/app';
import { createComment, waitForComment } from '../../support/server/comments';
import { openPost, sendComment } from '../../support/screens/comments';

let author;
let critic;

beforeAll(async () => {
  [author, critic] = await Promise.all([createMember(), createMember()]);
});

function createWork(fields) {
  return createPost({ authorId: author.uid, images: [buildImage(), buildImage()], ...fields });
}

/** Returns a work whose newest version is `version`. */
function createRevisedWork(version) {
  const previousVersions = Array.from({ length: version - 1 }, (_, index) => ({
    version: index + 1,
    ...toImageFields([buildImage()]),
    note: '',
    createdAt: new Date(),
  }));
  return createWork({ version, previousVersions, versionNote: 'Larger date', versionCreatedAt: new Date() });
}

async function queueVersionOffline(app) {
  await app.goOffline();
  await pressControl(app.t('comments.versions.add'));
  queuePickedImages(1);
  await pressControl(app.t('images.add'));
  await screen.findByLabelText(app.t('images.remove', { position: 1 }));
  await waitFor(() =>
    expect(screen.getByRole('button', { name: app.t('comments.versions.publish') })).toBeEnabled(),
  );
  await pressControl(app.t('comments.versions.publish'));
  await screen.findByText(app.t('comments.waiting'));
}

describe('versions', () => {
  test('a link to a reply opens the version of its thread', async () => {
    const post = await createRevisedWork(2);
    const parent = await createComment(post, { version: 1 });
    const reply = await createComment(post, { version: 1, parentId: parent.id, kind: 'reply' });

    const app = await openPost(critic, post, { commentId: reply.id });

    expect(await screen.findByText(reply.body)).toBeOnTheScreen();
    expect(screen.getByLabelText(app.t('comments.versions.name', { version: 1 }))).toBeSelected();
  });

  test('a comment written on an earlier version stays with it', async () => {
    const post = await createRevisedWork(2);
    const app = await openPost(critic, post);

    await pressControl(app.t('comments.empty.openVersion', { version: 1 }));
    await screen.findByText(app.t('comments.onVersion', { version: 1 }));
    await sendComment(app, 'The first was calmer.');

    const comment = await waitForComment(post, 'The first was calmer.');
    expect(comment.version).toBe(1);
  });

  test('a version that only keeps current images is not queued', async () => {
    const post = await createWork();
    const app = await renderApp({ member: author, route: ['AddVersion', { postId: post.id }] });
    await pressControl(app.t('comments.versions.keepImage', { position: 2 }));
    await screen.findByLabelText(app.t('images.remove', { position: 1 }));

    await pressControl(app.t('comments.versions.publish'));

    expect(await screen.findByText(app.t('comments.versions.imageRequired'))).toBeOnTheScreen();
  });

  test('a version added offline waits on the post and is published on reconnecting', async () => {
    const post = await createWork();
    const app = await openPost(author, post);
    await queueVersionOffline(app);

    await app.goOnline();

    expect(await screen.findByLabelText(app.t('comments.versions.name', { version: 2 }))).toBeSelected();
  });

  test("an unsent version stays visible after its author's Pro lapses", async () => {
    const [member, space] = await Promise.all([
      createMember({ tier: 'pro' }),
      createSpace({ proOnly: true }),
    ]);
    const app = await openPost(member, await createWork({ authorId: member.uid, spaceId: space.id }));
    await queueVersionOffline(app);

    await adminFirestore.doc(`users/${member.uid}`).update({ tier: 'free' });
    await app.goOnline();

    await screen.findByRole('button', { name: app.t('comments.upgradeToComment') });
    expect(await screen.findByText(app.t('comments.versions.unsentTitle'))).toBeOnTheScreen();
  });
});

describe('the comparison', () => {
  const getVersionName = (app, version) => app.t('comments.versions.name', { version });

  async function openComparison(version) {
    const post = await createRevisedWork(version);
    return renderApp({ member: critic, route: ['CompareVersions', { postId: post.id }] });
  }

  test('a screen reader moves the divider in steps', async () => {
    await openComparison(2);

    fireEvent(await screen.findByRole('adjustable'), 'accessibilityAction', {
      nativeEvent: { actionName: 'increment' },
    });

    expect(await screen.findByRole('adjustable', { value: { now: 60 } })).toBeOnTheScreen();
  });

  test('choosing an earlier "after" keeps "before" older than it', async () => {
    const app = await openComparison(3);

    const afterChoices = within(await screen.findByLabelText(app.t('comments.compare.after')));
    fireEvent.press(afterChoices.getByLabelText(getVersionName(app, 2)));

    const name = app.t('comments.compare.slider', {
      before: getVersionName(app, 1),
      after: getVersionName(app, 2),
    });
    expect(await screen.findByRole('adjustable', { name })).toBeOnTheScreen();
  });
});
