import { toImageFields } from '../../functions/shared/images.js';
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
    spaceId: spaceId ?? (await createSpace()).id,
    authorId,
    kind: 'work',
    title: createId('Post '),
    body: createId('Body '),
    ...toImageFields(images),
    lang: 'en',
    feedbackTopics: [],
    likeCount: 0,
    commentCount: 0,
    critiqueCount: 0,
    mentorCritiqueCount: 0,
    version: 1,
    status: 'visible',
    createdAt: new Date(),
    ...fields,
  });
}
