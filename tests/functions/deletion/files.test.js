import { accountDeletionJob } from '../../../functions/deletion/accountDeletionJob.js';
import { fileCleanupJob } from '../../../functions/deletion/fileCleanupJob.js';
import { toImageFields } from '../../../functions/shared/images.js';
import { IN_FILTER_MAX_COUNT } from '../../../functions/shared/limits.js';
import { deleteAccountAndWait, waitForDeletion } from '../../support/server/deletion.js';
import {
  buildImage,
  createDocument,
  createId,
  createMember,
  createPost,
  getDeletedFileUrls,
  waitForTriggers,
} from '../../support/index.js';

async function createUploader() {
  const mediaUrlPrefix = `https://media.mashq.test/members/${createId('owner')}/`;
  return { ...(await createMember({ mediaUrlPrefix })), mediaUrlPrefix };
}

async function uploadFile(member) {
  const upload = { kind: 'image', extension: 'webp', byteCount: 1000 };
  return (await member.callFunction('createUploadUrl', upload)).url;
}

async function uploadImage(member) {
  return buildImage({ url: await uploadFile(member), thumbUrl: await uploadFile(member) });
}

function getDeletedUrlsOf(member) {
  return getDeletedFileUrls().filter((url) => url.startsWith(member.mediaUrlPrefix));
}

let member;

beforeEach(async () => {
  member = await createUploader();
});

test('uploads that no content uses are deleted, beyond the first page', async () => {
  const urls = await Promise.all(Array.from({ length: IN_FILTER_MAX_COUNT + 1 }, () => uploadFile(member)));

  await deleteAccountAndWait(member);

  expect(getDeletedUrlsOf(member).sort()).toEqual(urls.sort());
});

test('a kept post retains the images and thumbnails of every version', async () => {
  const unusedUrl = await uploadFile(member);
  await createPost({
    authorId: member.uid,
    images: [await uploadImage(member)],
    version: 2,
    previousVersions: [{ version: 1, note: '', ...toImageFields([await uploadImage(member)]) }],
  });

  await deleteAccountAndWait(member);

  expect(getDeletedUrlsOf(member)).toEqual([unusedUrl]);
});

test("a repeated cleanup retains a kept post's files", async () => {
  await createPost({ authorId: member.uid, images: [await uploadImage(member)] });
  await deleteAccountAndWait(member);

  await fileCleanupJob.startJob({ urlPrefix: member.mediaUrlPrefix });
  await waitForTriggers();

  expect(getDeletedUrlsOf(member)).toEqual([]);
});

test('a file that an open report holds is retained', async () => {
  await createDocument('reports', { mediaUrls: [await uploadFile(member)] });

  await deleteAccountAndWait(member);

  expect(getDeletedUrlsOf(member)).toEqual([]);
});

test("another member's upload is retained", async () => {
  const otherMember = await createUploader();
  await uploadFile(otherMember);

  await deleteAccountAndWait(member);

  expect(getDeletedUrlsOf(otherMember)).toEqual([]);
});

test('a job without mediaUrlPrefix retains the files of a post that it anonymised earlier', async () => {
  await createPost({ authorId: null, images: [await uploadImage(member)] });

  await accountDeletionJob.startJob({ userId: member.uid, deletesContent: false, stepName: 'messages' });
  await waitForDeletion(member);

  expect(getDeletedUrlsOf(member)).toEqual([]);
});
