import AsyncStorage from '@react-native-async-storage/async-storage';
import { registerRootComponent } from 'expo';
import { getReactNativePersistence } from 'firebase/auth';

import App from './App';
import { createNotificationPush } from './services/alerts/notificationPush';
import { createUnavailableBilling } from './services/billing/unavailableBilling';
import { createDevice } from './services/device/createDevice';
import { createFirebase } from './services/firebase/createFirebase';
import { createBucketMediaStore } from './services/media/bucketMediaStore';
import { readReleaseSettings } from './services/releaseSettings';

const { firebaseOptions, region, supportEmail } = readReleaseSettings();
const firebase = createFirebase({
  options: firebaseOptions,
  region,
  persistence: getReactNativePersistence(AsyncStorage),
});
const device = createDevice();

const services = {
  firebase,
  device,
  supportEmail,
  storage: AsyncStorage,
  mediaStore: createBucketMediaStore({ functions: firebase.functions }),
  push: createNotificationPush({ notifications: device.notifications }),
  billing: createUnavailableBilling(),
};

registerRootComponent(() => <App services={services} />);
