import { createHash } from 'node:crypto';
import {
  existsSync,
  mkdirSync,
  readdirSync,
  readFileSync,
  renameSync,
  statSync,
  writeFileSync,
} from 'node:fs';
import path from 'node:path';

import type { PackSource } from '@/scripts/content/source';
import { ROOT_DIRECTORY } from '@/scripts/paths';
import type { Pack } from '@/types/pack';
import type { ProofreadingData } from '@/types/proofreading';

import { compileProofreading } from './compile';

const CACHE_DIRECTORY = path.join(ROOT_DIRECTORY, 'node_modules/.cache/proofreading');
/** Everything besides the pack that the result depends on: the compiler, engine and lexicons. */
const TOOL_PATHS = ['scripts/content', 'rules', 'types', 'package-lock.json'];

interface CacheEntry {
  inputHash: string;
  data: ProofreadingData;
}

function listFiles(filePath: string): string[] {
  if (!statSync(filePath).isDirectory()) return [filePath];
  return readdirSync(filePath)
    .sort()
    .flatMap((name) => listFiles(path.join(filePath, name)));
}

function hashInputs(source: PackSource): string {
  const toolPaths = TOOL_PATHS.map((toolPath) => path.join(ROOT_DIRECTORY, toolPath));
  const hash = createHash('sha256');
  for (const filePath of [source.directory, ...toolPaths].flatMap(listFiles)) {
    hash.update(filePath).update(readFileSync(filePath));
  }
  return hash.digest('hex');
}

/** Reuses the last fault-free result of `compileProofreading` while its inputs are unchanged. */
export function compileProofreadingWithCache(source: PackSource, pack: Pack): ProofreadingData {
  const cachePath = path.join(CACHE_DIRECTORY, `${pack.languageCode}.json`);
  const inputHash = hashInputs(source);
  if (existsSync(cachePath)) {
    const entry = JSON.parse(readFileSync(cachePath, 'utf8')) as CacheEntry;
    if (entry.inputHash === inputHash) return entry.data;
  }
  const data = compileProofreading(source, pack);
  if (source.problems.messages.length === 0) {
    // The rename is atomic, so a concurrent build never reads a partial file.
    const temporaryPath = `${cachePath}.${process.pid}`;
    mkdirSync(CACHE_DIRECTORY, { recursive: true });
    writeFileSync(temporaryPath, JSON.stringify({ inputHash, data } satisfies CacheEntry));
    renameSync(temporaryPath, cachePath);
  }
  return data;
}
