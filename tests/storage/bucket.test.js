import { execFileSync } from 'node:child_process';

import { createBucketMediaStore } from '../../services/media/bucketMediaStore';
import {
  buildImage,
  createId,
  createMember,
  createPost,
  expectRefusal,
  fakeDependencies,
  waitForTriggers,
} from '../support';
import { deleteAccountAndWait } from '../support/server/deletion';
import { writeCacheFile } from '../support/fakes/expoFileSystem';
import { describeMediaStoreContract } from '../support/mediaStoreContract';

const STAFF_FILE_PATH = 'content/images/oud-poster.jpg';

async function createUploader() {
  const mediaUrlPrefix = fakeDependencies.mediaBucket.getUrlPrefix(createId('owner'));
  const member = await createMember({ mediaUrlPrefix });
  return { ...member, mediaUrlPrefix, store: createBucketMediaStore(member) };
}

async function uploadImage({ store }) {
  return (await store.upload(writeCacheFile('upload.webp'), 'image')).url;
}

async function readUrl(url) {
  const response = await fetch(url);
  return response.ok ? response.text() : null;
}

describeMediaStoreContract({ createStore: async () => (await createUploader()).store, readUrl });

describe('a signed upload URL', () => {
  const BODY = 'contents';

  async function putFile({ body = BODY, contentType = 'image/webp', changeUrl = (url) => url }) {
    const uploader = await createUploader();
    const input = { kind: 'image', extension: 'webp', byteCount: BODY.length };
    const { uploadUrl } = await uploader.callFunction('createUploadUrl', input);
    const headers = { 'Content-Type': contentType };
    return (await fetch(changeUrl(uploadUrl), { method: 'PUT', headers, body })).status;
  }

  test('accepts the declared file', async () => {
    expect(await putFile({})).toBe(200);
  });

  test('refuses another size', async () => {
    expect(await putFile({ body: `${BODY} and more` })).toBe(403);
  });

  test('refuses another content type', async () => {
    expect(await putFile({ contentType: 'text/html' })).toBe(403);
  });

  test("refuses another owner's prefix", async () => {
    expect(await putFile({ changeUrl: (url) => url.replace('/members/', '/members/other') })).toBe(403);
  });
});

describe("another member's file", () => {
  test('cannot be removed', async () => {
    const [owner, otherMember] = await Promise.all([createUploader(), createUploader()]);
    const url = await uploadImage(owner);

    await expectRefusal(otherMember.store.remove(url), 'foreignMedia');
  });

  test('survives a removal whose URL leaves the caller’s prefix through an encoded ".."', async () => {
    const [owner, otherMember] = await Promise.all([createUploader(), createUploader()]);
    const { url } = await owner.store.upload(writeCacheFile('upload.webp', 'contents'), 'image');

    const escapingUrl = `${otherMember.mediaUrlPrefix}%2e%2e/${url.split('/members/')[1]}`;
    await expectRefusal(otherMember.store.remove(escapingUrl), 'foreignMedia');
    await waitForTriggers();

    expect(await readUrl(url)).toBe('contents');
  });
});

test("after an account deletion the bucket serves a kept post's file and no unused upload", async () => {
  const member = await createUploader();
  const [postUrl, unusedUrl] = await Promise.all([member, member].map(uploadImage));
  await createPost({ authorId: member.uid, images: [buildImage({ url: postUrl, thumbUrl: postUrl })] });

  await deleteAccountAndWait(member);

  expect(await Promise.all([postUrl, unusedUrl].map(readUrl))).toEqual([expect.any(String), null]);
});

test('media:upload prints a URL that serves the file with its content type', async () => {
  const output = execFileSync(process.execPath, ['functions/scripts/uploadMedia.js', STAFF_FILE_PATH]);

  const response = await fetch(output.toString().trim().split('\t')[1]);

  expect(response.headers.get('content-type')).toBe('image/jpeg');
});
