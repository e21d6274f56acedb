import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { SPACING, TOUCH_TARGET_SIZE } from '../../constants/theme';
import { useLocale } from '../../context/LocaleContext';
import Card from '../ui/Card';
import Row from '../ui/Row';
import Touchable from '../ui/Touchable';
import JoinButton from './JoinButton';
import SessionCover from './SessionCover';
import SessionSummary from './SessionSummary';

export default function LiveNowCard({ session, style }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatTime } = useLocale();
  const openSession = () => navigation.navigate('LiveSession', { sessionId: session.id });
  const startText = t('live.startedAt', { time: formatTime(session.startsAt) });

  return (
    <Card style={style}>
      <Touchable onPress={openSession}>
        <SessionCover isLive session={session} style={styles.cover} />
      </Touchable>
      <Row gap="md" style={styles.body}>
        <Touchable onPress={openSession} style={styles.summary}>
          <SessionSummary
            session={session}
            detail={`${startText} · ${t('live.goingCount', { count: session.rsvpCount })}`}
          />
        </Touchable>
        <JoinButton isCompact session={session} />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  cover: { aspectRatio: 2.6 },
  body: { padding: SPACING.md + 2 },
  summary: { flex: 1, flexDirection: 'row', minHeight: TOUCH_TARGET_SIZE },
});
