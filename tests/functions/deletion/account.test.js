import { signInWithCustomToken } from 'firebase/auth';

import { accountDeletionJob } from '../../../functions/deletion/accountDeletionJob.js';
import { deleteAccount } from '../../../functions/deletion/deleteAccount.js';
import { DELETION_STEPS } from '../../../functions/deletion/deletionSteps.js';
import { RECENT_SIGN_IN_MAX_AGE_MS } from '../../../functions/shared/safety.js';
import { SECOND_MS } from '../../../functions/shared/time.js';
import { getSentCode } from '../../support/server/accounts.js';
import { getMessages } from '../../support/server/chat.js';
import { getCommentPath } from '../../support/server/comments.js';
import {
  createActiveMember,
  deleteAccountAndWait,
  findDocumentPathsHolding,
  waitForDeletion,
} from '../../support/server/deletion.js';
import {
  adminAuth,
  adminFirestore,
  createAccount,
  createClient,
  createMember,
  createPost,
  expectRefusal,
  getDeletedFileUrls,
  getDocument,
} from '../../support/index.js';
import { findReports } from '../../support/server/safety.js';

async function hasAuthUser({ uid }) {
  return (await adminAuth.getUsers([{ uid }])).users.length > 0;
}

describe('after a deletion that keeps posts and comments', () => {
  let activity;
  let pathsBefore;

  beforeAll(async () => {
    activity = await createActiveMember();
    pathsBefore = await findDocumentPathsHolding(activity.personalValues);
    await deleteAccountAndWait(activity.member);
  });

  test('no document id or field in any collection is personal', async () => {
    expect(await findDocumentPathsHolding(activity.personalValues)).toEqual([]);
  });

  test('the same scan had found the member in every collection that can name one', () => {
    const collectionNames = new Set(pathsBefore.map((path) => path.split('/').at(-2)));

    expect([...collectionNames]).toEqual(
      expect.arrayContaining([
        ...['users', 'profiles', 'hiddenTargets', 'blocks', 'reports', 'alerts', 'deviceTokens'],
        ...['posts', 'postPreviews', 'comments', 'likes', 'countedLikes', 'saves', 'follows'],
        ...['conversations', 'directConversations', 'messages', 'progress', 'submissions', 'rsvps'],
        ...['liveSessions', 'liveSessionPreviews', 'xpAwards', 'userBadges', 'receipts'],
        ...['signInCodes', 'rateLimits'],
      ]),
    );
  });

  test('the Auth user is deleted', async () => {
    expect(await hasAuthUser(activity.member)).toBe(false);
  });

  test('the post and the comment stay, without an author', async () => {
    const keptFields = { authorId: null, status: 'visible', body: activity.publicText };

    expect(await getDocument(`posts/${activity.post.id}`)).toMatchObject(keptFields);
    expect(await getDocument(getCommentPath(activity.comment))).toMatchObject(keptFields);
  });

  test('private files are deleted', () => {
    expect(getDeletedFileUrls()).toEqual(expect.arrayContaining(activity.privateFileUrls));
  });

  test("the kept post's image is not deleted", () => {
    expect(getDeletedFileUrls()).not.toContain(activity.postImage.url);
  });

  test('the report on the kept post stays open', async () => {
    expect(await findReports(activity.post.id)).toMatchObject([{ state: 'open', authorId: null }]);
  });

  test('the other member keeps their own messages', async () => {
    expect(await getMessages(activity.directId)).toMatchObject([{ senderId: activity.peer.uid }]);
  });

  test("the member's like is no longer counted", async () => {
    expect(await getDocument(`posts/${activity.peerPost.id}`)).toMatchObject({ likeCount: 0 });
  });

  test("the member's RSVP is no longer counted", async () => {
    expect(await getDocument(`liveSessions/${activity.session.id}`)).toMatchObject({ rsvpCount: 0 });
  });
});

describe('after a deletion with posts and comments', () => {
  let activity;

  beforeAll(async () => {
    activity = await createActiveMember();
    await deleteAccountAndWait(activity.member, { deletesContent: true });
  });

  test('no document in any collection holds anything personal, or any of that content', async () => {
    expect(await findDocumentPathsHolding([...activity.personalValues, ...activity.contentValues])).toEqual(
      [],
    );
  });

  test("the post's image is deleted, although it was reported", () => {
    expect(getDeletedFileUrls()).toContain(activity.postImage.url);
  });
});

test('a member with thousands of documents is erased page by page', async () => {
  const member = await createMember();
  const writer = adminFirestore.batch();
  for (const collection of ['saves', 'progress', 'xpAwards', 'alerts']) {
    for (let index = 0; index < 500; index += 1) {
      writer.create(adminFirestore.collection(collection).doc(), { userId: member.uid });
    }
  }
  await writer.commit();

  await deleteAccountAndWait(member);

  expect(await findDocumentPathsHolding([member.uid])).toEqual([]);
});

describe('a job page that is retried', () => {
  let member;
  let state;

  beforeEach(async () => {
    member = await createMember({ status: 'deleted' });
    await createPost({ authorId: member.uid });
    state = { userId: member.uid, deletesContent: true, stepName: DELETION_STEPS[0].name };
  });

  test('finishes after an interruption between two steps', async () => {
    for (const step of DELETION_STEPS.slice(0, 3)) await step.processPage(state);

    await accountDeletionJob.startJob(state);
    await waitForDeletion(member);

    expect(await findDocumentPathsHolding([member.uid])).toEqual([]);
  });

  test('finishes after an interruption that followed the deletion of the Auth user', async () => {
    await adminAuth.deleteUser(member.uid);

    await accountDeletionJob.startJob(state);
    await waitForDeletion(member);

    expect(await findDocumentPathsHolding([member.uid])).toEqual([]);
  });
});

describe('authorization', () => {
  test('a sign-in that is too old is refused', async () => {
    const member = await createMember();
    const token = { auth_time: (Date.now() - RECENT_SIGN_IN_MAX_AGE_MS) / SECOND_MS - 1 };
    const call = { input: { deletesContent: false }, request: { auth: { uid: member.uid, token } } };

    await expectRefusal(deleteAccount.handler(call), 'recentSignInRequired');
  });

  test('a sign-in by emailed code counts as recent', async () => {
    const member = await createMember();
    const client = createClient();
    await client.callFunction('requestSignInCode', { email: member.email, locale: 'en' });
    const { token } = await client.callFunction('verifySignInCode', {
      email: member.email,
      code: getSentCode(member.email),
    });
    await signInWithCustomToken(client.auth, token);

    await deleteAccountAndWait({ ...client, uid: member.uid });

    expect(await hasAuthUser(member)).toBe(false);
  });

  test.each([
    ['a suspended member', () => createMember({ status: 'suspended' })],
    ['an account that never registered', createAccount],
  ])('%s can delete the account', async (_description, createCaller) => {
    const caller = await createCaller();

    await deleteAccountAndWait(caller);

    expect(await hasAuthUser(caller)).toBe(false);
  });

  test('a signed-out caller is refused', async () => {
    await expectRefusal(
      createClient().callFunction('deleteAccount', { deletesContent: true }),
      'unauthenticated',
    );
  });
});
