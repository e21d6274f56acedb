import { createStore } from 'zustand/vanilla';

/** An unreachable URL or a stalled connection raises no error on some platforms. */
export const LOAD_TIMEOUT_MS = 20_000;
/** Two ticks that are further apart than this have a seek between them. */
const TICK_MAX_GAP_SEC = 3;

/** True while playback is requested, which includes loading and buffering. */
export function isRunning(status) {
  return status === 'loading' || status === 'playing';
}

function getEndSec({ medium, durationSec }) {
  return medium.endSec ?? (durationSec || Infinity);
}

/**
 * The state machine around one native player, which is created on first use. `store` holds `medium`,
 * `status` (idle, loading, playing, paused, ended or error), `positionSec`, `durationSec` and `rate`.
 *
 * A medium is `{ kind, id, url, title, subtitle?, artworkUrl?, durationSec?, startSec?, endSec? }`;
 * `startSec` and `endSec` limit playback to a range.
 *
 * @param {(listener) => object} options.createEngine createVideoEngine or createAudioEngine
 * @param {(medium) => boolean} options.claimOutput stops other media; false refuses playback
 * @param {() => Promise<void>} [options.prepareOutput] runs before every start
 * @param {(change: { positionSec, playedFromSec? }) => void} options.onPositionChange reports each tick and seek
 */
export function createPlaybackChannel({ createEngine, claimOutput, prepareOutput, onPositionChange }) {
  const store = createStore(() => ({
    medium: null,
    status: 'idle',
    // Until the source is ready, the player's events can describe the previous source.
    isReady: false,
    positionSec: 0,
    durationSec: 0,
    rate: 1,
  }));
  const { getState, setState } = store;
  const rateByKind = {};
  let engine = null;
  let isFirstTickAfterSeek = false;
  let loadTimeoutId = null;

  store.subscribe((state, previousState) => {
    if (state.status === previousState.status && state.medium === previousState.medium) return;
    clearTimeout(loadTimeoutId);
    if (state.status === 'loading') loadTimeoutId = setTimeout(handleError, LOAD_TIMEOUT_MS);
  });

  /** Seeks to `seekPositionSec` when one is given, then plays unless the member paused meanwhile. */
  async function startEngine(seekPositionSec) {
    const { medium } = getState();
    try {
      if (seekPositionSec !== undefined) await seekEngine(seekPositionSec);
      if (isRunning(getState().status)) await prepareOutput?.();

      const state = getState();
      if (state.medium !== medium || !state.isReady) return;
      if (isRunning(state.status)) engine.playAtRate(state.rate, medium);
      else engine.pausePlayer();
    } catch {
      if (getState().medium === medium) handleError();
    }
  }

  function seekEngine(positionSec) {
    isFirstTickAfterSeek = true;
    return engine.seekTo(positionSec);
  }

  function handleReady(playerDurationSec) {
    const { medium, status, isReady, positionSec } = getState();
    if (isReady || status === 'error') return;

    const durationSec = playerDurationSec > 0 ? playerDurationSec : getState().durationSec;
    const isPastEnd = durationSec > 0 && positionSec >= durationSec;
    const startSec = isPastEnd ? Math.min(medium.startSec ?? 0, durationSec) : positionSec;
    setState({ isReady: true, durationSec, positionSec: startSec });
    startEngine(startSec);
  }

  function handlePlay() {
    const { medium, status, isReady } = getState();
    if (!isReady || status === 'playing') return;
    if (status === 'loading') return setState({ status: 'playing' });

    // Unless the event is stale, the lock screen or a headset has started the player.
    if (!engine.isPlaying()) return;
    if (!claimOutput(medium)) return engine.pausePlayer();
    setState({ status: 'playing' });
    startEngine();
  }

  function leavePlayingStatus(status) {
    if (getState().status === 'playing') setState({ status });
  }

  function handleTick(positionSec) {
    const { medium, status, isReady, positionSec: previousSec } = getState();
    if (!isReady || !isRunning(status) || positionSec === previousSec) return;

    const isContinuous = Math.abs(positionSec - previousSec) <= TICK_MAX_GAP_SEC;
    const predatesSeek = isFirstTickAfterSeek && !isContinuous;
    isFirstTickAfterSeek = false;
    if (predatesSeek) return;

    // A short stall can end without a play event.
    setState({ positionSec, status: status === 'loading' && !engine.isPlaying() ? 'loading' : 'playing' });
    onPositionChange({ positionSec, playedFromSec: isContinuous ? previousSec : undefined });
    if (medium.endSec && positionSec >= medium.endSec) handleEnd();
  }

  function handleEnd() {
    const { status, isReady } = getState();
    if (!isReady || status === 'idle') return;
    engine.pausePlayer();
    setState({ status: 'ended' });
  }

  function handleError() {
    if (!engine) return;
    engine.pausePlayer();
    setState(({ status }) => ({ isReady: false, status: status === 'idle' ? 'idle' : 'error' }));
  }

  function loadMedium(medium, startSec) {
    engine ??= createEngine({
      onReady: handleReady,
      onPlay: handlePlay,
      onPause: () => leavePlayingStatus('paused'),
      onStall: () => leavePlayingStatus('loading'),
      onTick: handleTick,
      onEnd: handleEnd,
      onError: handleError,
    });
    setState({
      medium,
      status: 'loading',
      isReady: false,
      positionSec: startSec,
      durationSec: medium.durationSec ?? 0,
      rate: rateByKind[medium.kind] ?? 1,
    });
    if (medium.url) engine.loadSource(medium, startSec);
    else handleError();
  }

  /** Starts `medium`, at `startSec` when one is given. The current medium resumes, replays or retries. */
  function playMedium(medium, startSec) {
    const state = getState();
    if (state.medium?.id === medium.id && state.medium.url === medium.url && state.status !== 'idle') {
      if (startSec !== undefined) seekTo(startSec);
      resumePlayback();
    } else if (claimOutput(medium)) {
      loadMedium(medium, startSec ?? medium.startSec ?? 0);
    }
  }

  function resumePlayback() {
    const { medium, status, isReady, positionSec } = getState();
    if (!medium || isRunning(status) || !claimOutput(medium)) return;
    if (status === 'error') return loadMedium(medium, positionSec);

    const isAtEnd = status === 'ended' || positionSec >= getEndSec(getState());
    const restartSec = isAtEnd ? (medium.startSec ?? 0) : undefined;
    setState({ status: 'loading', positionSec: restartSec ?? positionSec });
    if (isReady) startEngine(restartSec);
  }

  function pausePlayback() {
    if (!isRunning(getState().status)) return;
    setState({ status: 'paused' });
    engine.pausePlayer();
  }

  /** Closes the player. The medium stays in the store, because the lock screen can start it again. */
  function stopPlayback() {
    if (getState().status === 'idle') return;
    setState({ status: 'idle' });
    engine.stopPlayer();
  }

  function seekTo(requestedSec) {
    const { medium, status, isReady } = getState();
    const positionSec = Math.max(medium.startSec ?? 0, Math.min(requestedSec, getEndSec(getState())));

    setState({ positionSec, status: status === 'ended' ? 'paused' : status });
    if (!isReady) return;
    seekEngine(positionSec);
    onPositionChange({ positionSec });
  }

  function setRate(rate) {
    const { medium, status, isReady } = getState();
    rateByKind[medium.kind] = rate;
    setState({ rate });
    if (isReady && isRunning(status)) startEngine();
  }

  return {
    store,
    getEngine: () => engine,
    playMedium,
    resumePlayback,
    pausePlayback,
    stopPlayback,
    seekTo,
    setRate,
    stopMedium(mediumId) {
      if (getState().medium?.id === mediumId) stopPlayback();
    },
    /** Applies a lock-screen command for which iOS sent no event. */
    syncWithPlayer() {
      if (engine?.isPlaying()) handlePlay();
      else leavePlayingStatus('paused');
    },
    releaseEngine() {
      stopPlayback();
      engine?.releasePlayer();
      engine = null;
      setState({ medium: null, isReady: false });
    },
  };
}
