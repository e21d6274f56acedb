import { StyleSheet, View } from 'react-native';

import { getTint, RADIUS } from '../../constants/theme';
import { useTheme } from '../../context/ThemeContext';
import Avatar from '../ui/Avatar';
import Icon from '../ui/Icon';

const ICON_SIZE = 42;
const ICONS_BY_TYPE = {
  like: { name: 'heart', color: 'danger' },
  review: { name: 'checkmark-done', color: 'success' },
  reminder: { name: 'radio', color: 'primary' },
  badge: { name: 'ribbon', color: 'pro' },
  moderation: { name: 'shield-checkmark', color: 'accent' },
};

/** Shows the icon of the alert's `type`, or the avatar of `actor` for a reply. */
export default function AlertIcon({ type, actor }) {
  const { colors } = useTheme();
  const icon = ICONS_BY_TYPE[type];
  if (!icon) return <Avatar profile={actor} size={ICON_SIZE} />;

  return (
    <View style={[styles.circle, { backgroundColor: getTint(colors[icon.color], 0.14) }]}>
      <Icon name={icon.name} color={icon.color} size={20} />
    </View>
  );
}

const styles = StyleSheet.create({
  circle: {
    width: ICON_SIZE,
    height: ICON_SIZE,
    borderRadius: RADIUS.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
