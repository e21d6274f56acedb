import { getImages } from '../../../functions/shared/images.js';
import { POST_VERSION_MAX_COUNT } from '../../../functions/shared/limits.js';
import { blockMember } from '../../support/server/chat.js';
import { createComment, findPostAlerts } from '../../support/server/comments.js';
import { buildImage, createMember, createPost, expectRefusal, getDocument } from '../../support/index.js';

let author;
let critic;
let post;

beforeAll(async () => {
  [author, critic] = await Promise.all([createMember(), createMember()]);
});

beforeEach(async () => {
  post = await createPost({ authorId: author.uid, images: [buildImage()] });
});

function addVersion(fields, member = author) {
  return member.callFunction('addPostVersion', {
    postId: post.id,
    images: [buildImage()],
    note: '',
    ...fields,
  });
}

test('a new version replaces the images and keeps the earlier ones', async () => {
  const image = buildImage();

  await addVersion({ images: [image], note: 'Larger date' });

  expect(await getDocument(`posts/${post.id}`)).toMatchObject({
    version: 2,
    versionNote: 'Larger date',
    imageUrls: [image.url],
    previousVersions: [{ version: 1, imageUrls: post.imageUrls, imageDetails: post.imageDetails }],
  });
});

test('a version may keep an image of the current one', async () => {
  const images = [buildImage(), ...getImages(post)];

  await addVersion({ images });

  expect(getImages(await getDocument(`posts/${post.id}`))).toEqual(images);
});

test('a call repeated after a later version adds nothing', async () => {
  const images = [buildImage()];
  await addVersion({ images });
  await addVersion();

  await addVersion({ images });

  expect(await getDocument(`posts/${post.id}`)).toMatchObject({ version: 3 });
});

test('only the author adds a version', async () => {
  await expectRefusal(addVersion({}, critic), 'forbidden');
});

test('a version needs an image', async () => {
  await expectRefusal(addVersion({ images: [] }), 'invalidInput');
});

test("a version's images must be under the author's prefix", async () => {
  await expectRefusal(addVersion({ images: [buildImage({ url: 'other/a.jpg' })] }), 'foreignMedia');
});

test.each([
  ['a question', { kind: 'question' }],
  ['a work at the version limit', { version: POST_VERSION_MAX_COUNT }],
])('%s takes no version', async (_, fields) => {
  const { id: postId } = await createPost({ authorId: author.uid, ...fields });

  await expectRefusal(addVersion({ postId }), 'versionNotAllowed');
});

describe('alerts', () => {
  test('a member who gave two critiques gets one alert', async () => {
    await Promise.all([1, 2].map(() => createComment(post, { authorId: critic.uid })));

    await addVersion();

    expect(await findPostAlerts(post, critic)).toMatchObject([{ variant: 'revision', actorId: author.uid }]);
  });

  test.each([
    ['only replied', { kind: 'reply' }],
    ['deleted their critique', { status: 'deleted' }],
  ])('a member who %s gets none', async (_, fields) => {
    await createComment(post, { authorId: critic.uid, ...fields });

    await addVersion();

    expect(await findPostAlerts(post, critic)).toEqual([]);
  });

  test('a critic who has blocked the author gets none', async () => {
    const blocker = await createMember();
    await createComment(post, { authorId: blocker.uid });
    await blockMember(blocker, author);

    await addVersion();

    expect(await findPostAlerts(post, blocker)).toEqual([]);
  });
});
