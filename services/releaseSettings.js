/** Returns the release build's settings (see .env.example), or throws an error that names the missing ones. */
export function readReleaseSettings() {
  // Expo inlines a variable only where its full name is written out.
  const settings = {
    EXPO_PUBLIC_FIREBASE_API_KEY: process.env.EXPO_PUBLIC_FIREBASE_API_KEY,
    EXPO_PUBLIC_FIREBASE_PROJECT_ID: process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
    EXPO_PUBLIC_FIREBASE_APP_ID: process.env.EXPO_PUBLIC_FIREBASE_APP_ID,
    EXPO_PUBLIC_FUNCTIONS_REGION: process.env.EXPO_PUBLIC_FUNCTIONS_REGION,
    EXPO_PUBLIC_SUPPORT_EMAIL: process.env.EXPO_PUBLIC_SUPPORT_EMAIL,
  };
  const missingNames = Object.keys(settings).filter((name) => !settings[name]?.trim());
  if (missingNames.length > 0) {
    throw new Error(`missing settings: ${missingNames.join(', ')}; set them in .env as .env.example shows`);
  }

  return {
    firebaseOptions: {
      apiKey: settings.EXPO_PUBLIC_FIREBASE_API_KEY,
      projectId: settings.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
      appId: settings.EXPO_PUBLIC_FIREBASE_APP_ID,
    },
    region: settings.EXPO_PUBLIC_FUNCTIONS_REGION,
    supportEmail: settings.EXPO_PUBLIC_SUPPORT_EMAIL,
  };
}
