import { capitalizeFirstLetter } from '@/rules/orthography';
import { partsJoinToText } from '@/rules/sentence-parts';
import { describeExcessLength, formatCount, formatPrice } from '@/utils/format';
import { cleanInput, hashText } from '@/utils/text';

test.each([
  ['composes letters', 'an\u0303o', 'año'],
  ['collapses spaces', ' a\u00a0\t b ', 'a b'],
  ['normalizes line ends', 'a\r\nb\rc', 'a\nb\nc'],
  ['removes direction marks and control characters', '\u202ba\u0000b\u202c', 'ab'],
  ['keeps the joiner of an emoji', '👩\u200d🍳', '👩\u200d🍳'],
  ['empties text with nothing visible', '\u200d \u200c', ''],
])('cleanInput %s', (_, text, expected) => {
  expect(cleanInput(text)).toBe(expected);
});

test('hashText matches the FNV-1a test vector, on which exported checksums depend', () => {
  expect(hashText('foobar')).toBe(0xbf9cf968);
});

test.each([
  [500, null],
  [501, 'That’s 1 character too long. The limit is 500.'],
])('the length limit counts %i emoji as code points', (count, expected) => {
  expect(describeExcessLength('😀'.repeat(count), 500)).toBe(expected);
});

test.each([
  [0, '0 lessons'],
  [1, '1 lesson'],
  [1200, '1,200 lessons'],
])('a count of %i is formatted as "%s"', (count, expected) => {
  expect(formatCount(count, 'lesson')).toBe(expected);
});

test('a price has two decimals', () => {
  expect(formatPrice(1050)).toBe('$10.50');
});

test.each([
  ['es', '¿él es?', '¿Él es?'],
  ['tr', 'iyi', 'İyi'],
  ['tr', 'ılık', 'Ilık'],
  ['es', '20 años', '20 años'],
])('%s: "%s" starts a sentence as "%s"', (code, text, expected) => {
  expect(capitalizeFirstLetter(text, code)).toBe(expected);
});

test.each([
  [['Dónde', 'está'], true],
  [['está', 'Dónde'], false],
  [['Donde', 'esta'], false],
  [['Dónde'], false],
  [[], false],
])('the parts %j join to "¿Dónde está?": %s', (texts, expected) => {
  const parts = texts.map((text) => ({ text, gloss: '', role: 'verb' }));
  expect(partsJoinToText(parts, '¿Dónde está?')).toBe(expected);
});
