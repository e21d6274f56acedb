import { createVideoPlayer } from 'expo-video';
import pTimeout from 'p-timeout';

const TIME_UPDATE_INTERVAL_SEC = 0.5;
const PAUSE_TIMEOUT_MS = 1000;
const SESSION_CHANGE_DELAY_MS = 150;

/** Adapts the one expo-video player to the engine interface of createPlaybackChannel. */
export function createVideoEngine(listener) {
  const player = createVideoPlayer(null);
  player.timeUpdateEventInterval = TIME_UPDATE_INTERVAL_SEC;
  // Android defaults to false, which raises the pitch with the speed.
  player.preservesPitch = true;

  let latestRequestId = 0;
  let isReplacing = false;

  function handleStatusChange({ status }) {
    if (status === 'error') listener.onError();
    else if (status === 'loading') listener.onStall();
    else if (status === 'readyToPlay' && !isReplacing) listener.onReady(player.duration);
  }

  const subscriptions = [
    player.addListener('statusChange', handleStatusChange),
    player.addListener('playingChange', ({ isPlaying }) =>
      isPlaying ? listener.onPlay() : listener.onPause(),
    ),
    player.addListener('timeUpdate', ({ currentTime }) => listener.onTick(currentTime)),
    player.addListener('playToEnd', listener.onEnd),
  ];

  async function loadSource(medium, startSec) {
    const requestId = ++latestRequestId;
    isReplacing = true;
    // On iOS the previous video keeps playing when replaceAsync fails.
    player.pause();
    try {
      await player.replaceAsync({ uri: medium.url });
    } catch {
      if (requestId === latestRequestId) listener.onError();
      return;
    }
    // On iOS a superseded call resolves without loading its source.
    if (requestId !== latestRequestId) return;

    isReplacing = false;
    // Also for 0: iOS would otherwise apply a seek that it held from a failed source.
    player.currentTime = startSec;
    if (player.status === 'readyToPlay') listener.onReady(player.duration);
  }

  /** On iOS a pause reconfigures the shared audio session shortly after its playingChange. */
  async function waitUntilSessionSettles() {
    if (player.playing) {
      let subscription;
      const playingChange = new Promise((resolve) => {
        subscription = player.addListener('playingChange', resolve);
      });
      await pTimeout(playingChange, { milliseconds: PAUSE_TIMEOUT_MS, message: false });
      subscription.remove();
    }
    await new Promise((resolve) => setTimeout(resolve, SESSION_CHANGE_DELAY_MS));
  }

  return {
    player,
    loadSource,
    waitUntilSessionSettles,
    isPlaying: () => player.playing,
    // On iOS setting playbackRate starts a paused player, so the rate is applied only here.
    playAtRate(rate) {
      player.playbackRate = rate;
      player.play();
    },
    pausePlayer: () => player.pause(),
    stopPlayer: () => player.pause(),
    seekTo(positionSec) {
      player.currentTime = positionSec;
    },
    releasePlayer() {
      latestRequestId += 1;
      subscriptions.forEach((subscription) => subscription.remove());
      player.release();
    },
  };
}
