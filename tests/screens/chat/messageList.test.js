import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Linking, ScrollView } from 'react-native';

import { createId, createMember, pressText, renderApp, waitUntil } from '../../support/app';
import {
  blockMember,
  buildMessageTexts,
  getMessages,
  removeMessage,
  sendMessage,
} from '../../support/server/chat';
import {
  appendPeerMessages,
  createDirectChat,
  getLoadedTexts,
  loadEarlierMessagesUntil,
  renderConversation,
  scrollMessagesTo,
} from '../../support/screens/chat';

let chat;

beforeEach(async () => {
  chat = await createDirectChat();
});

function receiveMessage(text) {
  return sendMessage(chat.peer, chat.conversationId, text);
}

describe('reading', () => {
  test('an Arabic message keeps its direction in the English interface', async () => {
    await renderConversation(chat);

    await receiveMessage('Figma أداة ممتازة للتصميم');

    expect(await screen.findByText('Figma أداة ممتازة للتصميم')).toHaveStyle({ writingDirection: 'rtl' });
  });

  test('a link opens in the browser', async () => {
    await receiveMessage('See https://example.com/grid.');
    await renderConversation(chat);

    await pressText('https://example.com/grid');

    await waitFor(() => expect(Linking.openURL).toHaveBeenCalledWith('https://example.com/grid'));
  });

  test('the newest 30 messages load first, and older ones on scroll', async () => {
    await appendPeerMessages(chat, 35);
    await renderConversation(chat);
    expect(getLoadedTexts()).toEqual(buildMessageTexts(6, 35));

    await waitFor(() => {
      scrollMessagesTo(0, 3000);
      expect(getLoadedTexts()).toEqual(buildMessageTexts(1, 35));
    });
  });

  test('with 1–10 cached and 11–70 arriving offline, scrolling back shows 1–70, each once', async () => {
    await appendPeerMessages(chat, 10);
    const app = await renderConversation(chat);
    await app.goOffline();
    await appendPeerMessages(chat, 60);

    await app.goOnline();

    await loadEarlierMessagesUntil(app, buildMessageTexts(1, 70));
  });

  test('a list that is scrolled up counts a new message on the jump button', async () => {
    await appendPeerMessages(chat, 29);
    const app = await renderConversation(chat);
    await waitFor(() => {
      scrollMessagesTo(0, 2900);
      screen.getByRole('button', { name: app.t('chat.jumpToLatest') });
    });

    await receiveMessage('New');

    expect(
      await screen.findByRole('button', { name: app.t('chat.unreadCount', { count: 1 }) }),
    ).toBeVisible();
  });

  test('the newest message stays in view when the keyboard shrinks the list', async () => {
    await appendPeerMessages(chat, 5);
    await renderConversation(chat);
    const { scrollToEnd } = ScrollView.prototype;
    scrollToEnd.mockClear();

    fireEvent(screen.getByTestId('messageList'), 'layout', {
      nativeEvent: { layout: { width: 390, height: 300 } },
    });

    expect(scrollToEnd).toHaveBeenCalledWith({ animated: false });
  });

  test('a member outside the conversation is told that it is unavailable', async () => {
    const outsider = await createMember({ tier: 'pro' });

    const app = await renderApp({
      member: outsider,
      route: ['Conversation', { conversationId: chat.conversationId }],
    });

    expect(await screen.findByText(app.t('chat.unavailableTitle'))).toBeVisible();
  });
});

describe('a message beyond the first page', () => {
  let app;
  let messageId;

  beforeEach(async () => {
    await appendPeerMessages(chat, 35);
    [{ id: messageId }] = await getMessages(chat.conversationId);
    app = await renderConversation(chat);
    await loadEarlierMessagesUntil(app, buildMessageTexts(1, 35));
  });

  test('leaves the list when its sender deletes it', async () => {
    await chat.peer.callFunction('deleteChatMessage', { conversationId: chat.conversationId, messageId });

    await waitFor(() => expect(getLoadedTexts()).toEqual(buildMessageTexts(2, 35)));
  });

  test('loses its text when moderators remove it', async () => {
    await removeMessage(chat.conversationId, messageId);

    await waitFor(() => expect(getLoadedTexts()).toEqual([null, ...buildMessageTexts(2, 35)]));
  });
});

describe('safety', () => {
  test('a reported message is hidden from the reporter', async () => {
    const targetId = await receiveMessage('Spam');
    await renderConversation(chat);

    const { conversationId } = chat;
    await chat.member.callFunction('createReport', {
      reportId: createId(),
      targetType: 'message',
      targetId,
      conversationId,
      reason: 'spam',
    });

    await waitUntil(() => screen.queryByText('Spam') === null);
  });

  test('a removed message reads "Removed by moderators"', async () => {
    const messageId = await receiveMessage('Abuse');
    const app = await renderConversation(chat);

    await removeMessage(chat.conversationId, messageId);

    await screen.findByText(app.t('common.removedByModerators'));
    expect(screen.queryByText('Abuse')).toBeNull();
  });

  test('the chat becomes read-only for the member who is blocked', async () => {
    const app = await renderConversation(chat);

    await blockMember(chat.peer, chat.member);

    await screen.findByText(app.t('chat.readOnly'));
    expect(screen.queryByLabelText(app.t('chat.messageLabel'))).toBeNull();
  });
});
