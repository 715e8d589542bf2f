import { KEY_SEPARATOR } from '@/types/proofreading';

/** Marks a form that a row of a paradigm lacks. */
export const MISSING_FORM = '-';

/** Named word sets and tables. Additions accumulate, and the first value of a key wins. */
export class Lexicon {
  readonly sets = new Map<string, Set<string>>();
  readonly tables = new Map<string, Map<string, string>>();

  addWords(name: string, words: Iterable<string>): void {
    const set = this.sets.get(name) ?? new Set();
    for (const word of words) set.add(word);
    this.sets.set(name, set);
  }

  addEntries(name: string, entries: Iterable<readonly [string, string]>): void {
    const table = this.tables.get(name) ?? new Map<string, string>();
    for (const [key, value] of entries) if (!table.has(key)) table.set(key, value);
    this.tables.set(name, table);
  }

  /** Adds to the sets `name` and `name.<column>`, and to the table `name(form, column)`. */
  addParadigmRow(name: string, columns: string[], forms: string[]): void {
    if (forms.length !== columns.length) {
      throw new Error(`the row "${forms.join(' ')}" needs ${columns.length} forms`);
    }
    const existingForms = forms.filter((form) => form !== MISSING_FORM);
    this.addWords(name, existingForms);
    columns.forEach((column, index) => {
      const target = forms[index] ?? MISSING_FORM;
      if (target === MISSING_FORM) return;
      this.addWords(`${name}.${column}`, [target]);
      this.addEntries(
        name,
        existingForms.map((form) => [form + KEY_SEPARATOR + column, target]),
      );
    });
  }
}
