import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useMemo } from 'react';
import { StyleSheet } from 'react-native';

import DirectionView from '../components/ui/DirectionView';
import { useLocale } from '../context/LocaleContext';
import { OverlayProvider } from '../context/OverlayContext';
import { useTheme } from '../context/ThemeContext';

/** The navigation container, in the app's theme and direction. */
export default function NavigationRoot({ children, ...containerProps }) {
  const { direction } = useLocale();
  const { scheme, colors } = useTheme();
  const navigationTheme = useMemo(() => {
    const baseTheme = scheme === 'dark' ? DarkTheme : DefaultTheme;
    return { ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } };
  }, [scheme, colors]);

  return (
    <DirectionView direction={direction} style={[styles.root, { backgroundColor: colors.background }]}>
      <NavigationContainer
        direction={direction}
        theme={navigationTheme}
        onReady={hideSplashScreen}
        {...containerProps}
      >
        <OverlayProvider>{children}</OverlayProvider>
      </NavigationContainer>
    </DirectionView>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1 },
});
