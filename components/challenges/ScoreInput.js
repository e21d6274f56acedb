import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { TOUCH_TARGET_SIZE } from '../../constants/theme';
import { SCORE_MAX } from '../../functions/shared/challenges';
import ErrorText from '../ui/ErrorText';
import Row from '../ui/Row';
import Text from '../ui/Text';
import Touchable from '../ui/Touchable';
import { ScoreMark, SCORES } from './ScoreMarks';

export default function ScoreInput({ score, onChange, error }) {
  const { t } = useTranslation();

  return (
    <View>
      <Row isSpread isWrapping>
        <Text variant="label">{t('review.score')}</Text>
        <View role="radiogroup" aria-label={t('review.score')} style={styles.options}>
          {SCORES.map((value) => (
            <Touchable
              key={value}
              role="radio"
              label={t('review.scoreOf', { score: value, total: SCORE_MAX })}
              aria-checked={value === score}
              onPress={() => onChange(value)}
              style={styles.option}
            >
              <ScoreMark isFilled={value <= score} size={32} />
            </Touchable>
          ))}
        </View>
      </Row>
      <ErrorText>{error}</ErrorText>
    </View>
  );
}

const styles = StyleSheet.create({
  options: { flexDirection: 'row' },
  option: {
    width: TOUCH_TARGET_SIZE,
    height: TOUCH_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
