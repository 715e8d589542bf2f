import { Platform } from 'react-native';

/** Makes this instance of the app the only writer of the stored data. */
export interface StorageLock {
  /** Takes the lock from its holder. `onLost` runs when a later `acquire` takes it in turn. */
  acquire(onLost: () => void): Promise<void>;
}

export function createStorageLock(): StorageLock {
  // A phone runs one instance of the app. A browser runs one in each tab.
  if (Platform.OS !== 'web') return { acquire: () => Promise.resolve() };
  return {
    acquire: (onLost) =>
      new Promise((resolve) => {
        const holdLock = (): Promise<never> => new Promise(() => resolve());
        navigator.locks.request('verbena-storage', { steal: true }, holdLock).catch(onLost);
      }),
  };
}
