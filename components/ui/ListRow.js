import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/theme';
import Icon from './Icon';
import Text from './Text';
import Touchable from './Touchable';
import UserText from './UserText';

/** A row of a menu or of settings. `trailing` replaces the chevron that a row with `onPress` shows. */
export default function ListRow({
  icon,
  label,
  description,
  value,
  trailing,
  isDestructive,
  style,
  ...props
}) {
  const Container = props.onPress ? Touchable : View;
  const chevron = props.onPress && <Icon name="chevron-forward" size={18} color="muted" />;

  return (
    <Container style={[styles.row, style]} {...props}>
      {icon && <Icon name={icon} color={isDestructive ? 'danger' : 'secondary'} />}
      <View style={styles.labels}>
        <Text color={isDestructive ? 'danger' : 'text'}>{label}</Text>
        {description ? (
          <UserText variant="caption" color="muted">
            {description}
          </UserText>
        ) : null}
      </View>
      {value ? (
        <Text variant="label" weight="regular" color="muted" align="end" style={styles.value}>
          {value}
        </Text>
      ) : null}
      {trailing === undefined ? chevron : trailing}
    </Container>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: 52,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
  },
  labels: { flex: 1 },
  value: { maxWidth: '45%' },
});
