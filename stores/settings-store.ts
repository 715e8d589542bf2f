import { createStore, type StoreApi } from 'zustand';

import { DEFAULT_SETTINGS, type Settings } from '@/types/settings';

import type { StoreContext } from './store-context';

interface SettingsState {
  settings: Settings;
  updateSettings(change: Partial<Settings>): Promise<void>;
}

export type SettingsStore = StoreApi<SettingsState>;

export async function loadSettingsStore({ storage, save }: StoreContext): Promise<SettingsStore> {
  const storedSettings = await storage.profile.settings.read();

  return createStore<SettingsState>((set, get) => ({
    settings: storedSettings ?? DEFAULT_SETTINGS,

    updateSettings: (change) =>
      save((transaction) => {
        const settings = { ...get().settings, ...change };
        storage.profile.settings.write(transaction, settings);
        transaction.onCommit(() => set({ settings }));
      }),
  }));
}
