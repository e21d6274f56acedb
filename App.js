import { IBMPlexSansArabic_400Regular } from '@expo-google-fonts/ibm-plex-sans-arabic/400Regular';
import { IBMPlexSansArabic_600SemiBold } from '@expo-google-fonts/ibm-plex-sans-arabic/600SemiBold';
import { IBMPlexSansArabic_700Bold } from '@expo-google-fonts/ibm-plex-sans-arabic/700Bold';
import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { useEffect } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider, initialWindowMetrics } from 'react-native-safe-area-context';

import ErrorBoundary from './components/ui/ErrorBoundary';
import { FONTS } from './constants/theme';
import { LocaleProvider } from './context/LocaleContext';
import { PreferencesProvider } from './context/PreferencesContext';
import { ServicesContext } from './context/ServicesContext';
import { SessionProvider } from './context/SessionContext';
import { ThemeProvider } from './context/ThemeContext';
import RootNavigator from './navigation/RootNavigator';
import { subscribeToDeviceEvents } from './services/device/deviceEvents';

const FONT_FILES = {
  ...Ionicons.font,
  [FONTS.regular]: IBMPlexSansArabic_400Regular,
  [FONTS.semibold]: IBMPlexSansArabic_600SemiBold,
  [FONTS.bold]: IBMPlexSansArabic_700Bold,
};

// The navigator hides the splash screen once its first screen is ready.
preventAutoHideAsync();

/** `services` comes from the entry point. `navigationRef` lets it navigate from outside React. */
export default function App({ services, navigationRef }) {
  const [areFontsLoaded, fontError] = useFonts(FONT_FILES);
  useEffect(() => subscribeToDeviceEvents(services.firebase.firestore), [services]);
  if (!areFontsLoaded && !fontError) return null;

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <ServicesContext value={services}>
            <PreferencesProvider>
              <LocaleProvider>
                <ThemeProvider>
                  <ErrorBoundary>
                    <SessionProvider>
                      <RootNavigator navigationRef={navigationRef} />
                    </SessionProvider>
                  </ErrorBoundary>
                </ThemeProvider>
              </LocaleProvider>
            </PreferencesProvider>
          </ServicesContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
