import { capitalizeFirstLetter, toLowerCase, usesWordSpaces } from '@/rules/orthography';
import type { LanguageCode } from '@/types/language';
import type { Exercise, Lesson, Word } from '@/types/pack';

import type { CompiledLesson } from './lessons';

/** Readings by lower-case text. */
type Readings = Map<string, string | undefined>;

/** Words written with a capital inside a sentence: names, and nouns in German. */
function collectCapitalizedWords(lessons: Lesson[], words: Word[]): Set<string> {
  const sentences = [
    ...lessons.flatMap((lesson) => lesson.examples).map((example) => example.text),
    ...lessons
      .flatMap((lesson) => lesson.exercises)
      .flatMap((exercise) => exercise.answers.slice(0, 1)),
    ...words.map((word) => word.example.text),
  ];
  return new Set(sentences.flatMap((text) => text.match(/(?<=[\p{L},] )\p{Lu}\p{L}*/gu) ?? []));
}

/** Removes the sentence's capital from the first tile, where it would give the order away. */
function lowerFirstTile(
  tiles: string[],
  prompt: string,
  capitalizedWords: Set<string>,
  code: LanguageCode,
): string[] {
  const [firstTile = '', ...otherTiles] = tiles;
  const stem = /^\p{L}*/u.exec(firstTile)?.[0] ?? '';
  const isNameInPrompt = stem.length > 2 && prompt.split(/\P{L}/u).includes(stem);
  if (capitalizedWords.has(stem) || isNameInPrompt) return tiles;
  const lowerCaseTile = toLowerCase(firstTile, code);
  return capitalizeFirstLetter(lowerCaseTile, code) === firstTile
    ? [lowerCaseTile, ...otherTiles]
    : tiles;
}

/** Composes a reading from known words, longest first. Undefined if any word is unknown. */
function composeReading(text: string, readings: Readings, code: LanguageCode): string | undefined {
  const remainder = text.toLowerCase().replace(/^[\s\p{P}]+/u, '');
  if (remainder === '') return '';
  for (let end = remainder.length; end > 0; end -= 1) {
    const splitsWord = usesWordSpaces(code) && /[\p{L}\p{M}]/u.test(remainder.charAt(end));
    const headReading = splitsWord ? undefined : readings.get(remainder.slice(0, end));
    const tailReading = headReading && composeReading(remainder.slice(end), readings, code);
    if (tailReading !== undefined) return `${headReading} ${tailReading}`.trim();
  }
  return undefined;
}

function findOptionReadings(
  exercise: Exercise,
  readings: Readings,
  code: LanguageCode,
): Record<string, string> | undefined {
  const options = exercise.options ?? exercise.tiles ?? [];
  const entries = options.flatMap((option) => {
    // A kanji's reading depends on its word, so Japanese readings are never composed.
    const reading = code === 'ja' ? readings.get(option) : composeReading(option, readings, code);
    const isKana = /^[\p{scx=Hiragana}\p{scx=Katakana}\s？！]+$/u.test(option);
    const shownReading = isKana ? option : reading;
    return shownReading ? [[option, shownReading] as const] : [];
  });
  // A reading on only some of the alternatives would point to the right one.
  const isPickOne = exercise.type === 'choice' || exercise.type === 'gap';
  const isShown = entries.length > 0 && (!isPickOne || entries.length === options.length);
  return isShown ? Object.fromEntries(entries) : undefined;
}

/** Sets how options and tiles are shown, which depends on the whole course. */
export function prepareOptionsForDisplay(compiled: CompiledLesson[], words: Word[]): Lesson[] {
  const capitalizedWords = collectCapitalizedWords(
    compiled.map(({ lesson }) => lesson),
    words,
  );
  const readings: Readings = new Map(words.map((word) => [word.word.toLowerCase(), word.reading]));

  return compiled.map(({ lesson, teachesScript, extraReadings }) => {
    const code = lesson.languageCode;
    for (const entry of lesson.vocabulary) readings.set(entry.text.toLowerCase(), entry.reading);
    for (const [text, reading] of Object.entries(extraReadings)) {
      readings.set(text.toLowerCase(), reading);
    }
    const exercises = lesson.exercises.map((original): Exercise => {
      const { type, prompt, options, tiles } = original;
      const exercise = { ...original };
      if (type === 'order' && options)
        exercise.options = lowerFirstTile(options, prompt, capitalizedWords, code);
      if (type === 'translate' && tiles)
        exercise.tiles = lowerFirstTile(tiles, prompt, capitalizedWords, code);
      if (!teachesScript) exercise.optionReadings = findOptionReadings(exercise, readings, code);
      return exercise;
    });
    return { ...lesson, exercises };
  });
}
