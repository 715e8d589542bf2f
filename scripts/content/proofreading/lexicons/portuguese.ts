import type { Lexicon } from '@/scripts/content/proofreading/lexicon';

import { listAccentRestorations } from './accents';
import { listEnglishWords } from './english';
import { HunspellDictionary } from './hunspell';

/** The dictionary expands to millions of forms, so only the pack's words are restored. */
export function addPortugueseLexicon(lexicon: Lexicon, packWords: Set<string>): void {
  const dictionary = new HunspellDictionary(require.resolve('dictionary-pt'));
  const isWord = (spelling: string): boolean => dictionary.hasWord(spelling);
  lexicon.addWords('lexicon.foreign', listEnglishWords());
  lexicon.addEntries(
    'lexicon.accented',
    listAccentRestorations([...packWords].filter(isWord), isWord),
  );
}
