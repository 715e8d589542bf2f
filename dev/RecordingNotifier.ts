import AsyncStorage from '@react-native-async-storage/async-storage';

import type { Notifier } from '@/services/Notifier';

import { NOTIFIER_LOG_KEY } from './dev-settings';
import { readDevSettings } from './dev-settings-storage';

export interface RecordingNotifier extends Notifier {
  calls: string[];
  simulateTap(): void;
}

/** Records its calls, and grants or denies permission as the dev settings say. */
export function createRecordingNotifier(): RecordingNotifier {
  const calls: string[] = [];
  const tapListeners = new Set<() => void>();

  function recordCall(call: string): Promise<void> {
    calls.push(call);
    return AsyncStorage.setItem(NOTIFIER_LOG_KEY, JSON.stringify(calls));
  }

  return {
    calls,
    async requestPermission() {
      await recordCall('requestPermission');
      return (await readDevSettings()).notificationPermission;
    },
    hasPermission: async () => (await readDevSettings()).notificationPermission === 'granted',
    schedule: (time, options) =>
      recordCall(`schedule ${time}${options?.skipToday ? ' from tomorrow' : ''}`),
    cancel: () => recordCall('cancel'),
    openSystemSettings: () => recordCall('openSystemSettings'),
    onTap(listener) {
      tapListeners.add(listener);
      return () => tapListeners.delete(listener);
    },
    simulateTap: () => tapListeners.forEach((listener) => listener()),
  };
}
