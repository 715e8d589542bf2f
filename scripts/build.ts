import { readFileSync, rmSync } from 'node:fs';
import path from 'node:path';

import { buildSync } from 'esbuild';
import { z } from 'zod';

import {
  APP_OUTPUT_DIRECTORY,
  FUNCTIONS_OUTPUT_DIRECTORY,
  listFiles,
  MAX_WEB_ENTRY_GZIP_BYTES,
  measureWebEntry,
} from './build-output';
import { prepareFunctionsBundle } from './bundle-functions';
import { runExpo } from './expo-cli';
import { ROOT_DIRECTORY } from './paths';
import { findUnshippedSource } from './unshipped-sources';

const sourceMapSchema = z.object({ sources: z.array(z.string()) });

function checkSources(outputDirectory: string): void {
  for (const file of listFiles(outputDirectory, /\.(js|hbc)\.map$/)) {
    const { sources } = sourceMapSchema.parse(JSON.parse(readFileSync(file, 'utf8')));
    const unshippedSource = findUnshippedSource(sources);
    if (unshippedSource) throw new Error(`${file} holds the source ${unshippedSource}`);
  }
  console.log(
    `Built ${path.relative(ROOT_DIRECTORY, outputDirectory)}/, with no source from dev/ or test/.`,
  );
}

function checkWebEntrySize(): void {
  const byteCount = measureWebEntry();
  if (byteCount > MAX_WEB_ENTRY_GZIP_BYTES) {
    throw new Error(
      `The web entry is ${byteCount} bytes gzipped; the limit is ${MAX_WEB_ENTRY_GZIP_BYTES}`,
    );
  }
  console.log(`The web entry is ${Math.round(byteCount / 1000)} KB gzipped.`);
}

rmSync(FUNCTIONS_OUTPUT_DIRECTORY, { recursive: true, force: true });
buildSync(prepareFunctionsBundle('functions/index.ts', FUNCTIONS_OUTPUT_DIRECTORY));
checkSources(FUNCTIONS_OUTPUT_DIRECTORY);

if (!process.argv.includes('--functions-only')) {
  // The Hermes compiler has no build for Linux on Arm.
  const bytecodeArgs =
    process.platform === 'linux' && process.arch === 'arm64' ? ['--no-bytecode'] : [];
  // Metro's cache would keep the EXPO_PUBLIC_ values of an earlier build.
  runExpo(['export', '--platform', 'all', '--source-maps', '--clear', ...bytecodeArgs]);
  checkSources(APP_OUTPUT_DIRECTORY);
  checkWebEntrySize();
}
