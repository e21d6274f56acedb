import { createRequire } from 'node:module';

import { resolveFromRoot } from '../scripts/paths.mjs';
import { getSuiteEnvironment } from './suiteEnvironment.mjs';

const requireServerModule = createRequire(resolveFromRoot('functions/package.json'));

/** Points this process, and any code that it imports from functions/, at `suite`. Call it once. */
export function connectAdmin(suite) {
  Object.assign(process.env, getSuiteEnvironment(suite));
  requireServerModule('firebase-admin/app').initializeApp();
  const { FieldValue, getFirestore, Timestamp } = requireServerModule('firebase-admin/firestore');
  const auth = requireServerModule('firebase-admin/auth').getAuth();
  return { auth, firestore: getFirestore(), FieldValue, Timestamp };
}
