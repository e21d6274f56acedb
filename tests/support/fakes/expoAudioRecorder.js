// Fakes the recording API of expo-audio, with the stricter behaviour of iOS and Android.
import { useEffect, useState } from 'react';

import { audioSession } from './audioSession';
import { writeCacheFile } from './expoFileSystem';

const SILENCE_DB = -160;
/** Android cannot finish a file that is shorter than this. */
const VALID_FILE_MIN_MS = 500;

export const RecordingPresets = {
  HIGH_QUALITY: { extension: '.m4a', sampleRate: 44100, numberOfChannels: 2, bitRate: 128000 },
};

let permission = { status: 'granted', promptResult: 'granted' };
let latestRecorder = null;
let fileCount = 0;

export class FakeAudioRecorder {
  /** 'idle', 'prepared', 'recording' or 'paused'. */
  state = 'idle';
  fileName = 'recording.m4a';
  uri = null;
  durationMs = 0;
  levelDb = SILENCE_DB;
  listeners = new Set();

  addListener(eventName, listener) {
    this.listeners.add(listener);
    return { remove: () => this.listeners.delete(listener) };
  }

  /** Without `options`, iOS writes to the previous file again. */
  async prepareToRecordAsync(options) {
    if (this.state !== 'idle') throw new Error(`state must be idle to prepare, received ${this.state}`);
    if (options) {
      fileCount += 1;
      this.fileName = `recording-${fileCount}${options.extension}`;
      this.options = options;
    }
    this.uri = writeCacheFile(this.fileName);
    this.state = 'prepared';
  }

  record({ forDuration = Infinity } = {}) {
    if (permission.status !== 'granted') throw new Error('the microphone permission is not granted');
    if (audioSession.category !== 'playAndRecord') throw new Error('the mode must have allowsRecording');
    if (this.state !== 'prepared') return;
    Object.assign(this, { state: 'recording', maxDurationMs: forDuration * 1000 });
  }

  /** A failed stop does not reject: only its event says so. The duration is 0 afterwards. */
  async stop() {
    if (this.state === 'idle') return;
    const hasError = this.durationMs < VALID_FILE_MIN_MS;
    const status = { isFinished: true, hasError, url: hasError ? null : this.uri };
    if (!hasError) writeCacheFile(this.fileName, `${this.durationMs} ms of sound`);
    Object.assign(this, { state: 'idle', durationMs: 0 });
    setTimeout(() => this.listeners.forEach((listener) => listener(status)));
  }

  getStatus() {
    return {
      isRecording: this.state === 'recording',
      durationMillis: this.durationMs,
      metering: this.options?.isMeteringEnabled ? this.levelDb : undefined,
      url: this.uri,
    };
  }

  /** Records `seconds` more of sound at `levelDb`. The recorder stops itself at `forDuration`. */
  advanceTime(seconds, levelDb = -20) {
    if (this.state !== 'recording') throw new Error(`state must be recording, received ${this.state}`);
    this.levelDb = levelDb;
    this.durationMs = Math.min(this.durationMs + seconds * 1000, this.maxDurationMs);
    if (this.durationMs === this.maxDurationMs) this.stop();
  }

  /** A phone call pauses the recorder and emits nothing. */
  receiveCall() {
    this.state = 'paused';
  }

  /** The encoder fails, and the file is unusable. */
  failEncoding() {
    Object.assign(this, { state: 'idle', durationMs: 0 });
    this.listeners.forEach((listener) => listener({ isFinished: true, hasError: true, url: null }));
  }
}

export function useAudioRecorder() {
  const [recorder] = useState(() => new FakeAudioRecorder());
  useEffect(() => {
    latestRecorder = recorder;
  }, [recorder]);
  return recorder;
}

export async function getRecordingPermissionsAsync() {
  const { status } = permission;
  return { status, granted: status === 'granted', canAskAgain: status !== 'denied' };
}

export function requestRecordingPermissionsAsync() {
  if (permission.status === 'undetermined') permission.status = permission.promptResult;
  return getRecordingPermissionsAsync();
}

/** `status` is 'granted', 'denied' or 'undetermined'; `promptResult` is what the system prompt gives. */
export function setMicrophonePermission(status, promptResult = 'granted') {
  permission = { status, promptResult };
}

/** Returns the recorder that the app mounted last, or null. */
export function getAudioRecorder() {
  return latestRecorder;
}
