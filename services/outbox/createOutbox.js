import { onlineManager } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';

import { createRefusal, getErrorReason, isRefusal } from '../firebase/errors';
import { createItemStore } from './createItemStore';

const MAX_ATTEMPT_COUNT = 3;
// A phone reports a connection seconds before it can route, so the three attempts span nine seconds.
const FIRST_RETRY_DELAY_MS = 3000;
const MAX_RETRY_DELAY_MS = 60_000;
const NEW_ITEM_STATE = { status: 'pending', attemptCount: 0, reason: null };

/**
 * The persisted queue of everything that a member sends. Items with the same `targetKey` go out one at a
 * time, in order. An item is `pending`, `failed` (three attempts while online) or `refused`, and leaves
 * the queue only when it is delivered or discarded. handlers.js describes the kinds of item.
 */
export function createOutbox({ area, handlers, deliverItem, releaseItemFiles }) {
  const { store, getItems, findItem, appendItem, updateItem, removeItem, setProgress } = createItemStore(
    area,
    handlers,
  );
  const unstoredIds = new Set();
  const sendingTargetKeys = new Set();
  const retryTimersByTargetKey = new Map();
  let connectivityChangeCount = 0;
  let isStopped = false;

  function getTargetItems(targetKey, status) {
    return getItems().filter((item) => item.targetKey === targetKey && item.status === status);
  }

  function clearRetryTimers() {
    retryTimersByTargetKey.forEach((timer) => clearTimeout(timer));
    retryTimersByTargetKey.clear();
  }

  function scheduleRetry(targetKey, attemptCount) {
    const delayMs = Math.min(FIRST_RETRY_DELAY_MS * 2 ** (attemptCount - 1), MAX_RETRY_DELAY_MS);
    const timer = setTimeout(() => {
      retryTimersByTargetKey.delete(targetKey);
      sendNextItems();
    }, delayMs);
    retryTimersByTargetKey.set(targetKey, timer);
  }

  function recordFailure(item, error) {
    const { isBackground } = handlers[item.type];
    const reason = getErrorReason(error);
    const attemptCount = item.attemptCount + 1;

    // A rate limit ends by itself, and a background item has no control to retry it with.
    if (isRefusal(error) && !(isBackground && reason === 'rateLimited')) {
      updateItem(item.id, { status: 'refused', reason });
    } else if (attemptCount < MAX_ATTEMPT_COUNT || isBackground) {
      updateItem(item.id, { attemptCount });
      scheduleRetry(item.targetKey, attemptCount);
    } else {
      // The later items of the target fail with it, so that none overtakes it.
      getTargetItems(item.targetKey, 'pending').forEach(({ id }) =>
        updateItem(id, { status: 'failed', reason }),
      );
    }
  }

  async function attemptItem(item) {
    const initialChangeCount = connectivityChangeCount;
    sendingTargetKeys.add(item.targetKey);
    try {
      await deliverItem(item, {
        isCancelled: () => isStopped || !findItem(item.id),
        onProgress: (fraction) => setProgress(item.id, fraction),
        onUpload: (attachments) => updateItem(item.id, { attachments }),
      });
      if (isStopped) return;
      await removeItem(item.id);
      releaseItemFiles(item);
    } catch (error) {
      // An attempt during which the phone went offline does not count.
      const isCounted = isRefusal(error) || connectivityChangeCount === initialChangeCount;
      if (!isStopped && isCounted && findItem(item.id)) recordFailure(item, error);
    } finally {
      sendingTargetKeys.delete(item.targetKey);
      sendNextItems();
    }
  }

  function sendNextItems() {
    if (isStopped || !onlineManager.isOnline()) return;

    const waitingTargetKeys = new Set([...sendingTargetKeys, ...retryTimersByTargetKey.keys()]);
    for (const item of getItems()) {
      if (item.status === 'refused' || waitingTargetKeys.has(item.targetKey)) continue;
      waitingTargetKeys.add(item.targetKey);
      if (item.status === 'pending' && !unstoredIds.has(item.id)) attemptItem(item);
    }
  }

  function resetFailedItems(targetKey) {
    getTargetItems(targetKey, 'failed').forEach(({ id }) => updateItem(id, NEW_ITEM_STATE));
  }

  /**
   * Resolves to the item's id once it is stored. Rejects with `storageFull` otherwise, so that the caller
   * keeps the member's text. An `id` that is already queued is ignored.
   */
  async function enqueueItem({ id = randomUUID(), type, targetKey, payload, attachments = [] }) {
    if (findItem(id)) return id;

    const supersededItems = handlers[type].keepsLastOnly
      ? getItems().filter((item) => item.targetKey === targetKey && item.type === type)
      : [];
    const item = { id, type, targetKey, payload, attachments, createdAt: Date.now(), ...NEW_ITEM_STATE };

    unstoredIds.add(id);
    const isStored = await appendItem(item);
    unstoredIds.delete(id);
    if (isStored) {
      supersededItems.forEach((supersededItem) => removeItem(supersededItem.id));
      resetFailedItems(targetKey);
    } else {
      removeItem(id);
    }

    sendNextItems();
    if (!isStored) throw createRefusal('storageFull', `outbox item ${id} of type ${type} was not stored`);
    return id;
  }

  /** Retries a failed or refused item, together with the failed items of its target. */
  function retryItem(id) {
    const item = findItem(id);
    if (!item) return;

    updateItem(id, NEW_ITEM_STATE);
    resetFailedItems(item.targetKey);
    sendNextItems();
  }

  /** Pass `keepsFiles` when the attachments move back into a draft. */
  function discardItem(id, { keepsFiles = false } = {}) {
    const item = findItem(id);
    if (!item) return;

    removeItem(id);
    if (!keepsFiles) releaseItemFiles(item);
    sendNextItems();
  }

  const unsubscribeFromConnectivity = onlineManager.subscribe(() => {
    connectivityChangeCount += 1;
    clearRetryTimers();
    sendNextItems();
  });

  function stopOutbox() {
    isStopped = true;
    clearRetryTimers();
    unsubscribeFromConnectivity();
  }

  sendNextItems();
  return { store, enqueueItem, retryItem, discardItem, stopOutbox };
}
