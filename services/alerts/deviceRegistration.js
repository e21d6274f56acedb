import { deleteDoc, doc, serverTimestamp, setDoc } from 'firebase/firestore';
import { Platform } from 'react-native';

const TOKEN_KEY = 'deviceToken';

function getTokenReference(firestore, uid, token) {
  return doc(firestore, 'deviceTokens', `${uid}_${token}`);
}

/** Stores this phone's push token for `uid`, and deletes its previous token. */
export async function registerDevice({ services, uid, stateArea }) {
  const { firestore } = services.firebase;
  const token = await services.push.register();
  if (!token) return;

  const previousToken = stateArea.readValue(TOKEN_KEY);
  // The state area refuses writes after sign-out, and the permission prompt can outlast the session.
  if (!(await stateArea.writeValue(TOKEN_KEY, token))) return;

  await setDoc(getTokenReference(firestore, uid, token), {
    userId: uid,
    token,
    platform: Platform.OS,
    updatedAt: serverTimestamp(),
  });
  if (previousToken && previousToken !== token) {
    await deleteDoc(getTokenReference(firestore, uid, previousToken));
  }
}

/** Stops the pushes of `uid` to this phone. The member must still be authenticated. */
export async function unregisterDevice({ services, uid, stateArea }) {
  const token = stateArea.readValue(TOKEN_KEY);
  if (token) await deleteDoc(getTokenReference(services.firebase.firestore, uid, token));
}
