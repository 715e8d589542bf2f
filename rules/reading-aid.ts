import { toRomaji } from 'wanakana';

import type { LanguageCode } from '@/types/language';

/** Words whose kana are not pronounced as written. */
const SPOKEN_FORMS: Record<string, string> = {
  は: 'わ',
  へ: 'え',
  を: 'お',
  じつは: 'じつわ',
  または: 'またわ',
  こんにちは: 'こんにちわ',
  こんばんは: 'こんばんわ',
};

/** The particle は with no space before it: after katakana, and in ては, では and には. */
const ATTACHED_PARTICLE = /([ァ-ヺーてでに])は(?=$|あり|な[いか]|い[かきけ])/;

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

/** A morpheme boundary between two vowels that look like one long vowel: o-okuri, mizu-umi. */
const MORPHEME_BOUNDARY = /(?<=^お)(?=おくり|おしえ|うかがい|うけ|うち)|(?<=みず)(?=うみ)/;

const MACRON = '\u0304';

const removeSpaces = (text: string): string => text.replace(/\s/g, '');

function romanizeWord(word: string): string {
  const spokenKana = SPOKEN_FORMS[word] ?? word.replace(ATTACHED_PARTICLE, '$1わ');
  const romaji = toRomaji(spokenKana, { customRomajiMapping: LOANWORD_SYLLABLES });
  if (VERBS_ENDING_IN_U.includes(word)) return romaji;
  // A doubled a, i or e usually spans two morphemes, except with ー and in kinship terms (おかあさん).
  const longVowels = /ー|[あえ]さん/.test(word) ? /aa|ii|uu|ee|o[ou]/g : /uu|o[ou]/g;
  return romaji.replace(longVowels, (vowels) => vowels.charAt(0) + MACRON).normalize('NFC');
}

function romanizeKana(reading: string): string {
  const romanizedWords = reading.replace(/[ぁ-ゖァ-ヺー]+/g, (word) =>
    word.split(MORPHEME_BOUNDARY).map(romanizeWord).join(''),
  );
  // The second pass converts the punctuation between the words.
  const romaji = toRomaji(romanizedWords);
  return romaji.replace(/([.,!?])(?=\p{L})/gu, '$1 ');
}

/** The lines shown under `text`. Japanese gets romaji, after the kana when the text has kanji. */
export function formatReading(
  text: string,
  reading: string | undefined,
  languageCode: LanguageCode,
): string {
  if (!reading || languageCode !== 'ja') return reading ?? '';
  const romaji = romanizeKana(reading);
  return removeSpaces(reading) === removeSpaces(text) ? romaji : `${reading}\n${romaji}`;
}
