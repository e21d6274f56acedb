import { randomUUID } from 'node:crypto';

import { buildConversation } from '../../../functions/chat/buildConversation.js';
import { toMessageFields } from '../../../functions/chat/messageContent.js';
import { toRecentMessage, trimRecentMessages } from '../../../functions/chat/recentMessages.js';
import { BLANK_MESSAGE_FIELDS, WAVEFORM_BAR_COUNT } from '../../../functions/shared/messages.js';
import { DAY_MS } from '../../../functions/shared/time.js';
import { adminFirestore, getDocument } from '../core/admin.js';
import { createId } from '../core/createId.js';
import { createDocument } from '../core/factories.js';
import { createMember } from '../core/members.js';

export function createProMembers(memberCount) {
  return Promise.all(Array.from({ length: memberCount }, () => createMember({ tier: 'pro' })));
}

/** Returns the id of the pair's direct conversation. */
export async function openDirectChat(member, peer) {
  return (await member.callFunction('openDirectConversation', { userId: peer.uid })).conversationId;
}

/** Returns the id of a new group of `members`. */
export async function createGroup(members, title = createId('Group ')) {
  const memberIds = members.map((member) => member.uid);
  const conversation = buildConversation({ type: 'group', title, memberIds });
  return (await createDocument('conversations', { id: randomUUID(), ...conversation })).id;
}

export function buildVoiceContent(fields) {
  return {
    type: 'voice',
    mediaUrl: `file:///media/${createId('voice')}.m4a`,
    durationSec: 42,
    waveform: Array(WAVEFORM_BAR_COUNT).fill(50),
    ...fields,
  };
}

/** Sends `content`, or a text message when it is a string, and returns the message's id. */
export async function sendMessage(member, conversationId, content, messageId = randomUUID()) {
  await member.callFunction('createChatMessage', {
    conversationId,
    messageId,
    content: typeof content === 'string' ? { type: 'text', text: content } : content,
  });
  return messageId;
}

/** Stores "Message <sequence>" `messageCount` times in one write. They are a day old, so none is pushed. */
export async function appendMessages({ conversationId, sender, messageCount }) {
  const reference = adminFirestore.doc(`conversations/${conversationId}`);
  const { lastSequence, recentMessages, readSequences } = await getDocument(reference.path);
  const createdAt = new Date(Date.now() - DAY_MS);
  const batch = adminFirestore.batch();

  for (let sequence = lastSequence + 1; sequence <= lastSequence + messageCount; sequence += 1) {
    const fields = toMessageFields({ type: 'text', text: `Message ${sequence}` });
    const message = { ...fields, conversationId, senderId: sender.uid, sequence, status: 'sent', createdAt };
    const messageReference = reference.collection('messages').doc();
    batch.create(messageReference, message);
    recentMessages.unshift(toRecentMessage({ ...message, id: messageReference.id }));
  }
  batch.update(reference, {
    lastMessageAt: createdAt,
    lastSequence: lastSequence + messageCount,
    recentMessages: trimRecentMessages(recentMessages, readSequences),
  });
  await batch.commit();
}

/** Returns the texts that appendMessages gives the messages from `firstSequence` to `lastSequence`. */
export function buildMessageTexts(firstSequence, lastSequence) {
  return Array.from(
    { length: lastSequence - firstSequence + 1 },
    (_, index) => `Message ${firstSequence + index}`,
  );
}

/** Blanks the message as the moderation action does. */
export function removeMessage(conversationId, messageId) {
  return adminFirestore
    .doc(`conversations/${conversationId}/messages/${messageId}`)
    .update({ ...BLANK_MESSAGE_FIELDS, status: 'removed' });
}

/** Returns the stored messages, oldest first. */
export async function getMessages(conversationId) {
  const { docs } = await adminFirestore
    .collection(`conversations/${conversationId}/messages`)
    .orderBy('sequence')
    .get();
  return docs.map((snapshot) => ({ ...snapshot.data(), id: snapshot.id }));
}

export function getConversation(conversationId) {
  return getDocument(`conversations/${conversationId}`);
}

export function blockMember(blocker, blocked) {
  return createDocument('blocks', {
    id: `${blocker.uid}_${blocked.uid}`,
    blockerId: blocker.uid,
    blockedId: blocked.uid,
    createdAt: new Date(),
  });
}
