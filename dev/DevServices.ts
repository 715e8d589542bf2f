import AsyncStorage from '@react-native-async-storage/async-storage';
import dayjs from 'dayjs';
import { del, get, keys, set } from 'idb-keyval';

import { createDeviceServices } from '@/services/DeviceServices';
import { createFirebaseBackend } from '@/services/FirebaseBackend';
import type { Services } from '@/services/Services';
import type { KeyValueStore } from '@/storage/key-value-store';

import type { DevSettings } from './dev-settings';
import { LOOPBACK_HOST, PROJECT_ID } from './emulator';
import { createRecordingNotifier, type RecordingNotifier } from './RecordingNotifier';

export interface DevServices extends Services {
  notifier: RecordingNotifier;
}

const indexedDbStore: KeyValueStore = {
  getItem: async (key) => (await get<string>(key)) ?? null,
  setItem: (key, value) => set(key, value),
  removeItem: (key) => del(key),
  getAllKeys: () => keys<string>(),
};

export function createDevServices(settings: DevSettings): DevServices {
  return {
    ...createDeviceServices(),
    backend: createFirebaseBackend({
      projectId: PROJECT_ID,
      emulator: { host: LOOPBACK_HOST, port: settings.functionsPort },
    }),
    clock: { now: () => dayjs().add(settings.clockOffsetDays, 'day').toDate() },
    keyValueStore: settings.usesLargeStore ? indexedDbStore : AsyncStorage,
    notifier: createRecordingNotifier(),
  };
}
