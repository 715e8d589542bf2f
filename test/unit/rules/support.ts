import { execFileSync } from 'node:child_process';

import { getLanguage } from '@/content/languages';
import { createProgress } from '@/rules/course-progress';

/** A Wednesday. */
export const TODAY = '2027-03-10';
export const TIMESTAMP = '2027-03-10T12:00:00.000Z';
export const PROPERTY_OPTIONS = { seed: 20270310, numRuns: 100 };

function createSentence(text) {
  return { text, meaning: `meaning of ${text}`, parts: [] };
}

export function createExercise(id, fields = {}) {
  return { id, type: 'translate', prompt: 'Yes', answers: ['sí'], explanation: 'Why.', ...fields };
}

export function createWord(id, fields = {}) {
  return {
    id,
    level: 'A1',
    word: id,
    meaning: `meaning of ${id}`,
    pos: 'noun',
    example: createSentence(`example of ${id}`),
    lessonId: 'ser',
    ...fields,
  };
}

/** Lessons in key order. Each has the exercises `<id>-1` to `<id>-3`, which accept "sí". */
function createLessons(levelsById) {
  return Object.entries(levelsById).map(([id, level], index) => ({
    id,
    level,
    order: index + 1,
    examples: [],
    exercises: [1, 2, 3].map((number) => createExercise(`${id}-${number}`)),
  }));
}

export function createScenario(id, fields = {}) {
  return {
    id,
    level: 'A1',
    goals: ['greet', 'order', 'pay'].map((goalId) => ({ id: goalId, text: goalId })),
    phrases: [createSentence('Por favor.')],
    dialogue: [
      { ...createSentence('¿Qué desea?'), role: 'partner' },
      { ...createSentence('Un té.'), role: 'learner' },
    ],
    ...fields,
  };
}

export function createPack(fields = {}) {
  return {
    languageCode: 'es',
    lessons: createLessons({ ser: 'A1', estar: 'A1', past: 'A2', future: 'B1', passive: 'B2' }),
    words: [],
    scenarios: [createScenario('cafe')],
    freeScenario: createScenario('free', { goals: [] }),
    ...fields,
  };
}

export function createCourse({ code = 'es', pack = {}, progress = {}, cards = [] } = {}) {
  return {
    language: getLanguage(code),
    pack: createPack({ languageCode: code, ...pack }),
    progress: { ...createProgress(TIMESTAMP), ...progress },
    cards,
  };
}

export function createPerfectScores(...lessonIds) {
  return Object.fromEntries(lessonIds.map((id) => [id, { correct: 3, total: 3 }]));
}

export function createCard(fields = {}) {
  return {
    id: 'card',
    source: { exerciseId: 'ser-1', lessonId: 'ser' },
    userAnswer: 'no',
    intervalDays: 1,
    dueDate: TODAY,
    lapses: 0,
    isRetired: false,
    ...fields,
  };
}

export function createSubmission(typed, today = TODAY) {
  return { typed, today, timestamp: TIMESTAMP, newId: 'new-id' };
}

/** Uses a child process, because Jest cannot change the time zone of a running test. */
export function readLocalClocks(timeZone, instants) {
  const scriptPath = require.resolve('./print-local-clocks');
  const output = execFileSync(process.execPath, ['--import', 'tsx', scriptPath, ...instants], {
    env: { ...process.env, TZ: timeZone },
    encoding: 'utf8',
  });
  return JSON.parse(output);
}
