import { FORMAT_VERSION } from '@/storage/migrations';

import { listPhrases } from './support/actions';
import { AndroidStore } from './support/android-store';
import { installTestEnvironment, launchApp, restartApp } from './support/app';
import { createSampleStore, readAllData, readProfile } from './support/samples';

const THREAD_PREFIX = 'verbena/chats/1/threads/es-5a3e0c52-7b1d-4f60-9c2e-000000000003';

/** Each kind of key in the sample store, with the data sections that depend on it. */
const SECTIONS_BY_KEY = {
  'verbena/manifest': [],
  'verbena/journal': [],
  'verbena/identity': ['identity'],
  'verbena/ownership': ['ownership'],
  'verbena/profile/2/settings': ['settings'],
  'verbena/profile/2/streak': ['streak'],
  'verbena/profile/2/activity/0': ['activityDays'],
  'verbena/profile/2/progress/es': ['progress'],
  'verbena/profile/2/cards/es/0': ['cards'],
  'verbena/profile/2/results/es/0': ['lessonResults'],
  'verbena/profile/2/phrases/es/0': ['phrases'],
  'verbena/profile/2/words/es/0': ['dailyWords'],
  'verbena/chats/1/conversations/es/0': ['messages', 'draft'],
  [`${THREAD_PREFIX}/messages/1`]: ['messages'],
  [`${THREAD_PREFIX}/draft`]: ['draft'],
};

installTestEnvironment();

async function readSections(app) {
  const { profile, conversations, ...deviceData } = await readAllData(app);
  const { languages, ...sharedData } = profile;
  const { messages, draft } = conversations[0] ?? {};
  return { ...deviceData, ...sharedData, ...languages.es, german: languages.de, messages, draft };
}

/** The sample store after one complete run, which leaves no recovery work for the next start. */
async function createRecoveredStore() {
  const app = await launchApp(createSampleStore());
  const sections = await readSections(app);
  await app.state.closeApp();
  return { store: new AndroidStore(app.store.entries), sections };
}

describe('start-up', () => {
  test('the first run has no progress, phrases or mistakes', async () => {
    const { languages, activityDays, streak, settings } = await readProfile(await launchApp());

    expect(languages).toEqual({});
    expect(activityDays).toEqual([]);
    expect(streak.current).toBe(0);
    expect(settings.activeLanguageCode).toBeNull();
  });

  test('the identity is created once', async () => {
    const app = await restartApp(await launchApp());

    expect(app.session.identity).toEqual({
      installId: '00000000-0000-4000-a000-000000000001',
      restoreCode: '0123456789AB',
    });
  });

  test('reads no conversation, phrase or inactive language', async () => {
    const { store } = await createRecoveredStore();

    await launchApp(store);

    expect(store.readKeys).toContain('verbena/profile/2/progress/es');
    expect(store.readKeys.filter((key) => /\/(chats|phrases|de)\b/.test(key))).toEqual([]);
  });

  test('data in a newer format is reported and not written to', async () => {
    const store = createSampleStore();
    store.entries.set('verbena/manifest', JSON.stringify({ formatVersion: FORMAT_VERSION + 1 }));

    const app = await launchApp(store);

    expect(app.state).toMatchObject({ session: null, startupProblem: 'newer-format' });
    expect(store.writeCount).toBe(0);
  });
});

describe('a failed read', () => {
  test.each(Object.keys(SECTIONS_BY_KEY))('of %s is not taken for an empty value', async (key) => {
    const { store, sections } = await createRecoveredStore();
    store.isReadFailing = (readKey) => readKey === key;

    const app = await launchApp(store);
    await expect(readSections(app)).rejects.toThrow();

    expect(await readSections(await restartApp(app))).toEqual(sections);
  });

  test('at start-up is reported, and opening again recovers', async () => {
    const { store } = await createRecoveredStore();
    store.isReadFailing = (key) => key.endsWith('/streak');
    const app = await launchApp(store);
    expect(app.state).toMatchObject({ session: null, startupProblem: 'unreadable' });

    store.clearFaults();
    await app.state.openApp();

    expect(app.state.startupProblem).toBeNull();
    expect(app.session.activityStore.getState().streak.longest).toBe(9);
  });

  test('of the key list is reported and writes nothing', async () => {
    const { store } = await createRecoveredStore();
    jest.spyOn(store, 'getAllKeys').mockRejectedValue(new Error('Listing keys failed'));

    const app = await launchApp(store);

    expect(app.state.startupProblem).toBe('unreadable');
    expect(store.writeCount).toBe(0);
  });

  test('of one page is repeated by the next load', async () => {
    const app = await launchApp(createSampleStore());
    app.store.isReadFailing = (key) => key.endsWith('/phrases/es/2.5');
    await expect(listPhrases(app)).rejects.toThrow('phrases/es/2.5');

    app.store.clearFaults();

    expect(await listPhrases(app)).toHaveLength(3);
  });
});

describe.each([
  ['truncated JSON', '{"truncat'],
  ['JSON of another type', '987654321'],
])('a value that is %s', (_description, corruptValue) => {
  test.each(Object.entries(SECTIONS_BY_KEY))(
    'in %s is quarantined and reported, and the other data opens',
    async (key, expectedLostSections) => {
      const { store, sections } = await createRecoveredStore();
      store.entries.set(key, corruptValue);

      const app = await launchApp(store);
      const lostSections = Object.entries(await readSections(app))
        .filter(([name, value]) => JSON.stringify(value) !== JSON.stringify(sections[name]))
        .map(([name]) => name);

      expect(lostSections).toEqual(expectedLostSections);
      expect(app.state.hasQuarantinedData).toBe(true);
      expect(store.findKeysByValue(corruptValue)).toEqual([
        expect.stringContaining(`verbena/quarantine/${key}`),
      ]);
    },
  );
});

describe('quarantine', () => {
  test('of one page keeps the other pages of its collection', async () => {
    const store = createSampleStore();
    store.entries.set('verbena/profile/2/phrases/es/2.5', '');

    const app = await launchApp(store);

    expect(await listPhrases(app)).toEqual(['Hasta luego', '¿Dónde está la estación?']);
  });

  test('is not reported again at the next start', async () => {
    const store = createSampleStore();
    store.entries.set('verbena/profile/2/streak', '{"truncat');

    const app = await restartApp(await launchApp(store));

    expect(app.state).toMatchObject({ hasQuarantinedData: false, startupProblem: null });
  });

  test('keeps the original value when its copy cannot be written', async () => {
    const { store } = await createRecoveredStore();
    store.entries.set('verbena/profile/2/streak', '{"truncat');
    store.exhaustCapacity();

    await launchApp(store);

    expect(store.findKeysByValue('{"truncat')).toEqual(['verbena/profile/2/streak']);
  });
});
