import AsyncStorage from '@react-native-async-storage/async-storage';
import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { getReactNativePersistence } from 'firebase/auth';

import App from '../App';
import { createDevice } from '../services/device/createDevice';
import { createDevServices } from './createDevServices';
import { createFakeMediaStore } from './fakes/mediaStore';

const services = createDevServices({
  // The emulators run on the computer that serves this bundle.
  host: Constants.expoConfig.hostUri.split(':')[0],
  persistence: getReactNativePersistence(AsyncStorage),
  device: createDevice(),
  mediaStore: createFakeMediaStore(),
});

function DevApp() {
  return <App services={services} />;
}

registerRootComponent(DevApp);
