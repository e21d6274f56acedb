import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';

import { RADIUS, SPACING } from '../../constants/theme';
import { useLocale } from '../../context/LocaleContext';
import { useBottomBarHeight } from '../useBottomLayout';

export const VIDEO_ASPECT_RATIO = 16 / 9;
export const MINI_PLAYER = {
  height: 68,
  margin: SPACING.sm,
  padding: 6,
  pictureWidth: 92,
  pictureHeight: 52,
};
const INLINE_MAX_HEIGHT_RATIO = 0.45;

/** Returns the height of the full-width player at the top of a course. */
export function useInlineVideoHeight() {
  const { width, height } = useSafeAreaFrame();
  return Math.round(Math.min(width / VIDEO_ASPECT_RATIO, height * INLINE_MAX_HEIGHT_RATIO));
}

/** Returns the video's rectangle in `layout` (inline, fullscreen or mini), from the physical top left. */
export function useVideoFrame(layout) {
  const { width, height } = useSafeAreaFrame();
  const insets = useSafeAreaInsets();
  const inlineHeight = useInlineVideoHeight();
  const bottomBarHeight = useBottomBarHeight();
  const { direction } = useLocale();

  if (layout === 'fullscreen') return { x: 0, y: 0, width, height, radius: 0 };
  if (layout === 'inline') return { x: 0, y: insets.top, width, height: inlineHeight, radius: 0 };

  const { margin, padding, pictureWidth, pictureHeight } = MINI_PLAYER;
  return {
    x: direction === 'rtl' ? width - margin - padding - pictureWidth : margin + padding,
    y: height - bottomBarHeight - margin - MINI_PLAYER.height + padding,
    width: pictureWidth,
    height: pictureHeight,
    radius: RADIUS.thumbnail,
  };
}
