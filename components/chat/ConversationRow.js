import { useNavigation } from '@react-navigation/native';
import { replaceEqualDeep } from '@tanstack/react-query';
import { isSameDay } from 'date-fns/isSameDay';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useAccount } from '../../context/AccountContext';
import { useLocale } from '../../context/LocaleContext';
import { createThemedStyles } from '../../context/ThemeContext';
import { WEEK_MS } from '../../functions/shared/time';
import { useConversationActions } from '../../hooks/chat/useConversationActions';
import { useUnsentMessages } from '../../hooks/chat/useUnsentMessages';
import { useNow } from '../../hooks/useNow';
import { useOverlays } from '../../hooks/useOverlays';
import { useProfile } from '../../hooks/useProfile';
import { getPeerId } from '../../utils/chat/conversationSummary';
import Avatar from '../ui/Avatar';
import CountBadge from '../ui/CountBadge';
import Icon from '../ui/Icon';
import Row from '../ui/Row';
import Skeleton from '../ui/Skeleton';
import Text from '../ui/Text';
import TouchableRow from '../ui/TouchableRow';
import UserText from '../ui/UserText';
import GroupAvatar from './GroupAvatar';
import MessagePreview from './MessagePreview';

export const CONVERSATION_AVATAR_SIZE = 52;

function ActivityTime({ timeMs }) {
  const styles = useStyles();
  const { formatDay, formatTime, formatPattern } = useLocale();
  const nowMs = useNow();

  function formatActivityTime() {
    if (isSameDay(timeMs, nowMs)) return formatTime(timeMs);
    return nowMs - timeMs < WEEK_MS ? formatDay(timeMs, nowMs) : formatPattern(timeMs, 'd/M/yyyy');
  }

  return (
    <Text variant="caption" color="muted" style={styles.time}>
      {formatActivityTime()}
    </Text>
  );
}

/** `summary` comes from useConversationSummaries. */
function ConversationRow({ summary }) {
  const { id, type, lastMessage, unreadCount, activityAt, isMuted } = summary;
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const { uid } = useAccount();
  const { showActions } = useOverlays();
  const { muteAction, leaveAction } = useConversationActions(id);
  const unsentMessage = useUnsentMessages(id).at(-1);
  const isGroup = type === 'group';
  const peer = useProfile(isGroup ? null : getPeerId(summary, uid));
  const title = summary.title ?? (peer === null ? t('members.former') : peer?.displayName);

  return (
    <TouchableRow
      accessibilityHint={unreadCount > 0 ? t('chat.unreadCount', { count: unreadCount }) : undefined}
      onPress={() => navigation.navigate('Conversation', { conversationId: id })}
      onLongPress={() => showActions({ title, actions: [muteAction, isGroup && leaveAction] })}
    >
      {isGroup ? (
        <GroupAvatar conversationId={id} size={CONVERSATION_AVATAR_SIZE} />
      ) : (
        <Avatar profile={peer} size={CONVERSATION_AVATAR_SIZE} />
      )}
      <View style={styles.fill}>
        <Row isSpread>
          {title ? (
            <UserText weight="semibold" numberOfLines={1} containerStyle={styles.title}>
              {title}
            </UserText>
          ) : (
            <Skeleton width={120} style={styles.titleSkeleton} />
          )}
          <ActivityTime timeMs={unsentMessage?.createdAt ?? activityAt} />
        </Row>
        <Row>
          <MessagePreview message={unsentMessage ?? lastMessage} isGroup={isGroup} />
          {isMuted && (
            <View aria-label={t('chat.muted')}>
              <Icon name="notifications-off" size={14} color="muted" />
            </View>
          )}
          <CountBadge count={unreadCount} style={isMuted && styles.mutedBadge} />
        </Row>
      </View>
    </TouchableRow>
  );
}

// Every summary is a new object after any conversation changes, so the comparison is deep.
export default memo(
  ConversationRow,
  (previous, next) => replaceEqualDeep(previous.summary, next.summary) === previous.summary,
);

const useStyles = createThemedStyles((colors) => ({
  fill: { flex: 1 },
  title: { flexShrink: 1 },
  time: { flexShrink: 0 },
  titleSkeleton: { marginVertical: 7 },
  mutedBadge: { backgroundColor: colors.muted },
}));
