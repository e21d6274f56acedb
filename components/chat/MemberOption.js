import { ActivityIndicator, StyleSheet } from 'react-native';

import { SPACING } from '../../constants/theme';
import { useTheme } from '../../context/ThemeContext';
import MemberTag from '../members/MemberTag';
import Avatar from '../ui/Avatar';
import Icon from '../ui/Icon';
import Row from '../ui/Row';
import Touchable from '../ui/Touchable';
import UserText from '../ui/UserText';

/** One row of MemberSearchList. */
export default function MemberOption({ profile, selectedIds, busyId, onSelect }) {
  const { colors } = useTheme();
  const isChecked = selectedIds?.includes(profile.id);

  return (
    <Touchable
      role={selectedIds ? 'checkbox' : 'button'}
      aria-checked={isChecked}
      onPress={() => onSelect(profile)}
      style={styles.row}
    >
      <Avatar profile={profile} size={44} />
      <Row style={styles.identity}>
        <UserText weight="semibold" numberOfLines={1} containerStyle={styles.name}>
          {profile.displayName}
        </UserText>
        <MemberTag profile={profile} />
      </Row>
      {busyId === profile.id && <ActivityIndicator color={colors.muted} />}
      {selectedIds && (
        <Icon
          name={isChecked ? 'checkmark-circle' : 'ellipse-outline'}
          size={24}
          color={isChecked ? 'primary' : 'muted'}
        />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
  },
  identity: { flex: 1 },
  name: { flexShrink: 1 },
});
