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

const removeSpaces = (text: string): string => text.replace(/\s/g, '');

function romanizeKana(reading: string): string {
  const spokenKana = reading.replace(
    /[ぁ-ゖァ-ヺー]+/g,
    (word) => SPOKEN_FORMS[word] ?? word.replace(ATTACHED_PARTICLE, '$1わ'),
  );
  return toRomaji(spokenKana, { customRomajiMapping: LOANWORD_SYLLABLES }).replace(
    /([.,!?])(?=\p{L})/gu,
    '$1 ',
  );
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
