import { marked } from 'marked';
import { z } from 'zod';

import { EXERCISE_TYPES, type Lesson, type Unit } from '@/types/pack';

import { compileExercise } from './exercises';
import { parseGlossedText, parseSentence } from './notation';
import { createId, readYaml, slugSchema, textSchema, type PackSource } from './source';

const MIN_EXERCISE_COUNT = 12;
const MIN_NOTE_WORD_COUNT = 120;
const MAX_NOTE_WORD_COUNT = 300;

const lessonSchema = z.strictObject({
  title: textSchema.max(45),
  note: textSchema,
  tip: textSchema.optional(),
  teachesScript: z.stringbool().default(false),
  vocabulary: z.array(textSchema).default([]),
  examples: z.array(textSchema).min(2).max(3),
  exercises: z.record(slugSchema, z.unknown()),
});

export interface CompiledLesson {
  lesson: Lesson;
  teachesScript: boolean;
}

function checkNote(note: string): void {
  marked.walkTokens(marked.lexer(note), (token) => {
    if (token.type === 'html') throw new Error(`raw HTML "${token.raw.trim()}"`);
    if (token.type === 'link' || token.type === 'image') {
      throw new Error(`a note cannot hold the ${token.type} "${token.raw}"`);
    }
  });
  const wordCount = note.split(/\s+/).filter((word) => /[\p{L}\p{N}]/u.test(word)).length;
  if (wordCount < MIN_NOTE_WORD_COUNT || wordCount > MAX_NOTE_WORD_COUNT) {
    throw new Error(
      `${wordCount} words; expected ${MIN_NOTE_WORD_COUNT} to ${MAX_NOTE_WORD_COUNT}`,
    );
  }
}

function checkExerciseMix(entries: unknown[]): void {
  if (entries.length < MIN_EXERCISE_COUNT) {
    throw new Error(`${entries.length} exercises; expected ${MIN_EXERCISE_COUNT} or more`);
  }
  const keys = entries.flatMap((entry) => Object.keys(entry ?? {}));
  const missingType = EXERCISE_TYPES.find((type) => !keys.includes(type));
  if (missingType) throw new Error(`no ${missingType} exercise`);
}

export function compileLesson(
  source: PackSource,
  slug: string,
  unit: Unit,
  order: number,
): CompiledLesson | undefined {
  const { language, problems } = source;
  const file = `lessons/${slug}.yaml`;
  const entry = readYaml(source, file, lessonSchema);
  if (!entry) return undefined;
  problems.attempt(`${file}: note`, () => checkNote(entry.note));
  problems.attempt(`${file}: exercises`, () => checkExerciseMix(Object.values(entry.exercises)));

  const id = createId(source, slug);
  const lesson: Lesson = {
    id,
    languageCode: language.code,
    level: unit.level,
    order,
    title: entry.title,
    unitId: unit.id,
    grammarNote: entry.note,
    culturalTip: entry.tip,
    vocabulary: entry.vocabulary.flatMap(
      (value) =>
        problems.attempt(`${file}: vocabulary`, () => parseGlossedText(value, language)) ?? [],
    ),
    examples: entry.examples.flatMap(
      (value) => problems.attempt(`${file}: examples`, () => parseSentence(value, language)) ?? [],
    ),
    exercises: Object.entries(entry.exercises).flatMap(
      ([key, value]) =>
        problems.attempt(`${file}: ${key}`, () =>
          compileExercise(`${id}-${key}`, value, language),
        ) ?? [],
    ),
  };
  return { lesson, teachesScript: entry.teachesScript };
}
