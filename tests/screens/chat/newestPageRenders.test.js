import { buildVoiceContent, createGroup, createProMembers } from '../../support/server/chat';
import {
  appendPeerMessages,
  createDirectChat,
  receiveAndReadMessage,
  renderConversation,
  waitForReadMark,
} from '../../support/screens/chat';
import { countRenders } from '../../support/screens/countRenders';

const MESSAGE_COUNT = 50;

async function openNewestPage(chat) {
  await appendPeerMessages(chat, MESSAGE_COUNT);
  await renderConversation(chat);
  await waitForReadMark(chat);
}

test('an incoming voice note costs at most 60 renders while earlier messages are not loaded', async () => {
  const chat = await createDirectChat();
  await openNewestPage(chat);

  expect(await countRenders(() => receiveAndReadMessage(chat, buildVoiceContent()))).toBeLessThanOrEqual(60);
});

test('an incoming text message costs at most 60 renders with its sender label', async () => {
  const [member, peer] = await createProMembers(2);
  const chat = { member, peer, conversationId: await createGroup([member, peer]) };
  await openNewestPage(chat);

  expect(await countRenders(() => receiveAndReadMessage(chat, 'Incoming'))).toBeLessThanOrEqual(60);
});
