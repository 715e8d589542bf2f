import { readFileSync } from 'node:fs';
import path from 'node:path';

import { ROOT_DIRECTORY } from '@/scripts/paths';

/** Reads by path: the dictionary packages export only an asynchronous ES module. */
export function readPackageFile(packageName: string, file: string): string {
  return readFileSync(path.join(ROOT_DIRECTORY, 'node_modules', packageName, file), 'utf8');
}

/** The entries of a package's JSON dictionary, keyed by lemma. */
export function readPackageEntries<Entry>(packageName: string, file: string): [string, Entry][] {
  return Object.entries(JSON.parse(readPackageFile(packageName, file)) as Record<string, Entry>);
}

/** Every string at any depth of a JSON value. */
export function listStrings(value: unknown): string[] {
  if (typeof value === 'string') return [value];
  return value && typeof value === 'object' ? Object.values(value).flatMap(listStrings) : [];
}
