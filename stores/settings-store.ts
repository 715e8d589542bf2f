import { createStore, type StoreApi } from 'zustand';

import { DEFAULT_SETTINGS, settingsSchema, type Settings } from '@/types/settings';

import type { StoreContext } from './store-context';

interface SettingsState {
  settings: Settings;
  updateSettings(change: Partial<Settings>): Promise<void>;
}

export type SettingsStore = StoreApi<SettingsState>;

export async function loadSettingsStore({ storage, save }: StoreContext): Promise<SettingsStore> {
  // Includes changes that await a retry, so that a retried save writes no outdated value.
  let requestedSettings = (await storage.profile.settings.read()) ?? DEFAULT_SETTINGS;

  return createStore<SettingsState>((set) => ({
    settings: requestedSettings,

    async updateSettings(change) {
      requestedSettings = settingsSchema.parse({ ...requestedSettings, ...change });
      await save((transaction) => {
        const settings = requestedSettings;
        storage.profile.settings.write(transaction, settings);
        transaction.onCommit(() => set({ settings }));
      });
    },
  }));
}
