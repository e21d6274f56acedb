import { hashText } from '../../../functions/accounts/hashText.js';
import { createFakeReceipt } from '../../../dev/fakes/billing.js';
import { DAY_MS } from '../../../functions/shared/time.js';
import { adminFirestore, getDocument, waitForTriggers } from '../core/admin.js';
import { createDeviceToken } from './alerts.js';
import {
  createSubmission,
  claimSubmission,
  completeReview,
  createChallenge,
  submitChallenge,
} from './challenges.js';
import { blockMember, buildVoiceContent, createGroup, openDirectChat, sendMessage } from './chat.js';
import { saveComment } from './comments.js';
import { createId } from '../core/createId.js';
import { buildImage, createDocument, createPost } from '../core/factories.js';
import { createLesson } from './learn.js';
import { createLiveSession, setRsvp } from './live.js';
import { createMember } from '../core/members.js';
import { createLike } from './posts.js';
import { applyAction, reportPost, sendReport } from './safety.js';
import { waitUntil } from '../core/waitUntil.js';

const SUBCOLLECTION_NAMES = ['comments', 'countedComments', 'messages', 'hiddenTargets'];

/** Returns the path of every document, in any collection, whose path or fields hold one of `values`. */
export async function findDocumentPathsHolding(values) {
  const queries = [
    ...(await adminFirestore.listCollections()),
    ...SUBCOLLECTION_NAMES.map((name) => adminFirestore.collectionGroup(name)),
  ];
  const results = await Promise.all(queries.map((query) => query.get()));

  return results
    .flatMap(({ docs }) => docs)
    .filter((snapshot) => {
      const content = JSON.stringify([snapshot.ref.path, snapshot.data()]);
      return values.some((value) => content.includes(value));
    })
    .map((snapshot) => snapshot.ref.path);
}

export async function waitForDeletion(member) {
  await waitUntil(async () => (await getDocument(`users/${member.uid}`)) === null);
  await waitForTriggers();
}

export async function deleteAccountAndWait(member, { deletesContent = false } = {}) {
  await member.callFunction('deleteAccount', { deletesContent });
  await waitForDeletion(member);
}

async function addCommunityActivity({ member, peer, postImage, publicText }) {
  const post = await createPost({
    authorId: member.uid,
    title: publicText,
    body: publicText,
    images: [postImage],
  });
  const peerPost = await createPost({ authorId: peer.uid });
  const comment = await saveComment(member, peerPost, { body: publicText });
  const peerComment = await saveComment(peer, post);
  await saveComment(member, post, { parentId: peerComment.id, kind: 'reply', body: publicText });
  await peer.callFunction('setCommentHelpful', {
    postId: peerPost.id,
    commentId: comment.id,
    isHelpful: true,
  });

  await createLike(member.uid, peerPost.id);
  await createLike(peer.uid, post.id);
  const relation = { userId: member.uid, createdAt: new Date() };
  await createDocument('saves', { ...relation, id: `${member.uid}_${peerPost.id}`, postId: peerPost.id });
  await createDocument('follows', {
    ...relation,
    id: `${member.uid}_${post.spaceId}`,
    spaceId: post.spaceId,
  });
  return { post, peerPost, comment };
}

async function addChatActivity({ member, peer, voiceContent, privateText }) {
  const directId = await openDirectChat(member, peer);
  await sendMessage(peer, directId, 'Hello');
  await sendMessage(member, directId, voiceContent);
  const messageId = await sendMessage(member, directId, privateText);
  await sendMessage(member, await createGroup([member, peer]), privateText);

  const formerGroupId = await createGroup([member, peer]);
  await sendMessage(member, formerGroupId, privateText);
  await member.callFunction('leaveGroup', { conversationId: formerGroupId });
  return { directId, messageId };
}

async function addPracticeActivity({ member, peer, submissionImage, privateText }) {
  await member.callFunction('completeLesson', { lessonId: (await createLesson()).id });
  await submitChallenge(member, (await createChallenge()).id, {
    images: [submissionImage],
    note: privateText,
  });
  await createDocument('userBadges', { id: `${member.uid}_badge`, userId: member.uid, badgeId: 'badge' });

  const peerSubmission = await createSubmission({ userId: peer.uid });
  await claimSubmission(member, peerSubmission.id);
  await completeReview(member, peerSubmission.id);

  const session = await createLiveSession({ hostId: member.uid });
  await setRsvp(member, session, true);
  return { session };
}

async function addSafetyActivity({ member, peer, post, peerPost, directId, messageId, privateText }) {
  await reportPost(peer, post);
  await sendReport(peer, { targetType: 'message', targetId: messageId, conversationId: directId });
  await sendReport(peer, { targetType: 'user', targetId: member.uid });
  await applyAction(member, await reportPost(member, peerPost, { note: privateText }), 'dismiss');

  const blockedMember = await createMember();
  await blockMember(member, blockedMember);
  await blockMember(blockedMember, member);
}

async function addAccountActivity({ member }) {
  await member.callFunction('requestSignInCode', { email: member.email, locale: 'en' });
  const receipt = createFakeReceipt(createId('subscription'), Date.now() + DAY_MS);
  await member.callFunction('activateSubscription', { receipt });
  return { deviceToken: await createDeviceToken(member) };
}

/**
 * Returns a moderator (the role that most collections can name) who has used every feature, mostly through the real
 * callables. `personalValues` must be gone after any deletion, and `contentValues` after one with content.
 */
export async function createActiveMember() {
  const [avatar, postImage, submissionImage] = [buildImage(), buildImage(), buildImage()];
  const member = await createMember({ role: 'moderator', avatarUrl: avatar.url });
  const peer = await createMember({ tier: 'pro' });
  const context = {
    ...{ member, peer, postImage, submissionImage, voiceContent: buildVoiceContent() },
    ...{ publicText: createId('public'), privateText: createId('private') },
  };
  for (const addActivity of [
    addCommunityActivity,
    addChatActivity,
    addPracticeActivity,
    addSafetyActivity,
    addAccountActivity,
  ]) {
    Object.assign(context, await addActivity(context));
  }
  await waitForTriggers();

  const privateFileUrls = [
    avatar.url,
    submissionImage.url,
    submissionImage.thumbUrl,
    context.voiceContent.mediaUrl,
  ];
  const identityValues = [member.uid, member.email, hashText(member.email), member.displayName];
  return {
    ...context,
    privateFileUrls,
    personalValues: [...identityValues, context.deviceToken, context.privateText, ...privateFileUrls],
    contentValues: [context.publicText, postImage.url, postImage.thumbUrl],
  };
}
