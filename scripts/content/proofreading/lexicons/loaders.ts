import type { Lexicon } from '@/scripts/content/proofreading/lexicon';
import type { LanguageCode } from '@/types/language';

import { addFrenchLexicon } from './french';
import { addGermanLexicon } from './german';
import { addGreekLexicon } from './greek';
import { addItalianLexicon } from './italian';
import { addPortugueseLexicon } from './portuguese';
import { addSpanishLexicon } from './spanish';

/** Adds `lexicon.*` sets and tables from packages. `packWords` is every word form in the pack. */
type LexiconLoader = (lexicon: Lexicon, packWords: Set<string>) => void;

/** A language without a loader has only the sets and tables of its YAML and its pack. */
export const LEXICON_LOADERS: Partial<Record<LanguageCode, LexiconLoader>> = {
  de: addGermanLexicon,
  el: addGreekLexicon,
  es: addSpanishLexicon,
  fr: addFrenchLexicon,
  it: addItalianLexicon,
  pt: addPortugueseLexicon,
};
