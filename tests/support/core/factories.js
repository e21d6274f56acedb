import { buildPostFields } from '../../../functions/shared/posts.js';
import { adminFirestore } from './admin.js';
import { createId } from './createId.js';

/** Writes a document as the server or the console would, and returns `{ id, ...fields }`. */
export async function createDocument(collectionPath, { id = createId(), ...fields }) {
  await adminFirestore.collection(collectionPath).doc(id).set(fields);
  return { id, ...fields };
}

/** Returns an uploaded image, under the `file://` prefix that every test member has. */
export function buildImage(fields) {
  const name = createId('image');
  return {
    url: `file:///media/${name}.jpg`,
    thumbUrl: `file:///media/${name}-thumb.jpg`,
    width: 1600,
    height: 1200,
    blurhash: null,
    ...fields,
  };
}

/** The space is public unless `proOnly` is true. */
export function createSpace({ id = createId('space'), ...fields } = {}) {
  return createDocument('spaces', {
    id,
    slug: id,
    nameAr: `مساحة ${id}`,
    nameEn: `Space ${id}`,
    descAr: 'وصف المساحة',
    descEn: 'About this space',
    proOnly: false,
    // Newer spaces sort first, so a bounded list of spaces holds the current test's.
    sortOrder: -Date.now(),
    ...fields,
  });
}

/** Without `spaceId` the post gets a new public space. Its preview follows through a trigger. */
export async function createPost({ authorId, spaceId, images = [], ...fields }) {
  return createDocument('posts', {
    ...buildPostFields({
      spaceId: spaceId ?? (await createSpace()).id,
      authorId,
      kind: 'work',
      title: createId('Post '),
      body: createId('Body '),
      images,
      lang: 'en',
      feedbackTopics: [],
    }),
    createdAt: new Date(),
    ...fields,
  });
}
