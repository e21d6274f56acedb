import { createReleaseBucket } from '../../../functions/adapters/releaseDependencies.js';
import { createId } from '../../support/core/createId.js';

const bucket = createReleaseBucket(process.env);
const urlPrefix = bucket.getUrlPrefix(createId('owner'));
const urls = ['a', 'b', 'c'].map((name) => `${urlPrefix}${name}.webp`);

async function uploadFile(url) {
  const body = 'contents';
  const contentType = 'image/webp';
  const uploadUrl = await bucket.createUploadUrl({ url, contentType, byteCount: body.length });
  await fetch(uploadUrl, { method: 'PUT', headers: { 'Content-Type': contentType }, body });
}

beforeAll(async () => {
  const otherMemberUrl = `${bucket.getUrlPrefix(createId('owner'))}a.webp`;
  await Promise.all([...urls, otherMemberUrl].map(uploadFile));
});

test('a listing has only the files under urlPrefix', async () => {
  expect(await bucket.listFileUrls({ urlPrefix, maxCount: 10 })).toEqual(urls);
});

test('a listing has maxCount files after afterUrl', async () => {
  expect(await bucket.listFileUrls({ urlPrefix, afterUrl: urls[0], maxCount: 1 })).toEqual([urls[1]]);
});

test('the listing after the last file is empty', async () => {
  expect(await bucket.listFileUrls({ urlPrefix, afterUrl: urls.at(-1), maxCount: 10 })).toEqual([]);
});

test('the listing of the prefix that all members share is empty', async () => {
  const sharedPrefix = new URL('..', urlPrefix).href;

  expect(await bucket.listFileUrls({ urlPrefix: sharedPrefix, maxCount: 10 })).toEqual([]);
});
