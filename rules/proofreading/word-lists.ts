import type { SortedLines, WordSet } from '@/types/proofreading';

/** Lists up to this many characters are hashed on loading; longer ones are searched in place. */
const MAX_INDEXED_LENGTH = 4000;

export interface SetMatcher {
  hasWord: (word: string) => boolean;
  /** False only when no member starts with `prefix`. */
  hasPrefix: (prefix: string) => boolean;
}

/** Binary search for the first line that does not sort before `key`. */
function findLowerBound(lines: SortedLines, key: string): string {
  let low = 0;
  let high = lines.length;
  let lowerBound = '';
  while (low < high) {
    const lineStart = lines.lastIndexOf('\n', ((low + high) >> 1) - 1) + 1;
    const lineEnd = lines.indexOf('\n', lineStart);
    const line = lines.slice(lineStart, lineEnd);
    if (line < key) {
      low = lineEnd + 1;
    } else {
      high = lineStart;
      lowerBound = line;
    }
  }
  return lowerBound;
}

export function toSortedLines(lines: Iterable<string>): SortedLines {
  return [...lines]
    .sort()
    .map((line) => `${line}\n`)
    .join('');
}

/** The value stored under `key`, which is empty for a member of a set. */
export function findValue(lines: SortedLines, key: string): string | undefined {
  const line = findLowerBound(lines, key);
  const isMatch = line === key || (line[key.length] === '\t' && line.startsWith(key));
  return isMatch && key !== '' ? line.slice(key.length + 1) : undefined;
}

function createIndexedMatcher(lines: SortedLines): SetMatcher {
  const words = new Set(lines.match(/^[^\t\n]+/gm));
  const prefixes = new Set<string>();
  for (const word of words) {
    for (let length = 1; length <= word.length; length += 1) prefixes.add(word.slice(0, length));
  }
  return { hasWord: (word) => words.has(word), hasPrefix: (prefix) => prefixes.has(prefix) };
}

export function createSetMatcher(set: WordSet): SetMatcher {
  if (typeof set === 'string') {
    return set.length <= MAX_INDEXED_LENGTH
      ? createIndexedMatcher(set)
      : {
          hasWord: (word) => findValue(set, word) !== undefined,
          hasPrefix: (prefix) => findLowerBound(set, prefix).startsWith(prefix),
        };
  }
  const regex = new RegExp(set.regex, 'u');
  return {
    hasWord: (word) => regex.test(set.isDecomposed ? word.normalize('NFD') : word),
    hasPrefix: () => true,
  };
}
