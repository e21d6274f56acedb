import { memo, useMemo } from 'react';
import { useWindowDimensions } from 'react-native';
import RenderHtml from 'react-native-render-html';

import { FONTS, MAX_FONT_SCALE, SPACING, TYPOGRAPHY } from '../../constants/theme';
import { useTheme } from '../../context/ThemeContext';
import { useOverlays } from '../../hooks/useOverlays';
import { openWebLink } from '../../services/device/openWebLink';
import { prepareLessonHtml } from '../../utils/learn/prepareLessonHtml';
import DirectionView from '../ui/DirectionView';
import { LESSON_RENDERERS } from './lessonRenderers';

const LINE_HEIGHT_RATIO = TYPOGRAPHY.reader.lineHeight / TYPOGRAPHY.reader.fontSize;
const SYSTEM_FONTS = Object.values(FONTS);
const IGNORED_TAGS = ['iframe', 'video', 'audio', 'object', 'embed', 'svg', 'form', 'input', 'button'];
// The weights are separate fonts, which Android drops for its own when fontWeight is set. Arabic has no italics.
const EMPHASIS_STYLE = { fontFamily: FONTS.semibold, fontWeight: 'normal', fontStyle: 'normal' };

function getTextMetrics(fontSize) {
  return { fontSize, lineHeight: Math.round(fontSize * LINE_HEIGHT_RATIO) };
}

function createTagsStyles(colors, fontSize) {
  const createHeadingStyle = (sizeIncrease) => ({
    ...EMPHASIS_STYLE,
    ...getTextMetrics(fontSize + sizeIncrease),
    fontFamily: FONTS.bold,
    marginTop: SPACING.lg,
    marginBottom: 0,
  });

  return {
    p: { marginTop: SPACING.sm, marginBottom: SPACING.sm },
    h1: createHeadingStyle(5),
    h2: createHeadingStyle(3),
    h3: createHeadingStyle(1),
    h4: createHeadingStyle(0),
    strong: EMPHASIS_STYLE,
    b: EMPHASIS_STYLE,
    em: EMPHASIS_STYLE,
    i: EMPHASIS_STYLE,
    blockquote: { color: colors.secondary },
    a: { color: colors.primary, textDecorationLine: 'underline', textDecorationColor: colors.primary },
  };
}

/** A lesson's rich text in its own `direction`. Inline styles are ignored, so that both themes stay legible. */
export default memo(function LessonBody({ body, direction, fontSize }) {
  const { colors } = useTheme();
  const { width } = useWindowDimensions();
  const { showError } = useOverlays();

  // The library rebuilds its engine whenever one of these objects changes.
  const htmlProps = useMemo(
    () => ({
      source: { html: prepareLessonHtml(body, direction) },
      baseStyle: { ...getTextMetrics(fontSize), fontFamily: FONTS.regular, color: colors.text },
      tagsStyles: createTagsStyles(colors, fontSize),
      // On Text, 'left' follows the layout direction.
      defaultTextProps: {
        maxFontSizeMultiplier: MAX_FONT_SCALE,
        style: { textAlign: 'left', writingDirection: direction },
      },
      renderersProps: {
        a: { onPress: (_event, url) => openWebLink(url).catch(showError) },
        list: { markerStyle: { ...getTextMetrics(fontSize), writingDirection: direction } },
      },
    }),
    [body, direction, fontSize, colors, showError],
  );

  // React 19 ignores the library's defaultProps, so the options that it relies on are explicit.
  return (
    <DirectionView direction={direction}>
      <RenderHtml
        {...htmlProps}
        enableUserAgentStyles
        enableCSSInlineProcessing={false}
        emSize={fontSize}
        contentWidth={width}
        systemFonts={SYSTEM_FONTS}
        ignoredDomTags={IGNORED_TAGS}
        renderers={LESSON_RENDERERS}
      />
    </DirectionView>
  );
});
