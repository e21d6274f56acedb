import { MEDIA_KINDS } from '../../functions/shared/mediaKinds.js';
import {
  createDocument,
  createId,
  createMember,
  expectRefusal,
  getDeletedFileUrls,
  getDocument,
  waitForTriggers,
} from '../support/index.js';

const MEDIA_URL_PREFIX = 'https://media.mashq.test/members/owner/';
const IMAGE_UPLOAD = { kind: 'image', extension: 'webp', byteCount: 1000 };

let member;

beforeAll(async () => {
  member = await createMember({ mediaUrlPrefix: MEDIA_URL_PREFIX });
});

function createOwnUrl() {
  return `${MEDIA_URL_PREFIX}${createId()}.webp`;
}

describe('createUploadUrl', () => {
  test("returns a URL under the caller's prefix", async () => {
    const { url } = await member.callFunction('createUploadUrl', IMAGE_UPLOAD);

    expect(url).toMatch(new RegExp(`^${MEDIA_URL_PREFIX}[\\w-]+\\.webp$`));
  });

  test("returns the extension's content type", async () => {
    const { headers } = await member.callFunction('createUploadUrl', IMAGE_UPLOAD);

    expect(headers).toEqual({ 'Content-Type': 'image/webp' });
  });

  test.each([
    ['a file over the size limit', { byteCount: MEDIA_KINDS.image.maxByteCount + 1 }],
    ['an empty file', { byteCount: 0 }],
    ['an extension of another kind', { extension: 'm4a' }],
    ['an unknown kind', { kind: 'video' }],
  ])('refuses %s', async (_name, changes) => {
    await expectRefusal(
      member.callFunction('createUploadUrl', { ...IMAGE_UPLOAD, ...changes }),
      'invalidInput',
    );
  });
});

describe('deleteMedia', () => {
  test("deletes the caller's file from the bucket", async () => {
    const url = createOwnUrl();

    await member.callFunction('deleteMedia', { url });
    await waitForTriggers();

    expect(getDeletedFileUrls()).toContain(url);
  });

  test("refuses another member's file", async () => {
    const url = 'https://media.mashq.test/members/other/file.webp';

    await expectRefusal(member.callFunction('deleteMedia', { url }), 'foreignMedia');
  });

  test('keeps a file that an open report holds', async () => {
    const url = createOwnUrl();
    await createDocument('reports', { mediaUrls: [url] });

    await member.callFunction('deleteMedia', { url });
    await waitForTriggers();

    expect(getDeletedFileUrls()).not.toContain(url);
  });
});

test('a processed deletion leaves the queue', async () => {
  const deletion = await createDocument('mediaDeletions', { urls: [createOwnUrl()] });

  await waitForTriggers();

  expect(await getDocument(`mediaDeletions/${deletion.id}`)).toBeNull();
});
