import { splitIsolatedText } from '../../utils/bidi';
import Text from './Text';
import TextSpan from './TextSpan';

/** Shows a translated sentence with its interpolated names and titles in bold. They are never parsed. */
export default function EmphasizedText({ children, ...props }) {
  return (
    <Text {...props}>
      {splitIsolatedText(children).map(({ text, isIsolated }, index) => (
        <TextSpan key={index} weight={isIsolated ? 'semibold' : undefined}>
          {text}
        </TextSpan>
      ))}
    </Text>
  );
}
