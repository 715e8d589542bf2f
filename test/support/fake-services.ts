import { createMemoryStore } from '@/dev/memory-store';
import type { Voice } from '@/rules/voices';
import { BackendError, type Backend } from '@/services/Backend';
import type { Notifier } from '@/services/Notifier';
import type { RandomSource } from '@/services/RandomSource';
import type { Services } from '@/services/Services';
import type { Speech } from '@/services/Speech';
import type { StorageLock } from '@/services/StorageLock';

/** A Wednesday. It has no offset, so it is the same local time in every time zone. */
const INITIAL_LOCAL_TIME = '2027-03-10T12:00:00';

export const SPANISH_VOICE: Voice = {
  id: 'spanish-voice',
  languageTag: 'es-ES',
  needsNetwork: false,
  quality: 0,
};

/** Stands still until `setTime`, which takes a local time such as "2027-03-11T09:00". */
function createFakeClock() {
  let currentTime = new Date(INITIAL_LOCAL_TIME);
  return {
    now: () => new Date(currentTime),
    setTime(localTime: string) {
      currentTime = new Date(localTime);
    },
  };
}

function createFakeLifecycle() {
  const listeners = new Set<(isForeground: boolean) => void>();
  return {
    onChange(listener: (isForeground: boolean) => void) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    setForeground: (isForeground: boolean) =>
      listeners.forEach((listener) => listener(isForeground)),
  };
}

function createFakeNetwork() {
  let isOffline = false;
  return {
    isOffline: async () => isOffline,
    setOffline(value: boolean) {
      isOffline = value;
    },
  };
}

/** Grants permission. */
function createFakeNotifier() {
  const tapListeners = new Set<() => void>();
  const notifier: Notifier = {
    requestPermission: jest.fn().mockResolvedValue('granted'),
    hasPermission: jest.fn().mockResolvedValue(true),
    schedule: jest.fn().mockResolvedValue(undefined),
    cancel: jest.fn().mockResolvedValue(undefined),
    openSystemSettings: jest.fn().mockResolvedValue(undefined),
    onTap(listener) {
      tapListeners.add(listener);
      return () => void tapListeners.delete(listener);
    },
  };
  return {
    ...jest.mocked(notifier),
    simulateTap: () => tapListeners.forEach((listener) => listener()),
  };
}

/** Sequential UUIDs, and bytes that give the restore code 0123456789AB. */
function createFakeRandomSource(): RandomSource {
  let idCount = 0;
  return {
    createId() {
      idCount += 1;
      return `00000000-0000-4000-a000-${String(idCount).padStart(12, '0')}`;
    },
    createBytes: (byteCount) => Uint8Array.from({ length: byteCount }, (_, index) => index),
  };
}

/** Lists one Spanish voice. An utterance ends when the test calls its `onEnd`. */
function createFakeSpeech() {
  return jest.mocked<Speech>({
    listVoices: jest.fn().mockResolvedValue([SPANISH_VOICE]),
    speak: jest.fn(),
    stop: jest.fn().mockResolvedValue(undefined),
  });
}

/** Each `acquire` takes the lock from the previous holder, as a second browser tab does. */
function createFakeStorageLock(): StorageLock {
  let notifyHolder: (() => void) | undefined;
  return {
    async acquire(onLost) {
      notifyHolder?.();
      notifyHolder = onLost;
    },
  };
}

/** Rejects every call as "unreachable" until the test mocks `call`. */
function createFakeBackend() {
  const call = jest.fn().mockRejectedValue(new BackendError('unreachable'));
  return { call } satisfies Backend;
}

/** In-memory services. Backend, browser, notifier and speech methods are Jest mocks. */
export function createFakeServices<Overrides extends Partial<Services> = object>(
  overrides?: Overrides,
) {
  const defaults = {
    backend: createFakeBackend(),
    browser: { open: jest.fn().mockResolvedValue(undefined) },
    clock: createFakeClock(),
    keyValueStore: createMemoryStore(),
    lifecycle: createFakeLifecycle(),
    network: createFakeNetwork(),
    notifier: createFakeNotifier(),
    random: createFakeRandomSource(),
    speech: createFakeSpeech(),
    storageLock: createFakeStorageLock(),
  } satisfies Services;
  return { ...defaults, ...overrides } as Omit<typeof defaults, keyof Overrides> & Overrides;
}
