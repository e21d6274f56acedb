/** Opens the paywall of a store whose `getOffer` gives `outcome`: 'unavailable', 'error' or 'loading'. */
function createOfferScene(outcome) {
  async function openPaywall({ page, navigateTo, findElement, t }) {
    await page.evaluate((offerOutcome) => {
      window.mashq.services.billing.getOffer = {
        unavailable: async () => null,
        error: () => Promise.reject(new Error('the store is unreachable')),
        loading: () => new Promise(() => {}),
      }[offerOutcome];
    }, outcome);
    await navigateTo('Paywall');
    if (outcome === 'error') await findElement(t('billing.offerFailed')).waitFor();
  }

  return { name: `paywall-${outcome}`, member: 'free', act: openPaywall };
}

export default [
  { name: 'paywall', member: 'free', route: 'Paywall' },
  ...['loading', 'unavailable', 'error'].map(createOfferScene),
  { name: 'paywall-offline', member: 'free', route: 'Paywall', state: 'offline' },
  {
    name: 'paywall-nothing-to-restore',
    member: 'free',
    route: 'Paywall',
    act: ({ t, pressElement }) => pressElement(t('billing.restore')),
  },
  { name: 'paywall-subscribed', route: 'Paywall' },
  { name: 'paywall-staff', member: 'mentor', route: 'Paywall' },
];
