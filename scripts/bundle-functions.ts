import { cpSync } from 'node:fs';
import path from 'node:path';

import type { BuildOptions } from 'esbuild';

import { GENERATED_DIRECTORY, ROOT_DIRECTORY } from './paths';

/** Copies the server's packs to `outputDirectory`, and returns the options that bundle an entry beside them. */
export function prepareFunctionsBundle(entryFile: string, outputDirectory: string): BuildOptions {
  cpSync(GENERATED_DIRECTORY, path.join(outputDirectory, 'content'), { recursive: true });
  return {
    absWorkingDir: ROOT_DIRECTORY,
    entryPoints: [entryFile],
    outfile: path.join(outputDirectory, 'index.js'),
    tsconfig: 'tsconfig.json',
    bundle: true,
    packages: 'external',
    platform: 'node',
    target: 'node20',
    sourcemap: true,
  };
}
