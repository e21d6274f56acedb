// Stands in for expo-video, with the faults of both its iOS and its Android player.
import { useEffect } from 'react';
import { View } from 'react-native';

import { applyVideoSession } from './audioSession';
import { FakeMediaPlayer, getMediaResponse } from './FakeMediaPlayer';

const SESSION_CHANGE_DELAY_MS = 20;

let latestPlayer = null;

class FakeVideoPlayer extends FakeMediaPlayer {
  status = 'idle';
  timeUpdateEventInterval = 0;
  preservesPitch = false;
  rate = 1;
  shouldPlay = false;
  requestedSource = null;
  mountedViewCount = 0;

  get currentTime() {
    return this.positionSec;
  }

  set currentTime(seconds) {
    this.positionSec = seconds;
  }

  get playbackRate() {
    return this.rate;
  }

  /** iOS starts a paused player. */
  set playbackRate(rate) {
    this.rate = rate;
    this.play();
  }

  setStatus(status) {
    this.status = status;
    this.emitEvent('statusChange', { status });
    this.updatePlaying();
  }

  updatePlaying() {
    const isPlaying = this.shouldPlay && this.status === 'readyToPlay';
    if (isPlaying === this.playing) return;
    this.playing = isPlaying;
    this.emitEvent('playingChange', { isPlaying });
    setTimeout(() => applyVideoSession(this.playing), SESSION_CHANGE_DELAY_MS);
  }

  async emitTick(currentTime = this.positionSec) {
    if (this.timeUpdateEventInterval > 0) await this.emitEvent('timeUpdate', { currentTime });
  }

  async emitEnd() {
    await this.emitTick();
    this.pause();
    await this.emitEvent('playToEnd');
  }

  /** Resolves before the source has loaded. A superseded call resolves without loading its source. */
  async replaceAsync(source) {
    this.assertNotReleased();
    this.requestedSource = source;
    const { durationSec, failure } = getMediaResponse(source.uri);
    await Promise.resolve();
    if (failure === 'rejection') throw new Error(`${source.uri} did not load`);
    if (this.requestedSource !== source) return;

    Object.assign(this, { source, positionSec: 0, duration: 0 });
    this.setStatus('loading');
    // An early update reports a position that the member never reached.
    this.emitTick(0);
    setTimeout(() => {
      if (this.source !== source || failure === 'timeout') return;
      if (!failure) this.duration = durationSec;
      this.setStatus(failure ? 'error' : 'readyToPlay');
    });
  }

  play() {
    this.assertNotReleased();
    this.shouldPlay = true;
    this.updatePlaying();
  }

  pause() {
    this.assertNotReleased();
    this.shouldPlay = false;
    this.updatePlaying();
  }
}

export function createVideoPlayer() {
  latestPlayer = new FakeVideoPlayer();
  return latestPlayer;
}

function attachView(player) {
  if (player.mountedViewCount > 0) throw new Error('Android shows a player in one VideoView only');
  player.mountedViewCount += 1;
  return () => {
    player.mountedViewCount -= 1;
  };
}

export function VideoView({ player, ...viewProps }) {
  useEffect(() => attachView(player), [player]);
  return <View testID="video-view" {...viewProps} />;
}

/** Returns the player that the app created last, or null. */
export function getVideoPlayer() {
  return latestPlayer;
}
