import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { SPACING } from '../../constants/theme';
import { isStaff } from '../../functions/shared/entitlement';
import { useProfile } from '../../hooks/useProfile';
import MemberTag from '../members/MemberTag';
import Avatar from '../ui/Avatar';
import NameText from '../ui/NameText';
import Row from '../ui/Row';

/** Names the sender above their first message in a group. */
export default function SenderLabel({ userId }) {
  const { t } = useTranslation();
  const profile = useProfile(userId);

  return (
    <Row style={styles.label}>
      <Avatar profile={profile} size={22} />
      <NameText variant="caption" weight="semibold" color="secondary">
        {profile === null ? t('members.former') : (profile?.displayName ?? '')}
      </NameText>
      {isStaff(profile) && <MemberTag profile={profile} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  label: { maxWidth: '100%', paddingBottom: SPACING.xs },
});
