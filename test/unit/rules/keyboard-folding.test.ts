import { foldKeyboardVariants } from '@/rules/keyboard-folding';

function listCharacters(firstCodePoint, lastCodePoint) {
  return Array.from({ length: lastCodePoint - firstCodePoint + 1 }, (_, index) =>
    String.fromCodePoint(firstCodePoint + index),
  );
}

const HALF_WIDTH_KANA = listCharacters(0xff61, 0xff9f);

test.each([
  ['full-width ASCII', listCharacters(0xff01, 0xff5e).filter((character) => character !== '｀')],
  ['half-width kana', HALF_WIDTH_KANA],
  ['half-width kana with a dakuten', HALF_WIDTH_KANA.map((kana) => `${kana}ﾞ`)],
  ['half-width kana with a handakuten', HALF_WIDTH_KANA.map((kana) => `${kana}ﾟ`)],
  ['Arabic presentation forms', [...listCharacters(0xfe80, 0xfefc), '\ufdf2']],
  ['Latin ligatures', listCharacters(0xfb00, 0xfb04)],
])('the table of %s agrees with NFKC', (_, texts) => {
  expect(texts.map(foldKeyboardVariants)).toEqual(texts.map((text) => text.normalize('NFKC')));
});

test('a full-width grave accent folds to an apostrophe, as the ASCII one does', () => {
  expect(foldKeyboardVariants('｀`')).toBe("''");
});
