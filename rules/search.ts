import { removeVowelMarks } from './arabic-vowels';
import { foldKeyboardVariants } from './keyboard-folding';
import { removeAccents } from './orthography';

const LETTER_FOLDS: Record<string, string> = {
  ı: 'i',
  ß: 'ss',
  ς: 'σ',
  œ: 'oe',
  æ: 'ae',
  أ: 'ا',
  إ: 'ا',
  آ: 'ا',
};

function foldForSearch(text: string): string {
  return removeVowelMarks(removeAccents(foldKeyboardVariants(text).toLowerCase())).replace(
    /[ıßςœæأإآ]/g,
    (letter) => LETTER_FOLDS[letter] ?? letter,
  );
}

export interface SearchIndex<T> {
  /** Folds the text of `items` ahead of the first query. */
  addItems(items: readonly T[]): void;
  /** The items that contain every term of `query`, ignoring case, accents and punctuation. */
  filterItems(items: readonly T[], query: string): readonly T[];
}

/** Items must be immutable: each one's folded text is cached by identity. */
export function createSearchIndex<T extends object>(getText: (item: T) => string): SearchIndex<T> {
  const foldedTexts = new WeakMap<T, string>();

  function getFoldedText(item: T): string {
    let text = foldedTexts.get(item);
    if (text === undefined) {
      text = foldForSearch(getText(item));
      foldedTexts.set(item, text);
    }
    return text;
  }

  return {
    addItems: (items) => items.forEach(getFoldedText),
    filterItems(items, query) {
      const foldedQuery = foldForSearch(query);
      if (foldedQuery === '') return items;
      const terms = foldedQuery.match(/[^\s\p{P}]+/gu) ?? [foldedQuery];
      return items.filter((item) => {
        const text = getFoldedText(item);
        return terms.every((term) => text.includes(term));
      });
    },
  };
}
