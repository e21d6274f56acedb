import { ActivityIndicator, StyleSheet } from 'react-native';

import { SPACING } from '../../constants/theme';
import { useTheme } from '../../context/ThemeContext';
import MemberTag from '../members/MemberTag';
import Avatar from '../ui/Avatar';
import Icon from '../ui/Icon';
import Row from '../ui/Row';
import TouchableRow from '../ui/TouchableRow';
import UserText from '../ui/UserText';

export const OPTION_AVATAR_SIZE = 44;

/** One row of MemberSearchList. */
export default function MemberOption({ profile, selectedIds, busyId, onSelect }) {
  const { colors } = useTheme();
  const isChecked = selectedIds?.includes(profile.id);

  return (
    <TouchableRow
      role={selectedIds ? 'checkbox' : 'button'}
      aria-checked={isChecked}
      onPress={() => onSelect(profile)}
      style={styles.row}
    >
      <Avatar profile={profile} size={OPTION_AVATAR_SIZE} />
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
    </TouchableRow>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: SPACING.sm },
  identity: { flex: 1 },
  name: { flexShrink: 1 },
});
