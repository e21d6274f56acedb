import { WAVEFORM_MAX_LEVEL } from '../../functions/shared/messages.js';

export const WAVEFORM_HEIGHT = 28;
const BAR_MIN_HEIGHT = 4;
const BAR_WIDTH = 3;
const BAR_STRIDE = 5;
const UNPLAYED_OPACITY = 0.5;

function buildBar(level, index, opacity) {
  const height = BAR_MIN_HEIGHT + ((WAVEFORM_HEIGHT - BAR_MIN_HEIGHT) * level) / WAVEFORM_MAX_LEVEL;
  const geometry = `x="${index * BAR_STRIDE}" y="${(WAVEFORM_HEIGHT - height) / 2}" width="${BAR_WIDTH}" height="${height}"`;
  return `<rect ${geometry} rx="${BAR_WIDTH / 2}" fill-opacity="${opacity}"/>`;
}

/** Returns an SVG data URI with one bar per level, in `fillColor`. The first `playedBarCount` are opaque. */
export function buildWaveformUri({ levels, fillColor, playedBarCount }) {
  const width = (levels.length - 1) * BAR_STRIDE + BAR_WIDTH;
  const bars = levels.map((level, index) =>
    buildBar(level, index, index < playedBarCount ? 1 : UNPLAYED_OPACITY),
  );
  const viewport = `width="${width}" height="${WAVEFORM_HEIGHT}" viewBox="0 0 ${width} ${WAVEFORM_HEIGHT}"`;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" ${viewport} preserveAspectRatio="none" fill="${fillColor}">${bars.join('')}</svg>`;

  // On Android, expo-image decodes every data URI as base64.
  return `data:image/svg+xml;base64,${btoa(svg)}`;
}
