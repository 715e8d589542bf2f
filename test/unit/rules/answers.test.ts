import { readFileSync } from 'node:fs';

import { differsOnlyInAccents, isCorrectAnswer, removeCommas } from '@/rules/answers';

// The fixture and the tables in this file are model-labelled.
const FIXTURE_CASES = readFileSync(require.resolve('@/test/fixtures/answer-cases.jsonl'), 'utf8')
  .trim()
  .split('\n')
  .map((line) => JSON.parse(line));

describe('isCorrectAnswer', () => {
  test.each(FIXTURE_CASES)('$lang, $kind: $why', ({ typed, accepted, lang, correct }) => {
    expect(isCorrectAnswer(typed, accepted, lang)).toBe(correct);
  });

  test.each([
    ['surrounding tabs and line breaks', 'es', '\t hola\r\n', 'Hola.'],
    ['a left curly apostrophe', 'fr', 'l‘eau', "l'eau"],
    ['a modifier-letter apostrophe', 'tr', 'Ankaraʼda', "Ankara'da"],
    ['an acute accent key as the apostrophe', 'it', 'l´acqua', "l'acqua"],
    ['a tonos key as the apostrophe', 'el', 'σ\u0384 αγαπώ', "Σ' αγαπώ."],
    ['a no-break hyphen', 'fr', 'est\u2011il', 'est-il'],
    ['straight quotes for guillemets', 'fr', 'Il dit "oui"', 'Il dit «\u00a0oui\u00a0».'],
    ['a thin space', 'de', 'guten\u2009Tag', 'Guten Tag!'],
    ['no space after a comma', 'es', 'sí,claro', 'Sí, claro.'],
    ['decomposed Hangul', 'ko', '학생'.normalize('NFD'), '학생'],
    ['a decomposed hamza', 'ar', 'ا\u0654نا', 'أنا'],
    ['two stacked combining marks', 'zh', 'nu\u0308\u030c', 'nǚ'],
    ['full-width Latin letters', 'ja', 'Ｔシャツ', 'tシャツ'],
    ['half-width voiced katakana', 'ja', 'ﾃﾚﾋﾞ', 'テレビ'],
    ['a byte order mark and a soft hyphen', 'de', '\ufeffBahn\u00adhof', 'Bahnhof'],
    ['a zero-width space before a combining mark', 'es', 'si\u200b\u0301', 'sí'],
    ['an Arabic letter mark', 'ar', '\u061cنعم', 'نعم'],
    ['an ideographic variation selector', 'ja', '辻\u{e0100}さん', '辻さん'],
    ['a combining grapheme joiner', 'de', 'scho\u034f\u0308n', 'schön'],
    ['a Hangul filler', 'ko', '물\u3164', '물'],
    ['ideographic spaces between words', 'zh', '我\u3000很\u3000忙', '我很忙。'],
    ['oe for œ', 'fr', 'ma soeur', 'ma sœur'],
    ['OE for Œ', 'fr', 'UN OEUF', 'un œuf'],
    ['SS for ß in capitals', 'de', 'ICH HEISSE ANNA', 'Ich heiße Anna.'],
    ['ß kept among capitals', 'de', 'STRAßE', 'Straße'],
    ['a capital dotless I', 'tr', 'Işık', 'ışık'],
    ['a capital I outside Turkish', 'it', 'I LIBRI', 'i libri'],
    ['Greek capitals without the tonos', 'el', 'ΚΑΛΟΣ ΦΙΛΟΣ', 'καλός φίλος'],
    ['Greek capitals with the tonos', 'el', 'ΚΑΛΌΣ', 'καλός'],
    ['Greek capitals that keep the diaeresis', 'el', 'ΠΡΟΪΟΝ', 'προϊόν'],
    ['Greek capitals that gain a diaeresis', 'el', 'ΤΣΑΪ', 'τσάι'],
    ['a capital sigma before an apostrophe', 'el', "ΔΩΣ' ΤΟ", "δώσ' το"],
    ['an opening mark inside the sentence', 'es', 'Hola, qué tal', 'Hola, ¿qué tal?'],
    ['a bar for the final danda', 'hi', 'मैं ठीक हूँ |', 'मैं ठीक हूँ।'],
    ['a bar for an inner danda', 'hi', 'हाँ| ठीक है', 'हाँ। ठीक है।'],
    ['a double danda', 'hi', 'नमस्ते॥', 'नमस्ते'],
    ['a final ano teleia', 'el', 'ναι\u0387', 'Ναι.'],
    ['a final Arabic comma', 'ar', 'نعم،', 'نعم.'],
    ['a final wave dash', 'ja', 'ありがとう〜', 'ありがとう。'],
    ['a final Chinese ellipsis', 'zh', '好……', '好。'],
    ['a final midline ellipsis', 'zh', '好⋯⋯', '好。'],
    ['a final two-dot leader', 'ja', 'はい‥', 'はい。'],
    ['a final emoji-style double mark', 'es', 'hola‼\ufe0f', '¡Hola!'],
    ['only some of the vowel marks', 'ar', 'كِتاب', 'كِتَابٌ'],
    ['a shadda without its vowel', 'ar', 'مدرّس', 'مُدَرِّس'],
    ['a shadda typed before its vowel', 'ar', 'مدر\u0651\u0650س', 'مدر\u0650\u0651س'],
  ])('accepts %s', (_, code, typed, accepted) => {
    expect(isCorrectAnswer(typed, [accepted], code)).toBe(true);
  });

  test.each([
    ['n for ñ', 'es', 'ano', 'año'],
    ['an added accent', 'es', 'él libro', 'el libro'],
    ['Latin capitals without their accent', 'es', 'ESTA', 'está'],
    ['ss for ß in lower case', 'de', 'Masse', 'Maße'],
    ['oe for ö', 'de', 'schoen', 'schön'],
    ['Greek lower case without the tonos', 'el', 'καλημερα', 'καλημέρα'],
    ['Greek capitals with a misplaced tonos', 'el', 'ΠΟΤΈ', 'πότε'],
    ['a missing space in a spaced language', 'es', 'porque', 'por que'],
    ['a missing space in Korean', 'ko', '저는학생이에요', '저는 학생이에요'],
    ['a missing final apostrophe', 'it', 'un po', "un po'"],
    ['a missing comma that no accepted form omits', 'de', 'Er sagt dass', 'Er sagt, dass'],
    ['a prefix of the answer', 'es', 'Soy', 'Soy Ana.'],
    ['an extra word', 'es', 'Soy Ana. Hola', 'Soy Ana.'],
    ['another word order', 'de', 'Heute ich gehe', 'Heute gehe ich'],
    ['hiragana for katakana', 'ja', 'ぱん', 'パン'],
    ['a half-width dakuten for a handakuten', 'ja', 'ﾊﾞﾝ', 'パン'],
    ['one contradicting vowel among omitted ones', 'ar', 'كُتب', 'كَتَبَ'],
    ['a contradicting case ending', 'ar', 'كتابٍ', 'كِتَابٌ'],
    ['a shadda on a single consonant', 'ar', 'درّس', 'دَرَسَ'],
    ['invisible characters alone', 'es', '\u200b\u200e', 'sí'],
  ])('rejects %s', (_, code, typed, accepted) => {
    expect(isCorrectAnswer(typed, [accepted], code)).toBe(false);
  });
});

describe('differsOnlyInAccents', () => {
  test.each([
    ['es', 'donde esta', '¿Dónde está?'],
    ['fr', 'j’ai un pére', "J'ai un père."],
    ['de', 'SCHON', 'schön'],
    ['tr', 'nasilsin', 'Nasılsın?'],
    ['el', 'ποτέ', 'πότε'],
  ])('%s: names the accent as the fault in "%s"', (code, typed, accepted) => {
    expect(differsOnlyInAccents(typed, [accepted], code)).toBe(true);
  });

  test.each([
    ['a correct answer', 'es', 'está', 'está'],
    ['an answer with another fault too', 'es', 'donde es', '¿Dónde está?'],
    ['a missing dakuten', 'ja', 'かき', 'かぎ'],
    ['a wrong vowel sign', 'hi', 'दीन', 'दिन'],
    ['an empty answer', 'es', '', 'sí'],
  ])('is false for %s', (_, code, typed, accepted) => {
    expect(differsOnlyInAccents(typed, [accepted], code)).toBe(false);
  });
});

test.each([
  ['Sí, claro, Ana.', 'Sí claro Ana.'],
  ['نعم، شكرا', 'نعم شكرا'],
  ['你好，安娜', '你好 安娜'],
])('removeCommas turns "%s" into "%s"', (answer, expected) => {
  expect(removeCommas(answer)).toBe(expected);
});
