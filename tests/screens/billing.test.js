import { fireEvent, screen } from '@testing-library/react-native';

import { createFakeReceipt } from '../../dev/fakes/billing';
import { DAY_MS, HOUR_MS } from '../../functions/shared/time';
import { createI18n } from '../../i18n/createI18n';
import { createUnavailableBilling } from '../../services/billing/unavailableBilling';
import { findTabBar, pressButtonOnceEnabled, submitSignInForm } from '../support/screens/accounts';
import {
  createId,
  createMember,
  getDocument,
  pressControl,
  renderApp,
  waitForDocument,
  waitForTriggers,
  waitUntil,
} from '../support/app';

const { t } = createI18n('en');

async function openPaywall(services) {
  const member = await createMember();
  const app = await renderApp({ member, route: ['Paywall'], services });
  return { app, member, purchase: jest.spyOn(app.services.billing, 'purchase') };
}

/** A store whose account already has a subscription with `receipt`. */
function createSubscribedBilling(receipt = createFakeReceipt(createId())) {
  return { ...createUnavailableBilling(), restore: jest.fn(async () => ({ receipt })) };
}

function findMembership() {
  return screen.findByText(/^Pro until/);
}

describe('the paywall', () => {
  test('shows the price and the renewal terms', async () => {
    await openPaywall();

    expect(await screen.findByText('$9.99')).toBeOnTheScreen();
    expect(screen.getByText(t('billing.renewalTerms.month'))).toBeOnTheScreen();
  });

  test('three quick taps on Subscribe buy Pro once', async () => {
    const { member, purchase } = await openPaywall();
    const button = await screen.findByRole('button', { name: t('billing.subscribe'), disabled: false });
    [1, 2, 3].forEach(() => fireEvent.press(button));
    await findMembership();

    expect(purchase).toHaveBeenCalledTimes(1);
    expect((await getDocument(`users/${member.uid}`)).tier).toBe('pro');
  });

  test('a cancelled purchase shows no error and activates nothing', async () => {
    const { app, purchase } = await openPaywall();
    purchase.mockResolvedValue(null);
    await pressButtonOnceEnabled(t('billing.subscribe'));
    await screen.findByRole('button', { name: t('billing.subscribe'), busy: false });

    expect(screen.queryAllByRole('alert').length).toBe(0);
    expect(app.getCallCount('activateSubscription')).toBe(0);
  });

  test('says that subscribing is unavailable in a build without a store', async () => {
    await openPaywall({ billing: createUnavailableBilling() });

    expect(await screen.findByText(t('billing.unavailable'))).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: t('billing.subscribe') })).toBeDisabled();
  });
});

describe('after a payment that did not reach the server', () => {
  async function payWithoutServer() {
    const paywall = await openPaywall();
    const restoreCalls = paywall.app.failCalls('activateSubscription');
    await pressButtonOnceEnabled(t('billing.subscribe'));
    await screen.findByText(t('refusals.activationPending'));
    restoreCalls();
    return paywall;
  }

  test('Subscribe finishes it without a second purchase', async () => {
    const { purchase } = await payWithoutServer();
    await pressButtonOnceEnabled(t('billing.subscribe'));
    await findMembership();

    expect(purchase).toHaveBeenCalledTimes(1);
  });

  test('the next launch finishes it', async () => {
    const { app, member } = await payWithoutServer();
    await app.restartApp();

    await waitForDocument(`users/${member.uid}`, { tier: 'pro' });
  });
});

describe('Restore', () => {
  test('activates the subscription of the store account', async () => {
    await openPaywall({ billing: createSubscribedBilling() });
    await pressControl(t('billing.restore'));

    expect(await findMembership()).toBeOnTheScreen();
  });

  test('says so when there is nothing to restore', async () => {
    await openPaywall();
    await pressControl(t('billing.restore'));

    expect(await screen.findByText(t('refusals.nothingToRestore'))).toBeOnTheScreen();
  });

  test('says so when another account has the subscription', async () => {
    const receipt = createFakeReceipt(createId());
    await (await createMember()).callFunction('activateSubscription', { receipt });
    await openPaywall({ billing: createSubscribedBilling(receipt) });
    await pressControl(t('billing.restore'));

    expect(await screen.findByText(t('refusals.receiptInUse'))).toBeOnTheScreen();
  });
});

describe('renewal', () => {
  test('returning to the foreground in the last day extends Pro', async () => {
    const renewedExpiryMs = Date.now() + 30 * DAY_MS;
    const member = await createMember({ tier: 'pro', proUntil: Date.now() + HOUR_MS });
    const app = await renderApp({ member });
    app.setAppState('background');
    jest
      .spyOn(app.services.billing, 'restore')
      .mockResolvedValue({ receipt: createFakeReceipt(createId(), renewedExpiryMs) });
    app.setAppState('active');

    await waitUntil(
      async () => (await getDocument(`users/${member.uid}`)).proUntil.toMillis() === renewedExpiryMs,
    );
  });

  test('a receipt that arrives after sign-out is not sent for the next member', async () => {
    let resolveRestore;
    const restorePromise = new Promise((resolve) => {
      resolveRestore = resolve;
    });
    const billing = { ...createUnavailableBilling(), restore: () => restorePromise };
    const member = await createMember({ tier: 'pro', proUntil: Date.now() + HOUR_MS });
    const app = await renderApp({ member, route: ['Settings'], services: { billing } });
    await pressControl(t('accounts.signOut.action'));
    await submitSignInForm(app, await createMember());
    await findTabBar(app);

    resolveRestore({ receipt: createFakeReceipt(createId()) });
    await waitForTriggers();

    expect(app.getCallCount('activateSubscription')).toBe(0);
  });

  test('the store is not asked while the subscription has weeks left', async () => {
    const billing = createSubscribedBilling();
    await renderApp({
      member: await createMember({ tier: 'pro' }),
      route: ['Paywall'],
      services: { billing },
    });
    await findMembership();

    expect(billing.restore).not.toHaveBeenCalled();
  });
});
