import { createStore, type StoreApi } from 'zustand';

import { LANGUAGES } from '@/content/languages';
import type { Services } from '@/services/Services';
import { QUARANTINE_PREFIX } from '@/storage/database';
import { guardWrites } from '@/storage/key-value-store';
import {
  NewerFormatError,
  openStorage,
  replaceScopes,
  type AppStorage,
} from '@/storage/open-storage';
import { readProfileSnapshot, writeProfileSnapshot } from '@/storage/profile-snapshot';
import type { ProfileSnapshot } from '@/types/transfer';
import { createTaskQueue, runInBackground } from '@/utils/async';
import { logFailure } from '@/utils/logger';

import { openSession, type Session } from './session';

export type StartupProblem = 'unreadable' | 'newer-format' | 'other-tab';

export interface AppState {
  /** Null while the data loads, and when `startupProblem` says why it cannot. */
  session: Session | null;
  startupProblem: StartupProblem | null;
  hasQuarantinedData: boolean;
  openApp(): Promise<void>;
  closeApp(): Promise<void>;
  dismissQuarantineNotice(): void;
  exportProfile(): Promise<ProfileSnapshot>;
  /** All or nothing: a rejection means that nothing changed. */
  importProfile(snapshot: ProfileSnapshot): Promise<void>;
  deleteAllProgress(): Promise<void>;
}

export type AppStore = StoreApi<AppState>;

export function createAppStore(services: Services): AppStore {
  const enqueueTask = createTaskQueue();
  let holdsLock = false;
  // Closing a session waits for queued work, which must not write once the lock is lost.
  const keyValueStore = guardWrites(services.keyValueStore, () => holdsLock);

  return createStore<AppState>((set, get) => {
    function getStorage(): AppStorage {
      const { session } = get();
      if (!session) throw new Error('No session is open');
      return session.storage;
    }

    async function endSession(startupProblem: StartupProblem | null): Promise<void> {
      await get().session?.close();
      set({ session: null, startupProblem });
    }

    function handleLostLock(): void {
      holdsLock = false;
      runInBackground(
        'Closing the session',
        enqueueTask(() => endSession('other-tab')),
      );
    }

    /** The old session stays on screen until the new one is ready, which keeps the navigation stack. */
    async function replaceSession(): Promise<void> {
      try {
        await get().session?.close();
        if (!holdsLock) await services.storageLock.acquire(handleLostLock);
        holdsLock = true;
        const storage = await openStorage(keyValueStore, () => set({ hasQuarantinedData: true }));
        const session = await openSession(services, storage);
        const { activeLanguageCode } = session.settingsStore.getState().settings;
        // The screen that needs the language reports a failed load, and offers to repeat it.
        if (activeLanguageCode)
          await Promise.allSettled([session.languageStores.load(activeLanguageCode)]);
        set({ session, startupProblem: null });
      } catch (error) {
        logFailure('Opening the stored data', error);
        await endSession(error instanceof NewerFormatError ? 'newer-format' : 'unreadable');
      }
    }

    return {
      session: null,
      startupProblem: null,
      hasQuarantinedData: false,

      openApp: () => enqueueTask(replaceSession),
      closeApp: () => enqueueTask(() => endSession(null)),
      dismissQuarantineNotice: () => set({ hasQuarantinedData: false }),

      exportProfile: () =>
        readProfileSnapshot(
          getStorage(),
          LANGUAGES.map(({ code }) => code),
          services.clock.now().toISOString(),
        ),

      importProfile: (snapshot) =>
        enqueueTask(async () => {
          // Permission for reminders belongs to the device, so the learner turns them on again here.
          const reminder = { ...snapshot.settings.reminder, isEnabled: false };
          const imported = { ...snapshot, settings: { ...snapshot.settings, reminder } };
          await replaceScopes(getStorage(), ['profile'], (nextStorage) =>
            writeProfileSnapshot(nextStorage, imported, services.random.createId),
          );
          await replaceSession();
        }),

      deleteAllProgress: () =>
        enqueueTask(async () => {
          const storage = getStorage();
          await storage.database.purge(storage.database.listKeys(QUARANTINE_PREFIX));
          await replaceScopes(storage, ['profile', 'chats']);
          await replaceSession();
        }),
    };
  });
}
