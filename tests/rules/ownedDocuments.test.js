import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { deleteDoc, getDoc, serverTimestamp, setDoc, updateDoc } from 'firebase/firestore';

import { buildPost, setUpRulesProject } from './rulesProject.js';

const { writeDocuments, getReference, listDocuments } = setUpRulesProject();

function writeAsFreeMember(path, fields) {
  return setDoc(getReference('free', path), fields, { merge: true });
}

describe('a missing keyed document', () => {
  const getPaths = (uid) => [
    ...['likes', 'saves', 'follows', 'blocks', 'progress', 'deviceTokens'].map(
      (name) => `${name}/${uid}_item`,
    ),
    ...['submissions', 'rsvps'].map((name) => `${name}/item_${uid}`),
  ];

  test.each(getPaths('free'))('%s can be read by its owner', async (path) => {
    await assertSucceeds(getDoc(getReference('free', path)));
  });

  test.each(getPaths('other'))('%s is denied to anyone else, as an existing one is', async (path) => {
    await assertFails(getDoc(getReference('free', path)));
  });

  test.each(['likes', 'saves', 'follows', 'blocks', 'deviceTokens'])(
    'in %s can be deleted again by a retry',
    async (collection) => {
      await assertSucceeds(deleteDoc(getReference('free', `${collection}/free_item`)));
    },
  );
});

describe.each(['likes', 'saves'])('%s', (collection) => {
  function writeRelation({ postId = 'public', id = `free_${postId}`, ...changes }) {
    const fields = { userId: 'free', postId, createdAt: serverTimestamp(), ...changes };
    return writeAsFreeMember(`${collection}/${id}`, fields);
  }

  test.each([
    ['a second id for the same post', { id: 'free_public2' }],
    ["another member's uid", { userId: 'other' }],
    ["the phone's time", { createdAt: new Date() }],
    ['an unknown field', { weight: 10 }],
    ['a gated post', { postId: 'gated' }],
    ['a missing post', { postId: 'missing' }],
  ])('%s is denied', async (_description, changes) => {
    await assertFails(writeRelation(changes));
  });

  test('a removed post is denied', async () => {
    await writeDocuments({ 'posts/public': buildPost({ status: 'removed' }) });

    await assertFails(writeRelation({}));
  });

  test("a former member's post is allowed", async () => {
    await writeDocuments({ 'posts/public': buildPost({ authorId: null }) });

    await assertSucceeds(writeRelation({}));
  });
});

describe('blocks', () => {
  function blockMember(blockedId) {
    return writeAsFreeMember(`blocks/free_${blockedId}`, {
      blockerId: 'free',
      blockedId,
      createdAt: serverTimestamp(),
    });
  }

  test.each(['free_other', 'other_free'])('the block %s stops a like between the two', async (blockId) => {
    await writeDocuments({ [`blocks/${blockId}`]: { createdAt: new Date() } });

    const like = { userId: 'free', postId: 'public', createdAt: serverTimestamp() };
    await assertFails(writeAsFreeMember('likes/free_public', like));
  });

  test.each([
    ['themselves', 'free'],
    ['an unknown uid', 'missing'],
    ['an account that is being deleted', 'deleted'],
  ])('a member cannot block %s', async (_description, blockedId) => {
    await assertFails(blockMember(blockedId));
  });

  test('a blocked member cannot delete the block', async () => {
    await writeDocuments({ 'blocks/other_free': { blockerId: 'other', blockedId: 'free' } });

    await assertFails(deleteDoc(getReference('free', 'blocks/other_free')));
  });

  test('a member cannot list the blocks against them', async () => {
    await assertFails(listDocuments('free', 'blocks', ['blockedId', '==', 'free']));
  });
});

describe('progress', () => {
  const PROGRESS = { userId: 'free', itemId: 'video', itemType: 'courseItem', positionSec: 40 };

  function saveProgress(changes) {
    return writeAsFreeMember('progress/free_video', {
      ...PROGRESS,
      updatedAt: serverTimestamp(),
      ...changes,
    });
  }

  test('the position can be saved on an item that the server has completed', async () => {
    await writeDocuments({ 'progress/free_video': { ...PROGRESS, completed: true, completedAsPro: false } });

    await assertSucceeds(saveProgress({ positionSec: 60, watchedRanges: [0, 60] }));
  });

  test.each([
    ['completed', { completed: true }],
    ['completedAsPro', { completedAsPro: false }],
    ['a negative position', { positionSec: -1 }],
    ['a fractional position', { positionSec: 1.5 }],
    ['an item that is not in the id', { itemId: 'other-video' }],
    ['an unknown item type', { itemType: 'challenge' }],
    ['more than 200 range bounds', { watchedRanges: Array(202).fill(1) }],
  ])('writing %s is denied', async (_description, changes) => {
    await assertFails(saveProgress(changes));
  });
});

test('following a space that does not exist is denied', async () => {
  const follow = { userId: 'free', spaceId: 'missing', createdAt: serverTimestamp() };

  await assertFails(writeAsFreeMember('follows/free_missing', follow));
});

test.each([
  ['an id that is not its token', { token: 'another-token' }],
  ['an unknown platform', { platform: 'watch' }],
])('a device token with %s is denied', async (_description, changes) => {
  const deviceToken = { userId: 'free', token: 'token', platform: 'ios', updatedAt: serverTimestamp() };

  await assertFails(writeAsFreeMember('deviceTokens/free_token', { ...deviceToken, ...changes }));
});

test.each([
  ['mark it unread', { read: false }],
  ['transfer it to another member', { userId: 'other' }],
  ['change its target', { refId: 'another-post' }],
])("an alert's owner cannot %s", async (_description, change) => {
  await writeDocuments({ 'alerts/like': { userId: 'free', refId: 'public', read: true } });

  await assertFails(updateDoc(getReference('free', 'alerts/like'), change));
});
