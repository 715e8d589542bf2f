import { randomUUID } from 'node:crypto';

import { advanceClock, setUpPurchases } from './purchase-support';
import { createIdentity, NOT_OWNED } from './support';

const UNKNOWN_PAYMENT = { code: 'not-found', details: { reason: 'unknown-payment' } };

export function definePaymentTests(emulators) {
  const fixture = setUpPurchases(emulators);
  const { buyLanguage, getStatus, readLanguages, restorePurchases, sendMessage, startPurchase } =
    fixture;
  let buyer;

  beforeEach(() => {
    buyer = createIdentity();
  });

  describe('startPurchase', () => {
    test('opens a pending checkout that grants nothing', async () => {
      const { checkoutUrl, paymentId } = await startPurchase(buyer);
      expect(checkoutUrl).toBe(`https://store.invalid/${paymentId}`);
      expect(await getStatus(buyer, paymentId)).toBe('pending');
      await expect(sendMessage(buyer)).rejects.toMatchObject(NOT_OWNED);
    });

    test("sends the store the catalogue's price and no identity", async () => {
      const { paymentId } = await startPurchase({ ...buyer, priceCents: 1 });
      expect([...fixture.billing.orders.values()]).toEqual([
        { paymentId, languageCode: 'de', priceCents: 999, expiresAt: expect.any(Number) },
      ]);
    });

    test.each(['es', 'fr', 'xx'])('refuses the language %s and stores nothing', async (code) => {
      await expect(startPurchase(buyer, code)).rejects.toMatchObject({ code: 'invalid-argument' });
      expect(await readLanguages(buyer)).toBeUndefined();
    });

    test('returns the same checkout when repeated', async () => {
      expect(await startPurchase(buyer)).toEqual(await startPurchase(buyer));
      expect(fixture.billing.createCheckout).toHaveBeenCalledTimes(1);
    });

    test('makes one checkout for simultaneous calls', async () => {
      const results = await Promise.all([1, 2, 3].map(() => startPurchase(buyer)));
      expect(new Set(results.map(({ paymentId }) => paymentId)).size).toBe(1);
      expect(fixture.billing.orders.size).toBe(1);
    });

    test('makes no checkout for an owned language', async () => {
      await buyLanguage(buyer);
      expect(await startPurchase(buyer)).toEqual({ alreadyOwned: true });
      expect(fixture.billing.orders.size).toBe(1);
    });

    test('can be retried after a store error', async () => {
      jest.spyOn(console, 'warn').mockImplementation();
      fixture.billing.createCheckout.mockRejectedValueOnce(new Error('Store unavailable'));
      await expect(startPurchase(buyer)).rejects.toMatchObject({ code: 'internal' });
      expect((await startPurchase(buyer)).checkoutUrl).toMatch(/^https:/);
    });
  });

  describe('purchaseStatus', () => {
    test('grants the paid language and no other', async () => {
      await buyLanguage(buyer, 'de');
      await expect(sendMessage(buyer, 'de')).resolves.toHaveProperty('reply');
      await expect(sendMessage(buyer, 'it')).rejects.toMatchObject(NOT_OWNED);
    });

    test('makes one grant for simultaneous calls', async () => {
      const { paymentId } = await startPurchase(buyer);
      fixture.billing.statuses.set(paymentId, 'paid');
      const statuses = await Promise.all([1, 2, 3].map(() => getStatus(buyer, paymentId)));
      expect(statuses).toEqual(['paid', 'paid', 'paid']);
      expect(await readLanguages(buyer)).toEqual(['de']);
    });

    test('treats paid as final', async () => {
      const paymentId = await buyLanguage(buyer);
      fixture.billing.statuses.set(paymentId, 'failed');
      advanceClock(31);
      expect(await getStatus(buyer, paymentId)).toBe('paid');
      expect(await readLanguages(buyer)).toEqual(['de']);
    });

    test.each(['failed', 'cancelled'])(
      'reports %s, grants nothing and allows a new checkout',
      async (status) => {
        const { paymentId } = await startPurchase(buyer);
        fixture.billing.statuses.set(paymentId, status);
        expect(await getStatus(buyer, paymentId)).toBe(status);
        expect(await readLanguages(buyer)).toEqual([]);
        await startPurchase(buyer);
        expect(fixture.billing.orders.size).toBe(2);
      },
    );

    test('refuses an unknown paymentId', async () => {
      await startPurchase(buyer);
      await expect(getStatus(buyer, randomUUID())).rejects.toMatchObject(UNKNOWN_PAYMENT);
    });
  });

  describe('an abandoned checkout', () => {
    let paymentId;

    beforeEach(async () => {
      ({ paymentId } = await startPurchase(buyer));
    });

    test.each([
      [29, 'pending'],
      [31, 'cancelled'],
    ])('after %d minutes is %s', async (minuteCount, expectedStatus) => {
      advanceClock(minuteCount);
      expect(await getStatus(buyer, paymentId)).toBe(expectedStatus);
    });

    test('is replaced once it has expired', async () => {
      advanceClock(31);
      await startPurchase(buyer);
      expect(fixture.billing.orders.size).toBe(2);
    });

    test('is not replaced while the store cannot report its status', async () => {
      jest.spyOn(console, 'warn').mockImplementation();
      advanceClock(31);
      fixture.billing.getStatus.mockRejectedValue(new Error('Store unavailable'));
      await expect(startPurchase(buyer)).rejects.toMatchObject({ code: 'internal' });
      expect(fixture.billing.orders.size).toBe(1);
    });

    test('that was paid but never polled is not sold again', async () => {
      fixture.billing.statuses.set(paymentId, 'paid');
      expect(await startPurchase(buyer)).toEqual({ alreadyOwned: true });
    });

    describe('that is paid after it was reported cancelled', () => {
      beforeEach(async () => {
        advanceClock(31);
        await getStatus(buyer, paymentId);
        fixture.billing.statuses.set(paymentId, 'paid');
      });

      test('is honoured by purchaseStatus', async () => {
        expect(await getStatus(buyer, paymentId)).toBe('paid');
      });

      test('is honoured by startPurchase', async () => {
        expect(await startPurchase(buyer)).toEqual({ alreadyOwned: true });
      });

      test('is honoured by restore on another install', async () => {
        expect(await restorePurchases(createIdentity(), buyer.restoreCode)).toEqual({
          languages: ['de'],
        });
      });
    });
  });

  describe('authorisation', () => {
    test('another install can neither read nor settle a payment', async () => {
      const otherInstall = createIdentity();
      await startPurchase(otherInstall);
      const { paymentId } = await startPurchase(buyer);
      fixture.billing.statuses.set(paymentId, 'paid');

      await expect(getStatus(otherInstall, paymentId)).rejects.toMatchObject(UNKNOWN_PAYMENT);
      expect([await readLanguages(buyer), await readLanguages(otherInstall)]).toEqual([[], []]);
    });

    test("the owner's installId is not enough without its restoreCode", async () => {
      const paymentId = await buyLanguage(buyer);
      const caller = { ...createIdentity(), installId: buyer.installId };
      await expect(getStatus(caller, paymentId)).rejects.toMatchObject(NOT_OWNED);
      await expect(sendMessage(caller)).rejects.toMatchObject(NOT_OWNED);
    });

    test('no request field grants a language', async () => {
      const request = {
        ...buyer,
        status: 'paid',
        outcome: 'paid',
        state: 'owned',
        alreadyOwned: true,
        languages: ['de'],
        priceCents: null,
      };
      const { paymentId } = await startPurchase(request);
      expect(await getStatus(request, paymentId)).toBe('pending');
      expect(await restorePurchases(request, buyer.restoreCode)).toEqual({ languages: [] });
      await expect(sendMessage(request)).rejects.toMatchObject(NOT_OWNED);
      expect(await readLanguages(buyer)).toEqual([]);
    });
  });
}
