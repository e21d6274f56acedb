import { fireEvent, screen } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';

import { pressControl, pressText, waitUntil } from '../../support/app';
import { createGroup, sendMessage } from '../../support/server/chat';
import {
  createDirectChat,
  findNetworkError,
  renderConversation,
  waitForStoredTexts,
} from '../../support/screens/chat';

let chat;

beforeEach(async () => {
  chat = await createDirectChat();
});

async function chooseFromMenu(messageText, actionLabel) {
  fireEvent(await screen.findByText(messageText), 'longPress');
  await pressText(actionLabel);
}

test('Copy puts the text on the clipboard', async () => {
  await sendMessage(chat.peer, chat.conversationId, 'Copy me');
  const app = await renderConversation(chat);

  await chooseFromMenu('Copy me', app.t('chat.copy'));

  await screen.findByText(app.t('chat.copied'));
  expect(setStringAsync).toHaveBeenCalledWith('Copy me');
});

test("Delete removes the member's own message for everyone", async () => {
  await sendMessage(chat.member, chat.conversationId, 'Mistake');
  const app = await renderConversation(chat);

  await chooseFromMenu('Mistake', app.t('common.delete'));
  await pressControl(app.t('common.delete'));

  await waitForStoredTexts(chat, [null]);
  await waitUntil(() => screen.queryByText('Mistake') === null);
});

test('Delete reports the missing connection while offline', async () => {
  await sendMessage(chat.member, chat.conversationId, 'Mistake');
  const app = await renderConversation(chat);
  await app.goOffline();

  await chooseFromMenu('Mistake', app.t('common.delete'));
  await pressControl(app.t('common.delete'));

  expect(await findNetworkError(app)).toBeVisible();
});

test("Block hides the member's messages in a group", async () => {
  const conversationId = await createGroup([chat.member, chat.peer]);
  await sendMessage(chat.peer, conversationId, 'Rude');
  const app = await renderConversation({ member: chat.member, conversationId });
  await screen.findByText(chat.peer.displayName);

  await chooseFromMenu('Rude', app.t('safety.block.action', { name: chat.peer.displayName }));
  await pressControl(app.t('safety.block.confirm'));

  await waitUntil(() => screen.queryByText('Rude') === null);
});
