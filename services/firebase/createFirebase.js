import { initializeApp } from 'firebase/app';
import { initializeAuth } from 'firebase/auth';
import { getFirestore } from 'firebase/firestore';
import { getFunctions } from 'firebase/functions';

/** `persistence` is where Auth keeps the session; without it a restart signs the member out. */
export function createFirebase({ options, region, persistence, appName }) {
  const app = initializeApp(options, appName);

  return {
    app,
    auth: initializeAuth(app, { persistence }),
    firestore: getFirestore(app),
    functions: getFunctions(app, region),
  };
}
