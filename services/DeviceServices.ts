import AsyncStorage from '@react-native-async-storage/async-storage';

import { inAppBrowser } from './Browser';
import { systemClock } from './Clock';
import { createExpoNotifier } from './ExpoNotifier';
import { appLifecycle } from './Lifecycle';
import { createNetInfoNetwork } from './Network';
import { secureRandomSource } from './RandomSource';
import type { Services } from './Services';
import { createExpoSpeech } from './Speech';
import { createStorageLock } from './StorageLock';

/** The real adapters that need no configuration. */
export function createDeviceServices(): Omit<Services, 'backend'> {
  return {
    browser: inAppBrowser,
    clock: systemClock,
    keyValueStore: AsyncStorage,
    lifecycle: appLifecycle,
    network: createNetInfoNetwork(),
    notifier: createExpoNotifier(),
    random: secureRandomSource,
    speech: createExpoSpeech(),
    storageLock: createStorageLock(),
  };
}
