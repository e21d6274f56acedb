import { buildPost, USERS } from './rulesProject.js';

const MEMBERS = ['free', 'lapsed', 'pro', 'mentor', 'moderator'];
export const CALLERS = ['signedOut', ...MEMBERS, 'suspended', 'deleted', 'revoked'];
const PRO_MEMBERS = ['pro', 'mentor', 'moderator'];
const STAFF = ['mentor', 'moderator'];

const allowReads = (callers) => ({ get: callers, list: callers });
const OWNER_ACCESS = { ...allowReads(MEMBERS), create: MEMBERS, update: MEMBERS, delete: MEMBERS };

const MEMBER_READABLE_COLLECTIONS = [
  ...['profiles', 'spaces', 'modules', 'courses', 'clips', 'challenges', 'badges', 'userBadges'],
  ...['postPreviews', 'lessonPreviews', 'coursePreviews', 'courseItemPreviews', 'liveSessionPreviews'],
];
const SERVER_ONLY_COLLECTIONS = [
  ...['xpAwards', 'signInCodes', 'rateLimits', 'receipts', 'countedLikes', 'alertedLikes'],
  ...['directConversations', 'mediaDeletions', 'retainedFiles', 'unknownCollection'],
  ...['accountDeletionJobs', 'alertPushJobs', 'conversationDeletionJobs', 'courseItemPreviewsJobs'],
  ...['fileCleanupJobs', 'lessonPreviewsJobs', 'postAlertsDeletionJobs', 'postPreviewsJobs'],
  ...['reminderAlertJobs', 'reportSettlementJobs', 'rsvpSyncJobs'],
];

/** The document carries the caller's uid, which must not give them any more access. */
function createPlainRow(collection, allowed, fields) {
  const buildDocument = (uid) => ({ path: `${collection}/${uid}`, fields: { userId: uid, ...fields } });
  return { name: `${collection}${fields ? ` ${JSON.stringify(fields)}` : ''}`, buildDocument, allowed };
}

/** Returns a row for the caller's own document, and one for the same document of another member. */
function createOwnedRows({ name, buildDocument, allowed, allowedForOthers = {} }) {
  return [
    { name: `own ${name}`, buildDocument, allowed },
    {
      name: `another member's ${name}`,
      buildDocument: (_uid, now) => buildDocument('other', now),
      allowed: allowedForOthers,
    },
  ];
}

function createRelationRows({ collection, ownerField = 'userId', target }) {
  return createOwnedRows({
    name: collection,
    buildDocument: (uid, now) => ({
      path: `${collection}/${uid}_${Object.values(target)[0]}`,
      fields: { [ownerField]: uid, ...target, createdAt: now },
      filter: [ownerField, '==', uid],
    }),
    allowed: OWNER_ACCESS,
  });
}

function createPostRows({ spaceId, allowed, allowedForOthers }) {
  return createOwnedRows({
    name: `posts in a ${spaceId} space`,
    buildDocument: (uid, now) => ({
      path: `posts/by-${uid}`,
      fields: buildPost({ authorId: uid, spaceId, createdAt: now }),
      filter: ['authorId', '==', uid],
    }),
    allowed,
    allowedForOthers,
  });
}

/**
 * One row per kind of document. `buildDocument(uid, now)` returns its `path` and valid `fields`, and
 * optionally the `filter` of a list, the `change` of an update and `related` documents. `allowed` lists the
 * callers who may perform each operation; an operation that is absent is denied to all.
 */
export const ACCESS_MATRIX = [
  ...MEMBER_READABLE_COLLECTIONS.map((collection) => createPlainRow(collection, allowReads(MEMBERS))),
  ...SERVER_ONLY_COLLECTIONS.map((collection) => createPlainRow(collection, {})),

  ...['lessons', 'liveSessions'].flatMap((collection) => [
    createPlainRow(collection, { get: MEMBERS }, { proOnly: false }),
    createPlainRow(collection, { get: PRO_MEMBERS }, { proOnly: true }),
  ]),
  createPlainRow('courseItems', { get: MEMBERS }, { courseId: 'public' }),
  createPlainRow('courseItems', { get: PRO_MEMBERS }, { courseId: 'gated' }),
  createPlainRow('posts/public/countedComments', {}),
  createPlainRow('reports', allowReads(['moderator'])),
  createPlainRow('moderationSettings', { get: ['moderator'] }),

  ...createOwnedRows({
    name: 'users',
    buildDocument: (uid) => ({
      path: `users/${uid}`,
      fields: USERS[uid] ?? USERS.free,
      change: { locale: 'en' },
    }),
    allowed: { get: [...MEMBERS, 'suspended', 'deleted'], update: MEMBERS },
  }),
  ...createOwnedRows({
    name: 'hiddenTargets',
    buildDocument: (uid) => ({
      path: `users/${uid}/hiddenTargets/post_public`,
      fields: { targetId: 'public' },
    }),
    allowed: { ...allowReads(MEMBERS), delete: MEMBERS },
  }),

  ...createPostRows({
    spaceId: 'public',
    allowed: { ...allowReads(MEMBERS), create: MEMBERS },
    allowedForOthers: { get: MEMBERS, list: PRO_MEMBERS },
  }),
  ...createPostRows({
    spaceId: 'gated',
    allowed: allowReads(MEMBERS),
    allowedForOthers: allowReads(PRO_MEMBERS),
  }),
  createPlainRow('posts/public/comments', allowReads(MEMBERS)),
  createPlainRow('posts/gated/comments', allowReads(PRO_MEMBERS)),

  ...createRelationRows({ collection: 'likes', target: { postId: 'public' } }),
  ...createRelationRows({ collection: 'saves', target: { postId: 'public' } }),
  ...createRelationRows({ collection: 'follows', target: { spaceId: 'gated' } }),
  ...createRelationRows({ collection: 'blocks', ownerField: 'blockerId', target: { blockedId: 'third' } }),
  ...createOwnedRows({
    name: 'progress',
    buildDocument: (uid, now) => ({
      path: `progress/${uid}_video`,
      fields: { userId: uid, itemId: 'video', itemType: 'courseItem', positionSec: 40, updatedAt: now },
      filter: ['userId', '==', uid],
    }),
    allowed: { ...OWNER_ACCESS, delete: [] },
  }),
  ...createOwnedRows({
    name: 'deviceTokens',
    buildDocument: (uid, now) => ({
      path: `deviceTokens/${uid}_token`,
      fields: { userId: uid, token: 'token', platform: 'ios', updatedAt: now },
      filter: ['userId', '==', uid],
    }),
    allowed: { ...OWNER_ACCESS, delete: [...MEMBERS, 'suspended', 'deleted', 'revoked'] },
  }),

  ...createOwnedRows({
    name: 'submissions',
    buildDocument: (uid) => ({
      path: `submissions/logo_${uid}`,
      fields: { userId: uid },
      filter: ['userId', '==', uid],
    }),
    allowed: allowReads(MEMBERS),
    allowedForOthers: allowReads(STAFF),
  }),
  ...createOwnedRows({
    name: 'rsvps',
    buildDocument: (uid) => ({
      path: `rsvps/session_${uid}`,
      fields: { userId: uid },
      filter: ['userId', '==', uid],
    }),
    allowed: allowReads(MEMBERS),
  }),
  ...createOwnedRows({
    name: 'alerts',
    buildDocument: (uid) => ({
      path: `alerts/for-${uid}`,
      fields: { userId: uid, read: false },
      filter: ['userId', '==', uid],
      change: { read: true },
    }),
    allowed: { ...allowReads(MEMBERS), update: MEMBERS },
  }),
  ...createOwnedRows({
    name: 'conversations',
    buildDocument: (uid) => ({
      path: `conversations/with-${uid}`,
      fields: { memberIds: [uid] },
      filter: ['memberIds', 'array-contains', uid],
    }),
    allowed: allowReads(MEMBERS),
  }),
  ...createOwnedRows({
    name: 'messages',
    buildDocument: (uid) => ({
      path: `conversations/with-${uid}/messages/first`,
      fields: { senderId: uid, text: 'Hello' },
      related: { [`conversations/with-${uid}`]: { memberIds: [uid] } },
    }),
    allowed: allowReads(MEMBERS),
  }),
];
