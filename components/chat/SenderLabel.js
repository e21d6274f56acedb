import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { SPACING } from '../../constants/theme';
import { isStaff } from '../../functions/shared/entitlement';
import { useProfile } from '../../hooks/useProfile';
import { isolateText } from '../../utils/bidi';
import MemberTag from '../members/MemberTag';
import Avatar from '../ui/Avatar';
import Row from '../ui/Row';
import Text from '../ui/Text';

/** Names the sender above their first message in a group. */
export default function SenderLabel({ userId }) {
  const { t } = useTranslation();
  const profile = useProfile(userId);

  return (
    <Row style={styles.label}>
      <Avatar profile={profile} size={22} />
      <Text variant="caption" weight="semibold" color="secondary" numberOfLines={1} style={styles.name}>
        {profile === null ? t('members.former') : isolateText(profile?.displayName ?? '')}
      </Text>
      {isStaff(profile) && <MemberTag profile={profile} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  label: { maxWidth: '100%', paddingBottom: SPACING.xs },
  name: { flexShrink: 1 },
});
