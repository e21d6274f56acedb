import {
  createGroup,
  createProMembers,
  getMessages,
  openDirectChat,
  sendMessage,
} from '../support/server/chat.js';

test('two members who start a chat at once get one conversation', async () => {
  const [member, peer] = await createProMembers(2);

  const [firstId, secondId] = await Promise.all([openDirectChat(member, peer), openDirectChat(peer, member)]);

  expect(firstId).toBe(secondId);
});

test('messages that are sent at once get different sequence numbers', async () => {
  const members = await createProMembers(2);
  const conversationId = await createGroup(members);

  await Promise.all(members.map((member) => sendMessage(member, conversationId, 'Hello')));

  expect((await getMessages(conversationId)).map((message) => message.sequence)).toEqual([1, 2]);
});
