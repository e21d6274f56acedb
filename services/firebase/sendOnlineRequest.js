import { onlineManager } from '@tanstack/react-query';

import { createRefusal } from './errors';
import { applyRequestTimeout } from './requestTimeout';

/** Runs `sendRequest` for a form that waits for the answer. Offline it fails at once instead of timing out. */
export async function sendOnlineRequest(sendRequest, timeoutMs) {
  if (!onlineManager.isOnline()) throw createRefusal('network', 'onlineManager.isOnline() returned false');
  return applyRequestTimeout(sendRequest(), timeoutMs);
}
