import { addEventListener, getInitialURL } from 'expo-linking';

import { readJson, writeJson } from '../storage/jsonStorage';
import { PENDING_LINK_KEY } from '../storage/storageKeys';

export const LINK_PREFIX = 'mashq://';

/** The screens that a link can open. Each applies its own gate, as it does for any other way in. */
export const LINK_PATHS_BY_ROUTE = {
  PostDetail: 'post/:postId',
  Lesson: 'lesson/:lessonId',
  LiveSession: 'session/:sessionId',
};
const SHARED_LINK_PATTERN = /^mashq:\/\/(post|lesson|session)\/[\w-]+\/?$/;

export function createShareUrl(type, id) {
  return `${LINK_PREFIX}${type}/${encodeURIComponent(id)}`;
}

export function isSharedLink(url) {
  return SHARED_LINK_PATTERN.test(url);
}

/**
 * Keeps the last shared link that arrives while nobody is signed in. It is stored, because choosing a
 * language during sign-up can reload the app.
 */
export function createLinkInbox(storage) {
  let hasReadLaunchUrl = false;

  async function storeLink(url) {
    if (isSharedLink(url)) await writeJson(storage, PENDING_LINK_KEY, url);
  }

  // The system repeats the launch URL for as long as the app runs; it must open only once.
  async function storeLaunchUrl() {
    if (hasReadLaunchUrl) return;
    hasReadLaunchUrl = true;
    await storeLink(await getInitialURL());
  }

  return {
    /** Collects links until the returned function is called. */
    collectLinks() {
      storeLaunchUrl();
      const subscription = addEventListener('url', ({ url }) => storeLink(url));
      return () => subscription.remove();
    },

    /** Returns the pending link, or null, and deletes it. */
    async consumeLink() {
      await storeLaunchUrl();
      const url = await readJson(storage, PENDING_LINK_KEY);
      if (url) await storage.removeItem(PENDING_LINK_KEY);
      return url;
    },
  };
}
