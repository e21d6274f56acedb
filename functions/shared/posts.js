import { getImageFileUrls, getImages, toImageFields } from './images.js';

export const POST_KINDS = ['work', 'question'];
export const FEEDBACK_TOPICS = ['hierarchy', 'type', 'colour', 'layout', 'concept', 'usability'];

/** Returns every field of a new `posts` document but `createdAt`, which is the server's time. */
export function buildPostFields({ authorId, spaceId, kind, title, body, images, lang, feedbackTopics }) {
  return {
    authorId,
    spaceId,
    kind,
    title,
    body,
    ...toImageFields(images),
    lang,
    feedbackTopics,
    likeCount: 0,
    commentCount: 0,
    critiqueCount: 0,
    mentorCritiqueCount: 0,
    version: 1,
    status: 'visible',
  };
}

/** Returns the URL of every file of `post`, earlier versions and thumbnails included. */
export function getPostFileUrls(post) {
  return getImageFileUrls([post, ...(post.previousVersions ?? [])].flatMap(getImages));
}
