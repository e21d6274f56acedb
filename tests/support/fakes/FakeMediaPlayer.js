const DEFAULT_DURATION_SEC = 600;
const TICK_SEC = 0.5;

const responseByUrl = new Map();

/**
 * Sets how the fake players load `url`: `{ durationSec }`, or `{ failure }` with 'error' (the player
 * reports it), 'timeout' (it never loads) or 'rejection' (replaceAsync rejects). Other URLs load normally.
 */
export function setMediaResponse(url, response) {
  responseByUrl.set(url, response);
}

export function getMediaResponse(url) {
  return { durationSec: DEFAULT_DURATION_SEC, ...responseByUrl.get(url) };
}

/** What the audio and video fakes share. Time passes only through advanceTime. */
export class FakeMediaPlayer {
  source = null;
  playing = false;
  duration = 0;
  positionSec = 0;
  isReleased = false;
  listeners = new Set();

  addListener(eventName, callback) {
    const listener = { eventName, callback };
    this.listeners.add(listener);
    return { remove: () => this.listeners.delete(listener) };
  }

  dispatchEvent(eventName, payload) {
    [...this.listeners]
      .filter((listener) => listener.eventName === eventName)
      .forEach((listener) => listener.callback(payload));
  }

  /** Native events reach JavaScript after the call that caused them has returned. */
  async emitEvent(eventName, payload) {
    await Promise.resolve();
    this.dispatchEvent(eventName, payload);
  }

  assertNotReleased() {
    if (this.isReleased) throw new Error('the player was used after release()');
  }

  release() {
    this.isReleased = true;
    this.playing = false;
  }

  /** Plays up to `seconds` of the source, one tick at a time, and stops early if the player pauses. */
  async advanceTime(seconds) {
    const endSec = this.positionSec + seconds;
    while (this.playing && this.positionSec < endSec) {
      this.positionSec = Math.min(this.positionSec + TICK_SEC, this.duration);
      await (this.positionSec < this.duration ? this.emitTick() : this.emitEnd());
    }
  }
}
