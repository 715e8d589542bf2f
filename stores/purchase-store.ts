import { createStore, type StoreApi } from 'zustand';

import type { CallResult, FailureReason } from '@/types/contract';
import type { LanguageCode } from '@/types/language';
import type { Ownership, Purchase } from '@/types/purchase';
import { runInBackground } from '@/utils/async';
import { omitKey } from '@/utils/records';

import type { StoreContext } from './store-context';

export interface PurchaseState {
  ownership: Ownership;
  /** By language: how the last checkout ended without a payment, or why the last call failed. */
  problems: Record<LanguageCode, FailureReason | 'failed' | 'cancelled' | undefined>;
  buyLanguage(code: LanguageCode): Promise<void>;
  openCheckout(code: LanguageCode): void;
  checkPendingPurchases(): Promise<void>;
  /** Resolves to the languages that `code` owns. */
  restorePurchases(code: string): Promise<CallResult<LanguageCode[]>>;
}

export type PurchaseStore = StoreApi<PurchaseState>;

export async function loadPurchaseStore({
  services,
  storage,
  save,
  callBackend,
}: StoreContext): Promise<PurchaseStore> {
  const storedOwnership = await storage.device.ownership.read();

  return createStore<PurchaseState>((set, get) => {
    /** Owned is final: `update` is not called for an owned language. */
    function updatePurchase(
      code: LanguageCode,
      update: (current?: Purchase) => Purchase | undefined,
    ): Promise<void> {
      return save((transaction) => {
        const current = get().ownership[code];
        if (current?.state === 'owned') return;
        const purchase = update(current);
        const ownership = purchase
          ? { ...get().ownership, [code]: purchase }
          : omitKey(get().ownership, code);
        storage.device.ownership.write(transaction, ownership);
        transaction.onCommit(() => set({ ownership }));
      });
    }

    const setProblem = (code: LanguageCode, problem?: PurchaseState['problems'][string]): void =>
      set({ problems: { ...get().problems, [code]: problem } });

    async function markOwned(code: LanguageCode): Promise<void> {
      const ownedAt = services.clock.now().toISOString();
      await updatePurchase(code, () => ({ state: 'owned', ownedAt }));
      setProblem(code);
    }

    async function checkPurchase(code: LanguageCode): Promise<void> {
      const purchase = get().ownership[code];
      if (purchase?.state !== 'pending') return;
      const result = await callBackend('purchaseStatus', { paymentId: purchase.paymentId });
      if (!result.ok && result.reason !== 'unknown-payment') return setProblem(code, result.reason);

      const status = result.ok ? result.value.status : 'cancelled';
      if (status === 'paid') return markOwned(code);
      // A newer checkout, or another check of this one, may have finished during the call.
      if (get().ownership[code] !== purchase) return;
      if (status === 'pending') return setProblem(code);
      await updatePurchase(code, (current) => (current === purchase ? undefined : current));
      setProblem(code, status);
    }

    return {
      ownership: storedOwnership ?? {},
      problems: {},

      async buyLanguage(code) {
        setProblem(code);
        const result = await callBackend('startPurchase', { languageCode: code });
        if (!result.ok) return setProblem(code, result.reason);
        const checkout = result.value;
        if ('alreadyOwned' in checkout) return markOwned(code);
        await updatePurchase(code, () => ({ state: 'pending', ...checkout }));
        get().openCheckout(code);
      },

      openCheckout(code) {
        const purchase = get().ownership[code];
        if (purchase?.state !== 'pending') return;
        runInBackground(
          'Opening the checkout',
          services.browser.open(purchase.checkoutUrl).then(() => checkPurchase(code)),
        );
      },

      async checkPendingPurchases() {
        await Promise.all(Object.keys(get().ownership).map(checkPurchase));
      },

      async restorePurchases(code) {
        const result = await callBackend('restore', { code });
        if (!result.ok) return result;
        await Promise.all(result.value.languages.map(markOwned));
        return { ok: true, value: result.value.languages };
      },
    };
  });
}
