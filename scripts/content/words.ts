import { z } from 'zod';

import { isAtOrBelow } from '@/rules/level';
import { levelSchema, type Level } from '@/types/language';
import { GENDERS, PARTS_OF_SPEECH, type Word } from '@/types/pack';

import { parseGlossedText, parseSentence } from './notation';
import {
  createId,
  listYamlSlugs,
  readKindKey,
  readYaml,
  slugSchema,
  textSchema,
  type PackSource,
} from './source';

const topicSchema = z.strictObject({
  level: levelSchema,
  words: z.record(slugSchema, z.unknown()),
});

const wordSchema = z.looseObject({
  gender: z.enum(GENDERS).optional(),
  article: textSchema.optional(),
  forms: z.record(textSchema, textSchema).optional(),
  note: textSchema.optional(),
  example: textSchema,
  lesson: slugSchema,
});

/** `lessonLevels` maps each lesson slug of the syllabus to its level. */
export function compileWords(source: PackSource, lessonLevels: Map<string, Level>): Word[] {
  const firstLocations = new Map<string, string>();

  function claimUniqueKey(key: string, location: string): void {
    const firstLocation = firstLocations.get(key);
    if (firstLocation) throw new Error(`duplicate ${key}, first used in ${firstLocation}`);
    firstLocations.set(key, location);
  }

  function compileWord(file: string, slug: string, entry: unknown, level: Level): Word {
    const { gender, article, forms, note, example, lesson, ...rest } = wordSchema.parse(entry);
    const [pos, value] = readKindKey(rest, PARTS_OF_SPEECH);
    const { text, meaning, reading } = parseGlossedText(value, source.language);
    claimUniqueKey(`id "${slug}"`, file);
    claimUniqueKey(`word "${text}"`, file);
    const lessonLevel = lessonLevels.get(lesson);
    if (!lessonLevel) throw new Error(`dangling lesson id "${lesson}"`);
    if (!isAtOrBelow(lessonLevel, level)) {
      throw new Error(`the lesson "${lesson}" is ${lessonLevel}, above the word's ${level}`);
    }
    return {
      id: createId(source, `word-${slug}`),
      level,
      word: text,
      reading,
      meaning,
      pos,
      gender,
      article,
      forms,
      note,
      example: parseSentence(example, source.language),
      lessonId: createId(source, lesson),
    };
  }

  return listYamlSlugs(source, 'words').flatMap((topicSlug) => {
    const file = `words/${topicSlug}.yaml`;
    const topic = readYaml(source, file, topicSchema);
    if (!topic) return [];
    return Object.entries(topic.words).flatMap(
      ([slug, entry]) =>
        source.problems.attempt(`${file}: ${slug}`, () =>
          compileWord(file, slug, entry, topic.level),
        ) ?? [],
    );
  });
}
