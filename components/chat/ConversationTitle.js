import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACING, TOUCH_TARGET_SIZE } from '../../constants/theme';
import { useAccount } from '../../context/AccountContext';
import { isStaff } from '../../functions/shared/entitlement';
import { useVisibleMemberIds } from '../../hooks/chat/useVisibleMemberIds';
import { useProfile } from '../../hooks/useProfile';
import { getPeerId } from '../../utils/chat/conversationSummary';
import MemberLine from '../members/MemberLine';
import NameText from '../ui/NameText';
import Text from '../ui/Text';
import Touchable from '../ui/Touchable';
import GroupAvatar from './GroupAvatar';

const AVATAR_SIZE = 40;

function PeerTitle({ conversation }) {
  const { t } = useTranslation();
  const peerId = getPeerId(conversation, useAccount().uid);
  const peer = useProfile(peerId);

  return (
    <MemberLine
      userId={peerId}
      avatarSize={AVATAR_SIZE}
      hasTag={isStaff(peer)}
      caption={peer && t('members.level', { level: peer.level })}
    />
  );
}

function GroupTitle({ conversation }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const memberCount = useVisibleMemberIds(conversation).length;

  return (
    <Touchable
      accessibilityHint={t('chat.groupDetails')}
      onPress={() => navigation.navigate('GroupDetails', { conversationId: conversation.id })}
      style={styles.group}
    >
      <GroupAvatar conversationId={conversation.id} size={AVATAR_SIZE} />
      <View style={styles.text}>
        <NameText variant="label">{conversation.title}</NameText>
        <Text variant="caption" color="muted" numberOfLines={1}>
          {t('chat.memberCount', { count: memberCount })}
        </Text>
      </View>
    </Touchable>
  );
}

export default function ConversationTitle({ conversation }) {
  const Title = conversation.type === 'group' ? GroupTitle : PeerTitle;
  return <Title conversation={conversation} />;
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm, minHeight: TOUCH_TARGET_SIZE },
  text: { flex: 1 },
});
