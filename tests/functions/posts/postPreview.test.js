import { adminFirestore, buildImage, createPost, createSpace, waitForDocument } from '../../support/index.js';

async function createPostInSpace(spaceFields) {
  const space = await createSpace(spaceFields);
  return createPost({
    authorId: null,
    spaceId: space.id,
    title: 'Oud poster',
    images: [buildImage()],
    versionNote: 'Larger date',
    previousVersions: [{ version: 1, imageUrls: [buildImage().url] }],
  });
}

test('the preview of a public post has its body, images and search tokens', async () => {
  const post = await createPostInSpace({ proOnly: false });

  await waitForDocument(`postPreviews/${post.id}`, {
    isLocked: false,
    body: post.body,
    imageUrls: post.imageUrls,
    searchTokens: expect.arrayContaining(['oud', 'poster']),
  });
});

test('the preview of a gated post has its title and nothing of its content', async () => {
  const post = await createPostInSpace({ proOnly: true });

  const preview = await waitForDocument(`postPreviews/${post.id}`, { isLocked: true, title: post.title });

  expect(JSON.stringify(preview)).not.toMatch(/Body|file:|Larger date/);
});

test('gating a space locks the previews of its posts', async () => {
  const post = await createPostInSpace({ proOnly: false });
  await waitForDocument(`postPreviews/${post.id}`, { isLocked: false });

  await adminFirestore.doc(`spaces/${post.spaceId}`).update({ proOnly: true });

  expect(await waitForDocument(`postPreviews/${post.id}`, { isLocked: true })).not.toHaveProperty('body');
});

test('opening a space unlocks the previews of its posts', async () => {
  const post = await createPostInSpace({ proOnly: true });
  await waitForDocument(`postPreviews/${post.id}`, { isLocked: true });

  await adminFirestore.doc(`spaces/${post.spaceId}`).update({ proOnly: false });

  await waitForDocument(`postPreviews/${post.id}`, { isLocked: false, body: post.body });
});
