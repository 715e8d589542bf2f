import type { LanguageCode } from '@/types/language';
import { GAP_MARKER, type Exercise } from '@/types/pack';

import { isCorrectAnswer, removeCommas } from './answers';
import { joinWords } from './orthography';

/**
 * The tiles that spell `answer`, or none. A pack lists an exercise's tiles in the order of its
 * first answer, followed by the spare ones.
 */
export function listAnswerTiles(exercise: Exercise, answer: string, code: LanguageCode): string[] {
  const tiles = exercise.options ?? exercise.tiles ?? [];
  const prefixes = tiles.map((_, index) => tiles.slice(0, index + 1));
  return (
    prefixes.find((prefix) =>
      isCorrectAnswer(joinWords(prefix, code), [answer, removeCommas(answer)], code),
    ) ?? []
  );
}

/** The reading of `answer`, when its tiles all have one. */
export function findAnswerReading(
  exercise: Exercise,
  answer: string,
  code: LanguageCode,
): string | undefined {
  const readings = listAnswerTiles(exercise, answer, code).map(
    (tile) => exercise.optionReadings?.[tile],
  );
  return readings.length > 0 && readings.every(Boolean) ? readings.join(' ') : undefined;
}

/** The whole sentence that `answer` completes, or the answer itself. */
export function completeSentence({ prompt, hint }: Exercise, answer: string): string {
  const hasGap = hint !== undefined && prompt.includes(GAP_MARKER);
  return hasGap ? prompt.split(GAP_MARKER).join(answer) : answer;
}

/** Sets a gap apart from the Arabic letters beside it, where it would look like their joining stroke. */
export function formatPrompt(prompt: string): string {
  return prompt.replace(/(?<=[\u0621-\u0652])(?=_)|(?<=_)(?=[\u0621-\u0652])/g, '\u00a0');
}
