const NATIVE_DEFAULT_MODE = {
  playsInSilentMode: false,
  shouldPlayInBackground: false,
  interruptionMode: 'mixWithOthers',
  allowsRecording: false,
};

/** The one iOS audio session, which the expo-audio and expo-video fakes share. */
export const audioSession = { mode: NATIVE_DEFAULT_MODE, category: 'playback', mixesWithOthers: true };

/** Replaces the whole mode: an omitted field returns to its native default. */
export function applyAudioMode(fields) {
  const mode = { ...NATIVE_DEFAULT_MODE, ...fields };
  if (!mode.playsInSilentMode && (mode.shouldPlayInBackground || mode.allowsRecording)) {
    throw new Error('shouldPlayInBackground and allowsRecording require playsInSilentMode: true');
  }
  audioSession.mode = mode;
  audioSession.category = mode.allowsRecording ? 'playAndRecord' : 'playback';
  audioSession.mixesWithOthers = mode.interruptionMode === 'mixWithOthers';
}

/** expo-video does this after every play and pause, whatever expo-audio has set. */
export function applyVideoSession(isVideoPlaying) {
  audioSession.category = 'playback';
  audioSession.mixesWithOthers = !isVideoPlaying;
}
