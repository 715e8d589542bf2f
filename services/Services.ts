import type { KeyValueStore } from '@/storage/key-value-store';

import type { Backend } from './Backend';
import type { Browser } from './Browser';
import type { Clock } from './Clock';
import type { Lifecycle } from './Lifecycle';
import type { Network } from './Network';
import type { Notifier } from './Notifier';
import type { RandomSource } from './RandomSource';
import type { Speech } from './Speech';
import type { StorageLock } from './StorageLock';

/** Everything outside the app's own code. An entry point builds these and hands them to Root. */
export interface Services {
  backend: Backend;
  browser: Browser;
  clock: Clock;
  keyValueStore: KeyValueStore;
  lifecycle: Lifecycle;
  network: Network;
  notifier: Notifier;
  random: RandomSource;
  speech: Speech;
  storageLock: StorageLock;
}
