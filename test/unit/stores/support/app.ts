import { loadPack } from '@/content/load-pack';
import { writeSampleProfile } from '@/dev/profiles/write-sample-profile';
import { createAppStore } from '@/stores/app-store';
import { createFakeServices } from '@/test/support/fake-services';

import { AndroidStore } from './android-store';

/** Gives each test of the file fake timers, and silences the log of the failures that it injects. */
export function installTestEnvironment() {
  beforeEach(() => {
    jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate'] });
    jest.spyOn(console, 'warn').mockImplementation(() => undefined);
  });
  afterEach(() => jest.useRealTimers());
}

/** Resolves once all work that waits for no timer has run. */
export function flushPromises() {
  return new Promise((resolve) => setImmediate(resolve));
}

export function createDeferred() {
  let resolve;
  const promise = new Promise((resolvePromise) => {
    resolve = resolvePromise;
  });
  return { promise, resolve };
}

/** Starts the real app store over `store`, and waits for its start-up work. */
export async function launchApp(store = new AndroidStore(), overrides = {}) {
  const services = createFakeServices({ ...overrides, keyValueStore: store });
  const appStore = createAppStore(services);
  // `openApp` never settles when the store crashes during start-up.
  void appStore.getState().openApp();
  await flushPromises();
  return {
    services,
    store,
    get state() {
      return appStore.getState();
    },
    get session() {
      return appStore.getState().session;
    },
  };
}

/** Kills `app` without letting it write again, and launches a new process on the same device. */
export function restartApp(app, store = new AndroidStore(app.store.entries)) {
  app.store.hasCrashed = true;
  const { backend, clock, network, random } = app.services;
  return launchApp(store, { backend, clock, network, random });
}

export async function launchWithProfile(profile, store = new AndroidStore()) {
  await writeSampleProfile(store, await loadPack('es'), profile, createFakeServices().clock.now());
  return launchApp(store);
}
