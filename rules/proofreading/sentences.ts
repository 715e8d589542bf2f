import { foldKeyboardVariants } from '@/rules/keyboard-folding';
import { toLowerCase, usesWordSpaces } from '@/rules/orthography';
import type { ProofreadingData, Span } from '@/types/proofreading';

import { findValue } from './word-lists';

/**
 * A full stop does not end a sentence inside a number or a URL, or after an abbreviated title,
 * which is told by its consonants (M., Dr., Sra.) and is followed by a name.
 */
const SENTENCE =
  /(?:[^.!?…。！？؟।\n]|[.?](?=[\p{Ll}\p{N}])|(?<=\b(?![AEIOU])[A-Z](?:[lmrst]{1,2}[ae]?)?)\.)+[.!?…。！？؟।]*/gu;
/** A run of white space, or a character with the marks and Hangul jamo that compose with it. */
const CLUSTER = /\s+|[^][\p{M}\u1160-\u11ff\uff9e\uff9f]*/gu;
/** Hyphens and the separators of a number join a word; an apostrophe ends it. */
const WORD = /(?:[\p{L}\p{M}\p{N}]|(?<=[\p{L}\p{N}])-(?=[\p{L}\p{N}])|(?<=\d)[.,:](?=\d))+'?/gu;
/** URLs, e-mail addresses, handles, hashtags and file names. */
const IDENTIFIER = /(?<![!-~])[!-~]*(?:[@#_/]|[a-z]\.[a-z])[!-~]*/g;
const MIN_ENGLISH_MARKER_SHARE = 0.25;

export interface Token extends Span {
  text: string;
  isCapitalized: boolean;
  isName: boolean;
  /** Caches, by set name, whether `text` is in the set. */
  memberships: Map<string, boolean>;
}

/** A sentence in the form that patterns match: lower case, composed and single-spaced. */
export interface FoldedSentence {
  source: string;
  text: string;
  /** The offset in `source` of each offset in `text`, including its end. */
  sourceOffsets: number[];
  /** Words; single characters in a language without spaces. */
  tokens: Token[];
  tokensByOffset: (Token | undefined)[];
  /** The offset of each word and punctuation mark. */
  startOffsets: number[];
  isUpperCase: boolean;
}

export function splitSentences(text: string): { source: string; offset: number }[] {
  return [...text.matchAll(SENTENCE)].map((match) => ({ source: match[0], offset: match.index }));
}

function foldCluster(cluster: string, data: ProofreadingData): string {
  if (/^[a-z\d]$/.test(cluster)) return cluster;
  if (/^\s/.test(cluster)) return ' ';
  return [...toLowerCase(foldKeyboardVariants(cluster), data.languageCode)]
    .filter((character) => !data.ignoredCharacters.includes(character))
    .join('');
}

function foldText(source: string, data: ProofreadingData): [string, number[]] {
  const clusters: string[] = [];
  const sourceOffsets: number[] = [];
  for (const match of source.matchAll(CLUSTER)) {
    const folded = foldCluster(match[0], data);
    if (folded === '' || (folded === ' ' && clusters.at(-1) === ' ')) continue;
    clusters.push(folded);
    for (let count = 0; count < folded.length; count += 1) sourceOffsets.push(match.index);
  }
  return [clusters.join(''), [...sourceOffsets, source.length]];
}

function findSpans(text: string, regex: RegExp): Span[] {
  return [...text.matchAll(regex)].map(({ index, 0: match }) => ({
    start: index,
    end: index + match.length,
  }));
}

export function spansOverlap(first: Span, second: Span): boolean {
  return first.start < second.end && second.start < first.end;
}

export function foldSentence(
  source: string,
  data: ProofreadingData,
  isCapitalizedWord: (word: string) => boolean,
): FoldedSentence {
  const [text, sourceOffsets] = foldText(source, data);
  const isUpperCase = /\p{Lu}{2}/u.test(source) && !/[\p{Ll}\p{Lo}]/u.test(source);
  const identifiers = findSpans(text, IDENTIFIER);
  const wordRegex = usesWordSpaces(data.languageCode) ? WORD : /[\p{L}\p{N}]/gu;
  const tokens = findSpans(text, wordRegex).map(({ start, end }, index): Token => {
    const word = text.slice(start, end);
    const isCapitalized = !isUpperCase && /\p{Lu}/u.test(source.charAt(sourceOffsets[start] ?? 0));
    const isName =
      (isCapitalized && index > 0 && !isCapitalizedWord(word)) ||
      identifiers.some((identifier) => spansOverlap(identifier, { start, end }));
    return { start, end, text: word, isCapitalized, isName, memberships: new Map() };
  });
  const tokensByOffset = new Array<Token | undefined>(text.length + 1).fill(undefined);
  for (const token of tokens) tokensByOffset.fill(token, token.start, token.end);
  const startOffsets = Array.from({ length: text.length }, (_, offset) => offset).filter(
    (offset) => text[offset] !== ' ' && (tokensByOffset[offset]?.start ?? offset) === offset,
  );
  return { source, text, sourceOffsets, tokens, tokensByOffset, startOffsets, isUpperCase };
}

export function toSourceSpan({ sourceOffsets }: FoldedSentence, { start, end }: Span): Span {
  return { start: sourceOffsets[start] ?? 0, end: sourceOffsets[end] ?? 0 };
}

export function isEnglish({ tokens }: FoldedSentence, data: ProofreadingData): boolean {
  const words = tokens.filter((token) => !token.isName);
  const markers = words.filter(({ text }) => findValue(data.englishMarkers, text) !== undefined);
  return markers.length >= words.length * MIN_ENGLISH_MARKER_SHARE;
}
