import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { useStore } from 'zustand';

import { formatRestoreCode } from '@/rules/restore-code';
import type { PurchaseState } from '@/stores/purchase-store';
import type { Ownership } from '@/types/purchase';
import { runInBackground, sleep } from '@/utils/async';

import { useSession } from './use-app';

const POLL_INTERVAL_MS = 2000;

export function useOwnership(): Ownership {
  return useStore(useSession().purchaseStore, (state) => state.ownership);
}

export function usePurchases(): PurchaseState {
  return useStore(useSession().purchaseStore);
}

export function useRestoreCode(): string {
  return formatRestoreCode(useSession().identity.restoreCode);
}

/** Polls pending purchases while the screen is focused. With none pending it makes no call. */
export function usePurchasePolling(): void {
  const { purchaseStore } = useSession();
  useFocusEffect(
    useCallback(() => {
      let isFocused = true;
      async function pollWhileFocused(): Promise<void> {
        while (isFocused) {
          await purchaseStore.getState().checkPendingPurchases();
          await sleep(POLL_INTERVAL_MS);
        }
      }
      runInBackground('Polling purchases', pollWhileFocused());
      return () => {
        isFocused = false;
      };
    }, [purchaseStore]),
  );
}
