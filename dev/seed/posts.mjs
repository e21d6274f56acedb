import { readFile } from 'node:fs/promises';

import { buildPostFields } from '../../functions/shared/posts.js';
import { HOUR_MS } from '../../functions/shared/time.js';

const FOLLOWED_SPACE_IDS = {
  free: ['foundations', 'colour'],
  pro: ['typography', 'layout', 'branding'],
  layla: ['layout', 'colour'],
  mentor: ['typography', 'foundations'],
};

export default async function seedPosts({ firestore, nowMs, members, getImage }) {
  const posts = JSON.parse(await readFile(new URL('posts.json', import.meta.url), 'utf8'));
  const batch = firestore.batch();

  function addRelation(collection, memberKey, target, createdAt) {
    const userId = members[memberKey].uid;
    const id = `${userId}_${target.postId ?? target.spaceId}`;
    batch.set(firestore.collection(collection).doc(id), { userId, ...target, createdAt });
  }

  for (const { id, author, ageHours, images = [], likedBy, savedBy = [], ...fields } of posts) {
    const createdAt = new Date(nowMs - ageHours * HOUR_MS);
    batch.set(firestore.collection('posts').doc(id), {
      ...buildPostFields({
        feedbackTopics: [],
        ...fields,
        authorId: members[author].uid,
        images: images.map((fileName) => getImage(fileName)),
      }),
      createdAt,
    });
    likedBy.forEach((memberKey) => addRelation('likes', memberKey, { postId: id }, createdAt));
    savedBy.forEach((memberKey) => addRelation('saves', memberKey, { postId: id }, createdAt));
  }

  for (const [memberKey, spaceIds] of Object.entries(FOLLOWED_SPACE_IDS)) {
    spaceIds.forEach((spaceId) => addRelation('follows', memberKey, { spaceId }, new Date(nowMs)));
  }
  await batch.commit();
}
