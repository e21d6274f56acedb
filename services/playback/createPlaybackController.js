import { setAudioModeAsync } from 'expo-audio';

import { createAudioEngine } from './createAudioEngine';
import { createPlaybackChannel } from './createPlaybackChannel';
import { createProgressTracker } from './createProgressTracker';
import { createVideoEngine } from './createVideoEngine';

// Each setAudioModeAsync call replaces the whole mode, so both modes list every field.
const PLAYBACK_MODE = {
  playsInSilentMode: true,
  shouldPlayInBackground: true,
  interruptionMode: 'doNotMix',
  allowsRecording: false,
};
const RECORDING_MODE = { ...PLAYBACK_MODE, shouldPlayInBackground: false, allowsRecording: true };

/**
 * Owns the `video` channel (kinds video and clip) and the `audio` channel (voiceOver and voiceNote), and
 * lets one of them play at a time. See createProgressTracker for `onProgress`.
 */
export function createPlaybackController({ onProgress }) {
  const tracker = createProgressTracker(onProgress);
  let isRecording = false;

  function createChannel(options) {
    const channel = createPlaybackChannel({
      ...options,
      onPositionChange: (change) => tracker.recordPositionChange(channel.store.getState(), change),
    });
    channel.store.subscribe(tracker.handleStateChange);
    return channel;
  }

  const video = createChannel({
    createEngine: createVideoEngine,
    claimOutput() {
      if (isRecording) return false;
      audio.stopPlayback();
      return true;
    },
  });

  const audio = createChannel({
    createEngine: createAudioEngine,
    claimOutput(medium) {
      if (isRecording) return false;
      // A voice note is a short interruption, so the video stays in the mini player.
      if (medium.kind === 'voiceNote') video.pausePlayback();
      else video.stopPlayback();
      return true;
    },
    prepareOutput: applyAudioMode,
  });

  // iOS has one audio session. A video's pause overwrites it, so the mode is applied afterwards, every time.
  async function applyAudioMode() {
    await video.getEngine()?.waitUntilSessionSettles();
    await setAudioModeAsync(isRecording ? RECORDING_MODE : PLAYBACK_MODE);
  }

  return {
    video,
    audio,

    /** Pauses every medium and enables the microphone. Nothing plays until resumeAfterRecording. */
    suspendForRecording() {
      isRecording = true;
      video.pausePlayback();
      audio.pausePlayback();
      return applyAudioMode();
    },

    resumeAfterRecording() {
      isRecording = false;
      return setAudioModeAsync(PLAYBACK_MODE);
    },

    /** Only a voice-over continues in the background. */
    handleAppStateChange(appState) {
      if (appState === 'active') audio.syncWithPlayer();
      if (appState !== 'background') return;

      video.pausePlayback();
      if (audio.store.getState().medium?.kind !== 'voiceOver') audio.pausePlayback();
      tracker.flushProgress();
    },

    /** Releasing the video player clears the iOS lock screen, so the two are only released together. */
    releasePlayers() {
      video.releaseEngine();
      audio.releaseEngine();
    },
  };
}
