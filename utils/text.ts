export function countCodePoints(text: string): number {
  return text.length - (text.match(/[\ud800-\udbff][\udc00-\udfff]/g)?.length ?? 0);
}

/** Gives typed or pasted text one canonical form. Text with nothing visible becomes empty. */
export function cleanInput(text: string): string {
  const cleaned = text
    .normalize('NFC')
    .replace(/\r\n?/g, '\n')
    .replace(/[\u00ad\u200b\u200e\u200f\u202a-\u202e\u2060\u2066-\u2069\ufeff]/g, '')
    .replace(/[^\P{Cc}\s]/gu, '')
    .replace(/[^\S\n]+/g, ' ')
    .trim();
  return /[^\s\p{Cf}]/u.test(cleaned) ? cleaned : '';
}

/** 32-bit FNV-1a over UTF-16 code units. Not for secrets. */
export function hashText(text: string): number {
  let hash = 0x811c9dc5;
  for (let index = 0; index < text.length; index += 1) {
    hash = Math.imul(hash ^ text.charCodeAt(index), 0x01000193);
  }
  return hash >>> 0;
}

/** Orders by code unit, which sorts ISO dates and is far faster than `localeCompare` on Hermes. */
export function compareText(first: string, second: string): number {
  if (first === second) return 0;
  return first < second ? -1 : 1;
}
