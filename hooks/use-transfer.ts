import { findLanguage } from '@/content/languages';
import type { DecodedTransfer, ProfileSnapshot } from '@/types/transfer';

import { useApp } from './use-app';

interface Transfer {
  readCurrentProfile(): Promise<ProfileSnapshot>;
  /** Resolves to null when the profile is over the transfer limits. */
  createTransferText(): Promise<string | null>;
  parseTransferText(text: string): Promise<DecodedTransfer>;
  importProfile(snapshot: ProfileSnapshot): Promise<void>;
}

// The compression library loads with the first transfer.
const loadCodec = (): Promise<typeof import('@/rules/transfer-text')> =>
  import('@/rules/transfer-text');

async function parseTransferText(text: string): Promise<DecodedTransfer> {
  const decoded = (await loadCodec()).decodeTransferText(text);
  if ('problem' in decoded) return decoded;
  const { languages, settings } = decoded.snapshot;
  const hasUnknownLanguage = [...Object.keys(languages), settings.activeLanguageCode].some(
    (code) => code && !findLanguage(code),
  );
  return hasUnknownLanguage ? { problem: 'newer' } : decoded;
}

export function useTransfer(): Transfer {
  const exportProfile = useApp((state) => state.exportProfile);
  return {
    readCurrentProfile: exportProfile,
    createTransferText: async () => (await loadCodec()).encodeTransferText(await exportProfile()),
    parseTransferText,
    importProfile: useApp((state) => state.importProfile),
  };
}
