import { BackendError } from '@/services/Backend';

import { deferResponse, restoreLanguages } from './support/actions';
import { flushPromises, installTestEnvironment, launchApp, restartApp } from './support/app';

const CHECKOUT_URL = 'http://127.0.0.1/checkout';

let app, backend;

installTestEnvironment();

beforeEach(async () => {
  app = await launchApp();
  backend = app.services.backend;
});

const getPurchases = () => app.session.purchaseStore.getState();
const getState = (code) => getPurchases().ownership[code]?.state ?? 'locked';

/** Buys German. Each later status check answers `status`. */
async function buyGerman(status, paymentId = 'payment-1') {
  backend.call.mockResolvedValueOnce({ checkoutUrl: CHECKOUT_URL, paymentId });
  backend.call.mockResolvedValue({ status });
  await getPurchases().buyLanguage('de');
  await flushPromises();
}

test('start-up without a pending purchase makes no backend call', () => {
  expect(backend.call).not.toHaveBeenCalled();
});

describe('buying', () => {
  test.each([
    ['paid', 'owned', undefined],
    ['pending', 'pending', undefined],
    ['failed', 'locked', 'failed'],
    ['cancelled', 'locked', 'cancelled'],
  ])('with the status "%s" leaves the language %s', async (status, state, problem) => {
    await buyGerman(status);

    expect(getState('de')).toBe(state);
    expect(getPurchases().problems.de).toBe(problem);
  });

  test('opens the checkout only after the pending payment is stored', async () => {
    app.store.injectFaults(0, 'error before the write');
    void buyGerman('pending');
    await flushPromises();
    expect(app.services.browser.open).not.toHaveBeenCalled();

    await jest.advanceTimersByTimeAsync(10_000);

    expect(app.services.browser.open.mock.calls).toEqual([[CHECKOUT_URL]]);
  });

  test('a language that the server shows as owned unlocks it without a checkout', async () => {
    backend.call.mockResolvedValue({ alreadyOwned: true });

    await getPurchases().buyLanguage('de');

    expect(getState('de')).toBe('owned');
    expect(app.services.browser.open).not.toHaveBeenCalled();
  });

  test('without billing leaves the language locked and reports the reason', async () => {
    backend.call.mockRejectedValue(new BackendError('billing-unavailable'));

    await getPurchases().buyLanguage('de');

    expect(getState('de')).toBe('locked');
    expect(getPurchases().problems.de).toBe('billing-unavailable');
  });
});

describe('a pending purchase', () => {
  beforeEach(() => buyGerman('pending'));

  test('is checked at launch', async () => {
    backend.call.mockResolvedValue({ status: 'paid' });

    app = await restartApp(app);

    expect(backend.call.mock.lastCall[1]).toMatchObject({ paymentId: 'payment-1' });
    expect(getState('de')).toBe('owned');
  });

  test('is checked on a return to the foreground', async () => {
    backend.call.mockResolvedValue({ status: 'paid' });

    app.services.lifecycle.setForeground(true);
    await flushPromises();

    expect(getState('de')).toBe('owned');
  });

  test('stays pending offline', async () => {
    app.services.network.setOffline(true);

    app = await restartApp(app);

    expect(getState('de')).toBe('pending');
    expect(getPurchases().problems.de).toBe('offline');
  });

  test('stays pending when the check fails', async () => {
    backend.call.mockRejectedValue(new BackendError('internal'));

    await getPurchases().checkPendingPurchases();

    expect(getState('de')).toBe('pending');
  });

  test('reports no earlier failed check once it is paid', async () => {
    backend.call.mockRejectedValue(new BackendError('internal'));
    await getPurchases().checkPendingPurchases();

    backend.call.mockResolvedValue({ status: 'paid' });
    await getPurchases().checkPendingPurchases();

    expect(getPurchases().problems.de).toBeUndefined();
  });

  test('can reopen its checkout', () => {
    getPurchases().openCheckout('de');

    expect(app.services.browser.open.mock.calls).toEqual([[CHECKOUT_URL], [CHECKOUT_URL]]);
  });

  test('is not cancelled by the late status of an older payment', async () => {
    const sendResponse = deferResponse(app);
    void getPurchases().checkPendingPurchases();
    await buyGerman('pending', 'payment-2');

    await sendResponse({ status: 'cancelled' });

    expect(getPurchases().ownership.de).toMatchObject({ state: 'pending', paymentId: 'payment-2' });
  });

  test('that a restore has unlocked stays owned after a late "failed" status', async () => {
    const sendResponse = deferResponse(app);
    void getPurchases().checkPendingPurchases();
    await restoreLanguages(app, ['de']);

    await sendResponse({ status: 'failed' });

    expect(getState('de')).toBe('owned');
  });
});

test('an owned language stays owned after an offline restart', async () => {
  await buyGerman('paid');
  app.services.network.setOffline(true);

  app = await restartApp(app);

  expect(getState('de')).toBe('owned');
});

describe('restoring', () => {
  test('adds languages, and the device keeps its own purchase and code', async () => {
    await buyGerman('paid');

    await restoreLanguages(app, ['ja', 'it']);
    app = await restartApp(app);

    expect(['de', 'ja', 'it', 'ko'].map(getState)).toEqual(['owned', 'owned', 'owned', 'locked']);
    expect(app.session.identity.restoreCode).toBe('0123456789AB');
  });

  test('with an unknown code reports the reason and changes nothing', async () => {
    backend.call.mockRejectedValue(new BackendError('unknown-code'));

    const result = await getPurchases().restorePurchases('ABCDEFGHJKMN');

    expect(result).toEqual({ ok: false, reason: 'unknown-code' });
    expect(getPurchases().ownership).toEqual({});
  });
});
