import AsyncStorage from '@react-native-async-storage/async-storage';
import { connectAuthEmulator } from 'firebase/auth';
import { connectFirestoreEmulator } from 'firebase/firestore';
import { connectFunctionsEmulator } from 'firebase/functions';

import { emulators } from '../firebase.dev.json';
import { createFirebase } from '../services/firebase/createFirebase';
import { PROJECT_ID } from './emulators/suiteEnvironment.mjs';
import { createFakeBilling } from './fakes/billing';
import { createFakePush } from './fakes/push';

const DEFAULT_PORTS = {
  auth: emulators.auth.port,
  firestore: emulators.firestore.port,
  functions: emulators.functions.port,
};

/** Returns App's `services` for the emulators on `host`. The entry point supplies what its platform has. */
export function createDevServices({ host, ports = DEFAULT_PORTS, persistence, device, mediaStore }) {
  const firebase = createFirebase({ options: { projectId: PROJECT_ID, apiKey: 'dev-api-key' }, persistence });
  connectAuthEmulator(firebase.auth, `http://${host}:${ports.auth}`, { disableWarnings: true });
  connectFirestoreEmulator(firebase.firestore, host, ports.firestore);
  connectFunctionsEmulator(firebase.functions, host, ports.functions);

  return {
    firebase,
    storage: AsyncStorage,
    mediaStore,
    push: createFakePush({ notifications: device.notifications }),
    billing: createFakeBilling({ storage: AsyncStorage }),
    device,
    supportEmail: 'support@mashq.test',
  };
}
