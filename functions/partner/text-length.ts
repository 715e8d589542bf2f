import { MAX_MESSAGE_LENGTH } from '@/constants/limits';
import type { ReplyChunk } from '@/types/contract';
import { cleanInput, countCodePoints } from '@/utils/text';

const GRAPHEME_SEGMENTER = new Intl.Segmenter('und', { granularity: 'grapheme' });

export function splitSentences(text: string, languageCode: string): Intl.SegmentData[] {
  return [...new Intl.Segmenter(languageCode, { granularity: 'sentence' }).segment(text)];
}

/** The leading graphemes that fit in `maxLength` code points. */
function cutBetweenLetters(text: string, maxLength: number): string {
  if (text.length <= maxLength) return text;
  let length = 0;
  for (const { index, segment } of GRAPHEME_SEGMENTER.segment(text)) {
    length += countCodePoints(segment);
    if (length > maxLength) return text.slice(0, index);
  }
  return text;
}

/** Cuts at the end of the last sentence that fits, or else between letters. */
export function cutToLength(text: string, maxLength: number, languageCode: string): string {
  if (countCodePoints(text) <= maxLength) return text;
  const wholeSentences = splitSentences(text, languageCode)
    .map(({ index, segment }) => text.slice(0, index + segment.length).trimEnd())
    .findLast((prefix) => countCodePoints(prefix) <= maxLength);
  return wholeSentences || cutBetweenLetters(text, maxLength).trimEnd();
}

/** The cleaned text, or undefined when it is empty or over `maxLength`. */
export function keepIfFits(text: string | null, maxLength: number): string | undefined {
  const cleaned = cleanInput(text ?? '');
  return cleaned !== '' && countCodePoints(cleaned) <= maxLength ? cleaned : undefined;
}

/** Turns a growing reply into chunks of new text, which together stay within a message's length. */
export function createChunkSender(sendChunk: (chunk: ReplyChunk) => void): (reply: string) => void {
  let sentLength = 0;
  return (reply) => {
    // A token can end between the two halves of a surrogate pair.
    const visibleText = cutBetweenLetters(
      reply.replace(/[\ud800-\udbff]$/, ''),
      MAX_MESSAGE_LENGTH,
    );
    if (visibleText.length <= sentLength) return;
    sendChunk({ text: visibleText.slice(sentLength) });
    sentLength = visibleText.length;
  };
}
