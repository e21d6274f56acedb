import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { serverTimestamp, setDoc } from 'firebase/firestore';

import { toImageFields } from '../../functions/shared/images.js';
import {
  IMAGE_MAX_COUNT,
  POST_BODY_MAX_LENGTH,
  POST_TITLE_MAX_LENGTH,
} from '../../functions/shared/limits.js';
import { FEEDBACK_TOPICS } from '../../functions/shared/posts.js';
import { HOUR_MS } from '../../functions/shared/time.js';
import { buildPost, getMediaUrlPrefix, setUpRulesProject, USERS } from './rulesProject.js';

const { writeDocuments, getReference } = setUpRulesProject();

const OWN_URL = `${getMediaUrlPrefix('free')}image.jpg`;
const FOREIGN_URL = `${getMediaUrlPrefix('other')}image.jpg`;
const IMAGE = { url: OWN_URL, thumbUrl: OWN_URL, width: 1600, height: 1200, blurhash: 'LEHV6nWB2yk8' };

function buildImageFields(count, lastImageChanges) {
  return toImageFields([...Array(count - 1).fill(IMAGE), { ...IMAGE, ...lastImageChanges }]);
}

function createPost(changes) {
  const post = buildPost({ authorId: 'free', createdAt: serverTimestamp(), ...changes });
  return setDoc(getReference('free', 'posts/new'), post);
}

test('a post with every field at its limit is allowed', async () => {
  await assertSucceeds(
    createPost({
      title: 'ع'.repeat(POST_TITLE_MAX_LENGTH),
      body: 'سطر\n'.repeat(POST_BODY_MAX_LENGTH / 4),
      feedbackTopics: FEEDBACK_TOPICS,
      ...buildImageFields(IMAGE_MAX_COUNT),
    }),
  );
});

test('a title of emoji at the limit in UTF-16 units is allowed', async () => {
  await assertSucceeds(createPost({ title: '🎨'.repeat(POST_TITLE_MAX_LENGTH / 2) }));
});

test.each([
  ['a title one UTF-16 unit too long', { title: `${'🎨'.repeat(POST_TITLE_MAX_LENGTH / 2)}!` }],
  ['a title of spaces and invisible marks', { title: ' \u200F\u200B\n\u2800' }],
  ['a title that is not a string', { title: ['Poster'] }],
  ['an empty body', { body: '' }],
  ['a body that is too long', { body: 'x'.repeat(POST_BODY_MAX_LENGTH + 1) }],
  ['an unknown kind', { kind: 'advert' }],
  ['an unknown language', { lang: 'fr' }],
  ['an unknown feedback topic', { feedbackTopics: ['praise'] }],
  ['an unknown field', { isPinned: true }],
  ['earlier versions', { previousVersions: [] }],
  ['a later version number', { version: 2 }],
  ['likes', { likeCount: 1 }],
  ['comments', { commentCount: 1 }],
  ['critiques', { critiqueCount: 1 }],
  ['a mentor critique', { mentorCritiqueCount: 1 }],
  ['another status', { status: 'removed' }],
  ["the phone's time", { createdAt: new Date('2100-01-01') }],
  ['a space that does not exist', { spaceId: 'missing' }],
  ['one image too many', buildImageFields(IMAGE_MAX_COUNT + 1)],
  ['images without their details', { imageUrls: [OWN_URL] }],
  ["another member's thumbnail", buildImageFields(1, { thumbUrl: FOREIGN_URL })],
  ['a parent segment in a URL', buildImageFields(1, { url: `${OWN_URL}/../../key-of-other/a.jpg` })],
  ['a query in a URL', buildImageFields(1, { url: `${OWN_URL}?alias` })],
  ['an encoded parent segment in a URL', buildImageFields(1, { url: `${OWN_URL}/%2E%2e/a.jpg` })],
  ['an image without a width', buildImageFields(1, { width: 0 })],
])('a post with %s is denied', async (_description, changes) => {
  await assertFails(createPost(changes));
});

test.each([1, 2, 3, 4, 5, 6])("a post with another member's file as image %i is denied", async (count) => {
  await assertFails(createPost(buildImageFields(count, { url: FOREIGN_URL })));
});

test('a member over the posting rate cannot post', async () => {
  await writeDocuments({
    'users/free': { ...USERS.free, postingBlockedUntil: new Date(Date.now() + HOUR_MS) },
  });

  await assertFails(createPost());
});

test('a member can post again once the rate window has passed', async () => {
  await writeDocuments({
    'users/free': { ...USERS.free, postingBlockedUntil: new Date(Date.now() - HOUR_MS) },
  });

  await assertSucceeds(createPost());
});

test('repeating a create cannot bring a removed post back', async () => {
  await writeDocuments({ 'posts/new': { authorId: 'free', spaceId: 'public', status: 'removed' } });

  await assertFails(createPost());
});
