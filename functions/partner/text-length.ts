import { MAX_MESSAGE_LENGTH } from '@/constants/limits';
import type { ReplyChunk } from '@/types/contract';
import { cleanInput, countCodePoints } from '@/utils/text';

const GRAPHEME_SEGMENTER = new Intl.Segmenter('und', { granularity: 'grapheme' });

export function splitSentences(text: string, languageCode: string): Intl.SegmentData[] {
  return [...new Intl.Segmenter(languageCode, { granularity: 'sentence' }).segment(text)];
}

/** Joins the leading segments that fit in `maxLength` code points. */
function joinWithinLength(segments: Iterable<Intl.SegmentData>, maxLength: number): string {
  let text = '';
  let length = 0;
  for (const { segment } of segments) {
    length += countCodePoints(segment);
    if (length > maxLength) break;
    text += segment;
  }
  return text;
}

function cutBetweenLetters(text: string, maxLength: number): string {
  return text.length <= maxLength
    ? text
    : joinWithinLength(GRAPHEME_SEGMENTER.segment(text), maxLength);
}

/** Cuts at the end of the last sentence that fits, or else between letters. */
export function cutToLength(text: string, maxLength: number, languageCode: string): string {
  if (countCodePoints(text) <= maxLength) return text;
  return (
    joinWithinLength(splitSentences(text, languageCode), maxLength) ||
    cutBetweenLetters(text, maxLength)
  ).trimEnd();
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
