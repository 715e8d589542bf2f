import { uniformInt } from 'pure-rand/distribution/uniformInt';
import { mersenne } from 'pure-rand/generator/mersenne';

import { addDays, toLocalDate } from '@/utils/dates';

import { AndroidStore, WRITE_FAULTS } from './android-store';
import { flushPromises, launchApp, restartApp } from './app';
import { planRandomOperation } from './history-operations';
import { readAllData } from './samples';

const STEP_COUNT = 16;
const FAULT_PROBABILITY = 0.05;
/** Faults come in bursts, so that they also hit the rollback and the start-up recovery. */
const BURST_FAULT_PROBABILITY = 0.25;
const BURST_WRITE_COUNT = 3;

const sumValues = (values) => values.reduce((sum, value) => sum + value, 0);

function createRandom(seed) {
  const generator = mersenne(seed);
  return {
    drawBoolean: (probability) => uniformInt(generator, 0, 999) < probability * 1000,
    pickItem: (items) => items[uniformInt(generator, 0, Math.max(0, items.length - 1))],
  };
}

function createFaultSource(random, coverage) {
  let writesSinceFault = Infinity;
  return (key) => {
    // Every collection of a history starts as page 0 alone, so another position is a split.
    const splitCollection = key.match(/\/(cards|phrases|messages)\/(es\/)?(?!0$)[\d.]+$/)?.[1];
    if (splitCollection) coverage.add(`split of ${splitCollection}`);

    writesSinceFault += 1;
    const isInBurst = writesSinceFault <= BURST_WRITE_COUNT;
    if (!random.drawBoolean(isInBurst ? BURST_FAULT_PROBABILITY : FAULT_PROBABILITY)) return;
    writesSinceFault = 0;
    const fault = random.pickItem(Object.keys(WRITE_FAULTS));
    coverage.add(fault);
    return fault;
  };
}

function expectConsistentProfile({ streak, activityDays, languages }) {
  for (const code of ['es', 'fr']) {
    const { progress, cards = [], lessonResults = [] } = languages[code] ?? {};
    const calendarXp = sumValues(activityDays.map((day) => day.xpByLanguage[code] ?? 0));
    const missedIds = Object.values(progress?.attempts ?? {}).flatMap((item) => item.missedIds);
    expect(calendarXp).toBe(progress?.xp ?? 0);
    expect(cards.map(({ source }) => source.exerciseId)).toEqual(expect.arrayContaining(missedIds));
    expect(lessonResults.length > 0).toBe(Object.keys(progress?.lessonScores ?? {}).length > 0);
  }
  const lastActiveDay = activityDays.findLast((day) => day.streakStatus === 'active');
  expect(streak.lastActiveDate).toBe(lastActiveDay?.date ?? null);
}

function expectConsistentConversations(conversations, storedKeys) {
  for (const { messageCount, messages } of conversations) {
    const replies = messages.slice(1).filter(({ role }) => role === 'partner');
    const answered = messages.filter(({ role, status }) => role === 'learner' && status === 'sent');
    expect(messages).toHaveLength(messageCount);
    expect(answered).toHaveLength(replies.length);
  }
  const orphanKeys = storedKeys.filter(
    (key) => key.includes('/threads/') && !conversations.some(({ id }) => key.includes(id)),
  );
  expect(orphanKeys).toEqual([]);
}

/** Opens a copy of `entries`, asserts that its data is consistent, and summarises it. */
async function readCheckedSummary(entries) {
  const app = await launchApp(new AndroidStore(new Map(entries)));
  const { profile, conversations } = await readAllData(app);
  await flushPromises();
  expect(app.state.hasQuarantinedData).toBe(false);
  expectConsistentProfile(profile);
  expectConsistentConversations(conversations, await app.store.getAllKeys());

  const languages = Object.values(profile.languages);
  return {
    xp: sumValues(languages.map(({ progress }) => progress?.xp ?? 0)),
    mistakeCount: sumValues(languages.flatMap(({ cards }) => cards).map((card) => card.lapses + 1)),
    resultCount: languages.flatMap(({ lessonResults }) => lessonResults).length,
    phrases: languages.flatMap(({ phrases }) => phrases).map(({ phrase }) => phrase),
    messagesByScenario: Object.fromEntries(
      conversations.map(({ scenarioId, messages }) => [
        scenarioId,
        messages.slice(1).map(({ text }) => text),
      ]),
    ),
  };
}

/** Retries failed saves until the operation settles or the app crashes. True if acknowledged. */
async function runOperation(app, operation) {
  let result;
  void Promise.allSettled([operation.run()]).then((results) => ([result] = results));
  while (!result && !app.store.hasCrashed) {
    app.session?.saveStore.getState().retrySaves();
    await flushPromises();
  }
  if (result?.status === 'rejected' && !operation.mayReject) throw result.reason;
  return result?.status === 'fulfilled';
}

async function restartUntilOpen(app) {
  const store = new AndroidStore(app.store.entries);
  store.getWriteFault = app.store.getWriteFault;
  const restartedApp = await restartApp(app, store);
  // Loading the conversations resumes an interrupted deletion, which can crash in turn.
  void restartedApp.session?.conversationStores.load('es');
  await flushPromises();
  return restartedApp.session && !store.hasCrashed ? restartedApp : restartUntilOpen(restartedApp);
}

/** Runs the history of `seed`. Resolves to the kinds of fault and page split that occurred in it. */
export async function runHistory(seed) {
  const random = createRandom(seed);
  const coverage = new Set<string>();
  const pendingResponses = new Map();
  const backend = { call: (_name, { scenarioId }) => pendingResponses.get(scenarioId).promise };
  let app = await launchApp(new AndroidStore(), { backend });
  app.store.getWriteFault = createFaultSource(random, coverage);
  let expected = { xp: 0, mistakeCount: 0, resultCount: 0, phrases: [], messagesByScenario: {} };

  for (let stepIndex = 0; stepIndex < STEP_COUNT; stepIndex += 1) {
    const { clock } = app.services;
    if (random.drawBoolean(0.2)) clock.setTime(`${addDays(toLocalDate(clock.now()), 1)}T12:00`);
    const label = `step ${stepIndex}`;
    const operation = await planRandomOperation({ app, random, label, pendingResponses });
    if (!operation) continue;
    const applied = JSON.parse(JSON.stringify(expected));
    operation.apply(applied);
    const isAcknowledged = await runOperation(app, operation);
    if (isAcknowledged) expected = applied;
    if (isAcknowledged && !app.store.hasCrashed) continue;

    // An unacknowledged operation may be stored whole or not at all.
    const actual = await readCheckedSummary(app.store.entries);
    expect([expected, applied]).toContainEqual(actual);
    expected = actual;
    app = await restartUntilOpen(app);
  }
  expect(await readCheckedSummary(app.store.entries)).toEqual(expected);
  return coverage;
}
