import { removeAccents } from '@/rules/orthography';
import type { Lexicon } from '@/scripts/content/proofreading/lexicon';

import { listAccentRestorations } from './accents';
import { readDictionaryFile } from './packages';

/** Restores the stress of the pack's words, unless the dictionary has another stress for them. */
export function addGreekLexicon(lexicon: Lexicon, packWords: Set<string>): void {
  // This dictionary lists every form in full, one a line.
  const dictionaryText = readDictionaryFile(require.resolve('dictionary-el'), 'index.dic');
  const spellings = removeAccents(dictionaryText).split(/\r?\n/);
  const packSpellings = new Set([...packWords].map(removeAccents));
  const forms = new Set(
    dictionaryText.split(/\r?\n/).filter((_, index) => packSpellings.has(spellings[index] ?? '')),
  );
  const isWord = (spelling: string): boolean => forms.has(spelling) || packWords.has(spelling);
  lexicon.addEntries('lexicon.accented', listAccentRestorations(forms, isWord));
}
