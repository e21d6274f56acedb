import { createNavigationContainerRef } from '@react-navigation/native';
import { render } from '@testing-library/react-native';
import { getReactNativePersistence, signInWithEmailAndPassword } from 'firebase/auth';
import { disableNetwork } from 'firebase/firestore';
import { I18nManager } from 'react-native';

import App from '../../../App';
import { readJson } from '../../../services/storage/jsonStorage';
import { PREFERENCES_KEY } from '../../../services/storage/storageKeys';
import { createClient } from '../core/clients';
import { createId } from '../core/createId';
import { waitUntil } from '../core/waitUntil';

/** Auth puts its app's name in the storage key, and each launch has another. */
function createAuthPersistence(storage, appName) {
  const getSharedKey = (key) => key.replace(appName, '');
  return getReactNativePersistence({
    getItem: (key) => storage.getItem(getSharedKey(key)),
    setItem: (key, value) => storage.setItem(getSharedKey(key), value),
    removeItem: (key) => storage.removeItem(getSharedKey(key)),
  });
}

/** Returns `storage` as one launch sees it: once `isRunning()` is false, no call settles. */
function limitToLaunch(storage, isRunning) {
  return new Proxy(storage, {
    get: (target, name) => (isRunning() ? target[name] : () => new Promise(() => {})),
  });
}

/** Starts the app on `phone`, signed in as `member` if one is given. */
export async function launchApp(phone, member) {
  let isRunning = true;
  const storage = limitToLaunch(phone.services.storage, () => isRunning);
  const { hosts, closeConnection } = await phone.network.openConnection();
  const appName = createId('app');
  const firebase = createClient({ appName, hosts, persistence: createAuthPersistence(storage, appName) });

  if (member) await signInWithEmailAndPassword(firebase.auth, member.email, member.password);
  if (!phone.network.isOnline) await disableNetwork(firebase.firestore);
  I18nManager.isRTL = (await readJson(storage, PREFERENCES_KEY))?.locale === 'ar';

  const services = { ...phone.services, storage, firebase };
  const navigationRef = createNavigationContainerRef();
  const view = render(<App services={services} navigationRef={navigationRef} />);

  function waitForFirstScreen() {
    const getRouteName = () => (navigationRef.isReady() ? navigationRef.getCurrentRoute()?.name : null);
    return waitUntil(() => Boolean(getRouteName()) && getRouteName() !== 'Connecting');
  }

  async function killApp() {
    if (!isRunning) return;
    view.unmount();
    // Terminating the client would make the launch's pending work throw, so it only loses its network.
    await disableNetwork(firebase.firestore);
    closeConnection();
    isRunning = false;
  }

  return { services, navigationRef, waitForFirstScreen, killApp };
}
