import { doc, updateDoc } from 'firebase/firestore';

import { callFunction } from '../firebase/callFunction';

export function registerMember({ functions }, { displayName, locale, acceptsTerms }) {
  return callFunction(functions, 'registerMember', { displayName, locale, acceptsTerms });
}

/** `changes` may hold displayName, avatarUrl, locale and `notificationSettings.<key>`. */
export function updateMember({ firestore }, uid, changes) {
  return updateDoc(doc(firestore, 'users', uid), changes);
}
