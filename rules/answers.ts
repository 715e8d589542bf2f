import type { LanguageCode } from '@/types/language';

import { isSameArabicWord } from './arabic-vowels';
import { foldKeyboardVariants } from './keyboard-folding';
import { removeAccents, toLowerCase, usesWordSpaces } from './orthography';

const PUNCTUATION_TOKEN = /^[.,!?;:~]$/;

function foldPunctuation(text: string, languageCode: LanguageCode): string {
  return (languageCode === 'el' ? text.replace(/;/g, '?') : text)
    .replace(/[¿¡]/g, ' ')
    .replace(/[。।॥۔|]/g, '.')
    .replace(/[、،]/g, ',')
    .replace(/[؟⁇⁈⁉]/g, '?')
    .replace(/‼/g, '!')
    .replace(/[؛·]/g, ';')
    .replace(/〜/g, '~');
}

/** Splits an answer into words and inner punctuation marks. Final punctuation is dropped. */
function tokenizeAnswer(text: string, languageCode: LanguageCode): string[] {
  const folded = foldPunctuation(foldKeyboardVariants(text), languageCode);
  const spaced = usesWordSpaces(languageCode) ? folded : folded.replace(/ /g, '');
  // Japanese commas only mark a pause, so one may stand after any phrase.
  const significant = languageCode === 'ja' ? spaced.replace(/,/g, '') : spaced;
  const tokens = significant.match(/[.,!?;:~]|[^.,!?;:~ ]+/g) ?? [];
  const lastWordIndex = tokens.findLastIndex((token) => !PUNCTUATION_TOKEN.test(token));
  return tokens.slice(0, lastWordIndex + 1);
}

function foldCase(word: string, languageCode: LanguageCode): string {
  return toLowerCase(word, languageCode).replace(/œ/g, 'oe').replace(/æ/g, 'ae');
}

/** Compares two lower-cased words by what capitals can show: no ß, no tonos and a single sigma. */
function isSameInCapitals(typed: string, accepted: string, languageCode: LanguageCode): boolean {
  if (languageCode !== 'el') return typed === accepted.replace(/ß/g, 'ss');
  // Without the tonos a vowel pair can gain a diaeresis: τσάι is ΤΣΑΪ.
  const typedWithoutDiaeresis = typed.normalize('NFD').replace(/\u0308/g, '');
  return typedWithoutDiaeresis.toUpperCase() === removeAccents(accepted).toUpperCase();
}

function isSameWord(typed: string, accepted: string, languageCode: LanguageCode): boolean {
  const typedWord = foldCase(typed, languageCode);
  const acceptedWord = foldCase(accepted, languageCode);
  if (typedWord === acceptedWord) return true;
  if (languageCode === 'ar') return isSameArabicWord(typedWord, acceptedWord);
  const isInCapitals = typed.length > 1 && !/\p{Ll}/u.test(typed);
  return isInCapitals && isSameInCapitals(typedWord, acceptedWord, languageCode);
}

export function isCorrectAnswer(
  typed: string,
  accepted: readonly string[],
  languageCode: LanguageCode,
): boolean {
  const typedTokens = tokenizeAnswer(typed, languageCode);
  if (typedTokens.length === 0) return false;
  return accepted.some((answer) => {
    const acceptedTokens = tokenizeAnswer(answer, languageCode);
    return (
      acceptedTokens.length === typedTokens.length &&
      typedTokens.every((token, index) =>
        isSameWord(token, acceptedTokens[index] ?? '', languageCode),
      )
    );
  });
}

/** True when `typed` is wrong and would be right if accents were ignored. */
export function differsOnlyInAccents(
  typed: string,
  accepted: readonly string[],
  languageCode: LanguageCode,
): boolean {
  const removeMarks = (text: string): string =>
    removeAccents(toLowerCase(text.normalize('NFC'), languageCode)).replace(/ı/g, 'i');
  return (
    !isCorrectAnswer(typed, accepted, languageCode) &&
    isCorrectAnswer(removeMarks(typed), accepted.map(removeMarks), languageCode)
  );
}

export function removeCommas(answer: string): string {
  return answer.replace(/\s*[,、，،]\s*/g, ' ').trim();
}
