import { randomUUID } from 'node:crypto';

import {
  blockMember,
  createGroup,
  createProMembers,
  openDirectChat,
  sendMessage,
} from '../../support/server/chat.js';
import {
  createDocument,
  createId,
  getSentPushes,
  waitForDocument,
  waitForTriggers,
} from '../../support/index.js';

let sender;
let recipient;
let conversationId;

beforeEach(async () => {
  [sender, recipient] = await createProMembers(2);
  conversationId = await openDirectChat(sender, recipient);
});

async function registerDevice(member) {
  const token = randomUUID();
  const fields = { userId: member.uid, token, platform: 'ios', updatedAt: new Date() };
  await createDocument('deviceTokens', { id: createId(), ...fields });
  return token;
}

async function getPushesAfterMessage(token, targetId = conversationId) {
  await sendMessage(sender, targetId, 'Hello');
  await waitForTriggers();
  return getSentPushes(token);
}

test('the recipient gets a push that opens the conversation', async () => {
  expect(await getPushesAfterMessage(await registerDevice(recipient))).toMatchObject([
    {
      title: sender.displayName,
      body: 'Hello',
      data: { routeName: 'Conversation', params: { conversationId } },
    },
  ]);
});

test('the sender gets no push', async () => {
  expect(await getPushesAfterMessage(await registerDevice(sender))).toEqual([]);
});

test('a muted conversation sends no push', async () => {
  await recipient.callFunction('setConversationMuted', { conversationId, isMuted: true });

  expect(await getPushesAfterMessage(await registerDevice(recipient))).toEqual([]);
});

test('an unmuted conversation sends pushes again', async () => {
  await recipient.callFunction('setConversationMuted', { conversationId, isMuted: true });
  await recipient.callFunction('setConversationMuted', { conversationId, isMuted: false });

  expect(await getPushesAfterMessage(await registerDevice(recipient))).toHaveLength(1);
});

test("a reported member's message sends no push", async () => {
  const report = { reportId: createId(), targetType: 'user', targetId: sender.uid, reason: 'spam' };
  await recipient.callFunction('createReport', report);

  expect(await getPushesAfterMessage(await registerDevice(recipient))).toEqual([]);
});

test("a blocked member's group message sends no push", async () => {
  const groupId = await createGroup([sender, recipient]);
  await blockMember(recipient, sender);
  await waitForDocument(`users/${recipient.uid}`, { hiddenUserIds: [sender.uid] });

  expect(await getPushesAfterMessage(await registerDevice(recipient), groupId)).toEqual([]);
});
