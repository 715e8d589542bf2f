import { diffArrays } from 'diff';

import { splitWords } from '@/rules/text-diff';
import type { LanguageCode } from '@/types/language';

const MIN_WORD_SIMILARITY = 0.5;
const MIN_KEPT_SHARE = 0.4;
/** Added to each word's length, so that short words count too. */
const BASE_WORD_WEIGHT = 2;
/** A fragment this short can be fixed without keeping a word, as in "em o" → "no". */
const MAX_FRAGMENT_WORD_COUNT = 2;

/** The share of letters that two texts have in common and in order, from 0 to 1. */
function measureSimilarity(first: string, second: string): number {
  const toLetters = (text: string): string[] =>
    text
      .toLowerCase()
      .normalize('NFD')
      .match(/[\p{L}\p{N}]/gu) ?? [];
  const firstLetters = toLetters(first);
  const secondLetters = toLetters(second);
  const sharedCount = diffArrays(firstLetters, secondLetters)
    .filter((change) => !change.added && !change.removed)
    .reduce((count, change) => count + change.count, 0);
  return (2 * sharedCount) / Math.max(1, firstLetters.length + secondLetters.length);
}

function sumWeights(words: string[], getShare: (word: string) => number): number {
  return words.reduce((sum, word) => sum + (word.length + BASE_WORD_WEIGHT) * getShare(word), 0);
}

/** The weight of `words` that has an equal or similar word in `otherWords`, in any order. */
function sumKeptWeight(words: string[], otherWords: string[]): number {
  return sumWeights(words, (word) => {
    if (otherWords.includes(word)) return 1;
    const similarity = Math.max(
      ...otherWords.map((otherWord) => measureSimilarity(word, otherWord)),
    );
    return similarity >= MIN_WORD_SIMILARITY ? similarity : 0;
  });
}

/** True when `corrected` is an edit of `original` rather than another sentence. */
export function isRelatedEdit(
  original: string,
  corrected: string,
  languageCode: LanguageCode,
): boolean {
  const originalWords = splitWords(original, languageCode);
  const correctedWords = splitWords(corrected, languageCode);
  const isFragment =
    Math.max(originalWords.length, correctedWords.length) <= MAX_FRAGMENT_WORD_COUNT;
  if (isFragment && measureSimilarity(original, corrected) >= MIN_KEPT_SHARE) return true;

  const keptWeight =
    sumKeptWeight(originalWords, correctedWords) + sumKeptWeight(correctedWords, originalWords);
  return keptWeight / sumWeights([...originalWords, ...correctedWords], () => 1) >= MIN_KEPT_SHARE;
}
