import { act } from '@testing-library/react-native';
import { disableNetwork } from 'firebase/firestore';
import { Platform } from 'react-native';

import { createFakeBilling } from '../../../dev/fakes/billing';
import { createFakeMediaStore } from '../../../dev/fakes/mediaStore';
import { createFakePush } from '../../../dev/fakes/push';
import { createI18n } from '../../../i18n/createI18n';
import { createDevice } from '../../../services/device/createDevice';
import { PREFERENCES_KEY } from '../../../services/storage/storageKeys';
import { createId } from '../core/createId';
import { setAppState } from '../fakes/appState';
import { createMemoryStorage } from '../fakes/memoryStorage';
import { resetImagePicker } from '../fakes/expoImagePicker';
import { createFakeNotifications } from '../fakes/expoNotifications';
import { emitUrl, setInitialUrl } from '../fakes/linking';
import { setConnected } from '../fakes/netInfo';
import { createNetwork } from './createNetwork';
import { launchApp } from './launchApp';

let currentLaunch = null;

function createServices({ storage = createMemoryStorage(), notifications, ...overrides }) {
  notifications ??= createFakeNotifications({ platform: Platform.OS });
  return {
    storage,
    mediaStore: createFakeMediaStore(),
    push: createFakePush({ token: createId('token'), notifications }),
    billing: createFakeBilling({ storage }),
    device: { ...createDevice(), notifications },
    supportEmail: 'support@mashq.test',
    ...overrides,
  };
}

async function closeApp() {
  await currentLaunch?.killApp();
  currentLaunch = null;
}

afterEach(async () => {
  await closeApp();
  resetImagePicker();
});

/**
 * Renders the real App on a new phone, against the emulators, and waits for its first screen. One app runs
 * at a time: a second call closes the first.
 *
 * @param {object} options
 * @param {object} [options.member] from createMember or createAccount; without it the app is signed out
 * @param {'ar' | 'en'} [options.locale] defaults to the member's
 * @param {[string, object?]} [options.route] a route name and its params, opened on top of the first screen
 * @param {string} [options.initialUrl] the link that launches the app
 * @param {object} [options.services] replaces `storage`, `mediaStore`, `push`, `billing` or `notifications`
 */
export async function renderApp({
  member,
  locale = member?.locale ?? 'en',
  route,
  initialUrl,
  services = {},
} = {}) {
  const phone = { services: createServices(services), network: createNetwork() };
  await phone.services.storage.setItem(PREFERENCES_KEY, JSON.stringify({ locale }));

  async function startApp(signedInMember, url = null) {
    await closeApp();
    setConnected(phone.network.isOnline);
    setAppState('active');
    setInitialUrl(url);
    currentLaunch = await launchApp(phone, signedInMember);
    await currentLaunch.waitForFirstScreen();
  }

  async function setOnline(isOnline) {
    phone.network.isOnline = isOnline;
    // Reconnecting Firestore is the app's job.
    if (!isOnline) await disableNetwork(currentLaunch.services.firebase.firestore);
    act(() => setConnected(isOnline));
  }

  const app = {
    ...phone.network.controls,
    t: createI18n(locale).t,
    services: phone.services,
    notifications: phone.services.device.notifications,
    getFirebase: () => currentLaunch.services.firebase,

    getCurrentRoute: () => currentLaunch.navigationRef.getCurrentRoute(),
    navigateTo: (name, params) =>
      act(() => currentLaunch.navigationRef.navigate(name, params, { pop: name === 'Tabs' })),
    openTab: (name) => app.navigateTo('Tabs', { screen: name }),
    goBack: () => act(() => currentLaunch.navigationRef.goBack()),
    openUrl: (url) => act(() => emitUrl(url)),

    goOffline: () => setOnline(false),
    goOnline: () => setOnline(true),
    setAppState: (state) => act(() => setAppState(state)),
    /** Kills the app and launches it again with the same storage, files and connectivity. */
    restartApp: ({ initialUrl: url } = {}) => startApp(null, url),
  };

  await startApp(member, initialUrl);
  if (route) app.navigateTo(...route);
  return app;
}
