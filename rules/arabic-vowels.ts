const VOWEL_MARKS = /[\u064b-\u0652\u0670]/g;
const LETTER_WITH_MARKS = /[^\u064b-\u0652\u0670][\u064b-\u0652\u0670]*/g;
const SHORT_VOWEL = /[\u064b-\u0650\u0652]/;
const SHADDA = '\u0651';
const SUKUN = '\u0652';

export function removeVowelMarks(text: string): string {
  return text.replace(VOWEL_MARKS, '');
}

function splitLetters(word: string): string[] {
  // The fathatan may be written on a final alif or on the letter before it.
  return word.replace(/([اى])\u064b/g, '\u064b$1').match(LETTER_WITH_MARKS) ?? [];
}

function hasContradictingMark(typedLetter: string, acceptedLetter: string): boolean {
  if (typedLetter.includes(SUKUN) && acceptedLetter.includes(SHADDA)) return true;
  const acceptedVowel = SHORT_VOWEL.exec(acceptedLetter)?.[0];
  if (acceptedVowel === undefined) return false;
  const typedVowel = SHORT_VOWEL.exec(typedLetter)?.[0] ?? acceptedVowel;
  const addsShadda = typedLetter.includes(SHADDA) && !acceptedLetter.includes(SHADDA);
  return typedVowel !== acceptedVowel || addsShadda;
}

/** True when the letters are equal and no mark in `typed` contradicts one in `accepted`. */
export function isSameArabicWord(typed: string, accepted: string): boolean {
  if (removeVowelMarks(typed) !== removeVowelMarks(accepted)) return false;
  const acceptedLetters = splitLetters(accepted);
  return !splitLetters(typed).some((letter, index) =>
    hasContradictingMark(letter, acceptedLetters[index] ?? ''),
  );
}
