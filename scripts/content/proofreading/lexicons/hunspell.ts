import { readDictionaryFile } from './packages';

interface Affix {
  flag: string;
  isPrefix: boolean;
  removed: string;
  added: string;
  condition: string;
}

export interface DictionaryEntry {
  stem: string;
  flags: string[];
}

function groupBy<T>(items: T[], getKey: (item: T) => string): Map<string, T[]> {
  const groups = new Map<string, T[]>();
  for (const item of items) {
    const group = groups.get(getKey(item));
    if (group) group.push(item);
    else groups.set(getKey(item), [item]);
  }
  return groups;
}

function parseAffixes(affixFile: string): Affix[] {
  const lines = affixFile.matchAll(/^([PS])FX +(\S+) +(\S+) +([^\s/]+)\S* +([^\s#]+)/gm);
  return [...lines].map(([, kind, flag = '', removed = '', added = '', condition = '']) => ({
    flag,
    isPrefix: kind === 'P',
    removed: removed === '0' ? '' : removed,
    added: added === '0' ? '' : added,
    condition: kind === 'P' ? `^${condition}` : `${condition}$`,
  }));
}

/**
 * A Hunspell dictionary with one level of affixes. Spell checkers such as nspell hide which flag
 * produced a form, and the flags are what tells a verb from a noun.
 */
export class HunspellDictionary {
  readonly entries: DictionaryEntry[];
  private readonly affixesByFlag: Map<string, Affix[]>;
  private readonly suffixesByText: Map<string, Affix[]>;
  private readonly conditions = new Map<string, RegExp>();
  private entriesByStem?: Map<string, DictionaryEntry[]>;

  constructor(modulePath: string) {
    const affixFile = readDictionaryFile(modulePath, 'index.aff');
    const affixes = parseAffixes(affixFile);
    const flagRegex = /^FLAG long/m.test(affixFile) ? /../g : /./gu;
    const lines = readDictionaryFile(modulePath, 'index.dic').matchAll(/\n([^\s/]+)\/?(\S*)/g);
    this.entries = Array.from(lines, ([, stem = '', flags = '']) => ({
      stem,
      flags: flags.match(flagRegex) ?? [],
    }));
    this.affixesByFlag = groupBy(affixes, ({ flag }) => flag);
    this.suffixesByText = groupBy(
      affixes.filter(({ isPrefix }) => !isPrefix),
      ({ added }) => added,
    );
  }

  isPrefixFlag(flag: string): boolean {
    return this.affixesByFlag.get(flag)?.[0]?.isPrefix ?? false;
  }

  /** The forms that the affixes under `flag` make of `stem`. */
  applyFlag(stem: string, flag: string): string[] {
    return (this.affixesByFlag.get(flag) ?? [])
      .filter((affix) => this.acceptsStem(affix, stem))
      .map(({ isPrefix, removed, added }) =>
        isPrefix
          ? added + stem.slice(removed.length)
          : stem.slice(0, stem.length - removed.length) + added,
      );
  }

  /** The stem of `entry` and its suffixed forms. */
  listForms({ stem, flags }: DictionaryEntry): string[] {
    const suffixFlags = flags.filter((flag) => !this.isPrefixFlag(flag));
    return [stem, ...suffixFlags.flatMap((flag) => this.applyFlag(stem, flag))];
  }

  /** Tests for a stem or a suffixed form without expanding the dictionary. */
  hasWord(word: string): boolean {
    const entriesByStem = (this.entriesByStem ??= groupBy(this.entries, ({ stem }) => stem));
    if (entriesByStem.has(word)) return true;
    return Array.from({ length: word.length + 1 }).some((_, index) =>
      this.suffixesByText.get(word.slice(index))?.some((affix) => {
        const stem = word.slice(0, index) + affix.removed;
        const hasFlag = entriesByStem.get(stem)?.some(({ flags }) => flags.includes(affix.flag));
        return hasFlag && this.acceptsStem(affix, stem);
      }),
    );
  }

  private acceptsStem({ isPrefix, removed, condition }: Affix, stem: string): boolean {
    if (!(isPrefix ? stem.startsWith(removed) : stem.endsWith(removed))) return false;
    let regex = this.conditions.get(condition);
    if (!regex) this.conditions.set(condition, (regex = new RegExp(condition)));
    return regex.test(stem);
  }
}
