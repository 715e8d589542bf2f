import { decodeTransferText, encodeTransferText } from '@/rules/transfer-text';

import {
  addPhrase,
  getSettings,
  listPhrases,
  loadProgress,
  restoreLanguages,
} from './support/actions';
import { WRITE_FAULTS } from './support/android-store';
import {
  flushPromises,
  installTestEnvironment,
  launchApp,
  launchWithProfile,
  restartApp,
} from './support/app';
import { createSampleStore, readAllData, readConversations, readProfile } from './support/samples';

installTestEnvironment();

/** The sample learner owns German, has 30 XP in it and has the reminder on. */
async function exportSampleProfile() {
  const app = await launchApp(createSampleStore());
  return decodeTransferText(encodeTransferText(await app.state.exportProfile())).snapshot;
}

function launchTargetDevice() {
  return launchWithProfile({ xp: 500, cardCount: 2, phraseCount: 5, conversationSizes: [4] });
}

describe('import', () => {
  test('replaces the profile, including languages that the snapshot lacks', async () => {
    const app = await launchTargetDevice();
    await addPhrase(app, 'Bonjour', 'fr');

    await app.state.importProfile(await exportSampleProfile());

    expect((await loadProgress(app)).xp).toBe(127);
    expect(await listPhrases(app)).toHaveLength(3);
    expect(app.store.findKeysByValue('Bonjour')).toEqual([]);
  });

  test('keeps the conversations of this device', async () => {
    const app = await launchTargetDevice();
    const expectedConversations = await readConversations(app);

    await app.state.importProfile(await exportSampleProfile());

    expect(await readConversations(app)).toEqual(expectedConversations);
  });

  test('leaves the reminder off and cancels its schedule', async () => {
    const app = await launchTargetDevice();
    await app.session.reminderStore.getState().setEnabled(true);
    app.services.notifier.cancel.mockClear();

    await app.state.importProfile(await exportSampleProfile());
    await flushPromises();

    expect(getSettings(app).reminder).toMatchObject({ isEnabled: false, time: '18:30' });
    expect(app.services.notifier.cancel).toHaveBeenCalled();
  });

  test('changes neither ownership nor the restore code', async () => {
    const app = await launchTargetDevice();

    await app.state.importProfile(await exportSampleProfile());

    expect(app.session.purchaseStore.getState().ownership).toEqual({});
    expect(app.session.identity.restoreCode).toBe('0123456789AB');
  });

  test('keeps the progress of a locked language until it is restored', async () => {
    const app = await launchTargetDevice();
    await app.state.importProfile(await exportSampleProfile());

    const restartedApp = await restartApp(app);
    await restoreLanguages(restartedApp, ['de']);

    expect((await loadProgress(restartedApp, 'de')).xp).toBe(30);
  });

  test('keeps no record of an earlier import that failed', async () => {
    const emptySnapshot = await (await launchApp()).state.exportProfile();
    const app = await launchTargetDevice();
    app.store.getWriteFault = (key, value) =>
      key.includes('/phrases/') && value ? 'error after the write' : undefined;
    await expect(app.state.importProfile(await exportSampleProfile())).rejects.toThrow();

    await app.state.importProfile(emptySnapshot);

    expect(await listPhrases(app)).toEqual([]);
  });
});

test.each([
  ['restore code', '7K2M9QXW4RTZ'],
  ['install ID or payment ID', '5a3e0c52'],
  ['ownership', 'owned'],
  ['conversation', 'Soy Diego'],
])('an export holds no %s', async (_name, text) => {
  const app = await launchApp(createSampleStore());

  expect(app.store.findKeysByValue(text)).not.toEqual([]);
  expect(JSON.stringify(await app.state.exportProfile())).not.toContain(text);
});

describe('deleting all progress', () => {
  test('removes every key but the manifest, the identity and the ownership', async () => {
    const app = await launchApp(createSampleStore());

    await app.state.deleteAllProgress();
    await flushPromises();

    expect((await app.store.getAllKeys()).sort()).toEqual([
      'verbena/identity',
      'verbena/manifest',
      'verbena/ownership',
    ]);
  });

  test('opens a first-run session with the same identity and ownership', async () => {
    const app = await launchApp(createSampleStore());
    const { identity, ownership } = await readAllData(app);
    const profile = await readProfile(await launchApp());

    await app.state.deleteAllProgress();

    expect(await readAllData(app)).toEqual({ identity, ownership, profile, conversations: [] });
  });

  test('cancels the reminder', async () => {
    const app = await launchApp(createSampleStore());

    await app.state.deleteAllProgress();
    await flushPromises();

    expect(app.services.notifier.cancel).toHaveBeenCalledTimes(1);
  });
});

describe.each(['importProfile', 'deleteAllProgress'])('%s is all or nothing', (actionName) => {
  /** Runs the action with `fault` at `writeOffset`, and reads the data after a restart. */
  async function runAction(writeOffset, fault) {
    const snapshot = await exportSampleProfile();
    const app = await launchTargetDevice();
    const initialWriteCount = app.store.writeCount;
    app.store.injectFaults(writeOffset, fault);
    let status = 'crashed';
    app.state[actionName](snapshot).then(
      () => (status = 'fulfilled'),
      () => (status = 'rejected'),
    );
    await flushPromises();
    const writeCount = app.store.writeCount - initialWriteCount;
    return { status, writeCount, data: await readAllData(await restartApp(app)) };
  }

  test.each(Object.keys(WRITE_FAULTS))('with "%s" at any of its writes', async (fault) => {
    const oldData = await readAllData(await launchTargetDevice());
    const { data: newData, writeCount } = await runAction(0, undefined);
    const allowedData = { fulfilled: [newData], rejected: [oldData], crashed: [oldData, newData] };
    expect(newData).not.toEqual(oldData);

    for (let writeOffset = 0; writeOffset < writeCount; writeOffset += 1) {
      const { status, data } = await runAction(writeOffset, fault);
      expect(allowedData[status]).toContainEqual(data);
    }
  });
});
