import { diffArrays } from 'diff/lib/diff/array.js';
import { splitGraphemes } from 'unicode-segmenter/grapheme';

import type { LanguageCode } from '@/types/language';

import { isCorrectAnswer } from './answers';
import { foldKeyboardVariants } from './keyboard-folding';
import { removeAccents, usesWordSpaces } from './orthography';

export interface TextSpan {
  text: string;
  isMarked: boolean;
}

export interface MarkedDifference {
  before: TextSpan[];
  after: TextSpan[];
}

const WORD_OR_CHARACTER = /[\p{L}\p{M}\p{N}\p{Cf}'’-]+|[^][\p{M}\p{Emoji_Modifier}]*/gu;
const isWord = (token: string): boolean => /[\p{L}\p{N}]/u.test(token);
const hasCapital = (token: string): boolean => /\p{Lu}/u.test(token);
const isVisible = (token: string): boolean => token.trim() !== '';

/** Words and the characters between them; whole graphemes in a language without spaces. */
function splitTokens(text: string, languageCode: LanguageCode): string[] {
  return usesWordSpaces(languageCode)
    ? (text.match(WORD_OR_CHARACTER) ?? [])
    : [...splitGraphemes(text)];
}

export function splitWords(text: string, languageCode: LanguageCode): string[] {
  return splitTokens(text, languageCode).filter(isWord);
}

function mergeSpans(tokens: TextSpan[]): TextSpan[] {
  const spans: TextSpan[] = [];
  for (const token of tokens) {
    const lastSpan = spans.at(-1);
    if (lastSpan?.isMarked === token.isMarked) lastSpan.text += token.text;
    else spans.push({ ...token });
  }
  return spans;
}

function isSameToken(left: string, right: string, languageCode: LanguageCode): boolean {
  return (
    foldKeyboardVariants(left) === foldKeyboardVariants(right) ||
    isCorrectAnswer(left, [right], languageCode)
  );
}

function isSameTokenAndCase(left: string, right: string, languageCode: LanguageCode): boolean {
  return hasCapital(left) === hasCapital(right) && isSameToken(left, right, languageCode);
}

function compareTokens(
  before: string,
  after: string,
  languageCode: LanguageCode,
  isCompared: (token: string) => boolean,
  isEqual: typeof isSameToken,
): MarkedDifference {
  const toTokens = (text: string): TextSpan[] =>
    splitTokens(text, languageCode).map((token) => ({ text: token, isMarked: false }));
  const beforeTokens = toTokens(before);
  const afterTokens = toTokens(after);
  const changes = diffArrays(
    beforeTokens.filter(({ text }) => isCompared(text)),
    afterTokens.filter(({ text }) => isCompared(text)),
    { comparator: (left, right) => isEqual(left.text, right.text, languageCode) },
  );
  for (const change of changes) {
    for (const token of change.value) token.isMarked = change.added || change.removed;
  }
  return { before: mergeSpans(beforeTokens), after: mergeSpans(afterTokens) };
}

/** Marks the words that differ. Punctuation and case are marked only when no word does. */
export function markDifference(
  before: string,
  after: string,
  languageCode: LanguageCode,
): MarkedDifference {
  const wordDifference = compareTokens(before, after, languageCode, isWord, isSameToken);
  const hasMarks = [...wordDifference.before, ...wordDifference.after].some(
    (span) => span.isMarked,
  );
  return hasMarks
    ? wordDifference
    : compareTokens(before, after, languageCode, isVisible, isSameTokenAndCase);
}

/** The accepted form that the learner was aiming at: the first of those sharing the most words. */
export function findClosestAnswer(
  typed: string,
  answers: readonly string[],
  languageCode: LanguageCode,
): string {
  const toWords = (text: string): string[] =>
    splitWords(removeAccents(foldKeyboardVariants(text).toLowerCase()), languageCode);
  const typedWords = new Set(toWords(typed));
  const scores = answers.map((answer) => {
    const words = new Set(toWords(answer));
    return (
      [...words].filter((word) => typedWords.has(word)).length / (words.size + typedWords.size)
    );
  });
  return answers[scores.indexOf(Math.max(...scores))] ?? '';
}
