import { readFileSync } from 'node:fs';
import path from 'node:path';

import type { Pack } from '@/types/pack';

import { GENERATED_DIRECTORY } from './paths';

export function readPack(languageCode: string): Pack {
  return JSON.parse(
    readFileSync(path.join(GENERATED_DIRECTORY, `${languageCode}.json`), 'utf8'),
  ) as Pack;
}
