/**
 * @typedef {object} Billing The app store's billing.
 * @property {() => Promise<{ priceText: string, period: 'month' | 'year' } | null>} getOffer Resolves to
 *   null when the store sells nothing. `priceText` is the store's own localised price.
 * @property {() => Promise<{ receipt: string } | null>} purchase Resolves to null when the member cancels.
 * @property {() => Promise<{ receipt: string } | null>} restore Resolves to null when the store account has
 *   no subscription. It shows no interface of its own, because the app also calls it to renew.
 */

/** @returns {Billing} The billing of a build that has no store library: it offers and restores nothing. */
export function createUnavailableBilling() {
  return {
    getOffer: async () => null,
    purchase: async () => null,
    restore: async () => null,
  };
}
