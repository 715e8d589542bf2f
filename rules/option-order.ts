import type { LanguageCode } from '@/types/language';
import type { Exercise } from '@/types/pack';

import { isCorrectAnswer } from './answers';
import { joinWords } from './orthography';
import { shuffleWithSeed } from './seeded-random';

/** Bounds the search when every order is an accepted answer. */
const MAX_SHUFFLE_COUNT = 40;

/** The longest prefix of `tiles` that is an accepted answer of two tiles or more, else empty. */
function findAnswerPrefix(
  tiles: string[],
  exercise: Exercise,
  languageCode: LanguageCode,
): string[] {
  if (exercise.type === 'choice') return [];
  // One tile is no order: banning it from the first position would itself be a clue.
  const lastIndex = tiles.findLastIndex(
    (_, index) =>
      index > 0 &&
      isCorrectAnswer(
        joinWords(tiles.slice(0, index + 1), languageCode),
        exercise.answers,
        languageCode,
      ),
  );
  return tiles.slice(0, lastIndex + 1);
}

/**
 * Shuffles options or tiles, so that the tiles never begin with an answer. Nor do they spell one
 * with the spare tiles skipped, unless every order of the answer's tiles is accepted.
 */
export function shuffleOptions(
  exercise: Exercise,
  languageCode: LanguageCode,
  seed: string,
): string[] {
  const options = exercise.options ?? exercise.tiles ?? [];
  // A pack lists the answer's tiles in order, then the spare ones.
  const answerTiles = findAnswerPrefix(options, exercise, languageCode);
  const revealsAnswer = (tiles: string[]): boolean =>
    findAnswerPrefix(tiles, exercise, languageCode).length > 0;
  let fallback = [...options].reverse();
  for (let attempt = 0; attempt < MAX_SHUFFLE_COUNT; attempt += 1) {
    const shuffled = shuffleWithSeed(options, `${seed}/${exercise.id}/${attempt}`);
    if (revealsAnswer(shuffled)) continue;
    if (!revealsAnswer(shuffled.filter((tile) => answerTiles.includes(tile)))) return shuffled;
    fallback = shuffled;
  }
  return fallback;
}
