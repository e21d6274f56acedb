import { mergeRanges } from '../../functions/shared/watchedRanges.js';

// Counted in played seconds, because Android runs no timers while the screen is locked.
const SAVE_INTERVAL_SEC = 10;

/**
 * Turns a channel's ticks and seeks into `onProgress({ medium, positionSec, durationSec, playedRanges })`
 * calls. `playedRanges` holds only what was played since the previous call. Nothing is reported for a
 * medium whose position never changed, so leaving before it loads keeps its saved position.
 */
export function createProgressTracker(onProgress) {
  let unsavedProgress = null;
  let unsavedSec = 0;

  function flushProgress() {
    if (!unsavedProgress) return;
    const progress = unsavedProgress;
    unsavedProgress = null;
    unsavedSec = 0;
    onProgress(progress);
  }

  function recordPositionChange(
    { medium, status, durationSec },
    { positionSec, playedFromSec = positionSec },
  ) {
    const playedRanges = mergeRanges(unsavedProgress?.playedRanges, [playedFromSec, positionSec]);
    unsavedProgress = { medium, positionSec, durationSec, playedRanges };
    unsavedSec += Math.max(0, positionSec - playedFromSec);
    if (unsavedSec >= SAVE_INTERVAL_SEC || status === 'paused') flushProgress();
  }

  function handleStateChange(state, previousState) {
    const hasStopped = state.status !== previousState.status && state.status !== 'playing';
    if (hasStopped || state.medium !== previousState.medium) flushProgress();
  }

  return { recordPositionChange, handleStateChange, flushProgress };
}
