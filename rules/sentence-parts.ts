import type { SentencePart } from '@/types/pack';

function keepLetters(text: string): string {
  return text.normalize('NFC').replace(/[^\p{L}\p{M}\p{N}]|\ufe0f/gu, '');
}

/** True when the parts, joined in order, give `text` apart from spaces and punctuation. */
export function partsJoinToText(parts: readonly SentencePart[], text: string): boolean {
  const joinedText = parts.map((part) => part.text).join('');
  return parts.length > 0 && keepLetters(joinedText) === keepLetters(text);
}
