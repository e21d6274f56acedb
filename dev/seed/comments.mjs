import { readFile } from 'node:fs/promises';

import { toImageFields } from '../../functions/shared/images.js';
import { HOUR_MS } from '../../functions/shared/time.js';

const MENTOR_KEYS = ['mentor', 'mentorEn'];

/** The post already holds its final images, so `firstImages` become version 1. */
function buildRevisionFields(post, { ageHours, firstImages, note }, { nowMs, getImage }) {
  const firstImageFields = toImageFields(firstImages.map((fileName) => getImage(fileName)));
  return {
    version: 2,
    versionNote: note,
    versionCreatedAt: new Date(nowMs - ageHours * HOUR_MS),
    previousVersions: [{ version: 1, ...firstImageFields, note: '', createdAt: post.createdAt }],
  };
}

/** An entry's `pin` is [imageIndex, x, y]. Pins are numbered in order, from 1 on each version. */
function buildComments(post, entries, { nowMs, members }) {
  const pinCountByVersion = {};

  function buildPin([imageIndex, x, y], version) {
    pinCountByVersion[version] = (pinCountByVersion[version] ?? 0) + 1;
    return { imageIndex, x, y, number: pinCountByVersion[version] };
  }

  return entries.map(({ key, author, ageHours, replyTo, pin, version = 1, ...fields }) => ({
    id: `${post.id}-${key}`,
    postId: post.id,
    authorId: members[author].uid,
    parentId: replyTo ? `${post.id}-${replyTo}` : null,
    kind: replyTo ? 'reply' : 'critique',
    status: 'visible',
    version,
    pin: pin ? buildPin(pin, version) : null,
    isHelpful: false,
    isByAuthor: members[author].uid === post.authorId,
    isByMentor: MENTOR_KEYS.includes(author),
    createdAt: new Date(nowMs - ageHours * HOUR_MS),
    ...fields,
  }));
}

/** Works that comments.json leaves out stay unanswered, for the "Needs critique" list. */
export default async function seedComments(context) {
  const { firestore } = context;
  const threadsByPostId = JSON.parse(await readFile(new URL('comments.json', import.meta.url), 'utf8'));
  const batch = firestore.batch();

  for (const [postId, { revision, comments }] of Object.entries(threadsByPostId)) {
    const postReference = firestore.doc(`posts/${postId}`);
    const post = { ...(await postReference.get()).data(), id: postId };

    if (revision) batch.update(postReference, buildRevisionFields(post, revision, context));
    for (const { id, ...comment } of buildComments(post, comments, context)) {
      batch.set(postReference.collection('comments').doc(id), comment);
    }
  }
  await batch.commit();
}
