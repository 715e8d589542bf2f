import { splitWords } from '@/scripts/content/proofreading/notation';

import { HunspellDictionary } from './hunspell';

/** Frequent words that show a sentence to be English. A pack's own words are subtracted. */
export const ENGLISH_MARKERS = splitWords(`
  about after again all also always am and any are aren' at be because been before both but by can
  can' could did didn' do does doesn' doing don' each english every explain for from get give go
  going good got had has have he hello help her here him his how i i' if in into is isn' it it' its
  just know let' like little love make many mean means more much my need never not now of only or
  other our out please really right said say she should some sorry speak than thank thanks that that'
  the their them then there these they think this those to today too understand up us use very want
  was we went were what what' when where which who why will with word would wrong yes you you' your
`);

/** English words and names, in lower case. */
export function listEnglishWords(): string[] {
  const dictionary = new HunspellDictionary(require.resolve('dictionary-en'));
  return dictionary.entries
    .flatMap((entry) => dictionary.listForms(entry))
    .map((form) => form.toLowerCase());
}
