// Stands in for expo-audio, with the behaviour of its iOS player.
import { applyAudioMode, audioSession } from './audioSession';
import { FakeMediaPlayer, getMediaResponse } from './FakeMediaPlayer';

export * from './expoAudioRecorder';

const INEXACT_SEEK_STEP_SEC = 5;

let latestPlayer = null;

class FakeAudioPlayer extends FakeMediaPlayer {
  isLoaded = false;
  isBuffering = false;
  playbackRate = 1;
  lockScreenMetadata = null;
  lockScreenActivationCount = 0;

  constructor(options) {
    super();
    this.options = options;
  }

  get currentTime() {
    return this.positionSec;
  }

  /** The system shows the controls only for an active player in a session that does not mix. */
  get hasLockScreenControls() {
    return this.lockScreenMetadata !== null && !audioSession.mixesWithOthers;
  }

  emitStatus(fields) {
    const { currentTime, duration, playing, isLoaded, isBuffering } = this;
    const idleTimeControlStatus = isBuffering ? 'waitingToPlayAtSpecifiedRate' : 'paused';
    return this.emitEvent('playbackStatusUpdate', {
      currentTime,
      duration,
      playing,
      isLoaded,
      isBuffering,
      timeControlStatus: playing ? 'playing' : idleTimeControlStatus,
      didJustFinish: false,
      error: null,
      ...fields,
    });
  }

  emitTick() {
    return this.emitStatus();
  }

  emitEnd() {
    this.playing = false;
    return this.emitStatus({ didJustFinish: true });
  }

  replace(source) {
    this.assertNotReleased();
    if (!source) throw new Error(`source must not be null, received ${source}`);
    Object.assign(this, { source, isLoaded: false, positionSec: 0, duration: 0 });

    const { durationSec, failure } = getMediaResponse(source.uri);
    setTimeout(() => {
      if (this.source !== source || failure === 'timeout') return;
      if (!failure) Object.assign(this, { isLoaded: true, duration: durationSec });
      this.emitStatus({ error: failure ? `${source.uri} did not load` : null });
    });
  }

  /** At the end of the source the position stays there, and play() does nothing. */
  play() {
    this.assertNotReleased();
    if (this.playing || !this.isLoaded || this.positionSec >= this.duration) return;
    this.playing = true;
    this.emitStatus();
  }

  pause() {
    this.assertNotReleased();
    if (!this.playing && !this.isBuffering) return;
    Object.assign(this, { playing: false, isBuffering: false });
    this.emitStatus();
  }

  async seekTo(seconds, toleranceBeforeMs, toleranceAfterMs) {
    const isExact = toleranceBeforeMs === 0 && toleranceAfterMs === 0;
    if (this.isLoaded) this.positionSec = isExact ? seconds : seconds - (seconds % INEXACT_SEEK_STEP_SEC);
    await this.emitStatus();
  }

  setPlaybackRate(rate) {
    this.playbackRate = Math.min(rate, 2);
  }

  setActiveForLockScreen(isActive, metadata) {
    this.lockScreenMetadata = isActive ? metadata : null;
    if (isActive) this.lockScreenActivationCount += 1;
  }

  updateLockScreenMetadata(metadata) {
    if (this.lockScreenMetadata) this.lockScreenMetadata = metadata;
  }

  clearLockScreenControls() {
    this.lockScreenMetadata = null;
  }

  /** Does to the player what the system does when the screen locks. */
  lockScreen() {
    if (!audioSession.mode.shouldPlayInBackground) this.pause();
  }

  /** Presses 'play' or 'pause'. iOS does not always send a status update for it. */
  async pressLockScreenButton(button, { emitsStatus = true } = {}) {
    if (!this.hasLockScreenControls) throw new Error(`the lock screen shows no ${button} button`);
    this.playing = button === 'play';
    if (emitsStatus) await this.emitStatus();
  }

  startBuffering() {
    Object.assign(this, { playing: false, isBuffering: true });
    return this.emitStatus();
  }
}

export function createAudioPlayer(source, options = {}) {
  latestPlayer = new FakeAudioPlayer(options);
  if (source) latestPlayer.replace(source);
  return latestPlayer;
}

export async function setAudioModeAsync(mode) {
  applyAudioMode(mode);
}

/** Returns the player that the app created last, or null. */
export function getAudioPlayer() {
  return latestPlayer;
}
