import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { useKeepAwake } from 'expo-keep-awake';
import { Linking } from 'react-native';

import { WAVEFORM_BAR_COUNT } from '../../../functions/shared/messages';
import { adminFirestore, pressControl, waitUntil } from '../../support/app';
import { buildVoiceContent, getMessages, sendMessage } from '../../support/server/chat';
import {
  advanceRecording,
  createDirectChat,
  findPlayButton,
  pressSend,
  recordVoiceNote,
  renderConversation,
  restartInConversation,
  sendText,
  touchRecordButton,
} from '../../support/screens/chat';
import { getAudioPlayer } from '../../support/fakes/expoAudio';
import { getAudioRecorder, setMicrophonePermission } from '../../support/fakes/expoAudioRecorder';
import { setMediaResponse } from '../../support/fakes/FakeMediaPlayer';

jest.mock('expo-keep-awake', () => ({ useKeepAwake: jest.fn() }));

let chat;

beforeEach(async () => {
  setMicrophonePermission('granted');
  chat = await createDirectChat();
});

function waitForStoredMessages(expectedMessages) {
  return waitUntil(async () =>
    expect(await getMessages(chat.conversationId)).toMatchObject(expectedMessages),
  );
}

describe('recording', () => {
  test('offline, a voice note and then text arrive in that order', async () => {
    const app = await renderConversation(chat);
    await app.goOffline();
    await recordVoiceNote(app, 5);
    await findPlayButton(app, '0:05');
    sendText(app, 'After the note');

    await app.goOnline();

    await waitForStoredMessages([{ type: 'voice', durationSec: 5 }, { text: 'After the note' }]);
  });

  test.each([
    ['en', -120],
    ['ar', 120],
  ])('in %s, sliding %d points towards the input cancels the note', async (locale, distance) => {
    await adminFirestore.doc(`users/${chat.member.uid}`).update({ locale });
    const app = await renderConversation(chat, { locale });
    const touch = touchRecordButton(app);
    await advanceRecording(5);

    touch.slideBy(distance);
    touch.releaseAfter(5);
    await waitUntil(() => getAudioRecorder().state === 'idle');
    sendText(app, 'Only this');

    await waitForStoredMessages([{ text: 'Only this' }]);
  });

  test('a screen reader starts and sends a note with two taps', async () => {
    const app = await renderConversation(chat);
    const activateButton = (name) =>
      fireEvent(screen.getByRole('button', { name }), 'accessibilityAction', {
        nativeEvent: { actionName: 'activate' },
      });

    activateButton(app.t('chat.record'));
    await advanceRecording(3);
    activateButton(app.t('chat.sendRecording'));

    await waitForStoredMessages([{ type: 'voice', durationSec: 3 }]);
  });

  test('a call 40 s into a recording leaves a 40 s note to send', async () => {
    const app = await renderConversation(chat);
    touchRecordButton(app);
    await advanceRecording(40);

    getAudioRecorder().receiveCall();
    await findPlayButton(app, '0:40');
    pressSend(app);

    await waitForStoredMessages([{ type: 'voice', durationSec: 40 }]);
  });

  async function recordUntilBackgrounded(app) {
    touchRecordButton(app);
    await advanceRecording(7);
    app.setAppState('background');
    await findPlayButton(app, '0:07');
  }

  test('a note that the background interrupts survives a restart', async () => {
    const app = await renderConversation(chat);
    await recordUntilBackgrounded(app);

    await restartInConversation(app, chat);

    expect(await findPlayButton(app, '0:07')).toBeVisible();
  });

  test('an interrupted note can be discarded', async () => {
    const app = await renderConversation(chat);
    await recordUntilBackgrounded(app);

    await pressControl(app.t('chat.discardRecording'));

    expect(screen.getByRole('button', { name: app.t('chat.record') })).toBeVisible();
  });

  test('starting a recording keeps the screen awake', async () => {
    useKeepAwake.mockClear();
    const app = await renderConversation(chat);
    expect(useKeepAwake).not.toHaveBeenCalled();

    touchRecordButton(app).releaseAfter(0.1);
    await advanceRecording(1);

    expect(useKeepAwake).toHaveBeenCalled();
  });

  test('going back during a recording that was started by a tap keeps the note', async () => {
    const app = await renderConversation(chat);
    touchRecordButton(app).releaseAfter(0.1);
    await advanceRecording(6);

    app.goBack();

    expect(await findPlayButton(app, '0:06')).toBeVisible();
  });

  test('a denied microphone offers the settings', async () => {
    setMicrophonePermission('denied');
    const app = await renderConversation(chat);

    touchRecordButton(app);
    await pressControl(app.t('common.openSettings'));

    await waitFor(() => expect(Linking.openSettings).toHaveBeenCalled());
  });
});

describe('playback', () => {
  async function playReceivedNote(response = { durationSec: 42 }) {
    const content = buildVoiceContent();
    setMediaResponse(content.mediaUrl, response);
    await sendMessage(chat.peer, chat.conversationId, content);
    const app = await renderConversation(chat);
    fireEvent.press(await findPlayButton(app, '0:42'));
    return app;
  }

  function waitUntilPlaying() {
    return waitUntil(() => getAudioPlayer()?.playing ?? false);
  }

  test('the waveform fills as the note plays', async () => {
    await playReceivedNote();
    await waitUntilPlaying();

    await act(() => getAudioPlayer().advanceTime(21));

    const [{ uri }] = screen.getByTestId('waveform', { includeHiddenElements: true }).props.source;
    expect(atob(uri.split(',')[1]).match(/fill-opacity="1"/g)).toHaveLength(WAVEFORM_BAR_COUNT / 2);
  });

  test('a tap on the waveform seeks to that position', async () => {
    await playReceivedNote();
    await waitUntilPlaying();
    const seekOverlay = await screen.findByTestId('seekOverlay');

    fireEvent(seekOverlay, 'layout', { nativeEvent: { layout: { width: 160 } } });
    fireEvent.press(seekOverlay, { nativeEvent: { locationX: 80 } });

    await waitUntil(() => getAudioPlayer().currentTime === 21);
  });

  test('leaving the conversation stops the note', async () => {
    const app = await playReceivedNote();
    await waitUntilPlaying();

    app.goBack();

    await waitUntil(() => !getAudioPlayer().playing);
  });

  test('a note that does not load says so', async () => {
    const app = await playReceivedNote({ failure: 'error' });

    expect(await screen.findByText(app.t('chat.playbackFailed'))).toBeVisible();
  });
});
