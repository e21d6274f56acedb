import { getRecordingPermissionsAsync, RecordingPresets, requestRecordingPermissionsAsync } from 'expo-audio';
import { File } from 'expo-file-system';
import { createStore } from 'zustand/vanilla';

import { VOICE_NOTE_MAX_SECONDS } from '../../functions/shared/limits.js';
import { SECOND_MS } from '../../functions/shared/time.js';
import { buildWaveform, toMeterLevel } from '../../utils/chat/waveform';

/** AAC on both platforms, about 1 MB for the longest note. */
export const RECORDING_OPTIONS = {
  ...RecordingPresets.HIGH_QUALITY,
  numberOfChannels: 1,
  bitRate: 64_000,
  isMeteringEnabled: true,
};
const METERING_INTERVAL_MS = 100;
/** Android cannot finish a very short file, and its stop() does not reject. */
const NOTE_MIN_MS = SECOND_MS;

const IDLE_STATE = { status: 'idle', outcome: null, durationMs: 0, levels: [], fileUri: null };

async function hasMicrophonePermission() {
  // On Android even a request that shows no prompt can send the app to the background.
  if ((await getRecordingPermissionsAsync()).granted) return true;
  return (await requestRecordingPermissionsAsync()).granted;
}

function deleteRecordingFile(fileUri) {
  try {
    const file = new File(fileUri);
    if (file.exists) file.delete();
  } catch (error) {
    console.warn(`deleting ${fileUri} failed`, error);
  }
}

/**
 * Records one voice note at a time with `recorder`, an expo-audio recorder. `store` holds `status` (idle,
 * starting or recording), `outcome` (null until the recording ends), `durationMs`, the meter's `levels` and
 * `fileUri` (null until the recorder is prepared).
 */
export function createVoiceRecorder({ recorder, playback }) {
  const store = createStore(() => IDLE_STATE);
  const { getState, setState } = store;

  /** Android meters the peak since the previous read, so this is the only reader. */
  function readMeter() {
    const { isRecording, durationMillis, metering } = recorder.getStatus();
    setState(({ durationMs, levels }) => ({
      // The duration reads 0 once the recorder has stopped.
      durationMs: Math.max(durationMs, durationMillis),
      levels: isRecording ? [...levels, toMeterLevel(metering)] : levels,
    }));
    return isRecording;
  }

  /** The first `outcome` wins, so a recording ends once however many events follow. */
  function endRecording(outcome) {
    const state = getState();
    if (state.status === 'idle' || state.outcome) return;
    if (state.status === 'recording') readMeter();
    setState({ outcome });
  }

  function endIfRecorderStopped(outcome) {
    if (!readMeter()) endRecording(outcome);
  }

  function waitForOutcome() {
    // A phone call pauses the recorder without an event, so only the poll detects it.
    const timer = setInterval(() => endIfRecorderStopped('interrupted'), METERING_INTERVAL_MS);
    // The previous note's event can arrive after this one has started, so the recorder itself decides.
    const subscription = recorder.addListener('recordingStatusUpdate', (event) =>
      endIfRecorderStopped(event.hasError || event.mediaServicesDidReset ? 'failed' : 'interrupted'),
    );

    return new Promise((resolve) => {
      const unsubscribe = store.subscribe(({ outcome }) => {
        if (!outcome) return;
        unsubscribe();
        clearInterval(timer);
        subscription.remove();
        resolve();
      });
    });
  }

  /** The recording can end during any step, and the later steps are then skipped. */
  async function captureAudio() {
    // Without options, iOS writes every recording to the same file.
    await recorder.prepareToRecordAsync(RECORDING_OPTIONS);
    try {
      setState({ fileUri: recorder.uri });
      if (!getState().outcome) {
        recorder.record({ forDuration: VOICE_NOTE_MAX_SECONDS });
        setState({ status: 'recording' });
        await waitForOutcome();
      }
    } finally {
      // Also after a prepare alone, because Android refuses to prepare twice.
      await recorder.stop();
    }
  }

  async function captureInRecordingMode() {
    try {
      await playback.suspendForRecording();
      if (!getState().outcome) await captureAudio();
    } finally {
      await playback.resumeAfterRecording();
    }
  }

  function buildResult() {
    const { outcome, durationMs, levels } = getState();
    if (outcome === 'cancelled' || outcome === 'failed') return { outcome };
    // The first permission prompt interrupts the press before anything is recorded.
    if (outcome === 'interrupted' && durationMs === 0) return { outcome: 'cancelled' };
    if (durationMs < NOTE_MIN_MS) return { outcome: 'tooShort' };

    const durationSec = Math.min(Math.round(durationMs / SECOND_MS), VOICE_NOTE_MAX_SECONDS);
    return { outcome, note: { uri: recorder.uri, durationSec, waveform: buildWaveform(levels) } };
  }

  async function captureNote() {
    try {
      if (!(await hasMicrophonePermission())) return { outcome: 'denied' };
      await captureInRecordingMode();
      return buildResult();
    } catch {
      // Leaving the screen cancels the note and releases the recorder, whose stop() then throws.
      return { outcome: getState().outcome === 'cancelled' ? 'cancelled' : 'failed' };
    }
  }

  /**
   * Records until the member or the system ends it, and resolves to `{ outcome, note? }`. `note` is
   * `{ uri, durationSec, waveform }`, with the outcomes `finished` and `interrupted` (a call, the
   * background or the time limit). The others are `cancelled`, `tooShort`, `denied` and `failed`,
   * which leave no file.
   */
  async function recordNote() {
    if (getState().status !== 'idle') return { outcome: 'cancelled' };
    setState({ status: 'starting' });

    const result = await captureNote();
    const { fileUri } = getState();
    if (fileUri && !result.note) deleteRecordingFile(fileUri);
    setState(IDLE_STATE);
    return result;
  }

  return {
    store,
    recordNote,
    finishRecording: () => endRecording('finished'),
    cancelRecording: () => endRecording('cancelled'),
    interruptRecording: () => endRecording('interrupted'),
  };
}
