import { useLocale } from '../../context/LocaleContext';
import { getLocaleDirection, getTextDirection } from '../../functions/shared/text';
import { markLineDirection } from '../../utils/bidi';
import DirectionView from './DirectionView';
import Text from './Text';

/**
 * Text that a member or staff wrote, aligned by its own direction. `lang` decides when it has no words.
 * `renderText(text)` may turn the text into spans, such as links.
 */
export default function UserText({ children, lang, renderText, containerStyle, style, ...props }) {
  const { locale } = useLocale();
  const text = String(children ?? '');
  const direction = getTextDirection(text, getLocaleDirection(lang ?? locale));
  const markedText = markLineDirection(text, direction);

  return (
    <DirectionView direction={direction} style={containerStyle}>
      <Text style={[{ writingDirection: direction }, style]} {...props}>
        {renderText ? renderText(markedText) : markedText}
      </Text>
    </DirectionView>
  );
}
