import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/theme';
import { isStaff } from '../../functions/shared/entitlement';
import { useProfile } from '../../hooks/useProfile';
import MemberTag from '../members/MemberTag';
import Avatar from '../ui/Avatar';
import UserText from '../ui/UserText';

const AVATAR_SIZE = 22;

/** Names the sender above their first message in a group. It keeps its height while the profile loads. */
export default function SenderLabel({ userId }) {
  const { t } = useTranslation();
  const profile = useProfile(userId);
  if (profile === undefined) return <View style={styles.label} />;

  return (
    <View style={styles.label}>
      <Avatar profile={profile} size={AVATAR_SIZE} />
      <UserText
        variant="caption"
        weight="semibold"
        color="secondary"
        numberOfLines={1}
        containerStyle={styles.name}
      >
        {profile?.displayName ?? t('members.former')}
      </UserText>
      {isStaff(profile) && <MemberTag profile={profile} />}
    </View>
  );
}

const styles = StyleSheet.create({
  label: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    maxWidth: '100%',
    minHeight: AVATAR_SIZE,
    marginBottom: SPACING.xs,
  },
  name: { flexShrink: 1 },
});
