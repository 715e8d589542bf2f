import { buildDeck, findCardExercise } from '@/rules/cards';
import { createProgress } from '@/rules/course-progress';
import { findNextExercise, getAttempt } from '@/rules/lesson-attempt';
import { EMPTY_STREAK } from '@/rules/streak';
import { DEFAULT_SETTINGS } from '@/types/settings';
import { toLocalDate } from '@/utils/dates';

import {
  answerExercise,
  deleteConversation,
  loadConversationState,
  loadCourseState,
  loadPhraseState,
  startConversation,
  WRONG_ANSWER,
} from './actions';
import { createDeferred } from './app';

// A planner returns an operation, or null when none is possible. The operation's `run` resolves
// when the app acknowledges it, and its `apply` makes the same change to the expected summary.

// Long records make pages split within a short history.
const LONG_PHRASE_FIELDS = { meaning: 'm'.repeat(200), note: 'n'.repeat(500) };
const LONG_TEXT = 'x'.repeat(3000);
const LONG_SUGGESTION = { text: 'Sí', meaning: 'Yes', reading: LONG_TEXT };
const IMPORT_DATE = '2027-01-01';
const IMPORT_TIMESTAMP = `${IMPORT_DATE}T12:00:00.000Z`;

const createCorrection = (label) => ({ original: label, corrected: 'bien', reason: LONG_TEXT });
const createLabels = (prefix, count) =>
  Array.from({ length: count }, (_, index) => `${prefix}.${index}`);

async function planAnswer({ app, random }) {
  const code = random.pickItem(['es', 'es', 'fr']);
  const isCorrect = random.drawBoolean(0.7);
  const { pack, progress } = (await loadCourseState(app, code)).course;
  const [lesson] = pack.lessons;
  const attempt = getAttempt(progress, lesson.id);
  const isRetry = attempt.missedIds.includes(findNextExercise(lesson, attempt).id);
  const solvedCount = attempt.firstTryIds.length + attempt.retriedIds.length;
  return {
    run: () => answerExercise(app, { code, isCorrect }),
    apply(summary) {
      if (isCorrect) summary.xp += isRetry ? 5 : 10;
      else summary.mistakeCount += 1;
      if (isCorrect && solvedCount + 1 === lesson.exercises.length) summary.resultCount += 1;
    },
  };
}

async function planReview({ app, random }) {
  const { course, answerCard } = await loadCourseState(app);
  const today = toLocalDate(app.services.clock.now());
  const card = random.pickItem(buildDeck(course.pack, course.cards, today).due);
  if (!card) return null;
  const isCorrect = random.drawBoolean(0.7);
  const [correctAnswer] = findCardExercise(course.pack, card).answers;
  return {
    run: () => answerCard(card.id, isCorrect ? correctAnswer : WRONG_ANSWER),
    apply: (summary) => (isCorrect ? (summary.xp += 2) : (summary.mistakeCount += 1)),
  };
}

async function planCorrectionCard({ app, label }) {
  const { addCorrectionCard } = await loadCourseState(app);
  return {
    run: () => addCorrectionCard(createCorrection(label)),
    apply: (summary) => (summary.mistakeCount += 1),
  };
}

async function planPhrase({ app, label }) {
  const { addPhrase } = await loadPhraseState(app);
  return {
    run: () => addPhrase({ phrase: label, ...LONG_PHRASE_FIELDS }),
    apply: (summary) => summary.phrases.push(label),
  };
}

async function planPhraseDeletion({ app, random }) {
  const { phrases, deletePhrase } = await loadPhraseState(app);
  const entry = random.pickItem(phrases);
  if (!entry) return null;
  return {
    run: () => deletePhrase(entry.id),
    apply: (summary) => summary.phrases.splice(summary.phrases.indexOf(entry.phrase), 1),
  };
}

function waitUntilIdle(thread) {
  return new Promise((resolve) =>
    thread.subscribe(({ inFlightMessageId }) => inFlightMessageId === null && resolve(undefined)),
  );
}

/** The next step in a scenario's one conversation: its start, a message or the reply. */
async function planChatStep({ app, random, label, pendingResponses }) {
  const scenarioId = random.pickItem(['es-introductions', 'es-introductions', 'free']);
  const { conversations } = await loadConversationState(app);
  const conversation = conversations.find((other) => other.scenarioId === scenarioId);
  if (!conversation) {
    return {
      run: () => startConversation(app, scenarioId),
      apply: (summary) => (summary.messagesByScenario[scenarioId] = []),
    };
  }

  const thread = await app.session.threadStores.load(conversation.id);
  function sendMessage() {
    pendingResponses.set(scenarioId, createDeferred());
    return thread.getState().sendMessage(label);
  }
  function receiveReply() {
    pendingResponses.get(scenarioId).resolve({
      reply: label,
      reading: LONG_TEXT,
      correction: createCorrection(label),
      suggestions: [LONG_SUGGESTION, LONG_SUGGESTION],
    });
    return waitUntilIdle(thread);
  }
  return {
    run: thread.getState().inFlightMessageId ? receiveReply : sendMessage,
    apply: (summary) => summary.messagesByScenario[scenarioId].push(label),
  };
}

async function planConversationDeletion({ app, random }) {
  const conversation = random.pickItem((await loadConversationState(app)).conversations);
  if (!conversation) return null;
  return {
    mayReject: true,
    run: () => deleteConversation(app, conversation.id),
    apply: (summary) => delete summary.messagesByScenario[conversation.scenarioId],
  };
}

/** The imported profile has nearly full pages, and a first lesson with two exercises left. */
async function planImport({ app, label }) {
  const [lesson] = (await loadCourseState(app)).course.pack.lessons;
  const firstTryIds = lesson.exercises.slice(0, -2).map(({ id }) => id);
  const attempts = { [lesson.id]: { firstTryIds, retriedIds: [], missedIds: [] } };
  const phrases = createLabels(label, 23);
  const spanish = {
    progress: { ...createProgress(IMPORT_TIMESTAMP), xp: 100, attempts },
    cards: createLabels(label, 6).map((original) => ({
      source: createCorrection(original),
      userAnswer: original,
      intervalDays: 1,
      dueDate: IMPORT_DATE,
      lapses: 0,
      isRetired: false,
    })),
    lessonResults: [],
    phrases: phrases.map((phrase) => ({
      phrase,
      ...LONG_PHRASE_FIELDS,
      createdAt: IMPORT_TIMESTAMP,
    })),
    dailyWords: [],
  };
  const snapshot = {
    exportedAt: IMPORT_TIMESTAMP,
    settings: { ...DEFAULT_SETTINGS, activeLanguageCode: 'es' },
    streak: EMPTY_STREAK,
    activityDays: [{ date: IMPORT_DATE, streakStatus: null, xpByLanguage: { es: 100 } }],
    languages: { es: spanish },
  };
  return {
    mayReject: true,
    run: () => app.state.importProfile(snapshot),
    apply: (summary) =>
      Object.assign(summary, { xp: 100, mistakeCount: 6, resultCount: 0, phrases }),
  };
}

const PLANNER_WEIGHTS = [
  [planAnswer, 5],
  [planReview, 2],
  [planCorrectionCard, 1],
  [planPhrase, 3],
  [planPhraseDeletion, 1],
  [planChatStep, 9],
  [planConversationDeletion, 1],
  [planImport, 1],
];
const PLANNERS = PLANNER_WEIGHTS.flatMap(([planner, weight]) => Array(weight).fill(planner));

export function planRandomOperation(context) {
  return context.random.pickItem(PLANNERS)(context);
}
