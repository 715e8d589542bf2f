import { toSortedLines } from '@/rules/proofreading/word-lists';
import type { SortedLines, WordSet } from '@/types/proofreading';

import type { Lexicon } from './lexicon';
import { splitWords } from './notation';
import type { ParadigmEntry, ProofreadingFile, SetPart, TablePart } from './schema';

type Definitions = Pick<ProofreadingFile, 'sets' | 'tables' | 'paradigms'>;

function parsePair(pair: string): [string, string] {
  const [key, value, ...rest] = pair.split('>');
  if (!key || value === undefined || rest.length > 0) {
    throw new Error(`expected "key>value", found "${pair}"`);
  }
  return [key, value];
}

/** Inflects `word` by the first row of `endings` whose first ending it has. */
function inflectWord(word: string, endings: string[]): string[] | undefined {
  const rows = endings.map((row) => splitWords(row).map((ending) => ending.replace(/^-/, '')));
  const row = rows.find(([ending = '']) => word.endsWith(ending));
  const stem = word.slice(0, word.length - (row?.[0]?.length ?? 0));
  return row?.map((ending) => stem + ending);
}

/** Adds the YAML definitions to a lexicon on first use, so that their order does not matter. */
export class DefinitionResolver {
  private readonly resolvedNames = new Set<string>();
  private readonly pendingNames = new Set<string>();

  constructor(
    private readonly definitions: Definitions,
    private readonly lexicon: Lexicon,
  ) {}

  serializeSet(name: string): WordSet {
    const [part] = this.definitions.sets[name] ?? [];
    if (part?.matching && !part.words && !part.valuesOf) {
      const { source } = new RegExp(part.matching, 'u');
      return { regex: source, isDecomposed: part.decomposed ?? false };
    }
    return toSortedLines(this.getCollection(name).keys());
  }

  serializeTable(name: string): SortedLines {
    return toSortedLines(this.getEntries(name).map((entry) => entry.join('\t')));
  }

  /** True when the set `name` is just the keys of the table `name`. */
  isKeySet(name: string): boolean {
    this.resolveName(name);
    return !this.lexicon.sets.has(name) && this.lexicon.tables.has(name);
  }

  resolveName(qualifiedName: string): void {
    const [name = ''] = qualifiedName.split('.');
    if (this.resolvedNames.has(name)) return;
    if (this.pendingNames.has(name)) throw new Error(`"${name}" is defined in terms of itself`);
    this.pendingNames.add(name);
    try {
      const { sets, tables, paradigms } = this.definitions;
      for (const part of sets[name] ?? []) this.lexicon.addWords(name, this.selectWords(part));
      for (const part of tables[name] ?? []) this.lexicon.addEntries(name, this.listEntries(part));
      if (paradigms[name]) this.addParadigm(name, paradigms[name]);
      this.resolvedNames.add(name);
    } finally {
      this.pendingNames.delete(name);
    }
  }

  private getCollection(name: string): Set<string> | Map<string, string> {
    this.resolveName(name);
    const collection = this.lexicon.sets.get(name) ?? this.lexicon.tables.get(name);
    if (!collection) throw new Error(`unknown set "${name}"`);
    return collection;
  }

  private getEntries(name: string): [string, string][] {
    this.resolveName(name);
    const table = this.lexicon.tables.get(name);
    if (!table) throw new Error(`unknown table "${name}"`);
    return [...table];
  }

  private expandWords(value: string | undefined): string[] {
    return splitWords(value).flatMap((word) =>
      word.startsWith('@') ? [...this.getCollection(word.slice(1)).keys()] : [word],
    );
  }

  /** Tests membership without expanding `value`, whose sets can hold half a million words. */
  private createMembershipTest(value: string | undefined): (word: string) => boolean {
    const terms = splitWords(value);
    const names = terms.filter((term) => term.startsWith('@')).map((term) => term.slice(1));
    const collections = [new Set(terms), ...names.map((name) => this.getCollection(name))];
    return (word) => collections.some((collection) => collection.has(word));
  }

  private createFilter(part: SetPart): (word: string) => boolean {
    const isAllowed = part.only ? this.createMembershipTest(part.only) : () => true;
    const isExcluded = this.createMembershipTest(part.except);
    const regex = new RegExp(part.matching ?? '', 'u');
    return (word) =>
      isAllowed(word) &&
      !isExcluded(word) &&
      regex.test(part.decomposed ? word.normalize('NFD') : word);
  }

  private selectWords(part: SetPart): string[] {
    const entries = splitWords(part.valuesOf).flatMap((name) => this.getEntries(name));
    const values = entries.map(([, value]) => value.toLowerCase());
    return [...this.expandWords(part.words), ...values].filter(this.createFilter(part));
  }

  private listEntries(part: TablePart): [string, string][] {
    const rewrites = splitWords(part.rewrite)
      .map(parsePair)
      .map(([source, replacement]) => ({ regex: new RegExp(source, 'u'), replacement }));
    const derived = this.selectWords(part).flatMap((word): [string, string][] => {
      const rewrite = rewrites.find(({ regex }) => regex.test(word));
      const value = rewrite ? word.replace(rewrite.regex, rewrite.replacement) : part.value;
      return value === undefined ? [] : [[word, value]];
    });
    const listed = splitWords(part.pairs).flatMap((pair) =>
      pair.startsWith('@') ? this.getEntries(pair.slice(1)) : [parsePair(pair)],
    );
    const inverted = splitWords(part.inverseOf)
      .flatMap((name) => this.getEntries(name))
      .map(([key, value]): [string, string] => [value.toLowerCase(), key]);
    const isSelected = this.createFilter(part);
    return [...[...listed, ...inverted].filter(([key]) => isSelected(key)), ...derived];
  }

  private addParadigm(name: string, { columns, rows, words, endings }: ParadigmEntry): void {
    const inflectedRows = this.expandWords(words).map((word) => inflectWord(word, endings));
    for (const forms of [...rows.map(splitWords), ...inflectedRows]) {
      if (forms) this.lexicon.addParadigmRow(name, splitWords(columns), forms);
    }
  }
}
