import { isGated } from '../../functions/shared/entitlement';
import { getImages } from '../../functions/shared/images';
import { POST_BODY_MAX_LENGTH, POST_TITLE_MAX_LENGTH } from '../../functions/shared/limits';
import { getLocaleDirection, getTextDirection, isBlank } from '../../functions/shared/text';

/** A member has one draft of a new post, and one for each post that they are editing. */
export function getDraftKey(postId) {
  return `post:${postId ?? 'new'}`;
}

export function createEmptyDraft(spaceId = null) {
  return { spaceId, kind: 'work', title: '', body: '', lang: null, feedbackTopics: [], attachments: [] };
}

export function createDraftFromPost(post) {
  const { spaceId, kind, title, body, lang, feedbackTopics } = post;
  return { spaceId, kind, title, body, lang, feedbackTopics, attachments: getImages(post) };
}

export function hasDraftContent(draft) {
  return Boolean(draft.title || draft.body || draft.attachments.length > 0);
}

/** Follows the text until the member chooses a language. */
export function getDraftLanguage(draft, locale) {
  if (draft.lang) return draft.lang;
  return getTextDirection(`${draft.title} ${draft.body}`, getLocaleDirection(locale)) === 'rtl' ? 'ar' : 'en';
}

function getTextError(text, maxLength) {
  if (isBlank(text)) return 'missing';
  return text.length > maxLength ? 'tooLong' : null;
}

/** Returns 'missing', 'tooLong' or null for each field, in form order. `space` is the draft's, if it exists. */
export function getDraftErrors(draft, space) {
  return {
    space: space ? null : 'missing',
    title: getTextError(draft.title, POST_TITLE_MAX_LENGTH),
    body: getTextError(draft.body, POST_BODY_MAX_LENGTH),
  };
}

/** Pins name images by index, so the server fixes a post's images from its first comment or revision. */
export function hasFixedImages(post) {
  return post.commentCount > 0 || post.version > 1;
}

function buildOutboxItem(type, { draft, postId, locale, attachments }, fields) {
  const payload = {
    ...fields,
    postId,
    title: draft.title.trim(),
    body: draft.body.trim(),
    lang: getDraftLanguage(draft, locale),
    feedbackTopics: draft.kind === 'work' ? draft.feedbackTopics : [],
  };
  return { type, targetKey: `post:${postId}`, payload, attachments };
}

/** Returns the outbox item that publishes `draft` in `space` under the new `postId`. */
export function toCreatePostItem({ draft, postId, space, locale }) {
  const fields = { spaceId: space.id, kind: draft.kind, isGated: isGated(space) };
  return buildOutboxItem('createPost', { draft, postId, locale, attachments: draft.attachments }, fields);
}

/** Returns the outbox item that applies `draft` to `post`. */
export function toUpdatePostItem({ draft, post, locale }) {
  const keepsImages = hasFixedImages(post);
  const attachments = keepsImages ? [] : draft.attachments;
  return buildOutboxItem('updatePost', { draft, postId: post.id, locale, attachments }, { keepsImages });
}

export function isPostItem(item) {
  return item.type === 'createPost' || item.type === 'updatePost';
}

/** Returns the draft fields that the outbox `item` holds. */
export function toDraftChanges({
  payload: { postId, isGated: wasGated, keepsImages, ...fields },
  attachments,
}) {
  // A lost response may have published the uploaded copies, and two posts must never share a file.
  const localAttachments = attachments.map(({ url, thumbUrl, ...attachment }) =>
    attachment.fileName ? attachment : { ...attachment, url, thumbUrl },
  );
  return keepsImages ? fields : { ...fields, attachments: localAttachments };
}
