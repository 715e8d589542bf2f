import { createSearchIndex } from '@/rules/search';

function searchTexts(texts, query) {
  const items = texts.map((text) => ({ text }));
  return createSearchIndex((item) => item.text)
    .filterItems(items, query)
    .map((item) => item.text);
}

test.each([
  ['ESTACION', '¿Dónde está la estación?'],
  ['estación donde?', '¿Dónde está la estación?'],
  ['café', 'cafe'],
  ["l'oeuf", 'l’œuf'],
  ['strasse', 'die Straße'],
  ['istanbul', 'İstanbul'],
  ['ISIK', 'ışık'],
  ['ΚΟΣ', 'κόσμος'],
  ['انا', 'أَنَا'],
  ['ｺｰﾋｰ', 'コーヒーをください'],
  ['학생'.normalize('NFD'), '저는 학생이에요'],
  ['(', 'tú (informal)'],
])('the query "%s" finds only "%s"', (query, text) => {
  expect(searchTexts(['other', text], query)).toEqual([text]);
});

test.each([
  ['one term is absent', 'donde hotel', '¿Dónde está?'],
  ['the query is a regular expression', '.*', 'hola'],
  ['a dakuten differs', 'かき', 'かぎ'],
])('nothing matches when %s', (_, query, text) => {
  expect(searchTexts([text], query)).toEqual([]);
});

test('a blank query returns every item in order', () => {
  expect(searchTexts(['b', 'a'], ' \u3000')).toEqual(['b', 'a']);
});

test('an item’s text is read once across queries', () => {
  const getText = jest.fn((item) => item.text);
  const index = createSearchIndex(getText);
  const items = [{ text: 'hola' }];
  index.addItems(items);
  index.filterItems(items, 'h');
  index.filterItems(items, 'ho');
  expect(getText).toHaveBeenCalledTimes(1);
});
