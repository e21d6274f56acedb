import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { createContext, use, useEffect } from 'react';
import { StyleSheet, useColorScheme } from 'react-native';

import { PALETTES } from '../constants/theme';
import { usePreferences } from './PreferencesContext';

const THEMES = {
  dark: { scheme: 'dark', colors: PALETTES.dark },
  light: { scheme: 'light', colors: PALETTES.light },
};
const ThemeContext = createContext(THEMES.dark);

export function ThemeProvider({ children }) {
  const { preferences } = usePreferences();
  const systemScheme = useColorScheme();
  const theme = THEMES[preferences.theme] ?? THEMES[systemScheme] ?? THEMES.dark;

  // The window shows behind screens during a transition or a rotation.
  useEffect(() => {
    setBackgroundColorAsync(theme.colors.background);
  }, [theme]);

  return (
    <ThemeContext value={theme}>
      <StatusBar style={theme.scheme === 'dark' ? 'light' : 'dark'} />
      {children}
    </ThemeContext>
  );
}

/** Returns `{ scheme, colors }`. */
export function useTheme() {
  return use(ThemeContext);
}

/** Returns a hook that gives the style sheet of `getStyles(colors)`, built once per theme. */
export function createThemedStyles(getStyles) {
  const styleSheets = {
    dark: StyleSheet.create(getStyles(PALETTES.dark)),
    light: StyleSheet.create(getStyles(PALETTES.light)),
  };

  return function useStyles() {
    return styleSheets[useTheme().scheme];
  };
}
