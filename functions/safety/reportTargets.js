import { requireOwnConversation } from '../chat/conversationAccess.js';
import { releaseMedia } from '../media/releaseMedia.js';
import { blankPost } from '../posts/blankPost.js';
import { requireReadablePost } from '../posts/postAccess.js';
import { getImageFileUrls, getImages } from '../shared/images.js';
import { BLANK_MESSAGE_FIELDS, getMessageImages } from '../shared/messages.js';

export const BLANK_COMMENT_FIELDS = { body: '', pin: null };
export const EMPTY_PREVIEW = { title: '', text: '', images: [], audioUrl: null, durationSec: null };

const NEUTRAL_DISPLAY_NAMES = { ar: 'عضو', en: 'Member' };

/** Returns the URL of every file that `preview` shows. */
export function getPreviewFileUrls({ images, audioUrl }) {
  return [...getImageFileUrls(images), ...(audioUrl ? [audioUrl] : [])];
}

const POST_TARGET = {
  getPath: ({ targetId }) => `posts/${targetId}`,
  assertReadable: ({ input, caller, transaction }) =>
    requireReadablePost({ caller, postId: input.targetId, transaction }),
  getAuthorId: (post) => post.authorId,
  hasContent: (post) => post.status === 'visible',
  buildPreview(post) {
    const previousVersions = post.previousVersions ?? [];
    const texts = [post.body, post.versionNote, ...previousVersions.map((version) => version.note)];
    return {
      ...EMPTY_PREVIEW,
      title: post.title,
      text: texts.filter(Boolean).join('\n\n'),
      images: [post, ...previousVersions].flatMap(getImages),
    };
  },
  removeContent(transaction, { target: post }) {
    blankPost(transaction, post, 'removed');
  },
};

const COMMENT_TARGET = {
  getPath: ({ postId, targetId }) => `posts/${postId}/comments/${targetId}`,
  assertReadable: ({ input, caller, transaction }) =>
    requireReadablePost({ caller, postId: input.postId, transaction }),
  getAuthorId: (comment) => comment.authorId,
  hasContent: (comment) => comment.status === 'visible',
  buildPreview: (comment) => ({ ...EMPTY_PREVIEW, text: comment.body }),
  removeContent(transaction, { reference }) {
    transaction.update(reference, { ...BLANK_COMMENT_FIELDS, status: 'removed' });
  },
};

const MESSAGE_TARGET = {
  getPath: ({ conversationId, targetId }) => `conversations/${conversationId}/messages/${targetId}`,
  assertReadable: ({ input, caller, transaction }) =>
    requireOwnConversation({ conversationId: input.conversationId, userId: caller.id, transaction }),
  getAuthorId: (message) => message.senderId,
  hasContent: (message) => message.status === 'sent',
  buildPreview: (message) => ({
    ...EMPTY_PREVIEW,
    text: message.text ?? '',
    images: getMessageImages(message),
    ...(message.type === 'voice' && { audioUrl: message.mediaUrl, durationSec: message.durationSec }),
  }),
  removeContent(transaction, { reference, target: message }) {
    transaction.update(reference, { ...BLANK_MESSAGE_FIELDS, status: 'removed' });
    releaseMedia(transaction, getPreviewFileUrls(MESSAGE_TARGET.buildPreview(message)));
  },
};

/** A member's own content is their name and avatar. */
const USER_TARGET = {
  getPath: ({ targetId }) => `users/${targetId}`,
  // Every member can read every profile.
  assertReadable: () => {},
  getAuthorId: (user) => user.id,
  hasContent: (user) => user.status !== 'deleted',
  buildPreview: ({ displayName, avatarUrl }) => ({
    ...EMPTY_PREVIEW,
    title: displayName,
    images: getImages({ imageUrls: avatarUrl ? [avatarUrl] : [] }),
  }),
  removeContent(transaction, { reference, target: user }) {
    transaction.update(reference, { displayName: NEUTRAL_DISPLAY_NAMES[user.locale], avatarUrl: null });
    releaseMedia(transaction, user.avatarUrl ? [user.avatarUrl] : []);
  },
};

/** What reporting and moderation need to know about each `targetType`. */
export const REPORT_TARGETS = {
  post: POST_TARGET,
  comment: COMMENT_TARGET,
  message: MESSAGE_TARGET,
  user: USER_TARGET,
};
