import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { MAX_FONT_SCALE, SPACING, TYPOGRAPHY } from '../../constants/theme';
import { useLocale } from '../../context/LocaleContext';
import { getTextDirection } from '../../functions/shared/text';
import { markLineDirection } from '../../utils/bidi';
import { parseBrief } from '../../utils/challenges/parseBrief';
import DirectionView from '../ui/DirectionView';
import Rhombus from '../ui/Rhombus';
import Text from '../ui/Text';

const BULLET_SIZE = 8;

/** Centred on the first line of its text, at any text size. */
function Bullet() {
  const lineHeight = TYPOGRAPHY.body.lineHeight * Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
  return <Rhombus size={BULLET_SIZE} style={{ marginTop: (lineHeight - BULLET_SIZE) / 2 }} />;
}

function BriefBlock({ type, text, direction }) {
  const markedText = markLineDirection(text, direction);
  const directionStyle = { writingDirection: direction };

  if (type === 'heading') {
    return (
      <Text role="heading" weight="semibold" style={[styles.heading, directionStyle]}>
        {markedText}
      </Text>
    );
  }
  return (
    <View style={styles.line}>
      {type === 'bullet' && <Bullet />}
      <Text color="secondary" style={[styles.text, directionStyle]}>
        {markedText}
      </Text>
    </View>
  );
}

/** The whole brief follows one direction, so a line that quotes the other script stays aligned with it. */
export default function ChallengeBrief({ challenge }) {
  const { getLocalizedText, direction: layoutDirection } = useLocale();
  const brief = getLocalizedText(challenge, 'brief') || String(challenge.brief ?? '');
  const direction = getTextDirection(brief, layoutDirection);

  return (
    <DirectionView direction={direction} style={styles.brief}>
      {parseBrief(brief).map((block, index) => (
        <BriefBlock key={index} {...block} direction={direction} />
      ))}
    </DirectionView>
  );
}

const styles = StyleSheet.create({
  brief: { gap: SPACING.xs },
  heading: { marginTop: SPACING.sm },
  line: { flexDirection: 'row', gap: SPACING.sm },
  text: { flex: 1 },
});
