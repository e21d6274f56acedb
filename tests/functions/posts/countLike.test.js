import {
  adminFirestore,
  buildImage,
  createDocument,
  createId,
  createMember,
  createPost,
  createSpace,
  findDocuments,
  getDocument,
  waitForDocument,
} from '../../support/index.js';
import { createLike } from '../../support/server/posts.js';

let author;

beforeAll(async () => {
  author = await createMember();
});

async function likePost(post, userId = createId('member')) {
  const like = await createLike(userId, post.id);
  await waitForDocument(`countedLikes/${like.id}`);
  return like;
}

async function unlikePost(like, expectedLikeCount) {
  await adminFirestore.doc(`likes/${like.id}`).delete();
  await waitForDocument(`posts/${like.postId}`, { likeCount: expectedLikeCount });
}

function findAlerts(post) {
  return findDocuments('alerts', { refId: post.id });
}

test('a like increments the count of the post and of its preview', async () => {
  const post = await createPost({ authorId: author.uid });

  await likePost(post);

  expect(await getDocument(`posts/${post.id}`)).toMatchObject({ likeCount: 1 });
  await waitForDocument(`postPreviews/${post.id}`, { likeCount: 1 });
});

test('removing a like decrements the count', async () => {
  const post = await createPost({ authorId: author.uid });
  const like = await likePost(post);

  await unlikePost(like, 0);

  expect(await getDocument(`countedLikes/${like.id}`)).toBeNull();
});

describe('like alerts', () => {
  test('two likes make one alert, which names the latest member', async () => {
    const image = buildImage();
    const post = await createPost({ authorId: author.uid, images: [image] });

    await likePost(post);
    const latestLike = await likePost(post);

    expect(await findAlerts(post)).toMatchObject([
      {
        userId: author.uid,
        type: 'like',
        actorId: latestLike.userId,
        likeCount: 2,
        title: post.title,
        thumbUrl: image.thumbUrl,
      },
    ]);
  });

  test('a new like makes a read alert unread', async () => {
    const post = await createPost({ authorId: author.uid });
    await likePost(post);
    await adminFirestore.doc(`alerts/like_${post.id}`).update({ read: true });

    await likePost(post);

    expect(await findAlerts(post)).toMatchObject([{ read: false }]);
  });

  test('an earlier member who toggles their like raises no second alert', async () => {
    const post = await createPost({ authorId: author.uid });
    const earlierLike = await likePost(post);
    await likePost(post);
    await adminFirestore.doc(`alerts/like_${post.id}`).update({ read: true });

    await unlikePost(earlierLike, 1);
    await likePost(post, earlierLike.userId);

    expect(await findAlerts(post)).toMatchObject([{ read: true }]);
  });

  test('liking the same post again leaves a read alert read', async () => {
    const post = await createPost({ authorId: author.uid });
    const like = await likePost(post);
    await adminFirestore.doc(`alerts/like_${post.id}`).update({ read: true });

    await unlikePost(like, 0);
    await likePost(post, like.userId);

    expect(await findAlerts(post)).toMatchObject([{ read: true }]);
  });

  test("liking one's own post raises no alert", async () => {
    const post = await createPost({ authorId: author.uid });

    await likePost(post, author.uid);

    expect(await findAlerts(post)).toEqual([]);
  });

  test('a like by a blocked member raises no alert', async () => {
    const post = await createPost({ authorId: author.uid });
    const blockedId = createId('member');
    await createDocument('blocks', { id: `${author.uid}_${blockedId}`, blockerId: author.uid, blockedId });

    await likePost(post, blockedId);

    expect(await findAlerts(post)).toEqual([]);
  });

  test('the alert of a gated post has no thumbnail', async () => {
    const space = await createSpace({ proOnly: true });
    const post = await createPost({ authorId: author.uid, spaceId: space.id, images: [buildImage()] });

    await likePost(post);

    expect(await findAlerts(post)).toMatchObject([{ thumbUrl: null }]);
  });

  test('deleting the post deletes its alert', async () => {
    const post = await createPost({ authorId: author.uid });
    await likePost(post);

    await author.callFunction('deletePost', { postId: post.id });

    expect(await findAlerts(post)).toEqual([]);
  });
});
