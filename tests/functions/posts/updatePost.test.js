import {
  buildImage,
  createDocument,
  createId,
  createMember,
  createPost,
  createSpace,
  expectRefusal,
  getDeletedFileUrls,
  getDocument,
  waitUntil,
} from '../../support/index.js';

const EDIT = { title: 'New title', body: 'New body', lang: 'ar', feedbackTopics: ['type'] };

let author;

beforeAll(async () => {
  author = await createMember();
});

function updatePost(post, fields) {
  return author.callFunction('updatePost', { postId: post.id, ...EDIT, ...fields });
}

/** The counter stays 0, as it does until the comment's trigger has run. */
async function createPinnedPost(images) {
  const post = await createPost({ authorId: author.uid, images });
  await createDocument(`posts/${post.id}/comments`, {
    postId: post.id,
    authorId: null,
    parentId: null,
    kind: 'critique',
    body: 'Raise the date.',
    status: 'visible',
    version: 1,
    pin: { imageIndex: 0, x: 0.5, y: 0.5 },
    createdAt: new Date(),
  });
  return post;
}

test('an author edits the text of their post', async () => {
  const post = await createPost({ authorId: author.uid, images: [buildImage()] });

  await updatePost(post);

  expect(await getDocument(`posts/${post.id}`)).toMatchObject({
    ...EDIT,
    imageUrls: post.imageUrls,
    editedAt: expect.anything(),
  });
});

test("another member's post cannot be edited", async () => {
  await expectRefusal(updatePost(await createPost({ authorId: createId('author') })), 'forbidden');
});

test('a removed post cannot be edited', async () => {
  const post = await createPost({ authorId: author.uid, status: 'removed' });

  await expectRefusal(updatePost(post), 'postUnavailable');
});

test('an author without Pro cannot edit their post in a Pro space', async () => {
  const space = await createSpace({ proOnly: true });

  await expectRefusal(
    updatePost(await createPost({ authorId: author.uid, spaceId: space.id })),
    'proRequired',
  );
});

test('replacing an image deletes only the files that the post no longer uses', async () => {
  const [keptImage, droppedImage] = [buildImage(), buildImage()];
  const post = await createPost({ authorId: author.uid, images: [keptImage, droppedImage] });

  await updatePost(post, { images: [buildImage(), keptImage] });

  await waitUntil(() => getDeletedFileUrls().includes(droppedImage.url));
  expect(getDeletedFileUrls()).not.toContain(keptImage.url);
});

test("an added image must be under the author's prefix", async () => {
  const post = await createPost({ authorId: author.uid });

  await expectRefusal(updatePost(post, { images: [buildImage({ url: 'other/a.jpg' })] }), 'foreignMedia');
});

describe('an edit never moves a pin onto another image', () => {
  const [firstImage, secondImage] = [buildImage(), buildImage()];

  test.each([
    ['reordering', [secondImage, firstImage]],
    ['removing', [secondImage]],
    ['replacing', [buildImage(), secondImage]],
  ])('%s images is refused once the post has a comment', async (_, images) => {
    const post = await createPinnedPost([firstImage, secondImage]);

    await expectRefusal(updatePost(post, { images }), 'imagesLocked');
  });

  test('changing images is refused once the post has a second version', async () => {
    const post = await createPost({ authorId: author.uid, images: [firstImage], version: 2 });

    await expectRefusal(updatePost(post, { images: [secondImage] }), 'imagesLocked');
  });

  test('the text of a post with a comment can still be edited', async () => {
    const post = await createPinnedPost([firstImage, secondImage]);

    await updatePost(post, { images: [firstImage, secondImage] });

    expect(await getDocument(`posts/${post.id}`)).toMatchObject(EDIT);
  });
});
