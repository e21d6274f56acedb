import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { RADIUS, SPACING } from '../../constants/theme';
import { useLocale } from '../../context/LocaleContext';
import { createThemedStyles } from '../../context/ThemeContext';
import { useRsvp } from '../../hooks/live/useRsvps';
import Card from '../ui/Card';
import Icon from '../ui/Icon';
import Row from '../ui/Row';
import Text from '../ui/Text';
import Touchable from '../ui/Touchable';
import ReminderHint from './ReminderHint';
import RsvpButton from './RsvpButton';
import SessionSummary from './SessionSummary';

export default function UpcomingSessionCard({ session, style }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const { formatPattern, formatTime } = useLocale();
  const rsvp = useRsvp(session);
  const { startsAt } = session;

  return (
    <Card isPadded style={style}>
      <Touchable
        onPress={() => navigation.navigate('LiveSession', { sessionId: session.id })}
        style={styles.heading}
      >
        <View style={styles.date}>
          <Text variant="caption" color="accent" align="center">
            {formatPattern(startsAt, 'MMM').toUpperCase()}
          </Text>
          <Text variant="title" align="center" style={styles.dayNumber}>
            {formatPattern(startsAt, 'd')}
          </Text>
        </View>
        <SessionSummary
          session={session}
          detail={`${formatPattern(startsAt, 'EEEE')} ${formatTime(startsAt)}`}
        />
      </Touchable>
      <Row>
        <Icon name="people-outline" size={18} color="muted" />
        <Text variant="caption" color="muted" style={styles.count}>
          {t('live.goingCount', { count: rsvp.rsvpCount })}
        </Text>
        <RsvpButton isCompact rsvp={rsvp} />
      </Row>
      {rsvp.isGoing && <ReminderHint />}
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  heading: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACING.md },
  date: {
    minWidth: 56,
    padding: SPACING.xs,
    borderRadius: RADIUS.field,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.input,
  },
  dayNumber: { marginTop: -SPACING.sm },
  count: { flex: 1 },
}));
