// Colours that sit on artwork or video, and so do not follow the theme.
const FIXED_COLORS = {
  scrim: 'rgba(4, 10, 20, 0.6)',
  mediaBackground: '#000000',
  mediaOverlay: 'rgba(10, 22, 40, 0.94)',
  videoScrim: 'rgba(10, 22, 40, 0.78)',
  onMedia: '#FFFFFF',
  // Mid greys, so that both black and white artwork shows through a transparent image.
  artworkBackdrop: '#9AA3AF',
  viewerBackdrop: '#5B6470',
  pin: '#F4A261',
  onPin: '#2A1405',
  live: '#C62828',
  proGradient: ['#F4D9A0', '#C9A25E'],
  onProGradient: '#2A1C05',
  avatarBackgrounds: ['#B5432A', '#17705F', '#8A5A12', '#5546C8', '#1069A8', '#A1335F'],
  transparent: 'transparent',
};

export const PALETTES = {
  dark: {
    ...FIXED_COLORS,
    background: '#0A1628',
    surface: '#102E50',
    card: '#121E2E',
    input: '#0D2340',
    border: '#1E3A5F',
    text: '#EEF1F5',
    secondary: '#A9BCD0',
    muted: '#8295B5',
    primary: '#1DA1F2',
    onPrimary: '#04121F',
    accent: '#F4A261',
    onAccent: '#2A1405',
    pro: '#E8C583',
    danger: '#FF7A7A',
    success: '#5CC98A',
  },
  light: {
    ...FIXED_COLORS,
    background: '#F5F7FA',
    surface: '#FFFFFF',
    card: '#FFFFFF',
    input: '#EEF2F7',
    border: '#D8E0EA',
    text: '#0A1628',
    secondary: '#3A4A5E',
    muted: '#5B6878',
    primary: '#1069A8',
    onPrimary: '#FFFFFF',
    accent: '#A84C14',
    onAccent: '#FFFFFF',
    pro: '#7D5A10',
    danger: '#C62828',
    success: '#256E2A',
  },
};

/** Returns the six-digit `hexColor` at `opacity` (0 to 1). The default suits a tag's background. */
export function getTint(hexColor, opacity = 0.12) {
  return `${hexColor}${Math.round(opacity * 255)
    .toString(16)
    .padStart(2, '0')}`;
}

export const FONTS = {
  regular: 'IBMPlexSansArabic_400Regular',
  semibold: 'IBMPlexSansArabic_600SemiBold',
  bold: 'IBMPlexSansArabic_700Bold',
};

export const TYPOGRAPHY = {
  display: { fontFamily: FONTS.bold, fontSize: 28, lineHeight: 42 },
  title: { fontFamily: FONTS.bold, fontSize: 22, lineHeight: 34 },
  heading: { fontFamily: FONTS.semibold, fontSize: 17, lineHeight: 28 },
  reader: { fontFamily: FONTS.regular, fontSize: 17, lineHeight: 32 },
  body: { fontFamily: FONTS.regular, fontSize: 15, lineHeight: 24 },
  label: { fontFamily: FONTS.semibold, fontSize: 14, lineHeight: 22 },
  caption: { fontFamily: FONTS.regular, fontSize: 12, lineHeight: 20 },
};
export const MAX_FONT_SCALE = 2;
/** For text that cannot scroll or wrap: in a fixed header, a segment, a tag or an overlay. */
export const COMPACT_MAX_FONT_SCALE = 1.4;

export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };
export const RADIUS = { thumbnail: 12, field: 14, button: 16, card: 18, sheet: 24, pill: 999 };
export const FLOATING_SHADOW = '0 4px 14px rgba(0, 0, 0, 0.28)';
export const TOUCH_TARGET_SIZE = 44;
export const MOTION_DURATION_MS = 200;
