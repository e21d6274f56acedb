import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';
import { Linking } from 'react-native';

import { MESSAGE_MAX_LENGTH } from '../../functions/shared/limits';
import { BLANK_MESSAGE_FIELDS } from '../../functions/shared/messages';
import {
  adminFirestore,
  createId,
  createMember,
  pressControl,
  pressText,
  queuePickedImages,
  renderApp,
  waitForDocument,
  waitUntil,
} from '../support/app';
import { appendMessages, blockMember, createGroup, getMessages, sendMessage } from '../support/chatFactories';
import {
  createDirectChat,
  getLoadedTexts,
  pressSend,
  renderConversation,
  scrollMessagesTo,
  sendText,
  typeMessage,
  waitForMessages,
} from '../support/chatScreen';

let chat;

beforeEach(async () => {
  chat = await createDirectChat();
});

function receiveMessage(text) {
  return sendMessage(chat.peer, chat.conversationId, text);
}

function appendPeerMessages(messageCount) {
  return appendMessages({ conversationId: chat.conversationId, sender: chat.peer, messageCount });
}

function waitForStoredTexts(expectedTexts) {
  return waitUntil(async () => {
    expect((await getMessages(chat.conversationId)).map((message) => message.text)).toEqual(expectedTexts);
  });
}

function waitForReadSequence(sequence) {
  return waitForDocument(`conversations/${chat.conversationId}`, {
    readSequences: { [chat.member.uid]: sequence },
  });
}

async function restartInConversation(app) {
  await app.restartApp();
  app.navigateTo('Conversation', { conversationId: chat.conversationId });
  await waitForMessages(app);
}

async function chooseFromMenu(messageText, actionLabel) {
  fireEvent(await screen.findByText(messageText), 'longPress');
  await pressText(actionLabel);
}

function buildTexts(firstSequence, lastSequence) {
  return Array.from(
    { length: lastSequence - firstSequence + 1 },
    (_, index) => `Message ${firstSequence + index}`,
  );
}

function loadEarlierMessagesUntil(app, expectedTexts) {
  return waitFor(() => {
    const button = screen.queryByText(app.t('chat.earlierMessages'));
    if (button) fireEvent.press(button);
    expect(getLoadedTexts()).toEqual(expectedTexts);
  });
}

describe('sending', () => {
  test('a message shows at once as sending', async () => {
    const app = await renderConversation(chat);
    app.holdCalls('createChatMessage');

    sendText(app, 'Hello');

    expect(screen.getByText('Hello')).toBeVisible();
    expect(screen.getByText(app.t('chat.sending'))).toBeVisible();
  });

  test('three quick taps on Send give one message', async () => {
    const app = await renderConversation(chat);
    typeMessage(app, 'Once');

    // Inside one act(), nothing re-renders between the taps.
    act(() => [1, 2, 3].forEach(() => pressSend(app)));
    sendText(app, 'Next');

    await waitForStoredTexts(['Once', 'Next']);
  });

  test('a lost response gives one message, and the next one is sent too', async () => {
    const app = await renderConversation(chat);
    app.dropNextResponse('createChatMessage');

    sendText(app, 'First');
    sendText(app, 'Second');

    await waitForStoredTexts(['First', 'Second']);
    expect(screen.getAllByText('First')).toHaveLength(1);
  });

  test('an unsent image survives a restart and is sent with its caption', async () => {
    const app = await renderConversation(chat);
    await app.goOffline();
    queuePickedImages(1);
    fireEvent.press(screen.getByRole('button', { name: app.t('images.add') }));
    await screen.findByRole('button', { name: app.t('images.remove', { position: 1 }) });
    sendText(app, 'Second pass');

    await restartInConversation(app);
    await screen.findByText(app.t('chat.waitingForConnection'));
    await app.goOnline();

    await waitForStoredTexts(['Second pass']);
    expect(await getMessages(chat.conversationId)).toMatchObject([{ type: 'image' }]);
  });

  test('a message fails after three attempts, and a tap sends it', async () => {
    const app = await renderConversation(chat);
    const restoreCalls = app.failCalls('createChatMessage');
    sendText(app, 'Hello');
    const retryControl = await screen.findByText(app.t('chat.failed'));
    expect(app.getCallCount('createChatMessage')).toBe(3);

    restoreCalls();
    fireEvent.press(retryControl);

    await waitForStoredTexts(['Hello']);
  });

  test('a refusal says why and keeps the text', async () => {
    const app = await renderConversation(chat);
    await adminFirestore.doc(`users/${chat.peer.uid}`).update({ status: 'suspended' });

    sendText(app, 'Hello');

    await screen.findByText(`${app.t('chat.refused')} ${app.t('refusals.memberUnavailable')}`);
    expect(screen.getByText('Hello')).toBeVisible();
  });

  test('text over the limit stays in the composer with an error', async () => {
    const app = await renderConversation(chat);

    typeMessage(app, 'x'.repeat(MESSAGE_MAX_LENGTH + 2));
    pressSend(app);

    expect(screen.getByText(app.t('chat.tooLong', { count: 2 }))).toBeVisible();
  });

  test('the draft survives a restart', async () => {
    const app = await renderConversation(chat);
    typeMessage(app, 'Half a thought');

    await restartInConversation(app);

    expect(screen.getByDisplayValue('Half a thought')).toBeVisible();
  });
});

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
    await appendPeerMessages(35);
    await renderConversation(chat);
    expect(getLoadedTexts()).toEqual(buildTexts(6, 35));

    await waitFor(() => {
      scrollMessagesTo(0, 3000);
      expect(getLoadedTexts()).toEqual(buildTexts(1, 35));
    });
  });

  test('with 1–10 cached and 11–70 arriving offline, scrolling back shows 1–70, each once', async () => {
    await appendPeerMessages(10);
    const app = await renderConversation(chat);
    await app.goOffline();
    await appendPeerMessages(60);

    await app.goOnline();

    await loadEarlierMessagesUntil(app, buildTexts(1, 70));
  });

  test('a reader who has scrolled up is offered the new message instead of being moved to it', async () => {
    await appendPeerMessages(29);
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

  test('a member outside the conversation is told that it is unavailable', async () => {
    const outsider = await createMember({ tier: 'pro' });

    const app = await renderApp({
      member: outsider,
      route: ['Conversation', { conversationId: chat.conversationId }],
    });

    expect(await screen.findByText(app.t('chat.unavailableTitle'))).toBeVisible();
  });
});

describe('message menu', () => {
  test('Copy puts the text on the clipboard', async () => {
    await receiveMessage('Copy me');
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

    await waitForStoredTexts([null]);
    await waitUntil(() => screen.queryByText('Mistake') === null);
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
});

describe('safety', () => {
  test('a reported message vanishes for the reporter', async () => {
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

    await adminFirestore
      .doc(`conversations/${chat.conversationId}/messages/${messageId}`)
      .update({ ...BLANK_MESSAGE_FIELDS, status: 'removed' });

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

describe('render budgets with 50 messages', () => {
  async function renderFiftyMessages() {
    await appendPeerMessages(50);
    const app = await renderApp({ member: chat.member });
    app.openTab('Chat');
    await pressText('Message 50');
    await loadEarlierMessagesUntil(app, buildTexts(1, 50));
    await waitForReadSequence(50);
    return app;
  }

  /** Returns the lowest of three samples, since a clock tick or a late query can add to any one. */
  async function countRenders({ prepareSample, runAction }) {
    const renderCounts = [];
    for (const sampleNumber of [1, 2, 3]) {
      prepareSample?.();
      const { rerenderCount, mountCount } = await renderProbe.measureRenders(() => runAction(sampleNumber));
      renderCounts.push(rerenderCount + mountCount);
    }
    return Math.min(...renderCounts);
  }

  test('the first keystroke, which also brings the Send button, costs at most 20 renders', async () => {
    const app = await renderFiftyMessages();

    const renderCount = await countRenders({
      prepareSample: () => typeMessage(app, ''),
      runAction: () => act(async () => typeMessage(app, 'H')),
    });

    expect(renderCount).toBeLessThanOrEqual(20);
  });

  test('an incoming message costs at most 60 renders, its read mark included', async () => {
    await renderFiftyMessages();

    const renderCount = await countRenders({
      async runAction(sampleNumber) {
        await receiveMessage(`Incoming ${sampleNumber}`);
        await screen.findByText(`Incoming ${sampleNumber}`);
        await waitForReadSequence(50 + sampleNumber);
      },
    });

    expect(renderCount).toBeLessThanOrEqual(60);
  });
});
