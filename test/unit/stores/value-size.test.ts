import { SAMPLE_PROFILES } from '@/dev/profiles/sample-profiles';

import {
  addPhrase,
  answerExercise,
  exchangeMessages,
  listPhrases,
  loadCourseState,
  loadPhraseState,
  startConversation,
} from './support/actions';
import { AndroidStore } from './support/android-store';
import { installTestEnvironment, launchApp, launchWithProfile } from './support/app';

const MAX_VALUE_BYTES = 512 * 1024;

installTestEnvironment();

/** The app raises Android's total capacity far above what these tests write. */
function createUnlimitedStore() {
  const store = new AndroidStore();
  store.capacityBytes = Infinity;
  return store;
}

test('a five-year profile in use stores no value over 512 KB', async () => {
  const app = await launchWithProfile(SAMPLE_PROFILES.fiveYears, createUnlimitedStore());
  const thread = await app.session.threadStores.load('es-sample-0');

  await answerExercise(app, { isCorrect: false });
  await answerExercise(app);
  await addPhrase(app, 'Hola');
  await exchangeMessages(app, thread, 'Hola', { reply: 'Buenas' });

  expect(await listPhrases(app)).toHaveLength(5001);
  expect(thread.getState().latestReply.text).toBe('Buenas');
  expect(app.store.largestValueBytes).toBeLessThanOrEqual(MAX_VALUE_BYTES);
});

describe.each([
  ['four-byte characters', '𠮷'],
  ['characters that JSON escapes', '\u0001'],
])('records filled to their limits with %s store no value over 512 KB', (_name, character) => {
  const createText = (length) => character.repeat(length);
  const createCorrection = (index) => ({
    original: createText(600 - index),
    corrected: createText(600),
    reason: createText(3000),
  });

  test('phrases', async () => {
    const app = await launchApp();
    const state = await loadPhraseState(app);
    const fields = { phrase: createText(200), meaning: createText(200), note: createText(500) };

    for (let index = 0; index < 200; index += 1) await state.addPhrase(fields);

    expect(await listPhrases(app)).toHaveLength(200);
    expect(app.store.largestValueBytes).toBeLessThanOrEqual(MAX_VALUE_BYTES);
  });

  test('cards', async () => {
    const app = await launchApp();
    const { addCorrectionCard } = await loadCourseState(app);

    for (let index = 0; index < 40; index += 1) await addCorrectionCard(createCorrection(index));

    expect((await loadCourseState(app)).course.cards).toHaveLength(40);
    expect(app.store.largestValueBytes).toBeLessThanOrEqual(MAX_VALUE_BYTES);
  });

  test('messages', async () => {
    const app = await launchApp();
    const { thread } = await startConversation(app);
    const reading = createText(3000);
    const suggestion = { text: createText(500), meaning: createText(500), reading };
    const part = { text: createText(5), gloss: createText(195), role: 'verb' };

    for (let index = 0; index < 8; index += 1) {
      await exchangeMessages(app, thread, createText(500), {
        reply: createText(500),
        correction: createCorrection(index),
        reading,
        suggestions: [suggestion, suggestion],
      });
      app.services.backend.call.mockResolvedValueOnce({
        translation: createText(3000),
        parts: Array(100).fill(part),
      });
      await thread.getState().translateMessage(thread.getState().latestReply, true);
    }

    expect(thread.getState().messages.filter(({ parts }) => parts)).toHaveLength(8);
    expect(app.store.largestValueBytes).toBeLessThanOrEqual(MAX_VALUE_BYTES);
  });
});

test('the database refuses a value over 512 KB, counted in bytes', async () => {
  const { database } = (await launchApp()).session.storage;

  const saving = database.transact((transaction) => transaction.set('key', '語'.repeat(175_000)));

  await expect(saving).rejects.toThrow('Value of "key" is 525002 bytes');
});
