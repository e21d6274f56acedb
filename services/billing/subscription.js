import { Platform } from 'react-native';

import { DAY_MS } from '../../functions/shared/time';
import { openWebLink } from '../device/openWebLink';
import { callFunction } from '../firebase/callFunction';
import { createRefusal, getErrorReason, isRefusal } from '../firebase/errors';

const PENDING_RECEIPT_KEY = 'pendingReceipt';
// The stores charge for the next period during the last day of the current one.
const RENEWAL_WINDOW_MS = DAY_MS;
const STORE_SUBSCRIPTIONS_URL = Platform.select({
  android: 'https://play.google.com/store/account/subscriptions',
  default: 'https://apps.apple.com/account/subscriptions',
});

async function activateReceipt({ firebase }, account, receipt) {
  // The store can answer after the member has signed out, and its receipt must not go to the next account.
  await firebase.auth.authStateReady();
  if (firebase.auth.currentUser?.uid !== account.uid) {
    throw createRefusal('unauthenticated', `uid ${account.uid} is no longer signed in`);
  }
  await callFunction(firebase.functions, 'activateSubscription', { receipt });
}

/** The member has paid, so the phone keeps `receipt` until the server gives its final answer. */
async function activatePurchase(services, account, receipt) {
  await account.stateArea.writeValue(PENDING_RECEIPT_KEY, receipt);
  try {
    await activateReceipt(services, account, receipt);
  } catch (error) {
    if (!isRefusal(error) || getErrorReason(error) === 'rateLimited') {
      throw createRefusal('activationPending', `activateSubscription failed: ${error.message}`);
    }
    await account.stateArea.removeValues([PENDING_RECEIPT_KEY]);
    throw error;
  }
  await account.stateArea.removeValues([PENDING_RECEIPT_KEY]);
}

/** Buys Pro, or finishes a purchase that is already paid for. Resolves to false when the member cancels. */
export async function purchaseSubscription(services, account) {
  const receipt =
    account.stateArea.readValue(PENDING_RECEIPT_KEY) ?? (await services.billing.purchase())?.receipt;
  if (receipt) await activatePurchase(services, account, receipt);
  return Boolean(receipt);
}

export async function restoreSubscription(services, account) {
  const purchase = await services.billing.restore();
  if (!purchase) throw createRefusal('nothingToRestore', 'billing.restore() found no subscription');
  await activateReceipt(services, account, purchase.receipt);
}

/** Finishes a pending purchase, or picks up the store's renewal when `member.proUntil` is near or past. */
export async function renewSubscription(services, account, member) {
  const pendingReceipt = account.stateArea.readValue(PENDING_RECEIPT_KEY);
  if (pendingReceipt) {
    await activatePurchase(services, account, pendingReceipt);
  } else if (member.tier === 'pro' && member.proUntil - Date.now() < RENEWAL_WINDOW_MS) {
    await restoreSubscription(services, account);
  }
}

export function openStoreSubscriptions() {
  return openWebLink(STORE_SUBSCRIPTIONS_URL);
}
