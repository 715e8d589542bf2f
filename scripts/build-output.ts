import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { gzipSync } from 'node:zlib';

import { ROOT_DIRECTORY } from './paths';

export const APP_OUTPUT_DIRECTORY = path.join(ROOT_DIRECTORY, 'dist');
export const FUNCTIONS_OUTPUT_DIRECTORY = path.join(ROOT_DIRECTORY, 'functions/lib');
export const MAX_WEB_ENTRY_GZIP_BYTES = 850_000;

/** The files under `directory` whose name matches `pattern`. Throws when there is none. */
export function listFiles(directory: string, pattern: RegExp): string[] {
  const files = readdirSync(directory, { recursive: true, encoding: 'utf8' }).filter((file) =>
    pattern.test(path.basename(file)),
  );
  if (files.length === 0) throw new Error(`No file in ${directory} matches ${pattern}`);
  return files.map((file) => path.join(directory, file));
}

/** The gzipped bytes of the scripts that the web build's page loads at start. */
export function measureWebEntry(): number {
  const html = readFileSync(path.join(APP_OUTPUT_DIRECTORY, 'index.html'), 'utf8');
  const scripts = Array.from(html.matchAll(/<script src="([^"]+)"/g), ([, source = '']) =>
    readFileSync(path.join(APP_OUTPUT_DIRECTORY, source)),
  );
  return gzipSync(Buffer.concat(scripts)).length;
}
