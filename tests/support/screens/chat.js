import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { REQUEST_TIMEOUT_MS } from '../../../services/firebase/requestTimeout';
import { buildImage, renderApp, waitUntil } from '../app';
import {
  appendMessages,
  buildVoiceContent,
  createProMembers,
  getConversation,
  getMessages,
  openDirectChat,
  sendMessage,
} from '../server/chat';
import { getAudioRecorder } from '../fakes/expoAudioRecorder';

const PRESS_X = 350;

/** `[messageKind, buildContent]` for each layout of a message. */
export const INCOMING_MESSAGE_CASES = [
  ['text message', () => 'Incoming'],
  ['image with a caption', () => ({ type: 'image', image: buildImage(), text: 'Incoming' })],
  ['voice note', buildVoiceContent],
];

export async function createDirectChat() {
  const [member, peer] = await createProMembers(2);
  return { member, peer, conversationId: await openDirectChat(member, peer) };
}

export function appendPeerMessages({ conversationId, peer }, messageCount) {
  return appendMessages({ conversationId, sender: peer, messageCount });
}

export function waitForStoredTexts({ conversationId }, expectedTexts) {
  return waitUntil(async () => {
    expect((await getMessages(conversationId)).map((message) => message.text)).toEqual(expectedTexts);
  });
}

/** Waits until the server has `member`'s read mark for the last message. */
export function waitForReadMark({ conversationId, member }) {
  return waitUntil(async () => {
    const { readSequences, lastSequence } = await getConversation(conversationId);
    return readSequences[member.uid] === lastSequence;
  });
}

export async function receiveAndReadMessage(chat, content) {
  await sendMessage(chat.peer, chat.conversationId, content);
  await waitForReadMark(chat);
}

/** Opens the conversation on a new phone, and waits until its messages have loaded. */
export async function renderConversation({ member, conversationId }, options) {
  const app = await renderApp({ member, route: ['Conversation', { conversationId }], ...options });
  await waitForMessages(app);
  return app;
}

export async function restartInConversation(app, { conversationId }) {
  await app.restartApp();
  app.navigateTo('Conversation', { conversationId });
  await waitForMessages(app);
}

/** Waits for less than the request timeout, so an error that only the timeout raises is not found. */
export function findNetworkError(app) {
  return screen.findByText(app.t('refusals.network'), {}, { timeout: REQUEST_TIMEOUT_MS / 2 });
}

export function waitForMessages(app) {
  return waitUntil(() => screen.queryByTestId('messageList') ?? screen.queryByText(app.t('chat.noMessages')));
}

export function typeMessage(app, text) {
  fireEvent.changeText(screen.getByLabelText(app.t('chat.messageLabel')), text);
}

export function pressSend(app) {
  fireEvent.press(screen.getByRole('button', { name: app.t('common.send') }));
}

export function sendText(app, text) {
  typeMessage(app, text);
  pressSend(app);
}

/** Starts a touch on the record button, and returns the functions that move and release it. */
export function touchRecordButton(app) {
  const button = screen.getByRole('button', { name: app.t('chat.record') });
  const fireTouch = (eventName, pageX, timestamp) =>
    fireEvent(button, eventName, { nativeEvent: { pageX, timestamp } });

  fireTouch('responderGrant', PRESS_X, 0);
  return {
    slideBy: (distance) => fireTouch('responderMove', PRESS_X + distance, 0),
    releaseAfter: (seconds) => fireTouch('responderRelease', PRESS_X, seconds * 1000),
  };
}

export async function advanceRecording(seconds) {
  await waitUntil(() => getAudioRecorder().state === 'recording');
  getAudioRecorder().advanceTime(seconds);
}

export async function recordVoiceNote(app, seconds) {
  const touch = touchRecordButton(app);
  await advanceRecording(seconds);
  touch.releaseAfter(seconds);
}

export function findPlayButton(app, duration) {
  return screen.findByRole('button', { name: app.t('chat.playNote', { duration }) });
}

/** Scrolls the messages to `offset` points from their start, in a list of `contentHeight` points. */
export function scrollMessagesTo(offset, contentHeight) {
  fireEvent.scroll(screen.getByTestId('messageList'), {
    nativeEvent: {
      contentOffset: { x: 0, y: offset },
      contentSize: { width: 390, height: contentHeight },
      layoutMeasurement: { width: 390, height: 2000 },
    },
  });
}

/** Returns the texts of the loaded messages, oldest first. The list mounts only those near the screen. */
export function getLoadedTexts() {
  const [list] = screen.UNSAFE_root.findAll(({ props }) => props.testID === 'messageList' && props.data);
  return list.props.data.map((row) => row.message.text);
}

export function loadEarlierMessagesUntil(app, expectedTexts) {
  return waitFor(() => {
    const button = screen.queryByText(app.t('chat.earlierMessages'));
    if (button) fireEvent.press(button);
    expect(getLoadedTexts()).toEqual(expectedTexts);
  });
}
