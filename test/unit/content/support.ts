import { mkdirSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { stringify } from 'yaml';

import { getLanguage } from '@/content/languages';
import { compilePack } from '@/scripts/content/pack';
import { ProblemList } from '@/scripts/content/problems';
import { GENERATED_DIRECTORY } from '@/scripts/paths';

export const NOTE = 'Use *ser* for identity. '.repeat(30);
const SENTENCE = '<Soy|I am|verb> <Ana|Ana|complement>. = I am Ana.';

export function readGeneratedPack(code) {
  return JSON.parse(readFileSync(path.join(GENERATED_DIRECTORY, `${code}.json`), 'utf8'));
}

function createExercises() {
  const translations = Array.from({ length: 9 }, (_, index) => [
    `number-${index}`,
    { translate: `Number ${index}`, answer: `Número ${index}`, why: 'Why.' },
  ]);
  return {
    pick: { choice: 'I am', answer: 'soy', wrong: 'es | eres', why: 'Why.' },
    fill: { gap: 'Yo ___ Ana. = I am Ana.', answer: 'soy', why: 'Why.' },
    sort: { order: 'I am Ana.', answer: 'Soy Ana.', why: 'Why.' },
    ...Object.fromEntries(translations),
  };
}

/** The smallest valid Spanish pack, as YAML documents by file path. */
export function createPackFiles() {
  return {
    'course.yaml': {
      version: 1,
      partner: { variety: 'Mexican', politeness: 'Tú', typicalErrors: [] },
      units: { basics: { level: 'A1', title: 'Basics', lessons: ['ser'] } },
      scenarios: [],
    },
    'lessons/ser.yaml': {
      title: 'Ser',
      note: NOTE,
      examples: [SENTENCE, SENTENCE],
      exercises: createExercises(),
    },
    'words/food.yaml': {
      level: 'A1',
      words: { agua: { noun: 'agua = water', example: SENTENCE, lesson: 'ser' } },
    },
    'scenarios/free.yaml': {
      level: 'A1',
      title: 'Free chat',
      setting: 'A park.',
      partner: { name: 'Ana', role: 'friend' },
      phrases: Array(4).fill(SENTENCE),
      dialogue: Array.from({ length: 5 }).flatMap(() => [
        { partner: SENTENCE },
        { learner: SENTENCE },
      ]),
    },
  };
}

/** Compiles `files` from a temporary directory. A string is written as it is. */
export function compileFiles(files, code = 'es') {
  const directory = mkdtempSync(path.join(tmpdir(), 'verbena-pack-'));
  try {
    for (const [file, contents] of Object.entries(files)) {
      const filePath = path.join(directory, file);
      mkdirSync(path.dirname(filePath), { recursive: true });
      writeFileSync(filePath, typeof contents === 'string' ? contents : stringify(contents));
    }
    const problems = new ProblemList();
    const pack = compilePack({ language: getLanguage(code), directory, problems });
    return { pack, messages: problems.messages };
  } finally {
    rmSync(directory, { recursive: true });
  }
}
