import { deleteApp, initializeApp } from 'firebase/app';
import { connectAuthEmulator, initializeAuth, inMemoryPersistence } from 'firebase/auth';
import { connectFirestoreEmulator, getFirestore, setLogLevel, terminate } from 'firebase/firestore';
import { connectFunctionsEmulator, getFunctions, httpsCallable } from 'firebase/functions';

import { PROJECT_ID } from '../../../dev/emulators/suiteEnvironment.mjs';
import { getDeployedFunctionName } from '../../../functions/shared/functionGroup.js';
import { createId } from './createId.js';

// Tests cause denied writes and dropped connections on purpose, and the SDK logs each one.
setLogLevel('silent');

const openClients = new Set();

export const EMULATOR_HOSTS = {
  auth: process.env.FIREBASE_AUTH_EMULATOR_HOST,
  firestore: process.env.FIRESTORE_EMULATOR_HOST,
  functions: process.env.MASHQ_FUNCTIONS_EMULATOR_HOST,
};

function parseHost(hostAndPort) {
  const [host, port] = hostAndPort.split(':');
  return [host, Number(port)];
}

/** Returns a signed-out Firebase client. It closes at the end of the test file at the latest. */
export function createClient({
  appName = createId('app'),
  persistence = inMemoryPersistence,
  hosts = EMULATOR_HOSTS,
} = {}) {
  const app = initializeApp({ projectId: PROJECT_ID, apiKey: 'test-api-key' }, appName);
  const auth = initializeAuth(app, { persistence });
  const firestore = getFirestore(app);
  const functions = getFunctions(app);
  connectAuthEmulator(auth, `http://${hosts.auth}`, { disableWarnings: true });
  connectFirestoreEmulator(firestore, ...parseHost(hosts.firestore));
  connectFunctionsEmulator(functions, ...parseHost(hosts.functions));

  const client = {
    auth,
    firestore,
    functions,
    async callFunction(name, data) {
      return (await httpsCallable(functions, getDeployedFunctionName(name))(data)).data;
    },
    async closeClient() {
      if (!openClients.delete(client)) return;
      await terminate(firestore);
      await deleteApp(app);
    },
  };
  openClients.add(client);
  return client;
}

export async function closeClients() {
  await Promise.all([...openClients].map((client) => client.closeClient()));
}
