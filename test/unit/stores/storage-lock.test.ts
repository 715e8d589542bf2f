import { addPhrase, listPhrases } from './support/actions';
import { AndroidStore } from './support/android-store';
import { createDeferred, flushPromises, installTestEnvironment, launchApp } from './support/app';
import { createSampleStore, readProfile } from './support/samples';

installTestEnvironment();

function launchSecondTab({ store, services: { storageLock, random } }) {
  return launchApp(new AndroidStore(store.entries), { storageLock, random });
}

/** Applies the store's next write but delays its acknowledgement until the returned function runs. */
function deferAcknowledgement(store) {
  const { promise, resolve } = createDeferred();
  jest.spyOn(store, 'setItem').mockImplementationOnce((key, value) => {
    store.entries.set(key, value);
    return promise;
  });
  return resolve;
}

test('a second tab ends the session of the first', async () => {
  const firstTab = await launchApp();

  await launchSecondTab(firstTab);

  expect(firstTab.state).toMatchObject({ session: null, startupProblem: 'other-tab' });
});

test('a store of the ended session cannot write', async () => {
  const firstTab = await launchApp();
  const { updateSettings } = firstTab.session.settingsStore.getState();
  await launchSecondTab(firstTab);

  await expect(updateSettings({ appearance: 'dark' })).rejects.toThrow('The database is closed');

  expect(firstTab.store.findKeysByValue('dark')).toEqual([]);
});

test('a failed write is not retried after the lock is lost', async () => {
  const firstTab = await launchApp();
  firstTab.store.injectFaults(0, 'error before the write');
  const results = Promise.allSettled([addPhrase(firstTab, 'Hola')]);
  await flushPromises();

  await launchSecondTab(firstTab);
  await jest.advanceTimersByTimeAsync(10_000);

  expect(await results).toMatchObject([{ status: 'rejected' }]);
  expect(firstTab.store.findKeysByValue('Hola')).toEqual([]);
});

test('an import in progress stops when the lock is lost, and changes nothing', async () => {
  const firstTab = await launchApp(createSampleStore());
  const expectedProfile = await readProfile(firstTab);
  const emptySnapshot = await (await launchApp()).state.exportProfile();
  const acknowledgeWrite = deferAcknowledgement(firstTab.store);
  const results = Promise.allSettled([firstTab.state.importProfile(emptySnapshot)]);
  await flushPromises();
  const secondTab = await launchSecondTab(firstTab);

  acknowledgeWrite();

  expect(await results).toMatchObject([{ status: 'rejected' }]);
  await secondTab.state.openApp();
  expect(await readProfile(secondTab)).toEqual(expectedProfile);
});

test('a tab that takes the lock back keeps what the other tab stored', async () => {
  const firstTab = await launchApp();
  await addPhrase(firstTab, 'Uno');
  await addPhrase(await launchSecondTab(firstTab), 'Dos');

  await firstTab.state.openApp();
  await addPhrase(firstTab, 'Tres');

  expect(await listPhrases(firstTab)).toEqual(['Tres', 'Dos', 'Uno']);
});
