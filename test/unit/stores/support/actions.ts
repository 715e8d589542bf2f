import { findNextExercise, getAttempt } from '@/rules/lesson-attempt';

import { createDeferred, flushPromises } from './app';

export const WRONG_ANSWER = 'wrong answer';

export async function loadCourseState(app, code = 'es') {
  return (await app.session.languageStores.load(code)).courseStore.getState();
}

export async function loadProgress(app, code = 'es') {
  return (await loadCourseState(app, code)).course.progress;
}

/** Answers the next exercise of the language's first lesson. */
export async function answerExercise(app, { code = 'es', isCorrect = true } = {}) {
  const state = await loadCourseState(app, code);
  const [lesson] = state.course.pack.lessons;
  const exercise = findNextExercise(lesson, getAttempt(state.course.progress, lesson.id));
  return state.answerExercise(lesson, exercise.id, isCorrect ? exercise.answers[0] : WRONG_ANSWER);
}

export async function loadPhraseState(app, code = 'es') {
  return (await app.session.phraseStores.load(code)).getState();
}

export async function addPhrase(app, phrase, code = 'es') {
  return (await loadPhraseState(app, code)).addPhrase({ phrase, meaning: '', note: '' });
}

export async function listPhrases(app, code = 'es') {
  return (await loadPhraseState(app, code)).phrases.map(({ phrase }) => phrase);
}

export function getSettings(app) {
  return app.session.settingsStore.getState().settings;
}

export function updateSettings(app, change) {
  return app.session.settingsStore.getState().updateSettings(change);
}

export function restoreLanguages(app, languages) {
  app.services.backend.call.mockResolvedValueOnce({ languages });
  return app.session.purchaseStore.getState().restorePurchases('ABCDEFGHJKMN');
}

export async function loadConversationState(app) {
  return (await app.session.conversationStores.load('es')).getState();
}

/** Starts a Spanish conversation and opens its thread store. */
export async function startConversation(app, scenarioId = 'es-introductions') {
  const { pack } = (await loadCourseState(app)).course;
  const scenario = [...pack.scenarios, pack.freeScenario].find(({ id }) => id === scenarioId);
  const id = await (await loadConversationState(app)).startConversation(scenario, 'A1');
  return { id, thread: await app.session.threadStores.load(id) };
}

export async function deleteConversation(app, conversationId) {
  const state = await loadConversationState(app);
  return state.deleteConversation(state.conversations.find(({ id }) => id === conversationId));
}

export async function sendMessage(thread, text) {
  await thread.getState().sendMessage(text);
  await flushPromises();
}

/** Sends `text` and has the backend answer it with `response`. */
export function exchangeMessages(app, thread, text, response) {
  app.services.backend.call.mockResolvedValueOnce(response);
  return sendMessage(thread, text);
}

/** Holds the next backend call open. The returned function answers it. */
export function deferResponse(app) {
  const { promise, resolve } = createDeferred();
  app.services.backend.call.mockReturnValueOnce(promise);
  return (response) => {
    resolve(response);
    return flushPromises();
  };
}

/** The messages after the partner's opening line, as "status: text". */
export function listMessages(thread) {
  const [, ...messages] = thread.getState().messages;
  return messages.map(({ status, text }) => `${status}: ${text}`);
}
