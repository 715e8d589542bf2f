import { listSpellingCorrections } from '@/scripts/content/proofreading/lexicons/spanish-misspellings';

function createCorrections(frequentWords: string[], rareNouns: string[] = []): Map<string, string> {
  const isWord = (spelling: string): boolean => [...frequentWords, ...rareNouns].includes(spelling);
  return new Map(
    listSpellingCorrections(new Set(frequentWords), new Set(rareNouns), ['collision'], isWord),
  );
}

test('corrects a misspelling that has one source', () => {
  expect(createCorrections(['gobierno']).get('govierno')).toBe('gobierno');
});

test('skips a misspelling that has two sources', () => {
  expect(createCorrections(['contado', 'cortado']).has('cotado')).toBe(false);
});

test('skips a spelling that is a word', () => {
  expect(createCorrections(['tuvimos'], ['tubimos']).has('tubimos')).toBe(false);
});

test('corrects only the English spelling of a rare noun', () => {
  expect([...createCorrections([], ['colisiones'])]).toEqual([['collisiones', 'colisiones']]);
});
