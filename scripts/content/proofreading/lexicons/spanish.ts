import { removeAccents } from '@/rules/orthography';
import type { Lexicon } from '@/scripts/content/proofreading/lexicon';

import { listAccentCorrections, listAccentRestorations } from './accents';
import { listEnglishWords } from './english';
import { HunspellDictionary, type DictionaryEntry } from './hunspell';
import { addConjugation } from './spanish-conjugation';
import { listSpellingCorrections } from './spanish-misspellings';
import { FREQUENT_LEMMAS } from './spanish-vocabulary';

const NAME = /\p{Lu}/u;
const CONJUGATION_FLAG = /[REIX]/;
/** Attached pronouns, which the dictionary lists only for transitive verbs in common use. */
const CLITIC_FLAG = /[À-ú]/;
/** Suffixes that derive nouns: -ción, -dura, -aje, -ancia, -idad, -ería, -eza, -ismo, -miento. */
const NOUN_SUFFIX_FLAG = /[ABCFJKLMOPQ]/;
const LETTER_GROUPS = ['aá', 'eé', 'ií', 'oó', 'uú'];
const PLURAL_FLAG = 'S';
const FEMININE_FLAG = 'G';
const PARTICIPLE_FLAG = 'D';
/** Vosotros forms and literary subjunctives, left out to keep the tables small. */
const RARE_VERB_FORM = /(?<!(dieci|veinti)s)(áis|éis|ais|eis|[áé][sr]emos)$/;
/** Second-person, future and conditional forms, whose misspellings are left out for the same reason. */
const INFREQUENT_VERB_FORM = /([^o]s|ste|r[éá]n?|r(e|ía)mos|rían?|(ába|ía)mos)$/;

function findOnlyForm(forms: string[], ending: RegExp): string | undefined {
  const [form, ...otherForms] = new Set(forms.filter((candidate) => ending.test(candidate)));
  return otherForms.length === 0 ? form : undefined;
}

/** The dictionary does not label forms, so the two present moods are told by length and ending. */
function addSubjunctive(lexicon: Lexicon, infinitive: string, forms: string[]): void {
  const shortForms = forms.filter((form) => form.length <= infinitive.length + 1);
  const endings = infinitive.endsWith('ar') ? [/as$/, /es$/] : [/es$/, /[^í]as$/];
  const [indicative, subjunctive] = endings.map((ending) =>
    findOnlyForm(shortForms, ending)?.slice(0, -1),
  );
  if (!indicative || !subjunctive) return;
  lexicon.addEntries(
    'lexicon.subjunctive',
    ['', 's', 'n'].map((ending) => [indicative + ending, subjunctive + ending]),
  );
}

function addEntry(
  lexicon: Lexicon,
  dictionary: HunspellDictionary,
  entry: DictionaryEntry,
  vocabulary: Set<string>,
): void {
  const { stem, flags } = entry;
  const addPlural = (singular: string): void => {
    const [plural] = dictionary.applyFlag(singular, PLURAL_FLAG);
    if (!plural) return;
    lexicon.addEntries('lexicon.plural', [[singular, plural]]);
    lexicon.addWords('lexicon.common', [singular, plural]);
  };
  const isCommonVerb = vocabulary.has(stem) || flags.some((flag) => CLITIC_FLAG.test(flag));
  const conjugatedForms: string[] = [];

  lexicon.addWords('lexicon.common', [stem]);
  for (const flag of flags) {
    const forms = dictionary.applyFlag(stem, flag);
    if (CONJUGATION_FLAG.test(flag)) {
      conjugatedForms.push(...forms);
      lexicon.addWords('lexicon.verb', forms);
      if (!isCommonVerb) continue;
      lexicon.addWords('lexicon.common-verb', forms);
    }
    lexicon.addWords(CLITIC_FLAG.test(flag) ? 'lexicon.verb-with-clitic' : 'lexicon.common', forms);
    const singulars = forms.filter((form) => !form.endsWith('s'));
    if (flag === PLURAL_FLAG) addPlural(stem);
    if (flag === PARTICIPLE_FLAG) lexicon.addWords('lexicon.participle', forms);
    if (flag === FEMININE_FLAG || NOUN_SUFFIX_FLAG.test(flag)) singulars.forEach(addPlural);
    if (flag === FEMININE_FLAG && singulars[0]) {
      lexicon.addEntries('lexicon.feminine', [[stem, singulars[0]]]);
    }
  }
  if (conjugatedForms.length > 0) lexicon.addWords('lexicon.infinitive', [stem]);
  if (isCommonVerb) addSubjunctive(lexicon, stem, conjugatedForms);
}

/** Conjugates the verbs among `lemmas`, and returns their indicative forms. */
function addConjugations(
  lexicon: Lexicon,
  dictionary: HunspellDictionary,
  lemmas: Set<string>,
  isWord: (spelling: string) => boolean,
): string[] {
  const formsByInfinitive = new Map<string, string[]>();
  for (const { stem, flags } of listEntriesWithPrefixes(dictionary)) {
    if (!lemmas.has(stem) || !/[aeií]r$/.test(stem)) continue;
    const forms = flags
      .filter((flag) => CONJUGATION_FLAG.test(flag))
      .flatMap((flag) => dictionary.applyFlag(stem, flag));
    formsByInfinitive.set(stem, [...(formsByInfinitive.get(stem) ?? []), ...forms]);
  }
  return [...formsByInfinitive].flatMap(([infinitive, forms]) =>
    addConjugation(lexicon, infinitive, forms, isWord),
  );
}

/** `words` with their feminine and plural forms. */
function listInflections(lexicon: Lexicon, words: string[]): string[] {
  const inflectWord = (word: string, tableName: string): string =>
    lexicon.tables.get(tableName)?.get(word) ?? word;
  return words
    .flatMap((word) => [word, inflectWord(word, 'lexicon.feminine')])
    .flatMap((word) => [word, inflectWord(word, 'lexicon.plural')]);
}

/** The entries that are not names, with each prefixed form as an entry of its own. */
function listEntriesWithPrefixes(dictionary: HunspellDictionary): DictionaryEntry[] {
  return dictionary.entries.flatMap(({ stem, flags }) => {
    if (NAME.test(stem)) return [];
    const prefixFlags = flags.filter((flag) => dictionary.isPrefixFlag(flag));
    const suffixFlags = flags.filter((flag) => !prefixFlags.includes(flag));
    const prefixedStems = prefixFlags.flatMap((flag) => dictionary.applyFlag(stem, flag));
    return [stem, ...prefixedStems].map((word) => ({ stem: word, flags: suffixFlags }));
  });
}

export function addSpanishLexicon(lexicon: Lexicon, packWords: Set<string>): void {
  const dictionary = new HunspellDictionary(require.resolve('dictionary-es'));
  const vocabulary = new Set([...packWords, ...FREQUENT_LEMMAS]);
  const englishWords = listEnglishWords();
  const names = dictionary.entries.map(({ stem }) => stem).filter((stem) => NAME.test(stem));
  lexicon.addWords('lexicon.vocabulary', vocabulary);
  lexicon.addWords('lexicon.foreign', englishWords);
  lexicon.addWords(
    'lexicon.name',
    names.map((name) => removeAccents(name.toLowerCase())),
  );
  for (const entry of listEntriesWithPrefixes(dictionary)) {
    addEntry(lexicon, dictionary, entry, vocabulary);
  }
  const wordSets = ['common', 'verb', 'verb-with-clitic'].map(
    (name) => lexicon.sets.get(`lexicon.${name}`) ?? new Set<string>(),
  );
  const commonForms = [...(wordSets[0] ?? [])].filter((form) => !RARE_VERB_FORM.test(form));
  const isWord = (spelling: string): boolean => wordSets.some((set) => set.has(spelling));
  lexicon.addEntries('lexicon.accented', listAccentRestorations(commonForms, isWord));
  const nominalForms = new Set([...(lexicon.tables.get('lexicon.plural') ?? [])].flat());
  lexicon.addEntries(
    'lexicon.accented-noun',
    listAccentRestorations(nominalForms, (spelling) => nominalForms.has(spelling)),
  );

  const verbForms = addConjugations(lexicon, dictionary, vocabulary, isWord);
  const frequentWords = new Set([
    ...listInflections(lexicon, [...vocabulary].filter(isWord)),
    ...verbForms.filter((form) => !INFREQUENT_VERB_FORM.test(form)),
  ]);
  lexicon.addEntries(
    'lexicon.misaccented',
    listAccentCorrections(frequentWords, LETTER_GROUPS, isWord),
  );
  lexicon.addEntries(
    'lexicon.misspelled',
    listSpellingCorrections(frequentWords, nominalForms, englishWords, isWord),
  );
}
