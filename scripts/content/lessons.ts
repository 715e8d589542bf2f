import { z } from 'zod';

import { EXERCISE_TYPES, type Lesson, type Unit } from '@/types/pack';

import { compileExercise } from './exercises';
import { compileGrammarNote } from './grammar-note';
import { parseGlossedText, parseSentence } from './notation';
import { createId, readYaml, slugSchema, textSchema, type PackSource } from './source';

const MIN_EXERCISE_COUNT = 12;

const lessonSchema = z.strictObject({
  title: textSchema.max(45),
  note: textSchema,
  tip: textSchema.optional(),
  teachesScript: z.stringbool().default(false),
  vocabulary: z.array(textSchema).default([]),
  readings: z.record(textSchema, textSchema).default({}),
  examples: z.array(textSchema).min(2).max(3),
  exercises: z.record(slugSchema, z.unknown()),
});

export interface CompiledLesson {
  lesson: Lesson;
  teachesScript: boolean;
  /** Readings of options and tiles that are not vocabulary, keyed by their text. */
  extraReadings: Record<string, string>;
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
  const noteHtml = problems.attempt(`${file}: note`, () =>
    compileGrammarNote(entry.note, entry.tip, language),
  );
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
    noteHtml: noteHtml ?? '',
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
  return { lesson, teachesScript: entry.teachesScript, extraReadings: entry.readings };
}
