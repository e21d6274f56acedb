import { execFileSync } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';

import { dependencies } from '../../package.json';

// Each Android permission that the built app holds, and the feature that uses it.
const ANDROID_PERMISSION_USES = {
  INTERNET: 'the server',
  ACCESS_NETWORK_STATE: 'the offline state',
  VIBRATE: 'haptics',
  RECORD_AUDIO: 'voice notes',
  MODIFY_AUDIO_SETTINGS: 'the audio mode',
  FOREGROUND_SERVICE: 'voice-overs with the screen locked',
  FOREGROUND_SERVICE_MEDIA_PLAYBACK: 'voice-overs with the screen locked',
  POST_NOTIFICATIONS: 'alerts and reminders',
  SCHEDULE_EXACT_ALARM: 'punctual reminders',
  RECEIVE_BOOT_COMPLETED: 'reminders that survive a reboot',
};
const IOS_PURPOSE_KEYS = ['NSMicrophoneUsageDescription', 'NSPhotoLibraryUsageDescription'];
// expo-dev-client adds this key, and removes it from a release build.
const DEV_CLIENT_PURPOSE_KEY = 'NSLocalNetworkUsageDescription';

let config;
let infoPlist;
let manifest;

beforeAll(() => {
  const output = execFileSync(
    process.execPath,
    ['node_modules/expo/bin/cli', 'config', '--type', 'introspect', '--json'],
    {
      env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    },
  );
  config = JSON.parse(output);
  infoPlist = config._internal.modResults.ios.infoPlist;
  manifest = config._internal.modResults.android.manifest.manifest;
});

/** Gradle merges these into the app's manifest, which introspection does not show. */
function getLibraryPermissions() {
  return Object.keys(dependencies)
    .map((name) => `node_modules/${name}/android/src/main/AndroidManifest.xml`)
    .filter((manifestPath) => existsSync(manifestPath))
    .flatMap((manifestPath) => readFileSync(manifestPath, 'utf8').match(/android\.permission\.\w+/g) ?? []);
}

test('Android holds exactly the permissions that a feature uses', () => {
  const entries = manifest['uses-permission'].map((entry) => entry.$);
  const permissions = new Set([...entries.map((entry) => entry['android:name']), ...getLibraryPermissions()]);
  entries
    .filter((entry) => entry['tools:node'] === 'remove')
    .forEach((entry) => permissions.delete(entry['android:name']));

  const expectedPermissions = Object.keys(ANDROID_PERMISSION_USES).map(
    (name) => `android.permission.${name}`,
  );
  expect([...permissions].sort()).toEqual(expectedPermissions.sort());
});

test('iOS declares only the microphone and the photo library', () => {
  const purposeKeys = Object.keys(infoPlist).filter(
    (key) => key.endsWith('UsageDescription') && key !== DEV_CLIENT_PURPOSE_KEY,
  );

  expect(purposeKeys.sort()).toEqual(IOS_PURPOSE_KEYS);
});

test.each(IOS_PURPOSE_KEYS)('%s has a text in Arabic and in English', (key) => {
  expect(config.locales.ar.ios[key]).toMatch(/\p{Script=Arabic}/u);
  expect(config.locales.en.ios[key]).toBe(infoPlist[key]);
});

test('iOS plays audio in the background', () => {
  expect(infoPlist.UIBackgroundModes).toEqual(['audio']);
});

test('Android has the media playback service', () => {
  const serviceTypes = manifest.application[0].service.map(
    (service) => service.$['android:foregroundServiceType'],
  );

  expect(serviceTypes).toEqual(['mediaPlayback']);
});

test('Android allows a right-to-left layout', () => {
  expect(manifest.application[0].$['android:supportsRtl']).toBe('true');
});

test('expo-localization does not reset the layout direction', () => {
  expect(infoPlist).not.toHaveProperty('ExpoLocalization_supportsRTL');
});

test('the image picker checks for a Live Photo only when one is requested', () => {
  const source = readFileSync('node_modules/expo-image-picker/ios/MediaHandler.swift', 'utf8');

  expect(source).toContain('if options.mediaTypes.contains(.livePhotos) && itemProvider.canLoadObject');
});
