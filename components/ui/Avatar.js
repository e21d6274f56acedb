import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '../../context/ThemeContext';
import Icon from './Icon';
import Text from './Text';

export function getColorIndex(seed, colorCount) {
  return [...seed].reduce((sum, character) => sum + character.codePointAt(0), 0) % colorCount;
}

/** Shows `profile`'s picture or initial, or `icon` without a profile. Decorative: a name stands beside it. */
export default function Avatar({ profile, size = 40, icon = 'person' }) {
  const { colors } = useTheme();
  const initial = profile?.displayName?.match(/[\p{L}\p{N}]/u)?.[0].toUpperCase();
  const backgroundColor = profile
    ? colors.avatarBackgrounds[getColorIndex(profile.id ?? '', colors.avatarBackgrounds.length)]
    : colors.border;

  return (
    <View
      aria-hidden
      style={[styles.circle, { width: size, height: size, borderRadius: size / 2, backgroundColor }]}
    >
      {initial ? (
        <Text
          weight="semibold"
          color="onMedia"
          allowFontScaling={false}
          style={{ fontSize: size * 0.4, lineHeight: size * 0.7 }}
        >
          {initial}
        </Text>
      ) : (
        <Icon name={icon} size={size * 0.5} color={profile ? 'onMedia' : 'muted'} />
      )}
      {profile?.avatarUrl ? (
        <Image source={profile.avatarUrl} recyclingKey={profile.avatarUrl} style={StyleSheet.absoluteFill} />
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
});
