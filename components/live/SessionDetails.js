import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { RADIUS } from '../../constants/theme';
import { useMember } from '../../context/AccountContext';
import { useLocale } from '../../context/LocaleContext';
import { canAccess } from '../../functions/shared/entitlement';
import { useRsvp } from '../../hooks/live/useRsvps';
import MemberLine from '../members/MemberLine';
import Banner from '../ui/Banner';
import Card from '../ui/Card';
import ListRow from '../ui/ListRow';
import ScrollContent from '../ui/ScrollContent';
import UserText from '../ui/UserText';
import ReminderDetails from './ReminderDetails';
import SessionCover from './SessionCover';

export default function SessionDetails({ session, phase }) {
  const { t } = useTranslation();
  const { formatPattern, formatDate, formatTime } = useLocale();
  const isLocked = !canAccess(useMember(), session);
  const { isGoing, rsvpCount } = useRsvp(session);
  const { startsAt, endsAt } = session;
  const times = { start: formatTime(startsAt), end: formatTime(endsAt) };

  return (
    <ScrollContent>
      <SessionCover session={session} isLive={phase === 'live'} style={styles.cover} />
      <UserText role="heading" variant="title">
        {session.title}
      </UserText>
      {session.hostId ? <MemberLine userId={session.hostId} caption={t('live.host')} /> : null}
      {session.description ? <UserText color="secondary">{session.description}</UserText> : null}

      <Card>
        <ListRow
          icon="calendar-outline"
          label={t('live.date', { weekday: formatPattern(startsAt, 'EEEE'), date: formatDate(startsAt) })}
          description={t('live.timeRange', times)}
        />
        {phase !== 'ended' && (
          <ListRow
            icon="people-outline"
            label={t('live.goingCount', { count: rsvpCount })}
            description={phase === 'upcoming' && t('live.joinOpensAtStart')}
          />
        )}
      </Card>

      {phase === 'upcoming' && isGoing && <ReminderDetails session={session} />}
      {phase !== 'ended' && isLocked && <Banner icon="lock-closed" color="pro" message={t('live.proOnly')} />}
      {phase === 'ended' && !session.recordingItemId && (
        <Banner icon="videocam-off-outline" message={t('live.recordingMissing')} />
      )}
    </ScrollContent>
  );
}

const styles = StyleSheet.create({
  cover: { aspectRatio: 16 / 9, borderRadius: RADIUS.card },
});
