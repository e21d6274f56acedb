import { randomUUID } from 'node:crypto';

import { WAVEFORM_BAR_COUNT } from '../../functions/shared/messages.js';
import { MINUTE_MS } from '../../functions/shared/time.js';

const COMMENTED_POST_ID = 'print-colours';

/** Files the report through the real callable, then backdates it. */
async function fileReport({ callAs, members, firestore, nowMs }, { reporter, minutesAgo, ...input }) {
  await callAs(members[reporter], 'createReport', input);
  await firestore
    .doc(`reports/${input.reportId}`)
    .update({ createdAt: new Date(nowMs - minutesAgo * MINUTE_MS) });
}

async function createCommentTarget({ callAs, members }, { author, commentId, body }) {
  await callAs(members[author], 'savePostComment', {
    postId: COMMENTED_POST_ID,
    commentId,
    kind: 'reply',
    body,
  });
  return { targetType: 'comment', targetId: commentId, postId: COMMENTED_POST_ID };
}

async function createMessageTarget({ callAs, members }, content) {
  const { conversationId } = await callAs(members.omar, 'openDirectConversation', { userId: 'noor' });
  const messageId = randomUUID();
  await callAs(members.omar, 'createChatMessage', { conversationId, messageId, content });
  return { targetType: 'message', targetId: messageId, conversationId };
}

async function seedOpenReports(context) {
  const advert = await createCommentTarget(context, {
    author: 'yousef',
    commentId: 'advert',
    body: 'متابعون بأرخص الأسعار، راسلني الآن',
  });
  const insult = await createMessageTarget(context, {
    type: 'text',
    text: 'لا تنشري هنا مرة أخرى، لا أحد يريدك.',
  });
  const voiceNote = await createMessageTarget(context, {
    type: 'voice',
    mediaUrl: context.getMediaUrl('chat/feedback-ar.m4a'),
    durationSec: 16,
    waveform: Array(WAVEFORM_BAR_COUNT).fill(50),
  });
  const poster = { targetType: 'post', targetId: 'grid-poster' };

  for (const report of [
    { ...advert, reportId: 'advert-1', reporter: 'layla', reason: 'spam', minutesAgo: 190 },
    {
      ...advert,
      reportId: 'advert-2',
      reporter: 'huda',
      reason: 'spam',
      minutesAgo: 140,
      note: 'يبدو أن الحساب مخترق.',
    },
    { ...insult, reportId: 'insult', reporter: 'noor', reason: 'abuse', minutesAgo: 70 },
    { ...voiceNote, reportId: 'voice-note', reporter: 'noor', reason: 'other', minutesAgo: 55 },
    {
      ...poster,
      reportId: 'poster',
      reporter: 'adam',
      reason: 'other',
      minutesAgo: 25,
      note: 'This looks traced from a festival poster.',
    },
  ]) {
    await fileReport(context, report);
  }

  // The word filter reports this one by itself.
  await createCommentTarget(context, {
    author: 'adam',
    commentId: 'casino',
    body: 'That blue belongs on a casino flyer.',
  });
}

async function seedHandledReports(context) {
  const { callAs, members, firestore } = context;
  const spammerReference = firestore.doc(`users/${members.suspended.uid}`);
  await spammerReference.update({ status: 'active' });
  const scam = await createCommentTarget(context, {
    author: 'suspended',
    commentId: 'scam',
    body: 'حوّل 50 دولارًا واحصل على شهادة تصميم معتمدة اليوم',
  });
  const question = { targetType: 'post', targetId: 'generated-lettering' };

  for (const { action, ...report } of [
    {
      ...question,
      reportId: 'question',
      reporter: 'omar',
      reason: 'other',
      minutesAgo: 2900,
      action: 'dismiss',
    },
    {
      ...scam,
      reportId: 'scam',
      reporter: 'layla',
      reason: 'spam',
      minutesAgo: 1500,
      action: 'suspendAndRemove',
    },
  ]) {
    await fileReport(context, report);
    await callAs(members.moderator, 'applyModerationAction', { reportId: report.reportId, action });
  }
}

// The content import has already written the term list.
export default async function seedSafety(context) {
  await seedHandledReports(context);
  await seedOpenReports(context);
}
