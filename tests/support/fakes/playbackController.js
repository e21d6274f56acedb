import { createPlaybackController } from '../../../services/playback/createPlaybackController';

const SETTLE_MS = 500;
let mediumCount = 0;

export function createMedium(kind, fields) {
  mediumCount += 1;
  const id = `${kind}-${mediumCount}`;
  return { kind, id, url: `https://media.test/${id}`, title: `Title of ${id}`, ...fields };
}

/** Runs the fake timers until the players have loaded and the audio session has settled. */
export function settlePlayers() {
  return jest.advanceTimersByTimeAsync(SETTLE_MS);
}

export async function startMedium(channel, medium, startSec) {
  channel.playMedium(medium, startSec);
  await settlePlayers();
}

export function getStatus(channel) {
  return channel.store.getState().status;
}

export function getPositionSec(channel) {
  return channel.store.getState().positionSec;
}

/** Returns a controller on fake timers, and the mock that receives its progress. */
export function createTestController() {
  jest.useFakeTimers();
  const onProgress = jest.fn();
  return { playback: createPlaybackController({ onProgress }), onProgress };
}
