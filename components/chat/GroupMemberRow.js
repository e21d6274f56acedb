import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { SPACING } from '../../constants/theme';
import { useAccount } from '../../context/AccountContext';
import { isStaff } from '../../functions/shared/entitlement';
import { useOpenDirectChat } from '../../hooks/chat/useOpenDirectChat';
import { useSafetyActions } from '../../hooks/safety/useSafetyActions';
import { useOverlays } from '../../hooks/useOverlays';
import { useProfile } from '../../hooks/useProfile';
import MemberLine from '../members/MemberLine';
import IconButton from '../ui/IconButton';

export default function GroupMemberRow({ userId }) {
  const { t } = useTranslation();
  const isSelf = userId === useAccount().uid;
  const profile = useProfile(userId);
  const { showActions } = useOverlays();
  const getSafetyActions = useSafetyActions();
  const { runAction: openChat } = useOpenDirectChat();

  function showMemberMenu() {
    showActions({
      title: profile.displayName,
      actions: [
        { label: t('chat.messageMember'), icon: 'chatbubble-outline', onPress: () => openChat(userId) },
        ...getSafetyActions({ targetType: 'user', targetId: userId, authorId: userId }),
      ],
    });
  }

  const menuButton = profile && !isSelf && (
    <IconButton
      icon="ellipsis-horizontal"
      size={20}
      color="secondary"
      label={t('chat.memberOptions', { name: profile.displayName })}
      onPress={showMemberMenu}
    />
  );
  const levelText = profile && t('members.level', { level: profile.level });
  return (
    <MemberLine
      userId={userId}
      hasTag={isStaff(profile)}
      caption={isSelf ? t('chat.you') : levelText}
      trailing={menuButton}
      style={styles.row}
    />
  );
}

const styles = StyleSheet.create({
  row: { paddingStart: SPACING.lg, paddingEnd: SPACING.xs, paddingVertical: SPACING.xs },
});
