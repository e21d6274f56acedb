import { DAY_MS } from '../../functions/shared/time';

const SUBSCRIPTION_PERIOD_MS = 30 * DAY_MS;
const STORAGE_KEY = 'fakeBilling:subscriptionId';

/** The dev functions entry accepts receipts in this format. */
export function createFakeReceipt(subscriptionId, expiresAtMs = Date.now() + SUBSCRIPTION_PERIOD_MS) {
  return `dev-receipt:${subscriptionId}:${expiresAtMs}`;
}

/**
 * A Billing that grants Pro at once. Each purchase starts a new subscription, so several test accounts can
 * subscribe on one device. `restore` renews the latest one, which `storage` (AsyncStorage) keeps.
 */
export function createFakeBilling({ storage }) {
  return {
    getOffer: async () => ({ priceText: '$9.99', period: 'month' }),

    async purchase() {
      const subscriptionId = `${Date.now()}-${Math.random().toString(36).slice(2)}`;
      await storage.setItem(STORAGE_KEY, subscriptionId);
      return { receipt: createFakeReceipt(subscriptionId) };
    },

    async restore() {
      const subscriptionId = await storage.getItem(STORAGE_KEY);
      return subscriptionId ? { receipt: createFakeReceipt(subscriptionId) } : null;
    },
  };
}
