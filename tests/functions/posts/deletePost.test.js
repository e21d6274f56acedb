import { toImageFields } from '../../../functions/shared/images.js';
import {
  buildImage,
  createId,
  createMember,
  createPost,
  createSpace,
  expectRefusal,
  getDeletedFileUrls,
  getDocument,
  waitForDocument,
  waitUntil,
} from '../../support/index.js';

let author;

beforeAll(async () => {
  author = await createMember();
});

test('deleting a post blanks it and its preview', async () => {
  const post = await createPost({ authorId: author.uid, images: [buildImage()] });

  await author.callFunction('deletePost', { postId: post.id });

  const blankFields = { status: 'deleted', title: '', body: '', imageUrls: [] };
  expect(await getDocument(`posts/${post.id}`)).toMatchObject(blankFields);
  await waitForDocument(`postPreviews/${post.id}`, { ...blankFields, searchTokens: [] });
});

test('deleting a post deletes the files of every version', async () => {
  const [firstImage, secondImage] = [buildImage(), buildImage()];
  const post = await createPost({
    authorId: author.uid,
    images: [secondImage],
    version: 2,
    previousVersions: [{ version: 1, ...toImageFields([firstImage]) }],
  });

  await author.callFunction('deletePost', { postId: post.id });

  const expectedUrls = [firstImage.url, firstImage.thumbUrl, secondImage.url, secondImage.thumbUrl];
  await waitUntil(() => expect(getDeletedFileUrls()).toEqual(expect.arrayContaining(expectedUrls)));
});

test('an author without Pro can delete their post in a Pro space', async () => {
  const space = await createSpace({ proOnly: true });
  const post = await createPost({ authorId: author.uid, spaceId: space.id });

  await author.callFunction('deletePost', { postId: post.id });

  expect(await getDocument(`posts/${post.id}`)).toMatchObject({ status: 'deleted' });
});

test('a post that moderators removed stays removed', async () => {
  const post = await createPost({ authorId: author.uid, status: 'removed' });

  await author.callFunction('deletePost', { postId: post.id });

  expect(await getDocument(`posts/${post.id}`)).toMatchObject({ status: 'removed' });
});

test("another member's post cannot be deleted", async () => {
  const post = await createPost({ authorId: createId('author') });

  await expectRefusal(author.callFunction('deletePost', { postId: post.id }), 'forbidden');
});
