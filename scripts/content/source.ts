import { existsSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { parse } from 'yaml';
import { z } from 'zod';

import type { Language } from '@/types/language';

import type { ProblemList } from './problems';

/** One language's YAML directory and the faults found in it so far. */
export interface PackSource {
  language: Language;
  directory: string;
  problems: ProblemList;
}

export const slugSchema = z
  .string()
  .regex(/^[a-z0-9]+(-[a-z0-9]+)*$/, 'expected a lower-case ASCII slug')
  .regex(/[a-z]/, 'a slug needs a letter');
export const textSchema = z.string().trim().min(1);

export function createId(source: PackSource, slug: string): string {
  return `${source.language.code}-${slug}`;
}

export function readYaml<T>(source: PackSource, file: string, schema: z.ZodType<T>): T | undefined {
  return source.problems.attempt(file, () => {
    const filePath = path.join(source.directory, file);
    if (!existsSync(filePath)) throw new Error('the file is missing');
    const yamlText = readFileSync(filePath, 'utf8').normalize('NFC');
    // The failsafe schema reads "no", "null" and "20" as text.
    return schema.parse(parse(yamlText, { schema: 'failsafe' }));
  });
}

export function listYamlSlugs(source: PackSource, subdirectory: string): string[] {
  const directory = path.join(source.directory, subdirectory);
  if (!existsSync(directory)) return [];
  return readdirSync(directory)
    .filter((name) => name.endsWith('.yaml'))
    .map((name) => path.basename(name, '.yaml'))
    .sort();
}

/** Reads the one key of `entry` that names its kind, such as `noun` or `choice`. */
export function readKindKey<Kind extends string>(
  entry: Record<string, unknown>,
  kinds: readonly Kind[],
): [Kind, string] {
  const keys = Object.keys(entry);
  const kind = kinds.find((candidate) => candidate === keys[0]);
  if (!kind || keys.length > 1) {
    throw new Error(`expected one of the keys ${kinds.join(', ')}; found [${keys.join(', ')}]`);
  }
  return [kind, textSchema.parse(entry[kind])];
}
