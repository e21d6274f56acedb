import { File } from 'expo-file-system';

import { WAVEFORM_BAR_COUNT } from '../../../functions/shared/messages';
import { getAudioPlayer } from '../../../tests/support/fakes/expoAudio';
import { FakeAudioRecorder, setMicrophonePermission } from '../../../tests/support/fakes/expoAudioRecorder';
import {
  createMedium,
  createTestController,
  getStatus,
  settlePlayers,
  startMedium,
} from '../../../tests/support/fakes/playbackController';
import { createVoiceRecorder } from '../createVoiceRecorder';

let playback;
let recorder;
let voiceRecorder;

beforeEach(() => {
  setMicrophonePermission('granted');
  ({ playback } = createTestController());
  recorder = new FakeAudioRecorder();
  voiceRecorder = createVoiceRecorder({ recorder, playback });
});

async function recordSound(seconds, levelDb) {
  recorder.advanceTime(seconds, levelDb);
  await jest.advanceTimersByTimeAsync(seconds * 1000);
}

/** Starts a note, runs `duringRecording`, and returns the note's result. */
async function recordNote(duringRecording) {
  const resultPromise = voiceRecorder.recordNote();
  await settlePlayers();
  await duringRecording();
  await settlePlayers();
  return resultPromise;
}

function recordAndEnd(seconds, endRecording) {
  return recordNote(async () => {
    await recordSound(seconds);
    endRecording();
  });
}

test('a finished note has its duration and a full waveform', async () => {
  const { outcome, note } = await recordAndEnd(10, voiceRecorder.finishRecording);

  expect(outcome).toBe('finished');
  expect(note.durationSec).toBe(10);
  expect(note.waveform).toHaveLength(WAVEFORM_BAR_COUNT);
});

test('the waveform follows the meter', async () => {
  const { note } = await recordNote(async () => {
    await recordSound(5, -160);
    await recordSound(5, -12);
    voiceRecorder.finishRecording();
  });

  expect([note.waveform[0], note.waveform.at(-1)]).toEqual([0, 100]);
});

test('a second note goes to another file', async () => {
  const firstResult = await recordAndEnd(2, voiceRecorder.finishRecording);
  const secondResult = await recordAndEnd(2, voiceRecorder.finishRecording);

  expect(secondResult.note.uri).not.toBe(firstResult.note.uri);
});

test('a note under one second is dropped', async () => {
  expect(await recordAndEnd(0.3, voiceRecorder.finishRecording)).toEqual({ outcome: 'tooShort' });
});

test('a finished note keeps its file', async () => {
  const { note } = await recordAndEnd(2, voiceRecorder.finishRecording);

  expect(new File(note.uri).exists).toBe(true);
});

test.each([
  ['cancelled', 5, () => voiceRecorder.cancelRecording()],
  ['too short', 0.3, () => voiceRecorder.finishRecording()],
  ['failed', 5, () => recorder.failEncoding()],
])('the file of a %s note is deleted', async (_, seconds, endRecording) => {
  await recordAndEnd(seconds, endRecording);

  expect(new File(recorder.uri).exists).toBe(false);
});

test('recording stops by itself at two minutes and keeps the note', async () => {
  const result = await recordNote(async () => {
    await recordSound(119.9);
    await recordSound(5);
  });

  expect(result).toMatchObject({ outcome: 'interrupted', note: { durationSec: 120 } });
});

test('a call 40 s into a recording stops it and leaves a 40 s note', async () => {
  const result = await recordAndEnd(40, () => recorder.receiveCall());

  expect(result).toMatchObject({ outcome: 'interrupted', note: { durationSec: 40 } });
  expect(recorder.state).toBe('idle');
});

test('a failed encoder gives no note', async () => {
  expect(await recordAndEnd(5, () => recorder.failEncoding())).toEqual({ outcome: 'failed' });
});

test('finishing while the recorder prepares leaves nothing prepared', async () => {
  const prepareRecorder = recorder.prepareToRecordAsync.bind(recorder);
  recorder.prepareToRecordAsync = (options) => prepareRecorder(options).then(voiceRecorder.finishRecording);

  expect(await recordNote(() => {})).toEqual({ outcome: 'tooShort' });
  expect(recorder.state).toBe('idle');
});

test('an interruption before the recording starts is a cancellation', async () => {
  const resultPromise = voiceRecorder.recordNote();

  voiceRecorder.interruptRecording();
  await settlePlayers();

  expect(await resultPromise).toEqual({ outcome: 'cancelled' });
});

test('a denied microphone records nothing', async () => {
  setMicrophonePermission('undetermined', 'denied');

  expect(await voiceRecorder.recordNote()).toEqual({ outcome: 'denied' });
});

test('recording pauses a playing lesson', async () => {
  await startMedium(playback.audio, createMedium('voiceOver'));

  await recordAndEnd(2, voiceRecorder.finishRecording);

  expect(getStatus(playback.audio)).toBe('paused');
});

test('after a cancelled note a lesson plays in the background with lock-screen controls', async () => {
  await recordAndEnd(3, voiceRecorder.cancelRecording);

  await startMedium(playback.audio, createMedium('voiceOver'));
  getAudioPlayer().lockScreen();

  expect(getAudioPlayer().playing).toBe(true);
  expect(getAudioPlayer().hasLockScreenControls).toBe(true);
});
