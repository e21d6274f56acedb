import { PALETTES } from '../theme';

const TEXT_COLORS = ['text', 'secondary', 'muted', 'primary', 'accent', 'pro', 'danger', 'success'];
const SURFACE_COLORS = ['background', 'surface', 'card', 'input'];
const COLOR_PAIRS = [
  ...TEXT_COLORS.flatMap((text) => SURFACE_COLORS.map((surface) => [text, surface])),
  ['onPrimary', 'primary'],
  ['onAccent', 'accent'],
  ['onPin', 'pin'],
  ['onMedia', 'live'],
];

// WCAG 2.2 relative luminance.
function getLuminance(hexColor) {
  const [red, green, blue] = hexColor.match(/\w\w/g).map((hexChannel) => {
    const channel = parseInt(hexChannel, 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(...hexColors) {
  const luminances = hexColors.map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

test.each(['dark', 'light'])('text has 4.5:1 contrast on every %s surface', (scheme) => {
  const colors = PALETTES[scheme];

  const failingPairs = COLOR_PAIRS.filter(
    ([text, surface]) => getContrastRatio(colors[text], colors[surface]) < 4.5,
  );

  expect(failingPairs).toEqual([]);
});

test.each(['#000000', '#FFFFFF'])('transparent artwork in %s is visible in the viewer', (artworkColor) => {
  expect(getContrastRatio(artworkColor, PALETTES.dark.viewerBackdrop)).toBeGreaterThanOrEqual(3);
});
