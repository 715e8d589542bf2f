import type { BuiltInSet, Pattern, PatternElement, Slot, Span } from '@/types/proofreading';

import { listRequiredWordLists } from './required-words';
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
type Matcher = (offset: number, context: MatchContext) => Match | undefined;

/** A top-level alternative of a pattern. Its `matcher` is compiled on first use. */
interface Branch {
  pattern: Pattern;
  requiredWordSets: Set<string>[];
  matcher?: Matcher;
}

export type CompiledPattern = Branch[];

function isInSet(name: string, word: string, token: Token, { sets }: MatchContext): boolean {
  const memberships = word === token.text ? token.memberships : undefined;
  const cachedMembership = memberships?.get(name);
  if (cachedMembership !== undefined) return cachedMembership;
  const isMember = sets.get(name)?.hasWord(word) ?? BUILT_IN_TESTS.get(name)?.(token) ?? false;
  memberships?.set(name, isMember);
  return isMember;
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
    const word = start === token.start ? token.text : text.slice(start, token.end);
    return fitsSlot(slot, word, token, context) ? [token.end] : [];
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
  const branches = alternatives.map((pattern) => ({
    initial: pattern[0]?.type === 'literal' ? pattern[0].text[0] : undefined,
    matcher: compileSequence(pattern, matchEnd),
  }));
  // Most alternatives start with a literal, so they are indexed by its first character.
  const listMatchers = (character: string | undefined): Matcher[] =>
    branches
      .filter(({ initial }) => initial === undefined || initial === character)
      .map(({ matcher }) => matcher);
  const matchersByInitial = new Map(
    branches.map(({ initial }) => [initial, listMatchers(initial)]),
  );
  const defaultMatchers = listMatchers(undefined);
  return (start, context) => {
    for (const matcher of matchersByInitial.get(context.sentence.text[start]) ?? defaultMatchers) {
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

function matchPatternEnd(end: number, { sentence }: MatchContext): Match | undefined {
  return isInsideWord(sentence, end) ? undefined : { start: end, end, captures: new Map() };
}

export function compilePattern(pattern: Pattern): CompiledPattern {
  const [element] = pattern;
  const isAlternation = pattern.length === 1 && element?.type === 'group' && !element.label;
  return (isAlternation ? element.alternatives : [pattern]).map((alternative) => ({
    pattern: alternative,
    requiredWordSets: listRequiredWordLists(alternative).map((words) => new Set(words)),
  }));
}

/** The matchers of the branches whose required words the sentence has. */
function selectMatchers(pattern: CompiledPattern, context: MatchContext): Matcher[] {
  const hasAnyWord = (words: Set<string>): boolean =>
    context.sentence.tokens.some(({ text }) => words.has(text));
  return pattern
    .filter(({ requiredWordSets }) => !context.usesSpaces || requiredWordSets.every(hasAnyWord))
    .map((branch) => (branch.matcher ??= compileSequence(branch.pattern, matchPatternEnd)));
}

/** Removes the spaces that boundaries consumed at the edges of a span. */
export function trimSpan({ text }: FoldedSentence, { start, end }: Span): Span {
  return {
    start: text[start] === ' ' ? start + 1 : start,
    end: text[end - 1] === ' ' ? end - 1 : end,
  };
}

/** The first match at each word and punctuation mark. Matches can overlap. */
export function findMatches(pattern: CompiledPattern, context: MatchContext): Match[] {
  const { sentence } = context;
  const matches: Match[] = [];
  const matchers = selectMatchers(pattern, context);
  for (const start of sentence.startOffsets) {
    for (const matcher of matchers) {
      const match = matcher(start, context);
      if (!match) continue;
      matches.push({ ...match, ...trimSpan(sentence, { start, end: match.end }) });
      break;
    }
  }
  return matches;
}
