import { act, fireEvent, screen } from '@testing-library/react-native';

import { MESSAGE_MAX_LENGTH } from '../../../functions/shared/limits';
import { adminFirestore, queuePickedImages } from '../../support/app';
import { getMessages } from '../../support/server/chat';
import {
  createDirectChat,
  pressSend,
  renderConversation,
  restartInConversation,
  sendText,
  typeMessage,
  waitForStoredTexts,
} from '../../support/screens/chat';

let chat;

beforeEach(async () => {
  chat = await createDirectChat();
});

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

  await waitForStoredTexts(chat, ['Once', 'Next']);
});

test('a lost response gives one message, and the next one is sent too', async () => {
  const app = await renderConversation(chat);
  app.dropNextResponse('createChatMessage');

  sendText(app, 'First');
  sendText(app, 'Second');

  await waitForStoredTexts(chat, ['First', 'Second']);
  expect(screen.getAllByText('First')).toHaveLength(1);
});

test('an unsent image survives a restart and is sent with its caption', async () => {
  const app = await renderConversation(chat);
  await app.goOffline();
  queuePickedImages(1);
  fireEvent.press(screen.getByRole('button', { name: app.t('images.add') }));
  await screen.findByRole('button', { name: app.t('images.remove', { position: 1 }) });
  sendText(app, 'Second pass');

  await restartInConversation(app, chat);
  await screen.findByText(app.t('chat.waitingForConnection'));
  await app.goOnline();

  await waitForStoredTexts(chat, ['Second pass']);
  expect(await getMessages(chat.conversationId)).toMatchObject([{ type: 'image' }]);
});

test('a message fails after three attempts', async () => {
  const app = await renderConversation(chat);
  app.failCalls('createChatMessage');

  sendText(app, 'Hello');

  await screen.findByText(app.t('chat.failed'));
  expect(app.getCallCount('createChatMessage')).toBe(3);
});

test('a tap sends a failed message', async () => {
  const app = await renderConversation(chat);
  const restoreCalls = app.failCalls('createChatMessage');
  sendText(app, 'Hello');
  const retryControl = await screen.findByText(app.t('chat.failed'));

  restoreCalls();
  fireEvent.press(retryControl);

  await waitForStoredTexts(chat, ['Hello']);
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
  typeMessage(app, 'Draft text');

  await restartInConversation(app, chat);

  expect(screen.getByDisplayValue('Draft text')).toBeVisible();
});
