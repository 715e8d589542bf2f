import { foldKeyboardVariants } from '@/rules/keyboard-folding';
import { capitalizeFirstLetter, toLowerCase } from '@/rules/orthography';
import {
  KEY_SEPARATOR,
  ORIGINAL_LABEL,
  REPLACEMENT_LABEL,
  type Finding,
  type ProofreadingData,
  type ProofreadingRule,
  type Span,
  type Template,
} from '@/types/proofreading';

import {
  compilePattern,
  findMatches,
  trimSpan,
  type CompiledPattern,
  type Match,
  type MatchContext,
} from './patterns';
import { spansOverlap, toSourceSpan, type FoldedSentence } from './sentences';
import { findValue } from './word-lists';

interface CompiledRule extends ProofreadingRule {
  compiledPattern: CompiledPattern;
  /** Compiled when the rule first matches, which keeps loading fast. */
  compiledExceptions?: CompiledPattern[];
}

/** A captured text as a table key, and as it is written inside a sentence. */
interface CapturedText {
  key: string;
  display: string;
}

export function compileMatchers(rule: ProofreadingRule): CompiledRule {
  return { ...rule, compiledPattern: compilePattern(rule.pattern) };
}

function findExceptionMatches(rule: CompiledRule, context: MatchContext): Match[] {
  rule.compiledExceptions ??= rule.exceptions.map(compilePattern);
  return rule.compiledExceptions.flatMap((pattern) => findMatches(pattern, context));
}

function readCapture(sentence: FoldedSentence, capturedSpan: Span): CapturedText {
  const span = trimSpan(sentence, capturedSpan);
  const key = sentence.text.slice(span.start, span.end);
  const capitalizedTokens = sentence.tokens.filter(
    (token, index) => index > 0 && token.isCapitalized && spansOverlap(token, span),
  );
  if (capitalizedTokens.length === 0) return { key, display: key };
  const { start, end } = toSourceSpan(sentence, span);
  const typed = foldKeyboardVariants(sentence.source.slice(start, end));
  const startsSentence = span.start === sentence.tokens[0]?.start;
  return { key, display: startsSentence ? key.charAt(0) + typed.slice(1) : typed };
}

/** Undefined when a table lacks a key. A label in an unmatched optional group is empty. */
function evaluateTemplate(
  template: Template,
  captures: Map<string, CapturedText>,
  field: keyof CapturedText,
  data: ProofreadingData,
): string | undefined {
  const values = template.map((part) => {
    if (typeof part === 'string') return part;
    if ('label' in part) return captures.get(part.label)?.[field] ?? '';
    const key = evaluateTemplate(part.keys, captures, 'key', data) ?? '';
    return findValue(data.tables[part.table] ?? '', toLowerCase(key, data.languageCode));
  });
  if (values.includes(undefined)) return undefined;
  return field === 'key' ? values.join(KEY_SEPARATOR) : values.join('').replace(/ +/g, ' ').trim();
}

function restoreCase(text: string, span: Span, sentence: FoldedSentence, code: string): string {
  if (sentence.isUpperCase) {
    return [...text].map((letter) => capitalizeFirstLetter(letter, code)).join('');
  }
  const [firstToken] = sentence.tokens;
  const replacesCapital = firstToken?.start === span.start && firstToken.isCapitalized;
  return replacesCapital ? capitalizeFirstLetter(text, code) : text;
}

function createFinding(
  rule: ProofreadingRule,
  match: Match,
  sentence: FoldedSentence,
  data: ProofreadingData,
): Finding | undefined {
  const captures = new Map<string, CapturedText>();
  match.captures.forEach((span, label) => captures.set(label, readCapture(sentence, span)));
  const display = evaluateTemplate(rule.replacement, captures, 'display', data);
  if (display === undefined) return undefined;
  const key = toLowerCase(display, data.languageCode);
  if (key === captures.get(ORIGINAL_LABEL)?.key) return undefined;

  captures.set(REPLACEMENT_LABEL, { key, display });
  const reason = evaluateTemplate(rule.reason, captures, 'display', data);
  if (reason === undefined) return undefined;
  const span = trimSpan(sentence, match.captures.get(ORIGINAL_LABEL) ?? match);
  const { start, end } = toSourceSpan(sentence, span);
  return {
    start,
    end,
    original: sentence.source.slice(start, end),
    replacement: restoreCase(display, span, sentence, data.languageCode),
    reason,
    lessonId: rule.lessonId,
  };
}

/** The edits of one pass over a sentence. None changes text that another's pattern relied on. */
export function findIndependentEdits(
  rules: CompiledRule[],
  context: MatchContext,
  data: ProofreadingData,
): Finding[] {
  const { sentence } = context;
  const accepted: { finding: Finding; matchSpan: Span }[] = [];
  for (const rule of rules) {
    if (rule.skipsUpperCase && sentence.isUpperCase) continue;
    let exceptionMatches: Match[] | undefined;
    for (const match of findMatches(rule.compiledPattern, context)) {
      const finding = createFinding(rule, match, sentence, data);
      if (!finding) continue;
      exceptionMatches ??= findExceptionMatches(rule, context);
      if (exceptionMatches.some((exception) => spansOverlap(exception, match))) continue;
      const matchSpan = toSourceSpan(sentence, match);
      const hasConflict = accepted.some(
        (other) => spansOverlap(other.finding, matchSpan) || spansOverlap(other.matchSpan, finding),
      );
      if (!hasConflict) accepted.push({ finding, matchSpan });
    }
  }
  return accepted.map(({ finding }) => finding);
}
