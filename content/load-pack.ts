import type { LanguageCode } from '@/types/language';
import type { Pack } from '@/types/pack';

import { PACK_IMPORTS } from './generated';

export async function loadPack(code: LanguageCode): Promise<Pack> {
  const importPack = PACK_IMPORTS[code];
  if (!importPack) throw new Error(`No pack is built for the language code "${code}"`);
  return (await importPack()).default;
}
