import { getFirestore } from 'firebase-admin/firestore';

import { removeMemberFromConversation } from '../chat/removeMemberFromConversation.js';
import { deleteRsvp } from '../live/rsvps.js';
import { releaseMedia } from '../media/releaseMedia.js';
import { blankPost } from '../posts/blankPost.js';
import { BLANK_COMMENT_FIELDS } from '../safety/reportTargets.js';
import { getImageFileUrls, getImages } from '../shared/images.js';
import { getMessageFileUrls } from '../shared/messages.js';
import {
  defineDelegatedStep,
  defineDeleteStep,
  defineDeletionStep,
  defineUnlinkStep,
  deleteDocument,
  matchField,
  matchGroupField,
} from './defineDeletionStep.js';
import { retainPostFiles } from './fileCleanupJob.js';

const KEPT_TARGET_TYPES = ['post', 'comment'];

function erasePost(transaction, { reference, document: post, state }) {
  transaction.update(reference, { authorId: null });
  if (state.deletesContent && post.status === 'visible') blankPost(transaction, post, 'deleted');
  else retainPostFiles(transaction, post);
}

function eraseComment(transaction, { reference, document: comment, state }) {
  const isBlanked = state.deletesContent && comment.status === 'visible';
  transaction.update(reference, {
    authorId: null,
    ...(isBlanked && { ...BLANK_COMMENT_FIELDS, status: 'deleted' }),
  });
}

function eraseMessage(transaction, { reference, document: message }) {
  transaction.delete(reference);
  releaseMedia(transaction, getMessageFileUrls(message));
}

function eraseSubmission(transaction, { reference, document: submission }) {
  transaction.delete(reference);
  releaseMedia(transaction, getImageFileUrls(getImages(submission)));
}

/** A report holds a copy of the member's content. It stays only while that content awaits a decision. */
function eraseReportAboutMember(transaction, { reference, document: report, state }) {
  const isContentKept = !state.deletesContent && KEPT_TARGET_TYPES.includes(report.targetType);
  if (isContentKept && report.state === 'open') {
    transaction.update(reference, { authorId: null });
    return;
  }
  transaction.delete(reference);
  releaseMedia(transaction, report.mediaUrls);
}

/** Everything that names a member, in the order in which it is erased. Each new uid field needs a step. */
export const DELETION_STEPS = [
  // First, so that pushes stop at once.
  defineDeleteStep('deviceTokens', 'userId'),

  defineDeletionStep({ name: 'posts', buildQuery: matchField('posts', 'authorId'), erase: erasePost }),
  defineDeletionStep({
    name: 'comments',
    buildQuery: matchGroupField('comments', 'authorId'),
    erase: eraseComment,
  }),
  defineDeleteStep('likes', 'userId'),
  defineDeleteStep('saves', 'userId'),
  defineDeleteStep('follows', 'userId'),

  // Leaving a conversation rebuilds its previews, so the messages go before it.
  defineDeletionStep({
    name: 'messages',
    buildQuery: matchGroupField('messages', 'senderId'),
    erase: eraseMessage,
  }),
  defineDelegatedStep({
    name: 'conversations',
    buildQuery: (userId) =>
      getFirestore().collection('conversations').where('memberIds', 'array-contains', userId),
    erase: ({ document, state }) =>
      removeMemberFromConversation({ conversationId: document.id, userId: state.userId }),
  }),

  defineDeleteStep('progress', 'userId'),
  defineDeletionStep({
    name: 'submissions',
    buildQuery: matchField('submissions', 'userId'),
    erase: eraseSubmission,
  }),
  defineUnlinkStep('submissions', 'reviewerId'),
  defineDelegatedStep({
    name: 'rsvps',
    buildQuery: matchField('rsvps', 'userId'),
    erase: ({ document: rsvp }) => deleteRsvp(rsvp),
  }),
  defineUnlinkStep('liveSessions', 'hostId'),

  defineDeleteStep('blocks', 'blockerId'),
  defineDeleteStep('blocks', 'blockedId'),
  defineDeletionStep({
    name: 'ownHiddenTargets',
    buildQuery: (userId) => getFirestore().collection(`users/${userId}/hiddenTargets`),
    erase: deleteDocument,
  }),
  defineDeletionStep({
    name: 'hiddenTargets',
    buildQuery: matchGroupField('hiddenTargets', 'targetId'),
    erase: deleteDocument,
  }),
  defineDeletionStep({
    name: 'reports',
    buildQuery: matchField('reports', 'authorId'),
    erase: eraseReportAboutMember,
  }),
  defineUnlinkStep('reports', 'reporterId', ['note']),
  defineUnlinkStep('reports', 'handledBy'),

  // Last, because a trigger that was already running may still write these.
  defineDeleteStep('alertedLikes', 'userId'),
  defineDeleteStep('xpAwards', 'userId'),
  defineDeleteStep('userBadges', 'userId'),
  defineDeleteStep('receipts', 'userId'),
  defineDeleteStep('alerts', 'userId'),
  defineUnlinkStep('alerts', 'actorId'),
  defineDeleteStep('rateLimits', 'subjectId'),
];
