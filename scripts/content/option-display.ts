import { capitalizeFirstLetter, toLowerCase } from '@/rules/orthography';
import type { Exercise, Lesson, Word } from '@/types/pack';

import type { CompiledLesson } from './lessons';

/** Words written with a capital inside a sentence: names, and nouns in German. */
function collectCapitalizedWords(lessons: Lesson[], words: Word[]): Set<string> {
  const sentences = [
    ...lessons.flatMap((lesson) => lesson.examples).map((example) => example.text),
    ...lessons.flatMap((lesson) => lesson.exercises).flatMap((exercise) => exercise.answers),
    ...words.map((word) => word.example.text),
  ];
  return new Set(sentences.flatMap((text) => text.match(/(?<=[\p{L},] )\p{Lu}\p{L}*/gu) ?? []));
}

/** Removes the sentence's capital from the first tile, where it would give the order away. */
function lowerFirstTile(
  tiles: string[],
  exercise: Exercise,
  lesson: Lesson,
  names: Set<string>,
): string[] {
  const [firstTile = '', ...otherTiles] = tiles;
  const stem = /^\p{L}*/u.exec(firstTile)?.[0] ?? '';
  const isInEnglishPrompt = stem.length > 2 && exercise.prompt.split(/\P{L}/u).includes(stem);
  if (names.has(stem) || isInEnglishPrompt) return tiles;
  const lowerCaseTile = toLowerCase(firstTile, lesson.languageCode);
  const hasOneCapital = capitalizeFirstLetter(lowerCaseTile, lesson.languageCode) === firstTile;
  return hasOneCapital ? [lowerCaseTile, ...otherTiles] : tiles;
}

function findReadings(
  options: string[],
  readings: Map<string, string | undefined>,
): Record<string, string> | undefined {
  const entries = options.flatMap((option) => {
    const reading = readings.get(option.toLowerCase());
    return reading ? [[option, reading] as const] : [];
  });
  return entries.length > 0 ? Object.fromEntries(entries) : undefined;
}

/** Sets how options and tiles are shown, which depends on the whole course. */
export function prepareOptionsForDisplay(compiled: CompiledLesson[], words: Word[]): Lesson[] {
  const names = collectCapitalizedWords(
    compiled.map(({ lesson }) => lesson),
    words,
  );
  const readings = new Map(words.map((word) => [word.word.toLowerCase(), word.reading]));

  return compiled.map(({ lesson, teachesScript }) => {
    for (const entry of lesson.vocabulary) readings.set(entry.text.toLowerCase(), entry.reading);
    const exercises = lesson.exercises.map((exercise): Exercise => {
      let { options, tiles } = exercise;
      if (exercise.type === 'order' && options)
        options = lowerFirstTile(options, exercise, lesson, names);
      if (exercise.type === 'translate' && tiles)
        tiles = lowerFirstTile(tiles, exercise, lesson, names);
      const shown = options ?? tiles ?? [];
      const optionReadings = teachesScript ? undefined : findReadings(shown, readings);
      // A reading on only some of the alternatives would point to the right one.
      const isPickOne = exercise.type === 'choice' || exercise.type === 'gap';
      const revealsAnswer = isPickOne && shown.some((option) => !optionReadings?.[option]);
      return {
        ...exercise,
        options,
        tiles,
        optionReadings: revealsAnswer ? undefined : optionReadings,
      };
    });
    return { ...lesson, exercises };
  });
}
