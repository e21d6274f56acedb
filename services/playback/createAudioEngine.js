import { createAudioPlayer } from 'expo-audio';
import { Platform } from 'react-native';

const STATUS_INTERVAL_MS = 500;

/** Adapts the one expo-audio player to the engine interface of createPlaybackChannel. */
export function createAudioEngine(listener) {
  // Without keepAudioSessionActive, iOS deactivates the session after a pause and stops a starting video.
  const player = createAudioPlayer(null, {
    updateInterval: STATUS_INTERVAL_MS,
    keepAudioSessionActive: true,
  });

  let isLoading = false;
  let isOnLockScreen = false;

  // Lock-screen buttons act on the native player, so they too arrive only as status updates.
  function handleStatus(status) {
    if (status.error) return listener.onError();
    if (isLoading) {
      // An update from the previous source can still be in flight, so the player itself decides.
      if (!status.isLoaded || !player.isLoaded) return;
      isLoading = false;
      return listener.onReady(player.duration);
    }

    listener.onTick(status.currentTime);
    if (status.didJustFinish) listener.onEnd();
    else if (status.isBuffering && status.timeControlStatus !== 'paused') listener.onStall();
    else if (status.playing) listener.onPlay();
    else listener.onPause();
  }

  const subscription = player.addListener('playbackStatusUpdate', handleStatus);

  // iOS adds another set of command handlers on every activation, so it is activated only once.
  function showOnLockScreen({ kind, title, subtitle, artworkUrl }) {
    const metadata = { title, artist: subtitle ?? undefined, artworkUrl: artworkUrl ?? undefined };
    if (isOnLockScreen) {
      player.updateLockScreenMetadata(metadata);
    } else if (kind === 'voiceOver') {
      player.setActiveForLockScreen(true, metadata);
      isOnLockScreen = true;
    }
  }

  function clearLockScreen() {
    if (isOnLockScreen) player.clearLockScreenControls();
    isOnLockScreen = false;
  }

  return {
    loadSource(medium) {
      isLoading = true;
      // replace() keeps a playing player playing, from second 0.
      player.pause();
      player.replace({ uri: medium.url });
    },
    isPlaying: () => player.playing,
    playAtRate(rate, medium) {
      showOnLockScreen(medium);
      player.setPlaybackRate(rate, 'high');
      player.play();
    },
    pausePlayer: () => player.pause(),
    stopPlayer() {
      player.pause();
      // Android would keep its notification; on iOS, clearing would force a second activation.
      if (Platform.OS === 'android') clearLockScreen();
    },
    // Without zero tolerances, iOS seeks to any nearby position.
    seekTo: (positionSec) => player.seekTo(positionSec, 0, 0),
    releasePlayer() {
      subscription.remove();
      clearLockScreen();
      player.release();
    },
  };
}
