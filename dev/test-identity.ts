import { LANGUAGES } from '@/content/languages';
import type { Identity } from '@/types/purchase';

/** Seeded into the emulator as the owner of every language. */
export const OWNER_IDENTITY: Identity = {
  installId: '00000000-0000-4000-8000-000000000001',
  restoreCode: 'TESTTESTTEST',
};

export const PAID_LANGUAGE_CODES = LANGUAGES.filter(({ priceCents }) => priceCents !== null).map(
  ({ code }) => code,
);
