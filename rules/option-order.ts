import type { LanguageCode } from '@/types/language';
import type { Exercise } from '@/types/pack';

import { isCorrectAnswer } from './answers';
import { joinWords } from './orthography';
import { shuffleWithSeed } from './seeded-random';

/** Bounds the search when every order is an accepted answer. */
const MAX_SHUFFLE_COUNT = 40;

function revealsAnswer(options: string[], exercise: Exercise, languageCode: LanguageCode): boolean {
  if (exercise.type === 'choice') return false;
  // One tile is no order: banning it from the first position would itself be a clue.
  return options.some(
    (_, index) =>
      index > 0 &&
      isCorrectAnswer(
        joinWords(options.slice(0, index + 1), languageCode),
        exercise.answers,
        languageCode,
      ),
  );
}

/** Shuffles an exercise's options or tiles, so that the tiles never begin with an answer. */
export function shuffleOptions(
  exercise: Exercise,
  languageCode: LanguageCode,
  seed: string,
): string[] {
  const options = exercise.options ?? exercise.tiles ?? [];
  for (let attempt = 0; attempt < MAX_SHUFFLE_COUNT; attempt += 1) {
    const shuffled = shuffleWithSeed(options, `${seed}/${exercise.id}/${attempt}`);
    if (!revealsAnswer(shuffled, exercise, languageCode)) return shuffled;
  }
  return [...options].reverse();
}
