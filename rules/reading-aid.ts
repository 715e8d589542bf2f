import { toRomaji } from 'wanakana';

import type { LanguageCode } from '@/types/language';

/** Words whose kana are not pronounced as written. */
const SPOKEN_FORMS: Record<string, string> = {
  は: 'わ',
  へ: 'え',
  を: 'お',
  には: 'にわ',
  じつは: 'じつわ',
  または: 'またわ',
  こんにちは: 'こんにちわ',
  こんばんは: 'こんばんわ',
};

/** The particle は with no space before it: after katakana, and in ては and では. */
const ATTACHED_PARTICLE = /([ァ-ヺーてで])は(?=$|あり|な[いか]|いけ)/;

/** Hepburn spellings that wanakana lacks. It looks katakana up by their hiragana. */
const LOANWORD_SYLLABLES = {
  ふぁ: 'fa',
  ふぃ: 'fi',
  ふぇ: 'fe',
  ふぉ: 'fo',
  てぃ: 'ti',
  でぃ: 'di',
  うぃ: 'wi',
  うぇ: 'we',
  うぉ: 'wo',
};

/** Verbs whose final う is a syllable of its own, not the second half of a long vowel. */
const VERBS_ENDING_IN_U = ['おもう', 'さそう', 'かよう', 'まよう', 'ひろう', 'やとう', 'すう'];

const MACRON = '\u0304';

const removeSpaces = (text: string): string => text.replace(/\s/g, '');

function romanizeWord(word: string): string {
  const spokenKana = SPOKEN_FORMS[word] ?? word.replace(ATTACHED_PARTICLE, '$1わ');
  const romaji = toRomaji(spokenKana, { customRomajiMapping: LOANWORD_SYLLABLES });
  if (VERBS_ENDING_IN_U.includes(word)) return romaji;
  // Without ー, a doubled a, i or e usually spans two morphemes, so it keeps both letters.
  const longVowels = word.includes('ー') ? /aa|ii|uu|ee|o[ou]/g : /uu|o[ou]/g;
  return romaji.replace(longVowels, (vowels) => vowels.charAt(0) + MACRON).normalize('NFC');
}

function romanizeKana(reading: string): string {
  // The second pass converts the punctuation between the words.
  const romaji = toRomaji(reading.replace(/[ぁ-ゖァ-ヺー]+/g, romanizeWord));
  return romaji.replace(/([.,!?])(?=\p{L})/gu, '$1 ');
}

/** The lines shown under `text`. Japanese gets romaji, after the kana when the text has kanji. */
export function listReadingLines(
  text: string,
  reading: string,
  languageCode: LanguageCode,
): string[] {
  if (languageCode !== 'ja') return [reading];
  const romaji = romanizeKana(reading);
  return removeSpaces(reading) === removeSpaces(text) ? [romaji] : [reading, romaji];
}
