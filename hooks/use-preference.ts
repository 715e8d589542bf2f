import { useSyncExternalStore } from 'react';
import { useStore } from 'zustand';

import { DEFAULT_SETTINGS, type Settings } from '@/types/settings';
import { runInBackground } from '@/utils/async';

import { useApp, useSession } from './use-app';

export function usePreference<Key extends keyof Settings>(
  key: Key,
): [Settings[Key], (value: Settings[Key]) => void] {
  const { settingsStore } = useSession();
  return [
    useStore(settingsStore, (state) => state.settings[key]),
    (value) =>
      runInBackground(
        'Saving a setting',
        settingsStore.getState().updateSettings({ [key]: value }),
      ),
  ];
}

/** Also works before the stored data is open, when it gives the default. */
export function useAppearance(): Settings['appearance'] {
  const settingsStore = useApp((state) => state.session?.settingsStore);
  return useSyncExternalStore(
    (onChange) => settingsStore?.subscribe(onChange) ?? (() => undefined),
    () => (settingsStore?.getState().settings ?? DEFAULT_SETTINGS).appearance,
  );
}
