import { onAuthStateChanged, signOut } from 'firebase/auth';
import { doc } from 'firebase/firestore';

import { subscribeToDocument } from '../firebase/documents';
import { readJson, writeJson } from '../storage/jsonStorage';
import { LAST_MEMBER_KEY, QUERY_KEY_PATTERN } from '../storage/storageKeys';

function getMemberSession(member) {
  return { status: member.status === 'active' ? 'active' : 'restricted', uid: member.id, member };
}

// A session can end without the Sign out button. Drafts and unsent items stay, since its member may return.
async function removeCachedResults(storage) {
  const keys = (await storage.getAllKeys()).filter((key) => QUERY_KEY_PATTERN.test(key));
  if (keys.length > 0) await storage.multiRemove(keys);
}

/**
 * Calls `onSession({ status, uid, member })` on every change. `status` is one of:
 *
 * - `signedOut`
 * - `connecting`: signed in, and the `users` document has not arrived yet
 * - `onboarding`: signed in, and not registered
 * - `active`
 * - `restricted`: suspended or being deleted
 *
 * Auth waits for the network before its first answer, so the stored member comes first.
 */
export function subscribeToSession({ firebase: { auth, firestore }, storage }, onSession) {
  let currentUid = null;
  let isStopped = false;
  let unsubscribeFromAuth;
  let unsubscribeFromMember;

  function handleMember(member) {
    if (!member) {
      onSession({ status: 'onboarding', uid: currentUid, member: null });
      return;
    }
    writeJson(storage, LAST_MEMBER_KEY, member);
    onSession(getMemberSession(member));
  }

  // The rules refuse a member their own document only once the session has been revoked.
  function handleMemberError(error) {
    if (error.code === 'permission-denied') signOut(auth);
  }

  function handleAuthUser(authUser) {
    const uid = authUser?.uid ?? null;
    unsubscribeFromMember?.();
    if (!uid || uid !== currentUid) {
      storage.removeItem(LAST_MEMBER_KEY).catch(console.warn);
      onSession({ status: uid ? 'connecting' : 'signedOut', uid, member: null });
    }

    if (!uid) removeCachedResults(storage).catch(console.warn);

    currentUid = uid;
    if (uid) {
      const memberReference = doc(firestore, 'users', uid);
      unsubscribeFromMember = subscribeToDocument(memberReference, handleMember, handleMemberError);
    }
  }

  readJson(storage, LAST_MEMBER_KEY).then((storedMember) => {
    if (isStopped) return;
    if (storedMember?.id) {
      currentUid = storedMember.id;
      onSession(getMemberSession(storedMember));
    }
    unsubscribeFromAuth = onAuthStateChanged(auth, handleAuthUser);
  });

  return () => {
    isStopped = true;
    unsubscribeFromAuth?.();
    unsubscribeFromMember?.();
  };
}

export function endSession({ auth }) {
  return signOut(auth);
}
