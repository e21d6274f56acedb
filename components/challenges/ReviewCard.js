import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { SPACING, TOUCH_TARGET_SIZE } from '../../constants/theme';
import { useLocale } from '../../context/LocaleContext';
import PinMarker from '../images/PinMarker';
import MemberLine from '../members/MemberLine';
import Card from '../ui/Card';
import Icon from '../ui/Icon';
import Row from '../ui/Row';
import Text from '../ui/Text';
import Touchable from '../ui/Touchable';
import UserText from '../ui/UserText';
import ScoreMarks from './ScoreMarks';

/** A mentor's score and text, with the notes of `pins` as a list. */
export default function ReviewCard({ submission, pins, onSelectPin }) {
  const { t } = useTranslation();
  const { formatAge } = useLocale();

  return (
    <Card isPadded>
      <MemberLine
        userId={submission.reviewerId}
        hasTag={false}
        caption={formatAge(submission.reviewedAt)}
        trailing={<ScoreMarks score={submission.score} />}
      />
      <UserText selectable>{submission.review}</UserText>
      {pins.map((pin) => (
        <Touchable
          key={pin.id}
          label={t('images.pinWithNote', { number: pin.number, note: pin.note })}
          onPress={() => onSelectPin(pin.id)}
          style={styles.pin}
        >
          <PinMarker number={pin.number} />
          <UserText color="secondary" containerStyle={styles.pinNote}>
            {pin.note}
          </UserText>
        </Touchable>
      ))}
      {submission.bonusXp > 0 && (
        <Row>
          <Icon name="sparkles" size={18} color="success" />
          <Text variant="label" color="success">
            {t('challenges.bonusXp', { count: submission.bonusXp })}
          </Text>
        </Row>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  pin: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    minHeight: TOUCH_TARGET_SIZE,
  },
  pinNote: { flex: 1 },
});
