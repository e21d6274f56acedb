import { fireEvent, screen } from '@testing-library/react-native';

import { renderApp, waitUntil } from './app';
import { createProMembers, openDirectChat } from './chatFactories';
import { getAudioRecorder } from './fakes/expoAudioRecorder';

const PRESS_X = 350;

export async function createDirectChat() {
  const [member, peer] = await createProMembers(2);
  return { member, peer, conversationId: await openDirectChat(member, peer) };
}

/** Opens the conversation on a new phone, and waits until its messages have loaded. */
export async function renderConversation({ member, conversationId }, options) {
  const app = await renderApp({ member, route: ['Conversation', { conversationId }], ...options });
  await waitForMessages(app);
  return app;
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

/** Presses the record button and keeps the finger on it. Returns what that finger can do next. */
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

export async function speakFor(seconds) {
  await waitUntil(() => getAudioRecorder().state === 'recording');
  getAudioRecorder().advanceTime(seconds);
}

export async function recordVoiceNote(app, seconds) {
  const finger = touchRecordButton(app);
  await speakFor(seconds);
  finger.releaseAfter(seconds);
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
