import fc from 'fast-check';

import { findClosestAnswer, markDifference } from '@/rules/text-diff';

import { PROPERTY_OPTIONS } from './support';

function formatSpans(spans) {
  return spans.map(({ text, isMarked }) => (isMarked ? `[${text}]` : text)).join('');
}

const removeBrackets = (text) => text.replace(/[[\]]/g, '');
const SEGMENTER = new Intl.Segmenter('en');
const splitGraphemes = (text) => Array.from(SEGMENTER.segment(text), ({ segment }) => segment);

test.each([
  ['a changed word', 'es', 'Yo tengo 20 [año]', 'Yo tengo 20 [años]'],
  ['an inserted word', 'es', 'Veo Ana', 'Veo [a] Ana'],
  ['a removed word', 'es', 'Busco [por] pan', 'Busco pan'],
  ['the wrong word, not case or punctuation', 'es', '[donde] vives', '¿[Dónde] vives?'],
  ['the wrong word, not an apostrophe’s shape', 'fr', 'j’ai [un] maison', "J'ai [une] maison."],
  ['the wrong word, not omitted vowel marks', 'ar', 'هي [طالب]', 'هِيَ [طَالِبَة]'],
  ['a whole Hindi word', 'hi', '[मेरा] किताब', '[मेरी] किताब'],
  ['a Japanese character', 'ja', '猫[を]好きです', '猫[が]好きです'],
  ['a kana with its combining dakuten', 'ja', 'か[き]', 'か[き\u3099]'],
  ['a character outside the basic plane', 'zh', '[𠮷]林', '[𠮟]林'],
  ['punctuation when no word differs', 'de', 'Ich weiß dass', 'Ich weiß[,] dass'],
  ['punctuation, not omitted vowel marks', 'ar', 'نعم شكرا', 'نَعَمْ[،] شُكْرًا'],
  ['capitalization when no word differs', 'de', 'Ich habe einen [hund]', 'Ich habe einen [Hund]'],
  ['nothing in equal texts', 'es', 'Hola.', 'Hola.'],
])('markDifference marks %s', (_, code, expectedBefore, expectedAfter) => {
  const { before, after } = markDifference(
    removeBrackets(expectedBefore),
    removeBrackets(expectedAfter),
    code,
  );
  expect([formatSpans(before), formatSpans(after)]).toEqual([expectedBefore, expectedAfter]);
});

test.each(['es', 'ja'])('%s: spans rejoin to the text and never split a grapheme', (code) => {
  const graphemes = [
    'a',
    'e\u0301',
    'き\u3099',
    'ﾊﾟ',
    '𠮷',
    'कि',
    'بَ',
    '👍🏽',
    '👍🏿',
    '❤\ufe0f',
    ' ',
    ',',
  ];
  const texts = fc.string({ unit: fc.constantFrom(...graphemes) });
  fc.assert(
    fc.property(texts, texts, (beforeText, afterText) => {
      const { before, after } = markDifference(beforeText, afterText, code);
      expect(before.flatMap(({ text }) => splitGraphemes(text))).toEqual(
        splitGraphemes(beforeText),
      );
      expect(after.flatMap(({ text }) => splitGraphemes(text))).toEqual(splitGraphemes(afterText));
    }),
    PROPERTY_OPTIONS,
  );
});

test.each([
  ['yo soy cansada', 'Yo estoy cansada.'],
  ['soy cansado', 'Estoy cansado.'],
  ['', 'Estoy cansado.'],
])('the accepted form closest to "%s" is "%s"', (typed, expected) => {
  const answers = ['Estoy cansado.', 'Yo estoy cansado.', 'Yo estoy cansada.'];
  expect(findClosestAnswer(typed, answers, 'es')).toBe(expected);
});
