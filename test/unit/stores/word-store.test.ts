import { SAMPLE_PROFILES } from '@/dev/profiles/sample-profiles';
import { findWord } from '@/rules/pack-lookup';
import { listDates } from '@/utils/dates';

import { answerExercise, loadCourseState, loadProgress, restoreLanguages } from './support/actions';
import { installTestEnvironment, launchApp, launchWithProfile, restartApp } from './support/app';
import { createSampleStore } from './support/samples';

const TODAY = '2027-03-10';

installTestEnvironment();

/** Ensures the word of `date`, and resolves to the language's word history. */
async function ensureWord(app, date, code = 'es') {
  const { wordStore } = await app.session.languageStores.load(code);
  await wordStore.getState().ensureWord(date);
  return wordStore.getState().history;
}

test('simultaneous requests store one word, with no backend call', async () => {
  const app = await launchApp();

  const [, history] = await Promise.all([ensureWord(app, TODAY), ensureWord(app, TODAY)]);

  expect(history).toMatchObject([{ date: TODAY }]);
  expect(app.services.backend.call).not.toHaveBeenCalled();
});

test('the word holds through a level-up and a restart', async () => {
  const app = await launchWithProfile(SAMPLE_PROFILES.nearA2);
  const expectedHistory = await ensureWord(app, TODAY);

  await answerExercise(app);

  expect((await loadProgress(app)).cefrLevel).toBe('A2');
  expect(await ensureWord(app, TODAY)).toEqual(expectedHistory);
  expect(await ensureWord(await restartApp(app), TODAY)).toEqual(expectedHistory);
});

test('a return to an earlier date adds no second word for it', async () => {
  const app = await launchApp();
  await ensureWord(app, TODAY);
  const expectedHistory = await ensureWord(app, '2027-03-11');

  expect(await ensureWord(app, TODAY)).toEqual(expectedHistory);
});

test('a beginner gets 60 different A1 words in 60 days of restarts', async () => {
  let app = await launchApp();
  let history;
  for (const date of listDates(TODAY, 60)) {
    app = await restartApp(app);
    history = await ensureWord(app, date);
  }

  const { pack } = (await loadCourseState(app)).course;
  const words = history.map(({ wordId }) => findWord(pack, wordId));
  expect(new Set(words).size).toBe(60);
  expect(words.filter(({ level }) => level !== 'A1')).toEqual([]);
});

test('a locked language has no word until it is owned', async () => {
  const app = await launchApp();
  expect(await ensureWord(app, TODAY, 'de')).toEqual([]);

  await restoreLanguages(app, ['de']);

  expect(await ensureWord(app, TODAY, 'de')).toHaveLength(1);
});

test('a language with a pending purchase has no word', async () => {
  const app = await launchApp(createSampleStore());

  expect(app.session.purchaseStore.getState().ownership.ja.state).toBe('pending');
  expect(await ensureWord(app, TODAY, 'ja')).toEqual([]);
});
