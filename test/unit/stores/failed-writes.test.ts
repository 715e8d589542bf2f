import {
  addPhrase,
  answerExercise,
  deleteConversation,
  getSettings,
  listPhrases,
  loadPhraseState,
  loadProgress,
  updateSettings,
} from './support/actions';
import { WRITE_FAULTS } from './support/android-store';
import {
  flushPromises,
  installTestEnvironment,
  launchApp,
  launchWithProfile,
  restartApp,
} from './support/app';
import { readProfile } from './support/samples';

/** A correct answer writes the journal, the progress and the calendar, then removes the journal. */
const ANSWER_WRITE_OFFSETS = [0, 1, 2, 3];
const JOURNAL_REMOVAL_OFFSET = 3;

installTestEnvironment();

const getFailedSaveCount = (app) => app.session.saveStore.getState().failedSaveCount;

async function retrySaves(app) {
  app.session.saveStore.getState().retrySaves();
  await flushPromises();
}

async function launchWithFailedAnswer() {
  const app = await launchApp();
  app.store.rejectWrites();
  const answering = answerExercise(app);
  await flushPromises();
  return { app, answering };
}

async function readXpTotals(app) {
  const { languages, activityDays } = await readProfile(app);
  return { progress: languages.es.progress.xp, calendar: activityDays[0].xpByLanguage.es };
}

describe('a failed write', () => {
  test('is reported, and its change is not shown as saved', async () => {
    const { app } = await launchWithFailedAnswer();

    expect(getFailedSaveCount(app)).toBe(1);
    expect((await loadProgress(app)).xp).toBe(0);
  });

  test('is stored once when the learner retries', async () => {
    const { app, answering } = await launchWithFailedAnswer();
    await retrySaves(app);

    app.store.clearFaults();
    await retrySaves(app);

    expect(await answering).toMatchObject({ isCorrect: true, xpEarned: 10 });
    expect(getFailedSaveCount(app)).toBe(0);
    expect((await loadProgress(await restartApp(app))).xp).toBe(10);
  });

  test('is retried automatically until it succeeds', async () => {
    const { app } = await launchWithFailedAnswer();
    await jest.advanceTimersByTimeAsync(10_000);

    app.store.clearFaults();
    await jest.advanceTimersByTimeAsync(10_000);

    expect(getFailedSaveCount(app)).toBe(0);
    expect((await loadProgress(app)).xp).toBe(10);
  });

  test('is left out of an export while its rollback also fails', async () => {
    const app = await launchApp();
    await answerExercise(app);
    app.store.rejectWrites(2);

    void answerExercise(app);
    await flushPromises();

    expect(await readXpTotals(app)).toEqual({ progress: 10, calendar: 10 });
  });
});

describe('a retried write does not overwrite', () => {
  test('a newer value of the same setting', async () => {
    const app = await launchApp();
    app.store.injectFaults(0, 'error before the write');
    void updateSettings(app, { speechRate: 0.7, appearance: 'dark' });
    await updateSettings(app, { speechRate: 1.2 });

    await retrySaves(app);

    expect(getSettings(await restartApp(app))).toMatchObject({
      speechRate: 1.2,
      appearance: 'dark',
    });
  });

  test('a newer edit of the same phrase', async () => {
    const app = await launchWithProfile({ phraseCount: 1 });
    const { phrases, putPhrase } = await loadPhraseState(app);
    app.store.injectFaults(0, 'error before the write');
    void putPhrase({ ...phrases[0], phrase: 'Older edit' });
    await putPhrase({ ...phrases[0], phrase: 'Newer edit' });

    await retrySaves(app);

    expect(await listPhrases(await restartApp(app))).toEqual(['Newer edit']);
  });

  test('a newer deletion of the same phrase', async () => {
    const app = await launchWithProfile({ phraseCount: 1 });
    const { phrases, putPhrase, deletePhrase } = await loadPhraseState(app);
    app.store.injectFaults(0, 'error before the write');
    void putPhrase({ ...phrases[0], phrase: 'Older edit' });
    await deletePhrase(phrases[0].id);

    await retrySaves(app);

    expect(await listPhrases(await restartApp(app))).toEqual([]);
  });
});

describe('an answer is stored whole or not at all', () => {
  async function expectAtomicAnswer(writeOffset, faults) {
    const app = await launchApp();
    await answerExercise(app);
    app.store.injectFaults(writeOffset, ...faults);

    void answerExercise(app);
    await flushPromises();

    expect([
      { progress: 10, calendar: 10 },
      { progress: 20, calendar: 20 },
    ]).toContainEqual(await readXpTotals(await restartApp(app)));
  }

  test.each(Object.keys(WRITE_FAULTS))('with "%s" at any of its writes', async (fault) => {
    for (const writeOffset of ANSWER_WRITE_OFFSETS) await expectAtomicAnswer(writeOffset, [fault]);
  });

  test('with a crash in the rollback that follows an unacknowledged journal removal', async () => {
    for (const rollbackOffset of ANSWER_WRITE_OFFSETS) {
      const successfulWrites = Array(rollbackOffset).fill(undefined);
      const faults = ['error after the write', ...successfulWrites, 'crash after the write'];
      await expectAtomicAnswer(JOURNAL_REMOVAL_OFFSET, faults);
    }
  });
});

describe('on a full store', () => {
  async function launchWithFullStore() {
    const app = await launchWithProfile({ phraseCount: 3, conversationSizes: [20] });
    app.store.exhaustCapacity();
    return app;
  }

  test.each([
    ['a conversation', (app) => deleteConversation(app, 'es-sample-0')],
    [
      'a phrase',
      async (app) => {
        const { phrases, deletePhrase } = await loadPhraseState(app);
        await deletePhrase(phrases[0].id);
      },
    ],
  ])('deleting %s frees space for the failed write', async (_name, deleteRecord) => {
    const app = await launchWithFullStore();
    void addPhrase(app, 'Hola');
    await flushPromises();
    expect(getFailedSaveCount(app)).toBe(1);

    await deleteRecord(app);
    await retrySaves(app);

    expect(getFailedSaveCount(app)).toBe(0);
    expect(await listPhrases(await restartApp(app))).toContain('Hola');
  });

  test('deleting all progress succeeds', async () => {
    const app = await launchWithFullStore();

    await app.state.deleteAllProgress();

    expect(await listPhrases(app)).toEqual([]);
  });
});
