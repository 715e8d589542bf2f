import { removeAccents } from '@/rules/orthography';

/** A global regular expression and what a learner writes for one of its matches. */
type Substitution = [RegExp, string];

const ENGLISH_SUBSTITUTIONS: Substitution[] = [
  [/(?<=[aeiou])[cfglmnpst]/g, '$&$&'],
  [/nm/g, 'mm'],
  [/f/g, 'ph'],
  [/t/g, 'th'],
  [/c(?=[aonr])|qu/g, 'ch'],
  [/cu(?=[ae])/g, 'qu'],
  [/ci(?=[oó]n|[ae])/g, 'ti'],
  [/^es(?=[cpt])/g, 's'],
];
const PHONETIC_SUBSTITUTIONS: Substitution[] = [
  [/(?<=[aeiou])[cflmnpst](?=[aeiouáéíóúr])/g, '$&$&'],
  [/cu(?=[ae])/g, 'qu'],
  [/^es(?=[cpt])/g, 's'],
  [/o(?=s[oa]s?$)/g, 'ou'],
  [/b/g, 'v'],
  [/v/g, 'b'],
  [/c(?=[eiéí])|z/g, 's'],
  [/s(?=[eiéí])/g, 'c'],
  [/c(?=[eiéí])|s(?=[aoáó])/g, 'z'],
  [/g(?=[eiéí])/g, 'j'],
  [/j(?=[eiéí])/g, 'g'],
  [/(?<!c)h/g, ''],
  [/rr/g, 'r'],
  [/(?<=[aeiou])r(?=[aeiou])/g, 'rr'],
  [/m(?=[bp])/g, 'n'],
  [/ie/g, 'ei'],
  [/ue/g, 'eu'],
];
/** These spare a word's first letter and its ending, which could be another inflection. */
const TYPING_SUBSTITUTIONS: Substitution[] = [
  [/(?<=.)[ai](?=...)/g, 'e'],
  [/(?<=.)[eio](?=...)/g, 'a'],
  [/(?<=.)[ae](?=...)/g, 'i'],
  [/(?<=.)u(?=...)/g, 'o'],
  [/(?<=.)o(?=...)/g, 'u'],
  [/(?<=.)e(?=..)/g, 'ie'],
  [/(?<=..).(?=..)|i(?=[ao]$)/g, ''],
  [/iu/g, 'ui'],
  [/g(?=u)/g, 'q'],
  [/au/g, 'ua'],
];
/**
 * An ending chosen by gender where the word has only one: fuerta, problemo. Endings of nouns for
 * people are spared, since the dictionary lacks some of their forms (mesera).
 */
const GENDER_SUBSTITUTIONS: Substitution[] = [
  [/(?<=.{5})(?<![eo]r|es|[ao]n)[ae](?=s?$)/g, 'o'],
  [/(?<=.{5})(?<!nt)e(?=s?$)/g, 'a'],
];
/** Shorter words have too many neighbours for a misspelling to have one source. */
const MIN_WORD_LENGTH = 5;
const MIN_MISTYPED_LENGTH = 7;
/** A cognate's misspelling starts with this many letters of an English word. */
const COGNATE_PREFIX_LENGTH = 7;

/** Every spelling that applies one of `substitutions` once to `word`. */
function listVariants(word: string, substitutions: Substitution[]): string[] {
  return substitutions.flatMap(([regex, replacement]) =>
    Array.from(
      word.matchAll(regex),
      ({ 0: match, index }) =>
        word.slice(0, index) +
        replacement.replaceAll('$&', match) +
        word.slice(index + match.length),
    ),
  );
}

function listCommonMisspellings(word: string): string[] {
  const respellings = listVariants(word, PHONETIC_SUBSTITUTIONS);
  const typingErrors =
    word.length < MIN_MISTYPED_LENGTH ? [] : listVariants(word, TYPING_SUBSTITUTIONS);
  return [...respellings, ...respellings.map(removeAccents), ...typingErrors];
}

function getCognatePrefix(word: string): string {
  return word.slice(0, COGNATE_PREFIX_LENGTH);
}

/**
 * Maps each misspelling that is no word and has exactly one source to that source. `frequentWords`
 * get every kind of misspelling, and other `nominalForms` only the spelling of an English cognate.
 */
export function listSpellingCorrections(
  frequentWords: Set<string>,
  nominalForms: Set<string>,
  englishWords: string[],
  isWord: (spelling: string) => boolean,
): [string, string][] {
  const sourcesBySpelling = new Map<string, Set<string>>();
  const addSource = (spelling: string, word: string): void => {
    sourcesBySpelling.set(
      spelling,
      (sourcesBySpelling.get(spelling) ?? new Set<string>()).add(word),
    );
  };
  for (const word of frequentWords) {
    for (const spelling of listCommonMisspellings(word)) addSource(spelling, word);
    if (!nominalForms.has(word)) continue;
    for (const spelling of listVariants(word, GENDER_SUBSTITUTIONS)) addSource(spelling, word);
  }
  const englishPrefixes = new Set(englishWords.map(getCognatePrefix));
  for (const word of nominalForms) {
    for (const spelling of listVariants(word, ENGLISH_SUBSTITUTIONS)) {
      const prefix = getCognatePrefix(spelling);
      if (!englishPrefixes.has(prefix) || word.startsWith(prefix)) continue;
      addSource(spelling, word);
      addSource(removeAccents(spelling), word);
    }
  }
  return [...sourcesBySpelling].flatMap(([spelling, [word, ...otherSources]]) =>
    word &&
    otherSources.length === 0 &&
    Math.min(word.length, spelling.length) >= MIN_WORD_LENGTH &&
    !isWord(spelling)
      ? [[spelling, word]]
      : [],
  );
}
