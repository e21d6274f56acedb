import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useRsvp } from '../../hooks/live/useRsvps';
import BottomBar from '../ui/BottomBar';
import Button from '../ui/Button';
import JoinButton from './JoinButton';
import RsvpButton from './RsvpButton';

/** The main action of a session in its `phase`: RSVP, join or watch. */
export default function SessionFooter({ session, phase }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const rsvp = useRsvp(session);
  if (phase === 'ended' && !session.recordingItemId) return null;

  return (
    <BottomBar>
      {phase === 'upcoming' && <RsvpButton rsvp={rsvp} />}
      {phase === 'live' && <JoinButton session={session} />}
      {phase === 'ended' && (
        <Button
          icon="play"
          label={t('live.watchRecording')}
          onPress={() => navigation.navigate('Course', { itemId: session.recordingItemId })}
        />
      )}
    </BottomBar>
  );
}
