import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { deleteField, documentId, getDoc, setDoc, updateDoc } from 'firebase/firestore';

import { DISPLAY_NAME_MAX_LENGTH, DISPLAY_NAME_MIN_LENGTH } from '../../functions/shared/limits.js';
import { getMediaUrlPrefix, setUpRulesProject, USERS } from './rulesProject.js';

const { getReference, listDocuments } = setUpRulesProject();

function updateOwnUser(change, uid = 'free') {
  return updateDoc(getReference(uid, `users/${uid}`), change);
}

test.each([
  ['the shortest name', { displayName: 'ن'.repeat(DISPLAY_NAME_MIN_LENGTH) }],
  ['the longest name', { displayName: 'ن'.repeat(DISPLAY_NAME_MAX_LENGTH) }],
  ['an avatar under their own prefix', { avatarUrl: `${getMediaUrlPrefix('free')}avatar.jpg` }],
  ['no avatar', { avatarUrl: null }],
  ['one notification setting', { 'notificationSettings.like': false }],
])('a member may set %s', async (_description, change) => {
  await assertSucceeds(updateOwnUser(change));
});

test.each([
  ['role', 'moderator'],
  ['tier', 'pro'],
  ['proUntil', new Date('2100-01-01')],
  ['xp', 9000],
  ['level', 10],
  ['status', 'deleted'],
  ['counters', { posts: 100 }],
  ['badgeIds', ['first-post']],
  ['streakWeeks', 52],
  ['hiddenUserIds', ['other']],
  ['mutedConversationIds', ['group']],
  ['mediaUrlPrefix', 'https://'],
  ['postingBlockedUntil', null],
  ['tokensValidAfterSec', 0],
])('a member cannot set their own %s', async (field, value) => {
  await assertFails(updateOwnUser({ [field]: value }));
});

test.each([
  ['a name that is too short', { displayName: 'ن'.repeat(DISPLAY_NAME_MIN_LENGTH - 1) }],
  ['a name that is too long', { displayName: 'ن'.repeat(DISPLAY_NAME_MAX_LENGTH + 1) }],
  ['a name of invisible marks', { displayName: ' \u200F\u3164' }],
  ['a missing name', { displayName: deleteField() }],
  ['an unknown locale', { locale: 'fr' }],
  ["another member's avatar", { avatarUrl: `${getMediaUrlPrefix('other')}avatar.jpg` }],
  ['an unknown notification setting', { 'notificationSettings.adverts': true }],
  ['a notification setting that is not a boolean', { 'notificationSettings.like': 'off' }],
])('%s is denied', async (_description, change) => {
  await assertFails(updateOwnUser(change));
});

test('a suspended member cannot reinstate themselves', async () => {
  await assertFails(updateOwnUser({ status: 'active' }, 'suspended'));
});

test('a member can read a batch of profiles by id', async () => {
  await assertSucceeds(listDocuments('free', 'profiles', [documentId(), 'in', ['pro', 'other']]));
});

describe('an account that has not registered', () => {
  test('can see that its user document is missing', async () => {
    const snapshot = await getDoc(getReference('newcomer', 'users/newcomer'));

    expect(snapshot.exists()).toBe(false);
  });

  test('cannot create its user document', async () => {
    await assertFails(setDoc(getReference('newcomer', 'users/newcomer'), USERS.free));
  });

  test('cannot read what members read', async () => {
    await assertFails(listDocuments('newcomer', 'postPreviews'));
  });
});
