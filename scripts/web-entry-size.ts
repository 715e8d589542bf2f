import { readFileSync } from 'node:fs';
import path from 'node:path';
import { gzipSync } from 'node:zlib';

export const MAX_WEB_ENTRY_GZIP_BYTES = 850_000;

/** The gzipped bytes of the scripts that a web export's page loads at start. */
export function measureWebEntry(exportDirectory: string): number {
  const html = readFileSync(path.join(exportDirectory, 'index.html'), 'utf8');
  const scripts = Array.from(html.matchAll(/<script src="([^"]+)"/g), ([, source = '']) =>
    readFileSync(path.join(exportDirectory, source)),
  );
  return gzipSync(Buffer.concat(scripts)).length;
}
