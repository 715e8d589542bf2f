import type { SentencePart } from '@/types/pack';

function keepLetters(text: string): string {
  return text.normalize('NFC').replace(/[^\p{L}\p{M}\p{N}]|\ufe0f/gu, '');
}

/** True when the parts, joined in order, give `text` apart from spaces and punctuation. */
export function partsJoinToText(parts: readonly SentencePart[], text: string): boolean {
  const joinedText = parts.map((part) => part.text).join('');
  return parts.length > 0 && keepLetters(joinedText) === keepLetters(text);
}

const OPENING_MARKS = /[¿¡]+$/;
/** French puts a space before some of these, and the semicolon is Greek's question mark. */
const CLOSING_MARKS = /^\s?[.!?;…。！？؟।]+/;

/** Gives the parts the marks that open and close their sentences in `text`. */
export function addSentenceMarks(parts: readonly SentencePart[], text: string): SentencePart[] {
  let offset = 0;
  return parts.map((part, index) => {
    const start = text.indexOf(part.text, offset);
    if (start < 0) return part;
    const opening = OPENING_MARKS.exec(text.slice(offset, start))?.[0] ?? '';
    offset = start + part.text.length;
    const isMarkInNextPart = CLOSING_MARKS.test(parts[index + 1]?.text ?? '');
    const closing = isMarkInNextPart ? '' : (CLOSING_MARKS.exec(text.slice(offset))?.[0] ?? '');
    return { ...part, text: opening + part.text + closing };
  });
}
