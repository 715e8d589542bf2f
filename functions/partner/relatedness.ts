import { diffArrays } from 'diff';

import { splitWords } from '@/rules/text-diff';
import type { LanguageCode } from '@/types/language';

const MIN_WORD_SIMILARITY = 0.55;
const MIN_KEPT_SHARE = 0.35;
/** Added to each word's length, so that short words count too. */
const BASE_WORD_WEIGHT = 2;
/** Next to kanji or katakana, hiragana spell the endings that unrelated sentences share. */
const HIRAGANA_WEIGHT = 0.5;
/** A fragment this short can be fixed without keeping a word, as in "em o" → "no". */
const MAX_FRAGMENT_WORD_COUNT = 2;
const MIN_FRAGMENT_SIMILARITY = 0.4;

/** Accents and Arabic vowel marks are left out. Devanagari vowel signs count as letters. */
function splitLetters(text: string): string[] {
  return (
    text
      .toLowerCase()
      .normalize('NFD')
      .match(/[\p{L}\p{N}\p{sc=Devanagari}]/gu) ?? []
  );
}

/** The share of letters that two texts have in common and in order, from 0 to 1. */
function measureSimilarity(first: string, second: string): number {
  const firstLetters = splitLetters(first);
  const secondLetters = splitLetters(second);
  // Korean inflects only by suffix, so texts with different initials share no more than an ending.
  if (/^\p{sc=Hangul}/u.test(first) && firstLetters[0] !== secondLetters[0]) return 0;
  const sharedCount = diffArrays(firstLetters, secondLetters)
    .filter((change) => !change.added && !change.removed)
    .reduce((count, change) => count + change.count, 0);
  return (2 * sharedCount) / Math.max(1, firstLetters.length + secondLetters.length);
}

/** The weight of `words` that has an equal or similar word in `otherWords`, each used once, in any order. */
function sumKeptWeight(
  words: string[],
  otherWords: string[],
  getWeight: (word: string) => number,
): number {
  const unusedWords = [...otherWords];
  const changedWords: string[] = [];
  let keptWeight = 0;
  for (const word of words) {
    if (unusedWords.includes(word)) {
      unusedWords.splice(unusedWords.indexOf(word), 1);
      keptWeight += getWeight(word);
    } else {
      changedWords.push(word);
    }
  }
  for (const word of changedWords) {
    const similarities = unusedWords.map((otherWord) => measureSimilarity(word, otherWord));
    const maxSimilarity = Math.max(...similarities);
    if (maxSimilarity < MIN_WORD_SIMILARITY) continue;
    unusedWords.splice(similarities.indexOf(maxSimilarity), 1);
    keptWeight += getWeight(word) * maxSimilarity;
  }
  return keptWeight;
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
  if (isFragment && measureSimilarity(original, corrected) >= MIN_FRAGMENT_SIMILARITY) return true;

  const hasKanjiOrKatakana = [original, corrected].every((text) =>
    /[\p{sc=Han}\p{sc=Katakana}]/u.test(text),
  );
  const getWeight = (word: string): number =>
    hasKanjiOrKatakana && /\p{sc=Hiragana}/u.test(word)
      ? HIRAGANA_WEIGHT
      : word.length + BASE_WORD_WEIGHT;
  const keptWeight =
    sumKeptWeight(originalWords, correctedWords, getWeight) +
    sumKeptWeight(correctedWords, originalWords, getWeight);
  const totalWeight = [...originalWords, ...correctedWords].reduce(
    (sum, word) => sum + getWeight(word),
    0,
  );
  return keptWeight / totalWeight >= MIN_KEPT_SHARE;
}
