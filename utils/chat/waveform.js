import { WAVEFORM_BAR_COUNT, WAVEFORM_MAX_LEVEL } from '../../functions/shared/messages.js';

/** Room noise lies below this, although the meter reads down to -160 dB. */
const NOISE_FLOOR_DB = -55;

/** Maps a meter reading in dB to a level from 0 to WAVEFORM_MAX_LEVEL. */
export function toMeterLevel(meteringDb = NOISE_FLOOR_DB) {
  const fraction = Math.min(Math.max(1 - meteringDb / NOISE_FLOOR_DB, 0), 1);
  return Math.round(fraction * WAVEFORM_MAX_LEVEL);
}

function getBarLevel(levels, barIndex) {
  const startIndex = Math.floor((barIndex * levels.length) / WAVEFORM_BAR_COUNT);
  const endIndex = Math.ceil(((barIndex + 1) * levels.length) / WAVEFORM_BAR_COUNT);
  const barLevels = levels.slice(startIndex, endIndex);
  return barLevels.reduce((sum, level) => sum + level, 0) / Math.max(barLevels.length, 1);
}

/**
 * Resamples `levels` to WAVEFORM_BAR_COUNT bars. iOS meters average power and Android peaks, so each note
 * is scaled to its own loudest bar.
 */
export function buildWaveform(levels) {
  const bars = Array.from({ length: WAVEFORM_BAR_COUNT }, (_, barIndex) => getBarLevel(levels, barIndex));
  const peakLevel = Math.max(...bars, 1);
  return bars.map((level) => Math.round((level / peakLevel) * WAVEFORM_MAX_LEVEL));
}
