import { createStore, type StoreApi } from 'zustand';

import { WriteError, type Database, type Transaction } from '@/storage/database';

const AUTO_RETRY_DELAY_MS = 3000;

/**
 * Runs `work` in a transaction and resolves once its changes are stored. After a failed write it
 * runs `work` again, against the state of that later moment, until the write succeeds.
 */
export type Save = <T>(work: (transaction: Transaction) => T) => Promise<T>;

interface SaveState {
  failedSaveCount: number;
  save: Save;
  retrySaves(): void;
}

export type SaveStore = StoreApi<SaveState>;

export function createSaveStore(database: Database): SaveStore {
  const resumeCallbacks: (() => void)[] = [];
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  function retrySaves(): void {
    clearTimeout(retryTimer);
    for (const resume of resumeCallbacks.splice(0)) resume();
  }

  async function retryUntilStored<T>(work: (transaction: Transaction) => T): Promise<T> {
    while (true) {
      clearTimeout(retryTimer);
      retryTimer = setTimeout(retrySaves, AUTO_RETRY_DELAY_MS);
      await new Promise<void>((resume) => resumeCallbacks.push(resume));
      try {
        return await database.transact(work);
      } catch (error) {
        if (!(error instanceof WriteError)) throw error;
      }
    }
  }

  return createStore<SaveState>((set, get) => ({
    failedSaveCount: 0,
    retrySaves,

    async save(work) {
      try {
        return await database.transact(work);
      } catch (error) {
        if (!(error instanceof WriteError)) throw error;
      }
      set({ failedSaveCount: get().failedSaveCount + 1 });
      return retryUntilStored(work).finally(() =>
        set({ failedSaveCount: get().failedSaveCount - 1 }),
      );
    },
  }));
}
