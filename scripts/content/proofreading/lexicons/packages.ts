import { readFileSync } from 'node:fs';
import path from 'node:path';

/** Reads a file beside `modulePath`, the package's ES module, which only loads asynchronously. */
export function readDictionaryFile(modulePath: string, file: 'index.aff' | 'index.dic'): string {
  return readFileSync(path.join(path.dirname(modulePath), file), 'utf8');
}

/** The entries of a package's JSON dictionary, keyed by lemma. */
export function readPackageEntries<Entry>(filePath: string): [string, Entry][] {
  return Object.entries(JSON.parse(readFileSync(filePath, 'utf8')) as Record<string, Entry>);
}

/** Every string at any depth of a JSON value. */
export function listStrings(value: unknown): string[] {
  if (typeof value === 'string') return [value];
  return value && typeof value === 'object' ? Object.values(value).flatMap(listStrings) : [];
}
