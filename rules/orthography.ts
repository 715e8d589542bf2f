import type { LanguageCode } from '@/types/language';

const UNSPACED_LANGUAGES: readonly LanguageCode[] = ['ja', 'zh'];

export function usesWordSpaces(languageCode: LanguageCode): boolean {
  return !UNSPACED_LANGUAGES.includes(languageCode);
}

export function joinWords(words: readonly string[], languageCode: LanguageCode): string {
  return words.join(usesWordSpaces(languageCode) ? ' ' : '');
}

/** Turkish i is mapped by hand because Hermes' locale-aware casing varies by OS. */
export function toLowerCase(text: string, languageCode: LanguageCode): string {
  const mapped = languageCode === 'tr' ? text.replace(/İ/g, 'i').replace(/I/g, 'ı') : text;
  return mapped.toLowerCase();
}

export function capitalizeFirstLetter(text: string, languageCode: LanguageCode): string {
  return text.replace(/[\p{L}\p{N}]/u, (letter) =>
    languageCode === 'tr' && letter === 'i' ? 'İ' : letter.toUpperCase(),
  );
}

/** Removes Latin and Greek diacritics. Marks that are part of a letter in other scripts stay. */
export function removeAccents(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .normalize('NFC');
}
