import type { BuiltInSet, Pattern, PatternElement, Slot, Span } from '@/types/proofreading';

import type { FoldedSentence, Token } from './sentences';
import type { SetMatcher } from './word-lists';

/** These bounds keep backtracking linear in the length of a sentence. */
const MAX_GAP_LENGTH = 150;
const MAX_PARTIAL_SLOT_LENGTH = 20;

const BUILT_IN_TESTS = new Map<string, (token: Token) => boolean>(
  Object.entries({
    word: () => true,
    name: (token: Token) => token.isName,
    capitalized: (token: Token) => token.isCapitalized,
  } satisfies Record<BuiltInSet, unknown>),
);

export interface Match extends Span {
  captures: Map<string, Span>;
}

export interface MatchContext {
  sentence: FoldedSentence;
  sets: Map<string, SetMatcher>;
  usesSpaces: boolean;
}

/** Matches the rest of a pattern from `offset`. Captures are recorded as the calls return. */
export type Matcher = (offset: number, context: MatchContext) => Match | undefined;

function isInSet(name: string, word: string, token: Token, { sets }: MatchContext): boolean {
  return sets.get(name)?.hasWord(word) ?? BUILT_IN_TESTS.get(name)?.(token) ?? false;
}

function fitsSlot(slot: Slot, word: string, token: Token, context: MatchContext): boolean {
  if (token.isName && !slot.requiredSets.some((name) => BUILT_IN_TESTS.has(name))) return false;
  return (
    slot.requiredSets.every((name) => isInSet(name, word, token, context)) &&
    !slot.excludedSets.some((name) => isInSet(name, word, token, context))
  );
}

/** The offsets at which `slot` can end, longest match first. */
function listSlotEnds(slot: Slot, start: number, context: MatchContext): number[] {
  const { text, tokensByOffset } = context.sentence;
  const token = tokensByOffset[start];
  if (!token) return [];
  const firstSet = context.sets.get(slot.requiredSets[0] ?? '');
  if (!firstSet || (context.usesSpaces && !slot.isPartial)) {
    return fitsSlot(slot, text.slice(start, token.end), token, context) ? [token.end] : [];
  }
  const limit = context.usesSpaces ? token.end : text.length;
  const ends: number[] = [];
  for (let end = start + 1; end <= Math.min(limit, start + MAX_PARTIAL_SLOT_LENGTH); end += 1) {
    const word = text.slice(start, end);
    if (!firstSet.hasPrefix(word)) break;
    if (fitsSlot(slot, word, token, context)) ends.unshift(end);
  }
  return ends;
}

/** The offsets at which a gap can end, shortest match first. */
function listGapEnds(offset: number, { sentence }: MatchContext): number[] {
  const length = Math.min(MAX_GAP_LENGTH, sentence.text.length - offset + 1);
  return Array.from({ length }, (_, index) => offset + index).filter(
    (end) => !isInsideWord(sentence, end),
  );
}

function isInsideWord({ tokensByOffset }: FoldedSentence, offset: number): boolean {
  return (tokensByOffset[offset]?.start ?? offset) < offset;
}

function createSpanMatcher(
  listEnds: (start: number, context: MatchContext) => number[],
  matchRest: Matcher,
  label?: string,
): Matcher {
  return (start, context) => {
    for (const end of listEnds(start, context)) {
      const match = matchRest(end, context);
      if (label) match?.captures.set(label, { start, end });
      if (match) return match;
    }
    return undefined;
  };
}

function createGroupMatcher(alternatives: Pattern[], matchRest: Matcher, label?: string): Matcher {
  // The group's end is captured as an empty span, which is then extended back to its start.
  const matchEnd = label ? createSpanMatcher((end) => [end], matchRest, label) : matchRest;
  const matchers = alternatives.map((pattern) => compileSequence(pattern, matchEnd));
  return (start, context) => {
    for (const matcher of matchers) {
      const match = matcher(start, context);
      const capture = label && match?.captures.get(label);
      if (capture) capture.start = start;
      if (match) return match;
    }
    return undefined;
  };
}

function compileElement(matchRest: Matcher, element: PatternElement): Matcher {
  switch (element.type) {
    case 'literal':
      return (offset, context) =>
        context.sentence.text.startsWith(element.text, offset) &&
        !context.sentence.tokensByOffset[offset]?.isName
          ? matchRest(offset + element.text.length, context)
          : undefined;
    case 'boundary':
      return (offset, context) =>
        isInsideWord(context.sentence, offset)
          ? undefined
          : matchRest(context.sentence.text[offset] === ' ' ? offset + 1 : offset, context);
    case 'start':
      return (offset, context) =>
        offset === context.sentence.tokens[0]?.start ? matchRest(offset, context) : undefined;
    case 'end':
      return (offset, context) =>
        offset >= (context.sentence.tokens.at(-1)?.end ?? 0)
          ? matchRest(offset, context)
          : undefined;
    case 'gap':
      return createSpanMatcher(listGapEnds, matchRest);
    case 'slot':
      return createSpanMatcher(
        (start, context) => listSlotEnds(element, start, context),
        matchRest,
        element.label,
      );
    case 'group':
      return createGroupMatcher(element.alternatives, matchRest, element.label);
  }
}

function compileSequence(pattern: Pattern, matchRest: Matcher): Matcher {
  return pattern.reduceRight(compileElement, matchRest);
}

export function compilePattern(pattern: Pattern): Matcher {
  return compileSequence(pattern, (end, { sentence }) =>
    isInsideWord(sentence, end) ? undefined : { start: end, end, captures: new Map() },
  );
}

/** Removes the spaces that boundaries consumed at the edges of a span. */
export function trimSpan({ text }: FoldedSentence, { start, end }: Span): Span {
  return {
    start: text[start] === ' ' ? start + 1 : start,
    end: text[end - 1] === ' ' ? end - 1 : end,
  };
}

/** The first match at each word and punctuation mark. Matches can overlap. */
export function findMatches(matcher: Matcher, context: MatchContext): Match[] {
  const { sentence } = context;
  const matches: Match[] = [];
  for (let start = 0; start < sentence.text.length; start += 1) {
    if (sentence.text[start] === ' ' || isInsideWord(sentence, start)) continue;
    const match = matcher(start, context);
    if (match) matches.push({ ...match, ...trimSpan(sentence, { start, end: match.end }) });
  }
  return matches;
}
