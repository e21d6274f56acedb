const APP_ID = 'app.mashq';

const PURPOSE_STRINGS = {
  en: {
    NSMicrophoneUsageDescription:
      'Mashq uses the microphone to record the voice notes that you send in chat.',
    NSPhotoLibraryUsageDescription:
      'Mashq uses the photos that you choose for your posts, messages and profile.',
  },
  ar: {
    NSMicrophoneUsageDescription: 'يستخدم «مشق» الميكروفون لتسجيل رسائلك الصوتية في المحادثات.',
    NSPhotoLibraryUsageDescription: 'يستخدم «مشق» الصور التي تختارها لمنشوراتك ورسائلك وملفك الشخصي.',
  },
};
const microphonePermission = PURPOSE_STRINGS.en.NSMicrophoneUsageDescription;

module.exports = {
  name: 'Mashq',
  slug: 'mashq',
  scheme: 'mashq',
  version: '1.0.0',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/app/icon.png',
  locales: {
    en: { ios: { CFBundleDisplayName: 'Mashq', ...PURPOSE_STRINGS.en }, android: { app_name: 'Mashq' } },
    ar: { ios: { CFBundleDisplayName: 'مشق', ...PURPOSE_STRINGS.ar }, android: { app_name: 'مشق' } },
  },
  ios: {
    bundleIdentifier: APP_ID,
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      CFBundleAllowMixedLocalizations: true,
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true },
    },
  },
  android: {
    package: APP_ID,
    // Android issues a push token only with this file; see docs/deployment.md.
    googleServicesFile: process.env.GOOGLE_SERVICES_FILE || undefined,
    adaptiveIcon: {
      foregroundImage: './assets/app/adaptive-icon.png',
      monochromeImage: './assets/app/monochrome-icon.png',
      backgroundColor: '#0F2947',
    },
    // Without it a session reminder may arrive up to an hour late.
    permissions: ['android.permission.SCHEDULE_EXACT_ALARM'],
    // The template and the libraries declare these. The system photo picker needs no storage permission.
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.ACCESS_WIFI_STATE',
    ],
  },
  // expo-video has no entry: its options remove the audio background mode that expo-audio adds.
  plugins: [
    ['expo-audio', { microphonePermission, enableBackgroundPlayback: true }],
    [
      'expo-image-picker',
      {
        photosPermission: PURPOSE_STRINGS.en.NSPhotoLibraryUsageDescription,
        cameraPermission: false,
        // `false` here would block the microphone for voice notes too.
        microphonePermission,
      },
    ],
    // `supportsRTL` stays unset: with it, the module resets the app's direction to the phone's on every load.
    ['expo-localization', { supportedLocales: ['ar', 'en'] }],
    [
      'expo-notifications',
      { icon: './assets/app/notification-icon.png', color: '#F4A261', defaultChannel: 'alerts' },
    ],
    ['expo-screen-orientation', { initialOrientation: 'PORTRAIT_UP' }],
    [
      'expo-splash-screen',
      {
        image: './assets/app/splash-light.png',
        imageWidth: 120,
        backgroundColor: '#F5F7FA',
        dark: { image: './assets/app/splash-dark.png', backgroundColor: '#0A1628' },
      },
    ],
  ],
};
