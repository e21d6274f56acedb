import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { RADIUS, SPACING } from '../../constants/theme';
import { useMember } from '../../context/AccountContext';
import { useLocale } from '../../context/LocaleContext';
import { createThemedStyles } from '../../context/ThemeContext';
import { canAccess } from '../../functions/shared/entitlement';
import Icon from '../ui/Icon';
import ProTag from '../ui/ProTag';
import Touchable from '../ui/Touchable';
import SessionCover from './SessionCover';
import SessionSummary from './SessionSummary';

/** Opens the recording in the course player, which applies its own gate, or else the session's page. */
export default function PastSessionRow({ session, style }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const { formatDay } = useLocale();
  const isLocked = !canAccess(useMember(), session);
  const { recordingItemId } = session;
  const day = formatDay(session.startsAt);

  function openSession() {
    if (recordingItemId) navigation.navigate('Course', { itemId: recordingItemId });
    else navigation.navigate('LiveSession', { sessionId: session.id });
  }

  return (
    <Touchable onPress={openSession} style={[styles.row, style]}>
      <SessionCover session={session} style={styles.cover}>
        {recordingItemId ? (
          <View style={styles.playCircle}>
            <Icon name="play" size={16} color="onMedia" />
          </View>
        ) : null}
      </SessionCover>
      <SessionSummary
        session={session}
        titleVariant="label"
        detail={recordingItemId ? day : `${day} · ${t('live.noRecording')}`}
      />
      {Boolean(recordingItemId) && isLocked && <ProTag />}
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  cover: { width: 96, height: 60, borderRadius: RADIUS.thumbnail },
  playCircle: {
    position: 'absolute',
    padding: SPACING.sm,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.mediaOverlay,
  },
}));
