import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import BottomBar from '../components/ui/BottomBar';
import Icon from '../components/ui/Icon';
import Text from '../components/ui/Text';
import Touchable from '../components/ui/Touchable';
import { SPACING } from '../constants/theme';

const TAB_ICONS = { Home: 'home', Learn: 'book', Live: 'radio', Chat: 'chatbubbles', Profile: 'person' };

// The navigator's own bar clips the tall Arabic letters.
export default function TabBar({ state, descriptors, navigation }) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();

  function selectTab(route, isFocused) {
    const event = navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
    if (!isFocused && !event.defaultPrevented) navigation.navigate(route.name);
  }

  return (
    <BottomBar role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {state.routes.map((route, index) => {
        const isFocused = index === state.index;
        const color = isFocused ? 'accent' : 'muted';
        const { Badge } = descriptors[route.key].options;

        return (
          <Touchable
            key={route.key}
            role="tab"
            label={t(`tabs.${route.name}`)}
            aria-selected={isFocused}
            onPress={() => selectTab(route, isFocused)}
            style={styles.tab}
          >
            <View>
              <Icon name={`${TAB_ICONS[route.name]}${isFocused ? '' : '-outline'}`} size={24} color={color} />
              <View style={styles.badge}>{Badge && <Badge />}</View>
            </View>
            <Text
              variant="caption"
              weight={isFocused ? 'semibold' : 'regular'}
              color={color}
              numberOfLines={1}
              maxFontSizeMultiplier={1.2}
            >
              {t(`tabs.${route.name}`)}
            </Text>
          </Touchable>
        );
      })}
    </BottomBar>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', paddingTop: 0, paddingHorizontal: SPACING.xs },
  tab: { flex: 1, alignItems: 'center', paddingTop: SPACING.sm, paddingBottom: SPACING.xs },
  badge: { position: 'absolute', top: -SPACING.xs, start: SPACING.lg, width: 40, alignItems: 'flex-start' },
});
