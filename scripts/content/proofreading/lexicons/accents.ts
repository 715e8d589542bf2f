import { removeAccents } from '@/rules/orthography';

/** Maps each unaccented spelling that is no word to the only member of `forms` that it can be. */
export function listAccentRestorations(
  forms: Iterable<string>,
  isWord: (spelling: string) => boolean,
): [string, string][] {
  const restorations = new Map<string, string>();
  const ambiguousSpellings = new Set<string>();
  for (const form of forms) {
    if (/^[ -~]*$/.test(form)) continue;
    const spelling = removeAccents(form);
    if (spelling === form || isWord(spelling)) continue;
    if ((restorations.get(spelling) ?? form) !== form) ambiguousSpellings.add(spelling);
    restorations.set(spelling, form);
  }
  return [...restorations].filter(([spelling]) => !ambiguousSpellings.has(spelling));
}

/** Every spelling that replaces one letter of `word` with a letter of the same group. */
function listSubstitutions(word: string, letterGroups: string[]): string[] {
  return [...word].flatMap((letter, index) =>
    Array.from(
      letterGroups.find((group) => group.includes(letter)) ?? '',
      (substitute) => word.slice(0, index) + substitute + word.slice(index + 1),
    ),
  );
}

/**
 * Maps spellings with one wrong, moved or missing accent to the member of `words` that they stand
 * for. A word is skipped when another accent makes another word of it.
 */
export function listAccentCorrections(
  words: Iterable<string>,
  letterGroups: string[],
  isWord: (spelling: string) => boolean,
): [string, string][] {
  return [...words].filter(isWord).flatMap((word) => {
    const unaccented = removeAccents(word);
    const spellings = [word, unaccented]
      .flatMap((base) => listSubstitutions(base, letterGroups))
      .filter((spelling) => spelling !== word);
    if (spellings.some(isWord)) return [];
    return spellings
      .filter((spelling) => spelling !== unaccented)
      .map((spelling): [string, string] => [spelling, word]);
  });
}
