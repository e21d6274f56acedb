import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { collectionGroup, documentId, getDoc, getDocs } from 'firebase/firestore';

import { buildPost, setUpRulesProject, USERS } from './rulesProject.js';

const { writeDocuments, getClient, getReference, listDocuments } = setUpRulesProject();

describe.each(['free', 'lapsed'])("a %s member cannot read another member's gated post", (uid) => {
  test.each([
    ['by its id in a list', [documentId(), 'in', ['gated']]],
    ['by its space', ['spaceId', '==', 'gated']],
    ['by its status', ['status', '==', 'visible']],
    ['by listing its author beside themselves', ['authorId', 'in', [uid, 'other']]],
  ])('%s', async (_description, filter) => {
    await assertFails(listDocuments(uid, 'posts', filter));
  });
});

test.each(['comments', 'messages', 'hiddenTargets'])(
  'no client can query %s across parents',
  async (name) => {
    await assertFails(getDocs(collectionGroup(getClient('moderator'), name)));
  },
);

test('a lapsed author can still read the comments on their own gated post', async () => {
  await writeDocuments({ 'posts/own': buildPost({ authorId: 'lapsed', spaceId: 'gated' }) });

  await assertSucceeds(listDocuments('lapsed', 'posts/own/comments'));
});

test('gating a space closes its posts at once', async () => {
  await writeDocuments({ 'spaces/public': { proOnly: true } });

  await assertFails(getDoc(getReference('free', 'posts/public')));
});

test('a post whose space was deleted is gated', async () => {
  await writeDocuments({ 'spaces/public': null });

  await assertFails(getDoc(getReference('free', 'posts/public')));
});

test("a former member's public post stays readable", async () => {
  await writeDocuments({ 'posts/public': buildPost({ authorId: null }) });

  await assertSucceeds(getDoc(getReference('free', 'posts/public')));
});

test("a course item follows its course's gate, not a proOnly of its own", async () => {
  await writeDocuments({ 'courseItems/video': { courseId: 'gated', proOnly: false } });

  await assertFails(getDoc(getReference('free', 'courseItems/video')));
});

test.each([
  ['missing', {}],
  ['the text "false"', { proOnly: 'false' }],
  ['null', { proOnly: null }],
])('a lesson whose proOnly is %s is gated', async (_description, fields) => {
  await writeDocuments({ 'lessons/mistyped': fields });

  await assertFails(getDoc(getReference('free', 'lessons/mistyped')));
});

test('the tier pro without an end date is not Pro', async () => {
  await writeDocuments({ 'users/pro': { ...USERS.pro, proUntil: null } });

  await assertFails(getDoc(getReference('pro', 'posts/gated')));
});

test.each(['posts', 'lessons', 'courseItems', 'liveSessions'])(
  'a member can tell a missing document in %s from a gated one',
  async (collection) => {
    const snapshot = await getDoc(getReference('free', `${collection}/missing`));

    expect(snapshot.exists()).toBe(false);
  },
);

test('a member who has left a conversation cannot read their own messages in it', async () => {
  await writeDocuments({
    'conversations/group': { memberIds: ['other'] },
    'conversations/group/messages/first': { senderId: 'pro' },
  });

  await assertFails(getDoc(getReference('pro', 'conversations/group/messages/first')));
});

test('a reporter cannot read their own report, which holds a copy of the content', async () => {
  await writeDocuments({ 'reports/own': { reporterId: 'pro' } });

  await assertFails(getDoc(getReference('pro', 'reports/own')));
});
